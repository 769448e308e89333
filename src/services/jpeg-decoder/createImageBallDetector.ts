import {
  detectBallChange,
  type BallReport,
} from 'features/auto-capture/ballReport';
import {createBallDetector} from 'features/ball-detection/ballDetector';
import type {BallRegion} from 'features/ball-detection/types';
import type {ImageListener} from './JpegDecoder';

/** Runs the ball detector over decoded preview images. */
export function createImageBallDetector(
  region: BallRegion,
  onBallReport: (report: BallReport) => void,
): ImageListener {
  const detector = createBallDetector(region, 'milliseconds');
  return async (image, receivedAtMs) => {
    const report = detectBallChange(detector, {
      ...image.size,
      ...(await image.readGreenChannel()),
      orientation: 'up',
      isMirrored: false,
      timestamp: receivedAtMs,
    });
    if (report) {
      onBallReport(report);
    }
  };
}
