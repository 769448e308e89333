export const PRE_ROLL_MS = 2000;
export const POST_ROLL_MS = 1500;
/** Starts at the end of a clip. */
export const COOLDOWN_MS = 3000;

/** Covers the frames that the encoder has not written yet when it is stopped. */
const STOP_MARGIN_MS = 300;
export const IDLE_SEGMENT_MS = 10_000;
export const ARMED_SEGMENT_MS = 30_000;
export const MAX_SEGMENT_MS = 60_000;

export type SegmentState = {
  durationMs: number;
  isBallPresent: boolean;
  /** Nothing has moved near the ball for longer than a swing takes. */
  isRegionStill: boolean;
  /** Null unless a shot waits for its post-roll. */
  elapsedSinceImpactMs: number | null;
};

/**
 * Frames are lost between two segments, so a segment ends where no swing can be
 * in progress: after a shot, with no ball, or with nothing moving near the ball.
 */
export function shouldEndSegment(state: SegmentState): boolean {
  if (state.elapsedSinceImpactMs !== null) {
    return state.elapsedSinceImpactMs >= POST_ROLL_MS + STOP_MARGIN_MS;
  }
  if (!state.isBallPresent) {
    return state.durationMs >= IDLE_SEGMENT_MS;
  }
  const limitMs = state.isRegionStill ? ARMED_SEGMENT_MS : MAX_SEGMENT_MS;
  return state.durationMs >= limitMs;
}

export function isCoolingDown(elapsedSinceImpactMs: number): boolean {
  return elapsedSinceImpactMs < POST_ROLL_MS + COOLDOWN_MS;
}
