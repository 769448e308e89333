'worklet';

import type {BallTrack} from './ballTrack';
import {measureGroundMismatch} from './ground';
import type {PlaneView} from './planeView';

/** Collects evidence that a ball which is out of sight has really gone. */
export type DepartureEvidence = {bareDurationMs: number};

const MAX_SPOT_MISMATCH = 0.35;
const MAX_SURROUNDINGS_MISMATCH = 0.3;
const CONFIRMATION_MS = 300;
/** A club and its divot clear the spot sooner, even in slow motion. */
const MAX_STRIKE_COVER_MS = 1500;

/**
 * Returns the time at which the ball left, once bare ground has been visible
 * in its spot for long enough, and null until then.
 */
export function confirmDeparture(
  evidence: DepartureEvidence,
  track: BallTrack,
  view: PlaneView,
  timestampMs: number,
  elapsedMs: number,
): number | null {
  if (!track.blob || track.isVisible) {
    evidence.bareDurationMs = 0;
    return null;
  }
  const mismatch = measureGroundMismatch(track.ground, view, track.blob);
  const isBare =
    mismatch.spot <= MAX_SPOT_MISMATCH &&
    mismatch.surroundings <= MAX_SURROUNDINGS_MISMATCH;
  evidence.bareDurationMs = Math.max(
    0,
    evidence.bareDurationMs + (isBare ? elapsedMs : -elapsedMs),
  );
  if (evidence.bareDurationMs < CONFIRMATION_MS) {
    return null;
  }
  const uncoveredAtMs = timestampMs - evidence.bareDurationMs + elapsedMs;
  const wasStruck = uncoveredAtMs - track.lostAtMs <= MAX_STRIKE_COVER_MS;
  return wasStruck ? track.lostAtMs : uncoveredAtMs;
}
