'worklet';

import type {Point} from 'features/geometry/types';

import type {Blob} from './blobs';
import {createFollowGrid, followBall} from './followBall';
import type {Grid} from './grid';
import {createGround, learnGround, type Ground} from './ground';
import type {PlaneView} from './planeView';

/** One followed blob. `blob` is null while the track is unused. */
export type BallTrack = {
  /** The last position, with the appearance averaged over time. */
  blob: Blob | null;
  isVisible: boolean;
  firstSeenMs: number;
  /** The first frame of the current period out of sight. */
  lostAtMs: number;
  restPosition: Point;
  /** For how long it has been visible near `restPosition`. */
  restDurationMs: number;
  ground: Ground;
  grid: Grid;
};

const LEARNING_TIME_MS = 250;
const REST_TOLERANCE_RADII = 1.5;
/** With less of its usual contrast, something touches the ball. */
const MIN_CLEAR_CONTRAST_SHARE = 0.8;

export function createBallTrack(): BallTrack {
  return {
    blob: null,
    isVisible: false,
    firstSeenMs: 0,
    lostAtMs: 0,
    restPosition: {x: 0, y: 0},
    restDurationMs: 0,
    ground: createGround(),
    grid: createFollowGrid(),
  };
}

export function startBallTrack(
  track: BallTrack,
  view: PlaneView,
  blob: Blob,
  timestampMs: number,
): void {
  track.blob = blob;
  track.isVisible = true;
  track.firstSeenMs = timestampMs;
  track.restPosition = {x: blob.x, y: blob.y};
  track.restDurationMs = 0;
  learnGround(track.ground, view, blob, 1);
}

function updateRest(track: BallTrack, seen: Blob, elapsedMs: number): void {
  const {restPosition} = track;
  const distancePx = Math.hypot(
    seen.x - restPosition.x,
    seen.y - restPosition.y,
  );
  if (distancePx > REST_TOLERANCE_RADII * seen.radiusPx) {
    track.restPosition = seen;
    track.restDurationMs = 0;
  } else {
    track.restDurationMs += elapsedMs;
  }
}

export function updateBallTrack(
  track: BallTrack,
  view: PlaneView,
  timestampMs: number,
  elapsedMs: number,
): void {
  const {blob} = track;
  if (!blob) {
    return;
  }
  const seen = followBall(track.grid, view, blob);
  if (track.isVisible && !seen) {
    track.lostAtMs = timestampMs;
  }
  track.isVisible = seen !== null;
  if (!seen) {
    return;
  }
  blob.x = seen.x;
  blob.y = seen.y;
  updateRest(track, seen, elapsedMs);
  const contrastShare = seen.contrast / seen.luma / (blob.contrast / blob.luma);
  if (contrastShare >= MIN_CLEAR_CONTRAST_SHARE) {
    const weight = 1 - Math.exp(-elapsedMs / LEARNING_TIME_MS);
    blob.luma += weight * (seen.luma - blob.luma);
    blob.groundLuma += weight * (seen.groundLuma - blob.groundLuma);
    blob.contrast += weight * (seen.contrast - blob.contrast);
    learnGround(track.ground, view, seen, weight);
  }
}
