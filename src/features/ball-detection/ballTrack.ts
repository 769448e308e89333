'worklet';

import type {Point} from 'features/geometry/types';

import {
  calculateContrastShare,
  createFollowGrid,
  followBall,
} from './followBall';
import type {Grid} from './grid';
import {createGround, learnGround, type Ground} from './ground';
import type {PlaneView} from './planeView';
import type {Blob} from './types';

/** One followed blob. `blob` is null while the track is unused. */
export type BallTrack = {
  /** The last position, with the appearance averaged over time. */
  blob: Blob | null;
  isVisible: boolean;
  firstSeenMs: number;
  /** The first frame of the current period out of sight. */
  lostAtMs: number;
  /** The last frame on which nothing, such as a club, was next to it. */
  lastAloneMs: number;
  /** For how long bare ground has been visible in its spot. */
  bareDurationMs: number;
  restPosition: Point;
  /** For how long it has been visible near `restPosition`. */
  restDurationMs: number;
  ground: Ground;
  grid: Grid;
};

const LEARNING_TIME_MS = 250;
const MAX_ALONE_CLUTTER = 0.08;
const REST_TOLERANCE_RADII = 1.5;
/** With less of its usual contrast, something touches the ball. */
const MIN_CLEAR_CONTRAST_SHARE = 0.8;

export function createBallTrack(): BallTrack {
  return {
    blob: null,
    isVisible: false,
    firstSeenMs: 0,
    lostAtMs: 0,
    bareDurationMs: 0,
    lastAloneMs: -Infinity,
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
  track.lastAloneMs = -Infinity;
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
  const found = followBall(track.grid, view, blob);
  const isClear =
    found !== null &&
    calculateContrastShare(found, blob) >= MIN_CLEAR_CONTRAST_SHARE;
  // What shows dimly in the spot of a lost ball is its tee.
  const seen = track.isVisible || isClear ? found : null;
  if (track.isVisible && !seen) {
    track.lostAtMs = timestampMs;
    track.bareDurationMs = 0;
  }
  track.isVisible = seen !== null;
  if (!seen) {
    return;
  }
  blob.x = seen.x;
  blob.y = seen.y;
  updateRest(track, seen, elapsedMs);
  if (isClear) {
    const weight = 1 - Math.exp(-elapsedMs / LEARNING_TIME_MS);
    blob.luma += weight * (seen.luma - blob.luma);
    blob.groundLuma += weight * (seen.groundLuma - blob.groundLuma);
    blob.contrast += weight * (seen.contrast - blob.contrast);
    const clutter = learnGround(track.ground, view, seen, weight);
    track.lastAloneMs =
      clutter <= MAX_ALONE_CLUTTER ? timestampMs : track.lastAloneMs;
  }
}
