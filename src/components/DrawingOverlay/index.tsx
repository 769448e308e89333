import type {Shape} from 'features/drawing/types';
import type {Size} from 'features/geometry/types';
import {ShapeGraphics} from './ShapeGraphics';

/** The shorter picture side, in points, that `Shape.strokeWidth` refers to. */
const REFERENCE_SIDE = 390;

type Props = {shapes: readonly Shape[]; size: Size};

/** The children of an `Svg` of `size` that covers the picture. Strokes and labels scale with it. */
export function DrawingOverlay({shapes, size}: Props) {
  return (
    <ShapeGraphics
      shapes={shapes}
      projection={{x: 0, y: 0, ...size, isMirrored: false}}
      bounds={size}
      unitScale={Math.min(size.width, size.height) / REFERENCE_SIDE}
    />
  );
}
