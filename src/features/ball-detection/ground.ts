'worklet';

import {createGrid, sampleGrid, type Grid} from './grid';
import {estimateGain, hasLostTexture} from './patchComparison';
import type {PlaneView} from './planeView';
import type {Blob} from './types';

/** What lies around a ball, with the ball itself painted out. */
export type Ground = {patch: Grid; reference: Float32Array};

/** Fractions of cells that differ from the remembered ground. */
export type GroundMismatch = {
  spot: number;
  /** The part of the spot that differs by more than a divot does. */
  spotObject: number;
  surroundings: number;
};

const HALF_SIDE_CELLS = 8;
const SIDE_CELLS = 2 * HALF_SIDE_CELLS + 1;
const SPOT_RADIUS_CELLS = 3.2;
const MIN_TOLERANCE_LUMA = 4;
const RELATIVE_TOLERANCE = 0.15;
/** A club or a shoe differs from the ground by more than grass or a divot. */
const OBJECT_TOLERANCE_FACTOR = 1.7;

const SPOT_MASK = Array.from({length: SIDE_CELLS * SIDE_CELLS}, (_, index) => {
  const dx = (index % SIDE_CELLS) - HALF_SIDE_CELLS;
  const dy = Math.floor(index / SIDE_CELLS) - HALF_SIDE_CELLS;
  return Math.hypot(dx, dy) <= SPOT_RADIUS_CELLS;
});
const SPOT_CELL_COUNT = SPOT_MASK.filter(Boolean).length;
const SURROUNDING_CELL_COUNT = SPOT_MASK.length - SPOT_CELL_COUNT;

export function createGround(): Ground {
  return {
    patch: createGrid(SIDE_CELLS, SIDE_CELLS),
    reference: new Float32Array(SIDE_CELLS * SIDE_CELLS),
  };
}

function calculateTolerance(ball: Blob): number {
  return MIN_TOLERANCE_LUMA + RELATIVE_TOLERANCE * ball.groundLuma;
}

/**
 * Blends the ground around a visible ball in; a `weight` of 1 replaces it.
 * Returns the clutter: the share of the surroundings that is not plain ground.
 */
export function learnGround(
  ground: Ground,
  view: PlaneView,
  ball: Blob,
  weight: number,
): number {
  sampleGrid(ground.patch, view, ball, ball.radiusPx);
  const {reference} = ground;
  const {pixels} = ground.patch;
  const {groundLuma} = ball;
  const tolerance = OBJECT_TOLERANCE_FACTOR * calculateTolerance(ball);
  let objectCellCount = 0;
  for (let index = 0; index < reference.length; index++) {
    const luma = SPOT_MASK[index] ? groundLuma : pixels[index];
    reference[index] += weight * (luma - reference[index]);
    if (luma > groundLuma + tolerance || luma < groundLuma - tolerance) {
      objectCellCount++;
    }
  }
  return objectCellCount / SURROUNDING_CELL_COUNT;
}

/** Compares the area where `ball` was last seen with the remembered ground. */
export function measureGroundMismatch(
  ground: Ground,
  view: PlaneView,
  ball: Blob,
): GroundMismatch {
  sampleGrid(ground.patch, view, ball, ball.radiusPx);
  const {reference} = ground;
  const {pixels} = ground.patch;
  if (hasLostTexture(pixels, reference)) {
    return {spot: 1, spotObject: 1, surroundings: 1};
  }
  const gain = estimateGain(pixels, reference, SPOT_MASK);
  const tolerance = calculateTolerance(ball);
  const objectTolerance = OBJECT_TOLERANCE_FACTOR * tolerance;
  let spotCount = 0;
  let spotObjectCount = 0;
  let surroundingCount = 0;
  for (let index = 0; index < reference.length; index++) {
    const difference = pixels[index] / gain - reference[index];
    const distance = difference < 0 ? -difference : difference;
    if (SPOT_MASK[index]) {
      spotCount += distance > tolerance ? 1 : 0;
      spotObjectCount += distance > objectTolerance ? 1 : 0;
    } else if (distance > tolerance) {
      surroundingCount++;
    }
  }
  return {
    spot: spotCount / SPOT_CELL_COUNT,
    spotObject: spotObjectCount / SPOT_CELL_COUNT,
    surroundings: surroundingCount / SURROUNDING_CELL_COUNT,
  };
}
