'worklet';

import {
  updateBallDetector,
  type BallDetector,
} from 'features/ball-detection/ballDetector';
import type {CameraLumaPlane} from 'features/ball-detection/types';

export type BallReport = {
  /** True also while the club head covers the ball. */
  isBallPresent: boolean;
  isRegionStill: boolean;
  /** How long ago the ball left. Set only in the report of a departure. */
  departureDelayMs: number | null;
};

export const NO_BALL: BallReport = {
  isBallPresent: false,
  isRegionStill: false,
  departureDelayMs: null,
};

function hasBall({state}: BallDetector): boolean {
  return state === 'present' || state === 'covered';
}

/** Feeds one frame to `detector`. Returns a report only if something changed. */
export function detectBallChange(
  detector: BallDetector,
  plane: CameraLumaPlane,
): BallReport | null {
  const wasBallPresent = hasBall(detector);
  const wasRegionStill = detector.isRegionStill;
  const departure = updateBallDetector(detector, plane);
  const isBallPresent = hasBall(detector);
  const {isRegionStill} = detector;
  if (
    isBallPresent === wasBallPresent &&
    isRegionStill === wasRegionStill &&
    !departure
  ) {
    return null;
  }
  return {
    isBallPresent,
    isRegionStill,
    departureDelayMs: departure?.delayMs ?? null,
  };
}
