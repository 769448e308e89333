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
