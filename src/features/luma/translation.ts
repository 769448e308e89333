'worklet';

import type {Point} from 'features/geometry/types';

import type {LumaFrame} from './types';

/** The textured pixels of a reference frame, as parallel arrays. */
export type GradientPoints = {
  count: number;
  x: Int16Array;
  y: Int16Array;
  luma: Uint8Array;
  gradientX: Float32Array;
  gradientY: Float32Array;
};

const BORDER_PX = 2;
const MIN_SQUARED_DIFFERENCE = 16;
const ITERATION_COUNT = 6;
const CONVERGED_STEP_PX = 0.01;
/** Keeps strong edges from outvoting the rest; in squared luma per pixel. */
const GRADIENT_SOFTENING = 100;
/** The residual, in luma, at which a point's weight halves. */
const RESIDUAL_SCALE = 2;
/** Holds the estimate still along a direction that has no texture. */
const DAMPING = 0.05;

/** Picks the strongest gradient in each cell, testing every other pixel. */
export function selectGradientPoints(
  frame: LumaFrame,
  cellSizePx: number,
): GradientPoints {
  const {width, height, pixels} = frame;
  const capacity =
    Math.ceil(width / cellSizePx) * Math.ceil(height / cellSizePx);
  const points = {
    count: 0,
    x: new Int16Array(capacity),
    y: new Int16Array(capacity),
    luma: new Uint8Array(capacity),
    gradientX: new Float32Array(capacity),
    gradientY: new Float32Array(capacity),
  };
  for (let top = BORDER_PX; top < height - BORDER_PX; top += cellSizePx) {
    const bottom = Math.min(top + cellSizePx, height - BORDER_PX);
    for (let left = BORDER_PX; left < width - BORDER_PX; left += cellSizePx) {
      const right = Math.min(left + cellSizePx, width - BORDER_PX);
      let bestStrength = MIN_SQUARED_DIFFERENCE;
      let bestIndex = -1;
      for (let y = top; y < bottom; y += 2) {
        const rowEnd = y * width + right;
        for (let index = y * width + left; index < rowEnd; index += 2) {
          const dx = pixels[index + 1] - pixels[index - 1];
          const dy = pixels[index + width] - pixels[index - width];
          const strength = dx * dx + dy * dy;
          if (strength > bestStrength) {
            bestStrength = strength;
            bestIndex = index;
          }
        }
      }
      if (bestIndex >= 0) {
        const slot = points.count++;
        points.x[slot] = bestIndex % width;
        points.y[slot] = bestIndex / width;
        points.luma[slot] = pixels[bestIndex];
        points.gradientX[slot] =
          (pixels[bestIndex + 1] - pixels[bestIndex - 1]) / 2;
        points.gradientY[slot] =
          (pixels[bestIndex + width] - pixels[bestIndex - width]) / 2;
      }
    }
  }
  return points;
}

function calculateStep(
  points: GradientPoints,
  frame: LumaFrame,
  shift: Point,
  residualScale: number,
): Point {
  const {width, height, pixels} = frame;
  const {count, x, y, luma, gradientX, gradientY} = points;
  const wholeX = Math.floor(shift.x);
  const wholeY = Math.floor(shift.y);
  const fractionX = shift.x - wholeX;
  const fractionY = shift.y - wholeY;
  let xx = DAMPING;
  let yy = DAMPING;
  let xy = 0;
  let errorX = 0;
  let errorY = 0;
  for (let slot = 0; slot < count; slot++) {
    const column = x[slot] + wholeX;
    const row = y[slot] + wholeY;
    if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) {
      continue;
    }
    const index = row * width + column;
    const topLeft = pixels[index];
    const bottomLeft = pixels[index + width];
    const upper = topLeft + fractionX * (pixels[index + 1] - topLeft);
    const lower =
      bottomLeft + fractionX * (pixels[index + width + 1] - bottomLeft);
    const residual = upper + fractionY * (lower - upper) - luma[slot];
    const gx = gradientX[slot];
    const gy = gradientY[slot];
    const scaled = residual / residualScale;
    const weight =
      1 / ((gx * gx + gy * gy + GRADIENT_SOFTENING) * (1 + scaled * scaled));
    xx += weight * gx * gx;
    xy += weight * gx * gy;
    yy += weight * gy * gy;
    errorX += weight * gx * residual;
    errorY += weight * gy * residual;
  }
  const determinant = xx * yy - xy * xy;
  return {
    x: (xy * errorY - yy * errorX) / determinant,
    y: (xy * errorX - xx * errorY) / determinant,
  };
}

/**
 * Estimates camera movement with robust Lucas-Kanade: what the reference frame
 * shows at p, `frame` shows at p + the result. It converges from about 2 px
 * away, so pass the previous frame's result as `initialShift`.
 */
export function estimateTranslation(
  referencePoints: GradientPoints,
  frame: LumaFrame,
  initialShift: Point,
): Point {
  const shift = {x: initialShift.x, y: initialShift.y};
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    // The first iterations tolerate the large residuals of an unaligned frame.
    const residualScale = RESIDUAL_SCALE * Math.max(1, 4 / 2 ** iteration);
    const step = calculateStep(referencePoints, frame, shift, residualScale);
    shift.x += step.x;
    shift.y += step.y;
    if (Math.abs(step.x) + Math.abs(step.y) < CONVERGED_STEP_PX) {
      break;
    }
  }
  return shift;
}
