'worklet';

import type {Point} from 'features/geometry/types';
import {
  estimateTranslation,
  selectGradientPoints,
  type GradientPoints,
} from 'features/luma/translation';
import type {LumaFrame} from 'features/luma/types';

export type Stabilizer = {
  referencePoints: GradientPoints;
  /** The reference frame's shift from the first frame. */
  referenceShift: Point;
  /** The previous frame's shift from the reference frame. */
  relativeShift: Point;
};

const GRADIENT_CELL_SIZE_PX = 12;
/** Further from the reference frame, parallax makes a translation unreliable. */
const MAX_RELATIVE_SHIFT_PX = 8;

export function createStabilizer(
  reference: LumaFrame,
  referenceShift: Point,
): Stabilizer {
  return {
    referencePoints: selectGradientPoints(reference, GRADIENT_CELL_SIZE_PX),
    referenceShift,
    relativeShift: {x: 0, y: 0},
  };
}

/** Returns how far the scene has moved in `frame` since the first frame. */
export function trackCamera(stabilizer: Stabilizer, frame: LumaFrame): Point {
  const {referencePoints, referenceShift, relativeShift} = stabilizer;
  const {x, y} = estimateTranslation(referencePoints, frame, relativeShift);
  const shift = {x: referenceShift.x + x, y: referenceShift.y + y};
  stabilizer.relativeShift = {x, y};
  if (Math.hypot(x, y) > MAX_RELATIVE_SHIFT_PX) {
    Object.assign(stabilizer, createStabilizer(frame, shift));
  }
  return shift;
}
