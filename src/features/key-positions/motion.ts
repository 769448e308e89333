'worklet';

import {blurFrame} from 'features/luma/blur';
import {
  estimateTranslation,
  selectGradientPoints,
} from 'features/luma/translation';
import type {LumaFrame} from 'features/luma/types';

/** What moved between two frames, apart from the camera, in square cells. */
export type MotionMap = {
  columnCount: number;
  rowCount: number;
  energy: Float32Array;
  /** Positive for downward motion. */
  vertical: Float32Array;
};

export const CELL_SIZE_PX = 4;
const NOISE_LUMA = 2;
/** Edges flicker with compression and imperfect stabilisation. */
const EDGE_NOISE_SHARE = 0.1;
const GRADIENT_SOFTENING = 100;

function measurePair(earlier: LumaFrame, later: LumaFrame): MotionMap {
  const {width, height, pixels: first} = earlier;
  const second = later.pixels;
  const points = selectGradientPoints(earlier, CELL_SIZE_PX);
  const shift = estimateTranslation(points, later, {x: 0, y: 0});
  const wholeX = Math.round(shift.x);
  const wholeY = Math.round(shift.y);
  const fractionX = shift.x - wholeX;
  const fractionY = shift.y - wholeY;
  const offset = wholeY * width + wholeX;
  const marginX = 1 + Math.abs(wholeX);
  const marginY = 1 + Math.abs(wholeY);
  const columnCount = Math.ceil(width / CELL_SIZE_PX);
  const rowCount = Math.ceil(height / CELL_SIZE_PX);
  const energy = new Float32Array(columnCount * rowCount);
  const vertical = new Float32Array(columnCount * rowCount);
  const squaredNoise = NOISE_LUMA ** 2;
  const {sqrt} = Math;
  for (let y = marginY; y < height - marginY; y++) {
    const rowCell = ((y / CELL_SIZE_PX) | 0) * columnCount;
    const rowStart = y * width;
    const rowEnd = rowStart + width - marginX;
    for (let from = rowStart + marginX; from < rowEnd; from++) {
      const to = from + offset;
      const difference = second[to] - first[from];
      if (difference * difference <= squaredNoise) {
        continue;
      }
      const gx =
        (first[from + 1] - first[from - 1] + second[to + 1] - second[to - 1]) /
        4;
      const gy =
        (first[from + width] -
          first[from - width] +
          second[to + width] -
          second[to - width]) /
        4;
      const residual = difference + gx * fractionX + gy * fractionY;
      const squaredGradient = gx * gx + gy * gy;
      const magnitude =
        (residual < 0 ? -residual : residual) -
        NOISE_LUMA -
        EDGE_NOISE_SHARE * sqrt(squaredGradient);
      if (magnitude > 0) {
        const cell = rowCell + (((from - rowStart) / CELL_SIZE_PX) | 0);
        energy[cell] += magnitude;
        vertical[cell] +=
          ((residual < 0 ? magnitude : -magnitude) * gy) /
          (squaredGradient + GRADIENT_SOFTENING);
      }
    }
  }
  return {columnCount, rowCount, energy, vertical};
}

/** Returns one map for each consecutive pair of `frames`. */
export function measureMotion(frames: LumaFrame[]): MotionMap[] {
  const blurred = frames.map(frame => blurFrame(frame));
  return blurred
    .slice(1)
    .map((frame, index) => measurePair(blurred[index], frame));
}
