'worklet';

import {offerBlob, reviewCandidate, type BallSelection} from './ballSelection';
import {createBallTrack, updateBallTrack} from './ballTrack';
import {createPlaneView, type PlaneView} from './planeView';
import {
  createRegionMotion,
  updateRegionMotion,
  type RegionMotion,
} from './regionMotion';
import {
  createRegionSearch,
  getRegionBounds,
  searchRegion,
  type RegionBounds,
  type RegionSearch,
} from './regionSearch';
import {detectShot, type Shot} from './shot';
import type {
  BallDeparture,
  BallRegion,
  BallState,
  CameraLumaPlane,
  TimestampUnit,
} from './types';

/** Callers read `state` and `isRegionStill`; the rest is working memory. */
export type BallDetector = {
  state: BallState;
  isRegionStill: boolean;
  region: BallRegion;
  msPerTimestampUnit: number;
  previousTimestampMs: number;
  selection: BallSelection;
  search: RegionSearch;
  motion: RegionMotion;
  lastShot: Shot;
};

const MS_PER_UNIT = {seconds: 1000, milliseconds: 1, nanoseconds: 1e-6};
const MIN_BALL_CONTRAST = 16;
/** After a shot, a much fainter blob than the ball is the tee that it left. */
const MIN_NEXT_BALL_CONTRAST_SHARE = 0.55;
const TEE_MEMORY_MS = 20_000;
/** A gap in the stream counts as this long, so that it confirms nothing. */
const MAX_FRAME_INTERVAL_MS = 125;
const COVER_TIMEOUT_MS = 30_000;
const STILL_AFTER_MS = 1500;

/** Allocates every buffer that `updateBallDetector` needs. */
export function createBallDetector(
  region: BallRegion,
  timestampUnit: TimestampUnit,
): BallDetector {
  return {
    state: 'looking',
    isRegionStill: false,
    region,
    msPerTimestampUnit: MS_PER_UNIT[timestampUnit],
    previousTimestampMs: Infinity,
    selection: {ball: createBallTrack(), candidate: createBallTrack()},
    search: createRegionSearch(),
    motion: createRegionMotion(),
    lastShot: {timestampMs: 0, contrast: 0},
  };
}

function lookForBalls(
  detector: BallDetector,
  view: PlaneView,
  bounds: RegionBounds,
  timestampMs: number,
): void {
  const {lastShot, selection} = detector;
  const isTeeLikely = timestampMs - lastShot.timestampMs < TEE_MEMORY_MS;
  const minContrast = Math.max(
    MIN_BALL_CONTRAST,
    isTeeLikely ? MIN_NEXT_BALL_CONTRAST_SHARE * lastShot.contrast : 0,
  );
  const blobs = searchRegion(detector.search, view, bounds, minContrast);
  for (let index = 0; index < blobs.length; index++) {
    offerBlob(selection, blobs[index], view, bounds, timestampMs);
  }
  reviewCandidate(selection, bounds, timestampMs);
}

function updateState(detector: BallDetector, timestampMs: number): void {
  const {ball} = detector.selection;
  if (!ball.isVisible && timestampMs - ball.lostAtMs > COVER_TIMEOUT_MS) {
    ball.blob = null;
  }
  if (ball.blob) {
    detector.state = ball.isVisible ? 'present' : 'covered';
  } else if (detector.state !== 'absent') {
    detector.state = 'looking';
  }
}

function recordShot(detector: BallDetector, shot: Shot): void {
  detector.state = 'absent';
  detector.lastShot = shot;
  detector.selection.ball.blob = null;
  detector.selection.candidate.blob = null;
}

/** Takes the next frame. Returns a departure when the state becomes absent. */
export function updateBallDetector(
  detector: BallDetector,
  plane: CameraLumaPlane,
): BallDeparture | null {
  const timestampMs = plane.timestamp * detector.msPerTimestampUnit;
  const elapsedMs = Math.min(
    Math.max(timestampMs - detector.previousTimestampMs, 0),
    MAX_FRAME_INTERVAL_MS,
  );
  detector.previousTimestampMs = timestampMs;
  const view = createPlaneView(plane);
  const bounds = getRegionBounds(detector.region, view);

  updateRegionMotion(detector.motion, view, bounds, timestampMs);
  detector.isRegionStill =
    timestampMs - detector.motion.lastMotionMs >= STILL_AFTER_MS;
  updateBallTrack(detector.selection.ball, view, timestampMs, elapsedMs);
  updateBallTrack(detector.selection.candidate, view, timestampMs, elapsedMs);
  lookForBalls(detector, view, bounds, timestampMs);
  const shot = detectShot(
    detector.selection,
    view,
    bounds,
    timestampMs,
    elapsedMs,
  );
  if (!shot) {
    updateState(detector, timestampMs);
    return null;
  }
  recordShot(detector, shot);
  return {
    departureTimestampMs: shot.timestampMs,
    delayMs: timestampMs - shot.timestampMs,
  };
}
