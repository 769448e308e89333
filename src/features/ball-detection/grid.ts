'worklet';

import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

import type {PlaneView} from './planeView';

/**
 * A part of the picture, resampled so that a ball of the expected size has a
 * radius of `BALL_RADIUS_CELLS`. Its buffers are reused for every frame.
 */
export type Grid = LumaFrame & {
  columnOffsets: Int32Array;
  rowOffsets: Int32Array;
};

export const BALL_RADIUS_CELLS = 2;

export function createGrid(width: number, height: number): Grid {
  return {
    width,
    height,
    pixels: new Uint8Array(width * height),
    columnOffsets: new Int32Array(2 * width),
    rowOffsets: new Int32Array(2 * height),
  };
}

function fillOffsets(
  offsets: Int32Array,
  centerPx: number,
  cellSizePx: number,
  lengthPx: number,
  step: number,
): void {
  const count = offsets.length;
  const spacingPx = cellSizePx / 2;
  const firstPx = centerPx - ((count - 1) / 2) * spacingPx;
  for (let index = 0; index < count; index++) {
    const px = (firstPx + index * spacingPx) | 0;
    offsets[index] = (px < 0 ? 0 : px < lengthPx ? px : lengthPx - 1) * step;
  }
}

/**
 * Fills each cell with the mean of 2 × 2 pixels, so the cost does not depend on
 * the camera's resolution. Cells outside the picture repeat its border.
 */
export function sampleGrid(
  grid: Grid,
  view: PlaneView,
  centerPx: Point,
  ballRadiusPx: number,
): void {
  const {columnOffsets, rowOffsets, pixels: cells} = grid;
  const {pixels, origin} = view;
  const cellSizePx = ballRadiusPx / BALL_RADIUS_CELLS;
  fillOffsets(columnOffsets, centerPx.x, cellSizePx, view.width, view.stepX);
  fillOffsets(rowOffsets, centerPx.y, cellSizePx, view.height, view.stepY);
  const columnCount = columnOffsets.length;
  let index = 0;
  for (let row = 0; row < rowOffsets.length; row += 2) {
    const upper = origin + rowOffsets[row];
    const lower = origin + rowOffsets[row + 1];
    for (let column = 0; column < columnCount; column += 2) {
      const left = columnOffsets[column];
      const right = columnOffsets[column + 1];
      cells[index++] =
        (pixels[upper + left] +
          pixels[upper + right] +
          pixels[lower + left] +
          pixels[lower + right]) >>
        2;
    }
  }
}
