'worklet';

import {startBallTrack, type BallTrack} from './ballTrack';
import type {Blob} from './blobs';
import type {PlaneView} from './planeView';
import {scoreBlob, type RegionBounds} from './regionSearch';

/** The ball that is watched, and the best other blob, which may replace it. */
export type BallSelection = {ball: BallTrack; candidate: BallTrack};

const MIN_REST_MS = 200;
const CANDIDATE_TIMEOUT_MS = 500;
/** A score must be this much higher to replace a visible blob. */
const REPLACEMENT_FACTOR = 1.25;
/** A weaker blob that appears when the ball goes is its tee or a divot. */
const MIN_MOVED_CONTRAST_SHARE = 0.7;

function isOnTrack(blob: Blob, track: BallTrack): boolean {
  const tracked = track.blob;
  return (
    tracked !== null &&
    track.isVisible &&
    Math.hypot(blob.x - tracked.x, blob.y - tracked.y) <
      blob.radiusPx + tracked.radiusPx
  );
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
  if (
    track.blob &&
    score < REPLACEMENT_FACTOR * scoreBlob(track.blob, bounds)
  ) {
    return;
  }
  const isSameBlob = isOnTrack(blob, track);
  const {firstSeenMs, restDurationMs} = track;
  startBallTrack(track, view, blob, isSameBlob ? firstSeenMs : timestampMs);
  track.restDurationMs = isSameBlob ? restDurationMs : 0;
}

/** Whether the ball is out of sight because it now lies at the candidate. */
export function hasBallMoved({ball, candidate}: BallSelection): boolean {
  return (
    ball.blob !== null &&
    candidate.blob !== null &&
    !ball.isVisible &&
    candidate.isVisible &&
    candidate.firstSeenMs >= ball.lostAtMs &&
    candidate.blob.contrast >= MIN_MOVED_CONTRAST_SHARE * ball.blob.contrast
  );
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
    hasBallMoved(selection) ||
    scoreBlob(candidate.blob, bounds) >
      REPLACEMENT_FACTOR * scoreBlob(ball.blob, bounds);
  if (isAtRest && isBetter) {
    selection.ball = candidate;
    selection.candidate = ball;
  } else if (isOnTrack(candidate.blob, ball)) {
    candidate.blob = null;
  }
}
