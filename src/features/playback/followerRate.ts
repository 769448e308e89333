/** The rate correction aims to remove the drift within this wall-clock time. */
const CORRECTION_WINDOW_MS = 300;
const MAX_RATE_CORRECTION = 0.5;
/** Corrections are multiples of this, so that jitter does not change the rate on every report. */
const RATE_CORRECTION_STEP = 0.05;

/** The rate at which a player that is `driftMs` ahead of its leader catches up. */
export function calculateFollowerRate(
  leaderRate: number,
  driftMs: number,
): number {
  const correction = Math.max(
    -MAX_RATE_CORRECTION,
    Math.min(
      MAX_RATE_CORRECTION,
      driftMs / (CORRECTION_WINDOW_MS * leaderRate),
    ),
  );
  const stepCount = Math.round(correction / RATE_CORRECTION_STEP);
  return leaderRate * (1 - stepCount * RATE_CORRECTION_STEP);
}
