'worklet';

import type {BallTrack} from './ballTrack';
import {measureGroundMismatch} from './ground';
import type {PlaneView} from './planeView';

/** A struck ball lies alone until this shortly before it disappears. */
const MAX_SUDDEN_APPROACH_MS = 110;
/** After a sudden loss, a divot or dust may lie in the spot. */
const SUDDEN_LIMITS = {
  spot: 1,
  spotObject: 0.3,
  surroundings: 0.35,
  confirmationMs: 300,
};
/** After a slow approach, the club head is probably hiding the ball. */
const GRADUAL_LIMITS = {
  spot: 0.3,
  spotObject: 0.15,
  surroundings: 0.25,
  confirmationMs: 500,
};
/** A club and its divot clear the spot sooner, even in slow motion. */
const MAX_STRIKE_COVER_MS = 1500;

export function wasLostSuddenly(track: BallTrack): boolean {
  return track.lostAtMs - track.lastAloneMs <= MAX_SUDDEN_APPROACH_MS;
}

/**
 * Returns the time at which the ball left, once bare ground has been visible
 * in its spot for long enough, and null until then.
 */
export function confirmDeparture(
  track: BallTrack,
  view: PlaneView,
  timestampMs: number,
  elapsedMs: number,
): number | null {
  if (!track.blob || track.isVisible) {
    track.bareDurationMs = 0;
    return null;
  }
  const limits = wasLostSuddenly(track) ? SUDDEN_LIMITS : GRADUAL_LIMITS;
  const mismatch = measureGroundMismatch(track.ground, view, track.blob);
  const isBare =
    mismatch.spot <= limits.spot &&
    mismatch.spotObject <= limits.spotObject &&
    mismatch.surroundings <= limits.surroundings;
  track.bareDurationMs = Math.max(
    0,
    track.bareDurationMs + (isBare ? elapsedMs : -elapsedMs),
  );
  if (track.bareDurationMs < limits.confirmationMs) {
    return null;
  }
  const uncoveredAtMs = timestampMs - track.bareDurationMs + elapsedMs;
  const wasStruck = uncoveredAtMs - track.lostAtMs <= MAX_STRIKE_COVER_MS;
  return wasStruck ? track.lostAtMs : uncoveredAtMs;
}
