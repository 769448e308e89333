'worklet';

import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

import {measureShape} from './blobShape';
import {BALL_RADIUS_CELLS, sampleGrid, type Grid} from './grid';
import type {PlaneView} from './planeView';
import type {Blob} from './types';

/** The cells at each side of a grid that hold only the ring of a blob. */
export const RING_RADIUS_CELLS = 4;
const RING_X = [4, 3, 2, 0, -2, -3, -4, -3, -2, 0, 2, 3];
const RING_Y = [0, 2, 3, 4, 3, 2, 0, -2, -3, -4, -3, -2];
const CORE_CELL_COUNT = 9;

function sumRow(pixels: Uint8Array, index: number): number {
  return pixels[index - 1] + pixels[index] + pixels[index + 1];
}

/** Returns the blob in cell coordinates, or null below `minContrast`. */
function measureBlob(
  grid: LumaFrame,
  index: number,
  minContrast: number,
): Blob | null {
  const {pixels, width} = grid;
  const luma =
    (sumRow(pixels, index - width) +
      sumRow(pixels, index) +
      sumRow(pixels, index + width)) /
    CORE_CELL_COUNT;
  let brightest = 0;
  let secondBrightest = 0;
  let ringSum = 0;
  for (let step = 0; step < RING_X.length; step++) {
    const value = pixels[index + RING_Y[step] * width + RING_X[step]];
    ringSum += value;
    if (value > secondBrightest) {
      secondBrightest = value > brightest ? brightest : value;
      brightest = value > brightest ? value : brightest;
      if (luma - secondBrightest < minContrast) {
        return null;
      }
    }
  }
  return {
    x: index % width,
    y: Math.floor(index / width),
    radiusPx: BALL_RADIUS_CELLS,
    luma,
    groundLuma: ringSum / RING_X.length,
    contrast: luma - secondBrightest,
    elongation: 1,
  };
}

/** Adds a blob, or keeps the stronger of two that overlap. */
export function mergeBlob(blobs: Blob[], blob: Blob): void {
  for (let index = blobs.length - 1; index >= 0; index--) {
    const other = blobs[index];
    const reach = blob.radiusPx + other.radiusPx;
    const dx = other.x - blob.x;
    const dy = other.y - blob.y;
    if (dx * dx + dy * dy < reach * reach) {
      blobs[index] = blob.contrast > other.contrast ? blob : other;
      return;
    }
  }
  blobs.push(blob);
}

function scanGrid(grid: LumaFrame, minContrast: number): Blob[] {
  const {pixels, width, height} = grid;
  const ring = RING_RADIUS_CELLS;
  const ringRows = ring * width;
  const blobs: Blob[] = [];
  for (let y = ring; y < height - ring; y++) {
    const rowEnd = (y + 1) * width - ring;
    for (let index = y * width + ring; index < rowEnd; index++) {
      const limit = pixels[index] - minContrast;
      // Three comparisons reject nearly every cell.
      if (
        pixels[index - ringRows] < limit &&
        (pixels[index - ring] < limit || pixels[index + ring] < limit)
      ) {
        const blob = measureBlob(grid, index, minContrast);
        if (blob) {
          mergeBlob(blobs, blob);
        }
      }
    }
  }
  return blobs;
}

/** Finds the blobs of one size in the area that `grid` covers around a point. */
export function findBlobs(
  grid: Grid,
  view: PlaneView,
  centerPx: Point,
  radiusPx: number,
  minContrast: number,
): Blob[] {
  sampleGrid(grid, view, centerPx, radiusPx);
  const cellSizePx = radiusPx / BALL_RADIUS_CELLS;
  const blobs = scanGrid(grid, minContrast);
  for (let index = 0; index < blobs.length; index++) {
    const blob = blobs[index];
    measureShape(grid, blob);
    blob.x = centerPx.x + (blob.x - (grid.width - 1) / 2) * cellSizePx;
    blob.y = centerPx.y + (blob.y - (grid.height - 1) / 2) * cellSizePx;
    blob.radiusPx = radiusPx;
  }
  return blobs;
}
