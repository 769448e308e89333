import type {FrameOverlay} from 'components/OverlayRasterizer/frameOverlay';
import type {FrameDrawing} from 'features/drawing/types';
import {getVisibleShapes} from 'features/drawing/visibility';
import {DrawingOverlay} from '.';

/** The drawings as screenshots and exports render them. */
export function createDrawingFrameOverlay(
  drawings: readonly FrameDrawing[],
): FrameOverlay {
  return {
    getKey: frameIndex =>
      getVisibleShapes(drawings, frameIndex)
        .map(shape => shape.id)
        .join() || undefined,
    render: (frameIndex, size) => (
      <DrawingOverlay
        shapes={getVisibleShapes(drawings, frameIndex)}
        size={size}
      />
    ),
  };
}
