import {
  type Box,
  findBox,
  getUint64,
  listBoxes,
  type ReadBytes,
  readView,
} from './mp4Boxes';

/** Reads the field that follows the two dates: `mvhd`'s timescale, or `tkhd`'s track ID. */
async function readFieldAfterDates(readBytes: ReadBytes, box: Box) {
  const view = await readView(readBytes, box.start, 24);
  return view.getUint32(view.getUint8(0) === 1 ? 20 : 12);
}

async function sumEditDurations(readBytes: ReadBytes, editListBox: Box) {
  const {start, end} = editListBox;
  const view = await readView(readBytes, start, end - start);
  const isLarge = view.getUint8(0) === 1;
  const entryBytes = isLarge ? 20 : 12;
  let duration = 0;
  for (
    let offset = 8;
    offset + entryBytes <= end - start;
    offset += entryBytes
  ) {
    duration += isLarge ? getUint64(view, offset) : view.getUint32(offset);
  }
  return duration;
}

async function findEditList(readBytes: ReadBytes, trackBox: Box, id: number) {
  const children = await listBoxes(readBytes, trackBox);
  const headerBox = findBox(children, 'tkhd');
  const editsBox = findBox(children, 'edts');
  if (!headerBox || !editsBox) {
    return undefined;
  }
  return (await readFieldAfterDates(readBytes, headerBox)) === id
    ? findBox(await listBoxes(readBytes, editsBox), 'elst')
    : undefined;
}

/**
 * The time at which the track's edit list ends playback, if it has one.
 * mediabunny applies only the start of an edit, but a video that was trimmed on
 * a phone also keeps hidden frames after the end.
 */
export async function readEditEndMs(
  readBytes: ReadBytes,
  movieBox: Box,
  trackId: number,
): Promise<number | undefined> {
  const children = await listBoxes(readBytes, movieBox);
  const headerBox = findBox(children, 'mvhd');
  // The edit list of a fragmented file does not cover its later fragments.
  if (!headerBox || findBox(children, 'mvex')) {
    return undefined;
  }
  for (const trackBox of children.filter(box => box.type === 'trak')) {
    const editListBox = await findEditList(readBytes, trackBox, trackId);
    if (editListBox) {
      const duration = await sumEditDurations(readBytes, editListBox);
      const timescale = await readFieldAfterDates(readBytes, headerBox);
      return duration > 0 ? (duration * 1000) / timescale : undefined;
    }
  }
  return undefined;
}
