import {MediaError} from 'features/media/mediaError';
import type {PacketTiming} from 'features/timeline/buildTimeline';

import {
  type Box,
  findBox,
  listBoxes,
  type ReadBytes,
  readNestedBox,
} from './mp4Boxes';
import {readEditList} from './readEditList';

/** Over an hour at 240 fps. Keeps a corrupt count from exhausting memory. */
const MAX_SAMPLE_COUNT = 1_000_000;
const ENTRIES_OFFSET = 8;

/** The field after the two dates: the timescale of `mvhd` and `mdhd`, or the track ID of `tkhd`. */
function getFieldAfterDates(view: DataView | undefined): number {
  return view ? view.getUint32(view.getUint8(0) === 1 ? 20 : 12) : NaN;
}

/** Expands the (count, value) runs of an `stts` or `ctts` box to one value per sample. */
function expandRuns(view: DataView | undefined): number[] {
  const values: number[] = [];
  const endOffset = view ? ENTRIES_OFFSET + view.getUint32(4) * 8 : 0;
  for (let offset = ENTRIES_OFFSET; view && offset < endOffset; offset += 8) {
    const sampleCount = values.length + view.getUint32(offset);
    if (sampleCount > MAX_SAMPLE_COUNT) {
      throw new MediaError(
        'tooLong',
        `sampleCount exceeds ${MAX_SAMPLE_COUNT}`,
      );
    }
    const value = view.getInt32(offset + 4);
    while (values.length < sampleCount) {
      values.push(value);
    }
  }
  return values;
}

/** The zero-based sample indexes in an `stss` box. */
function readKeyframeIndexes(view: DataView): Set<number> {
  const indexes = new Set<number>();
  for (let entry = 0; entry < view.getUint32(4); entry++) {
    indexes.add(view.getUint32(ENTRIES_OFFSET + entry * 4) - 1);
  }
  return indexes;
}

async function findTrackBox(
  readBytes: ReadBytes,
  boxes: Box[],
  trackId: number,
) {
  for (const box of boxes.filter(({type}) => type === 'trak')) {
    if (
      getFieldAfterDates(await readNestedBox(readBytes, box, 'tkhd')) ===
      trackId
    ) {
      return box;
    }
  }
  throw new MediaError('notVideo', `no trak has trackId ${trackId}`);
}

/**
 * The packets that a track's edit list shows, from its sample table. Undefined
 * for a fragmented file, whose timing is spread over its fragments.
 *
 * mediabunny returns each packet through a promise, which is too slow on Hermes
 * for a 240 fps video, and it ignores the end of an edit list.
 */
export async function readSampleTable(
  readBytes: ReadBytes,
  movieBox: Box,
  trackId: number,
): Promise<PacketTiming[] | undefined> {
  const movieChildren = await listBoxes(readBytes, movieBox);
  if (findBox(movieChildren, 'mvex')) {
    return undefined;
  }
  const trackBox = await findTrackBox(readBytes, movieChildren, trackId);
  const readTrackBox = (path: string) =>
    readNestedBox(readBytes, trackBox, path);

  const movieTimescale = getFieldAfterDates(
    await readNestedBox(readBytes, movieBox, 'mvhd'),
  );
  const timescale = getFieldAfterDates(await readTrackBox('mdia/mdhd'));
  const {startMs, endMs, mediaTime} = readEditList(
    await readTrackBox('edts/elst'),
    movieTimescale,
  );
  const durations = expandRuns(await readTrackBox('mdia/minf/stbl/stts'));
  const compositionOffsets = expandRuns(
    await readTrackBox('mdia/minf/stbl/ctts'),
  );
  // Without `stss`, every sample is a keyframe.
  const syncSamples = await readTrackBox('mdia/minf/stbl/stss');
  const keyframeIndexes = syncSamples && readKeyframeIndexes(syncSamples);

  const packets: PacketTiming[] = [];
  let decodeTime = 0;
  durations.forEach((duration, index) => {
    const presentationTime = decodeTime + (compositionOffsets[index] ?? 0);
    const timestampMs =
      startMs + ((presentationTime - mediaTime) * 1000) / timescale;
    decodeTime += duration;
    if (timestampMs >= startMs && timestampMs < endMs) {
      packets.push({
        timestampMs,
        durationMs: Math.min(
          (duration * 1000) / timescale,
          endMs - timestampMs,
        ),
        isKeyframe: keyframeIndexes?.has(index) ?? true,
      });
    }
  });
  return packets;
}
