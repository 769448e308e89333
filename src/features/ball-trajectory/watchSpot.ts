'worklet';

import {
  createBallDetector,
  updateBallDetector,
} from 'features/ball-detection/ballDetector';
import type {BallRegion} from 'features/ball-detection/types';
import type {LumaFrame} from 'features/luma/types';

/** Returns the first of `frames` on which the live detector's ball has left. */
export function findFirstDepartureIndex(
  frames: LumaFrame[],
  intervalMs: number,
  region: BallRegion,
): number | null {
  const detector = createBallDetector(region, 'milliseconds');
  for (let index = 0; index < frames.length; index++) {
    const departure = updateBallDetector(detector, {
      ...frames[index],
      bytesPerRow: frames[index].width,
      orientation: 'up',
      isMirrored: false,
      timestamp: index * intervalMs,
    });
    if (departure) {
      return Math.round(departure.departureTimestampMs / intervalMs);
    }
  }
  return null;
}
