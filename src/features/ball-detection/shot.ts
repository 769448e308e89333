'worklet';

import {hasBallMoved, type BallSelection} from './ballSelection';
import type {BallTrack} from './ballTrack';
import {confirmDeparture, wasLostSuddenly} from './departure';
import type {PlaneView} from './planeView';
import {isCentral, measureOffset, type RegionBounds} from './regionSearch';

export type Shot = {timestampMs: number; contrast: number};

/** In region sides from the centre; the margin allows for handheld drift. */
const MAX_BALL_OFFSET = 1;
/** A blob that is this similar to the watched one may be the real ball. */
const MIN_RIVAL_SHARE = 0.65;
/** A ball is in plain sight for at least this long during the backswing. */
const MIN_RIVAL_AGE_MS = 500;

/** The watched blob was a glint on the club, or a ball that was raked aside. */
function isBallLeftBehind(
  {ball, candidate}: BallSelection,
  bounds: RegionBounds,
): boolean {
  return (
    ball.blob !== null &&
    candidate.blob !== null &&
    candidate.isVisible &&
    (ball.isVisible || !wasLostSuddenly(ball)) &&
    isCentral(candidate.blob, bounds) &&
    candidate.blob.contrast >= MIN_RIVAL_SHARE * ball.blob.contrast
  );
}

/** The struck ball can be the second choice, beside a brighter ball or shoe. */
function couldBeStruck(candidate: BallTrack, ball: BallTrack): boolean {
  return (
    candidate.blob !== null &&
    ball.blob !== null &&
    wasLostSuddenly(candidate) &&
    candidate.lostAtMs - candidate.firstSeenMs >= MIN_RIVAL_AGE_MS &&
    candidate.blob.contrast >= MIN_RIVAL_SHARE * ball.blob.contrast
  );
}

/** Decides whether a ball has left the region, and when. */
export function detectShot(
  selection: BallSelection,
  view: PlaneView,
  bounds: RegionBounds,
  timestampMs: number,
  elapsedMs: number,
): Shot | null {
  const {ball, candidate} = selection;
  if (!ball.blob) {
    return null;
  }
  const hasRolledOut = measureOffset(ball.blob, bounds) > MAX_BALL_OFFSET;
  const leftAtMs = hasRolledOut
    ? timestampMs
    : confirmDeparture(ball, view, timestampMs, elapsedMs);
  if (leftAtMs !== null && isBallLeftBehind(selection, bounds)) {
    ball.blob = null;
    return null;
  }
  if (leftAtMs !== null && !hasBallMoved(selection, bounds)) {
    return {timestampMs: leftAtMs, contrast: ball.blob.contrast};
  }
  if (!candidate.blob || !couldBeStruck(candidate, ball)) {
    return null;
  }
  const rivalLeftAtMs = confirmDeparture(
    candidate,
    view,
    timestampMs,
    elapsedMs,
  );
  return rivalLeftAtMs === null
    ? null
    : {timestampMs: rivalLeftAtMs, contrast: candidate.blob.contrast};
}
