import type {Frame, FramePlane} from 'react-native-vision-camera';

import {
  detectBallChange,
  type BallReport,
} from 'features/auto-capture/ballReport';
import {
  createBallDetector,
  type BallDetector,
} from 'features/ball-detection/ballDetector';
import type {BallRegion, TimestampUnit} from 'features/ball-detection/types';

export type VisionFrame = Pick<
  Frame,
  'width' | 'height' | 'orientation' | 'isMirrored' | 'timestamp' | 'dispose'
> & {getPlanes(): Pick<FramePlane, 'bytesPerRow' | 'getPixelBuffer'>[]};

declare global {
  // A worklet's closure is a copy. Only a global persists on the frame runtime.
  var frameProcessorState:
    {processorId: number; detector: BallDetector} | undefined;
}

let processorCount = 0;

/** Returns a worklet with a detector of its own. `sendReport` must be a worklet. */
export function createFrameProcessor(
  region: BallRegion,
  timestampUnit: TimestampUnit,
  sendReport: (report: BallReport) => void,
): (frame: VisionFrame) => void {
  processorCount += 1;
  const processorId = processorCount;

  return frame => {
    'worklet';
    try {
      let state = globalThis.frameProcessorState;
      if (state?.processorId !== processorId) {
        state = {
          processorId,
          detector: createBallDetector(region, timestampUnit),
        };
        globalThis.frameProcessorState = state;
      }
      const lumaPlane = frame.getPlanes()[0];
      const report = detectBallChange(state.detector, {
        // A view of the camera's buffer, not a copy.
        pixels: new Uint8Array(lumaPlane.getPixelBuffer()),
        bytesPerRow: lumaPlane.bytesPerRow,
        // On Android, the plane's own width includes the row padding.
        width: frame.width,
        height: frame.height,
        orientation: frame.orientation,
        isMirrored: frame.isMirrored,
        timestamp: frame.timestamp,
      });
      if (report) {
        sendReport(report);
      }
    } finally {
      frame.dispose();
    }
  };
}
