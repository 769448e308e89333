'worklet';

import type {LumaFrame} from 'features/luma/types';

import type {Blob} from './types';

const REACH_CELLS = 3;
/** The variance of one cell's own area, which keeps a tiny blob round. */
const CELL_VARIANCE = 0.25;

/** Sets the centroid and elongation of a blob that is in cell coordinates. */
export function measureShape(grid: LumaFrame, blob: Blob): void {
  const {pixels, width} = grid;
  const threshold = (blob.luma + blob.groundLuma) / 2;
  const centerIndex = blob.y * width + blob.x;
  let total = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let dy = -REACH_CELLS; dy <= REACH_CELLS; dy++) {
    for (let dx = -REACH_CELLS; dx <= REACH_CELLS; dx++) {
      const weight = pixels[centerIndex + dy * width + dx] - threshold;
      if (weight > 0) {
        total += weight;
        sumX += weight * dx;
        sumY += weight * dy;
        sumXX += weight * dx * dx;
        sumXY += weight * dx * dy;
        sumYY += weight * dy * dy;
      }
    }
  }
  const meanX = sumX / total;
  const meanY = sumY / total;
  const varianceX = sumXX / total - meanX * meanX;
  const varianceY = sumYY / total - meanY * meanY;
  const covariance = sumXY / total - meanX * meanY;
  const meanVariance = (varianceX + varianceY) / 2 + CELL_VARIANCE;
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  blob.x += meanX;
  blob.y += meanY;
  blob.elongation = (meanVariance + spread) / (meanVariance - spread);
}
