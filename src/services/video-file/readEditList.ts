import {getUint64} from './mp4Boxes';

export type EditList = {
  /** The span of the movie's timeline that shows the track. */
  startMs: number;
  endMs: number;
  /** The track time, in the track's timescale, that is shown at `startMs`. */
  mediaTime: number;
};

const EMPTY_EDIT_MEDIA_TIME = -1;
const ENTRIES_OFFSET = 8;

function listEdits(view: DataView) {
  const isLarge = view.getUint8(0) === 1;
  const entryBytes = isLarge ? 20 : 12;
  const entryCount = Math.floor(
    (view.byteLength - ENTRIES_OFFSET) / entryBytes,
  );
  return Array.from({length: entryCount}, (_, index) => {
    const offset = ENTRIES_OFFSET + index * entryBytes;
    return isLarge
      ? {
          duration: getUint64(view, offset),
          mediaTime:
            view.getInt32(offset + 8) < 0
              ? EMPTY_EDIT_MEDIA_TIME
              : getUint64(view, offset + 8),
        }
      : {
          duration: view.getUint32(offset),
          mediaTime: view.getInt32(offset + 4),
        };
  });
}

/** Parses an `elst` box. Several edits are read as one that starts at the first and has their total duration. */
export function readEditList(
  view: DataView | undefined,
  movieTimescale: number,
): EditList {
  const edits = view ? listEdits(view) : [];
  const firstIndex = edits.findIndex(
    edit => edit.mediaTime !== EMPTY_EDIT_MEDIA_TIME,
  );
  if (firstIndex < 0) {
    return {startMs: 0, endMs: Infinity, mediaTime: 0};
  }
  const sumDurationsMs = (count: number) =>
    (edits.slice(0, count).reduce((sum, edit) => sum + edit.duration, 0) *
      1000) /
    movieTimescale;
  const {duration, mediaTime} = edits[firstIndex];
  return {
    startMs: sumDurationsMs(firstIndex),
    endMs: duration > 0 ? sumDurationsMs(edits.length) : Infinity,
    mediaTime,
  };
}
