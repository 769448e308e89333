'worklet';

import {startBallTrack, type BallTrack} from './ballTrack';
import type {PlaneView} from './planeView';
import {isCentral, scoreBlob, type RegionBounds} from './regionSearch';
import type {Blob} from './types';

/** The ball that is watched, and the best other blob, which may replace it. */
export type BallSelection = {ball: BallTrack; candidate: BallTrack};

const MIN_REST_MS = 200;
const CANDIDATE_TIMEOUT_MS = 600;
/** A score must be this much higher to replace a visible blob. */
const REPLACEMENT_FACTOR = 1.25;
/** A weaker blob that appears when the ball goes is its tee or a divot. */
const MIN_MOVED_CONTRAST_SHARE = 0.7;
const MIN_UNCOVERED_CONTRAST_SHARE = 0.35;
const MAX_TAKEAWAY_MS = 600;

function isOnTrack(blob: Blob, track: BallTrack): boolean {
  const tracked = track.blob;
  return (
    tracked !== null &&
    track.isVisible &&
    Math.hypot(blob.x - tracked.x, blob.y - tracked.y) <
      blob.radiusPx + tracked.radiusPx
  );
}

/** Such a track is not replaced until its departure is confirmed or refuted. */
function isDeparting(track: BallTrack): boolean {
  return track.blob !== null && !track.isVisible && track.bareDurationMs > 0;
}

/** Gives a blob to the track that follows it, or makes it the candidate. */
export function offerBlob(
  selection: BallSelection,
  blob: Blob,
  view: PlaneView,
  bounds: RegionBounds,
  timestampMs: number,
): void {
  const {ball, candidate} = selection;
  const track = isOnTrack(blob, ball) ? ball : candidate;
  const score = scoreBlob(blob, bounds);
  const minScore = track.blob
    ? REPLACEMENT_FACTOR * scoreBlob(track.blob, bounds)
    : 0;
  if (score < minScore || isDeparting(track)) {
    return;
  }
  // The same blob at a better fitting size keeps its history.
  const isSameBlob = isOnTrack(blob, track);
  const {firstSeenMs, restDurationMs} = track;
  startBallTrack(track, view, blob, isSameBlob ? firstSeenMs : timestampMs);
  track.restDurationMs = isSameBlob ? restDurationMs : 0;
}

/**
 * Whether the ball now lies at the candidate: it was nudged there, or the
 * watched blob was a club head that has drawn back and uncovered it.
 */
export function hasBallMoved(
  {ball, candidate}: BallSelection,
  bounds: RegionBounds,
): boolean {
  if (!ball.blob || !candidate.blob || ball.isVisible || !candidate.isVisible) {
    return false;
  }
  const contrastShare = candidate.blob.contrast / ball.blob.contrast;
  const appearedAfterMs = candidate.firstSeenMs - ball.lostAtMs;
  const wasMoving = ball.restDurationMs < MIN_REST_MS;
  const isUncovered =
    wasMoving &&
    appearedAfterMs >= -MAX_TAKEAWAY_MS &&
    contrastShare >= MIN_UNCOVERED_CONTRAST_SHARE;
  const isNudged =
    appearedAfterMs >= 0 && contrastShare >= MIN_MOVED_CONTRAST_SHARE;
  return isCentral(candidate.blob, bounds) && (isUncovered || isNudged);
}

/** Promotes a candidate that is at rest, and drops one that is gone. */
export function reviewCandidate(
  selection: BallSelection,
  bounds: RegionBounds,
  timestampMs: number,
): void {
  const {ball, candidate} = selection;
  if (!candidate.blob) {
    return;
  }
  const isAtRest = candidate.restDurationMs >= MIN_REST_MS;
  if (!candidate.isVisible) {
    if (!isAtRest || timestampMs - candidate.lostAtMs > CANDIDATE_TIMEOUT_MS) {
      candidate.blob = null;
    }
    return;
  }
  const isBetter =
    !ball.blob ||
    hasBallMoved(selection, bounds) ||
    (!isDeparting(ball) &&
      scoreBlob(candidate.blob, bounds) >
        REPLACEMENT_FACTOR * scoreBlob(ball.blob, bounds));
  if (isAtRest && isBetter) {
    selection.ball = candidate;
    selection.candidate = ball;
    ball.blob = ball.isVisible ? ball.blob : null;
  } else if (isOnTrack(candidate.blob, ball)) {
    candidate.blob = null;
  }
}
