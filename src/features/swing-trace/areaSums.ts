'worklet';

import type {Size} from 'features/geometry/types';

/** A summed-area table over cells of 2 × 2 pixels. */
export type AreaSums = {
  columnCount: number;
  rowCount: number;
  /** The value that counts as 1 in a mean. */
  unit: number;
  sums: Int32Array;
};

/** Creates empty cells. Add values to them, then call `integrateCells`. */
export function createCells({width, height}: Size, unit: number): AreaSums {
  // The first row and column stay 0: pixel (x, y) is in row y/2 + 1, column x/2 + 1.
  const columnCount = Math.ceil(width / 2) + 1;
  const rowCount = Math.ceil(height / 2) + 1;
  const sums = new Int32Array(columnCount * rowCount);
  return {columnCount, rowCount, unit, sums};
}

export function integrateCells({columnCount, rowCount, sums}: AreaSums): void {
  for (let row = 1; row < rowCount; row++) {
    const end = (row + 1) * columnCount;
    let rowSum = 0;
    for (let index = row * columnCount + 1; index < end; index++) {
      rowSum += sums[index];
      sums[index] = sums[index - columnCount] + rowSum;
    }
  }
}

/**
 * The mean over a square of `sidePx` (even) around a point. Pixels outside the
 * frame count as 0.
 */
export function getAreaMean(
  table: AreaSums,
  x: number,
  y: number,
  sidePx: number,
): number {
  const {columnCount, rowCount, sums} = table;
  let left = (x + 1.5 - sidePx / 2) >> 1;
  let top = (y + 1.5 - sidePx / 2) >> 1;
  let right = left + sidePx / 2;
  let bottom = top + sidePx / 2;
  left = left < 0 ? 0 : left;
  top = top < 0 ? 0 : top;
  right = right < columnCount ? right : columnCount - 1;
  bottom = bottom < rowCount ? bottom : rowCount - 1;
  if (left >= right || top >= bottom) {
    return 0;
  }
  top *= columnCount;
  bottom *= columnCount;
  const sum =
    sums[bottom + right] -
    sums[bottom + left] -
    sums[top + right] +
    sums[top + left];
  return sum / (sidePx * sidePx * table.unit);
}
