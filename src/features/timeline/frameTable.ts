/** The presentation times of a video's frames, read from the file itself. */
export type FrameTable = {
  /** Start of each frame, ascending from 0. Never empty. */
  timestampsMs: readonly number[];
  /** End of the last frame. */
  durationMs: number;
  /** Indexes of the frames that decode on their own, ascending. */
  keyframeIndexes: readonly number[];
};

/** Both ends are inclusive. */
export type FrameRange = {startFrameIndex: number; endFrameIndex: number};

/** Absorbs the rounding of a timestamp that was stored as a whole millisecond. */
const TIMESTAMP_TOLERANCE_MS = 0.5;

export function getFrameCount(table: FrameTable): number {
  return table.timestampsMs.length;
}

export function getFullRange(table: FrameTable): FrameRange {
  return {startFrameIndex: 0, endFrameIndex: getFrameCount(table) - 1};
}

export function countRangeFrames(range: FrameRange): number {
  return range.endFrameIndex - range.startFrameIndex + 1;
}

export function clampFrameIndex(table: FrameTable, frameIndex: number): number {
  return Math.max(0, Math.min(getFrameCount(table) - 1, frameIndex));
}

/** `frameIndex` is clamped to the table. */
export function getTimestampMs(table: FrameTable, frameIndex: number): number {
  return table.timestampsMs[clampFrameIndex(table, frameIndex)];
}

/** The time at which the next frame replaces `frameIndex`. */
export function getFrameEndMs(table: FrameTable, frameIndex: number): number {
  return (
    table.timestampsMs[clampFrameIndex(table, frameIndex) + 1] ??
    table.durationMs
  );
}

export function getFrameMidpointMs(
  table: FrameTable,
  frameIndex: number,
): number {
  return (
    (getTimestampMs(table, frameIndex) + getFrameEndMs(table, frameIndex)) / 2
  );
}

export function getRangeDurationMs(
  table: FrameTable,
  range: FrameRange,
): number {
  return (
    getFrameEndMs(table, range.endFrameIndex) -
    getTimestampMs(table, range.startFrameIndex)
  );
}

/** The frame that is on screen at `timeMs`, clamped to the table. */
export function findFrameIndexAt(table: FrameTable, timeMs: number): number {
  let lowIndex = 0;
  let highIndex = getFrameCount(table) - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getTimestampMs(table, middleIndex) <= timeMs + TIMESTAMP_TOLERANCE_MS) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** The frame that starts closest to `timestampMs`. Maps a stored timestamp onto another rendition. */
export function findNearestFrameIndex(
  table: FrameTable,
  timestampMs: number,
): number {
  const frameIndex = findFrameIndexAt(table, timestampMs);
  return timestampMs > getFrameMidpointMs(table, frameIndex)
    ? clampFrameIndex(table, frameIndex + 1)
    : frameIndex;
}

/** The last keyframe at or before `frameIndex`, or undefined if an edit list hides it. */
export function findPrecedingKeyframeIndex(
  table: FrameTable,
  frameIndex: number,
): number | undefined {
  return table.keyframeIndexes.filter(index => index <= frameIndex).pop();
}
