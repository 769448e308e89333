'worklet';

import {BALL_RADIUS_CELLS, createGrid, sampleGrid, type Grid} from './grid';
import type {PlaneView} from './planeView';
import type {RegionBounds} from './regionSearch';

export type RegionMotion = {
  grid: Grid;
  /** The region on the last frame that showed motion. */
  reference: Uint8Array;
  lastMotionMs: number;
};

const SIDE_CELLS = 10;
const CHANGED_LUMA = 24;
const MIN_CHANGED_CELL_COUNT = 3;

export function createRegionMotion(): RegionMotion {
  return {
    grid: createGrid(SIDE_CELLS, SIDE_CELLS),
    reference: new Uint8Array(SIDE_CELLS * SIDE_CELLS),
    lastMotionMs: 0,
  };
}

export function updateRegionMotion(
  motion: RegionMotion,
  view: PlaneView,
  bounds: RegionBounds,
  timestampMs: number,
): void {
  const {grid, reference} = motion;
  const cellSizePx = bounds.sidePx / SIDE_CELLS;
  sampleGrid(grid, view, bounds, cellSizePx * BALL_RADIUS_CELLS);
  const {pixels} = grid;
  let changedCellCount = 0;
  for (let index = 0; index < reference.length; index++) {
    const difference = pixels[index] - reference[index];
    if (difference > CHANGED_LUMA || difference < -CHANGED_LUMA) {
      changedCellCount++;
    }
  }
  if (changedCellCount >= MIN_CHANGED_CELL_COUNT) {
    reference.set(pixels);
    motion.lastMotionMs = timestampMs;
  }
}
