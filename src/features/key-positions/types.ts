import type {Point} from 'features/geometry/types';

export type KeyPositionName = 'address' | 'top' | 'impact' | 'finish';

/** `impact` is the last frame with the ball at rest. */
export type KeyPositionFrameIndexes = Record<KeyPositionName, number>;

export type Tempo = {
  backswingMs: number;
  downswingMs: number;
  /** Backswing time over downswing time. */
  ratio: number;
  /** False for retimed slow motion, whose durations must not be shown. */
  isRealTime: boolean;
};

/** A swing's rough timing, and its golfer in pixels of the picture. */
export type SwingEstimate = {
  topFrameIndex: number;
  downswingFrameCount: number;
  golferCenterPx: Point;
  golferHeightPx: number;
};
