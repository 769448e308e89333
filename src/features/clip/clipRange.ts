import {
  clampFrameIndex,
  type FrameRange,
  type FrameTable,
  getFullRange,
  getRangeDurationMs,
} from 'features/timeline/frameTable';

export type ClipEdge = 'startFrameIndex' | 'endFrameIndex';

/** Absorbs floating-point error in a duration that is exactly the limit. */
const DURATION_TOLERANCE_MS = 0.001;

/**
 * Puts `edge` on `frameIndex`. The other edge follows where it must, so that
 * the range has at least one frame and lasts at most `maxDurationMs`.
 */
export function moveClipEdge(
  table: FrameTable,
  range: FrameRange,
  edge: ClipEdge,
  frameIndex: number,
  maxDurationMs = Infinity,
): FrameRange {
  const moved = {...range, [edge]: clampFrameIndex(table, frameIndex)};
  const otherEdge =
    edge === 'startFrameIndex' ? 'endFrameIndex' : 'startFrameIndex';
  if (moved.startFrameIndex > moved.endFrameIndex) {
    moved[otherEdge] = moved[edge];
  }
  while (
    moved[otherEdge] !== moved[edge] &&
    getRangeDurationMs(table, moved) > maxDurationMs + DURATION_TOLERANCE_MS
  ) {
    moved[otherEdge] += Math.sign(moved[edge] - moved[otherEdge]);
  }
  return moved;
}

export function getInitialClipRange(
  table: FrameTable,
  maxDurationMs?: number,
): FrameRange {
  return moveClipEdge(
    table,
    getFullRange(table),
    'startFrameIndex',
    0,
    maxDurationMs,
  );
}
