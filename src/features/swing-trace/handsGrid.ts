'worklet';

import type {Point} from 'features/geometry/types';

import type {PathPoint} from './types';

/** One value for each position that the hands can take, row by row. */
export type Grid = Float64Array;

export const GRID_STEP_PX = 4;
export const GRID_COLUMN_COUNT = 36;
export const GRID_ROW_COUNT = 36;
export const GRID_CELL_COUNT = GRID_COLUMN_COUNT * GRID_ROW_COUNT;
/** The hands go further above the body's centre than below it. */
const CENTER_ROW = 21;
/** Skipping cells below this share of the probability keeps a blur cheap. */
const NEGLIGIBLE_PROBABILITY = 1e-5;
/** Lets the hands reappear anywhere, as they must at a marker. */
const JUMP_PROBABILITY = 1e-13;
const KERNEL_RADIUS_SIGMAS = 3;
const KERNEL_TAIL_WEIGHT = 0.03;
const MEAN_RADIUS_CELLS = 2.5;
const CONFIDENCE_RADIUS_CELLS = 1.9;

/** The position of the first cell. */
export function getGridOrigin(bodyCenter: Point): Point {
  return {
    x: bodyCenter.x - (GRID_COLUMN_COUNT / 2) * GRID_STEP_PX,
    y: bodyCenter.y - CENTER_ROW * GRID_STEP_PX,
  };
}

/** The product of two grids, scaled to sum to 1. */
export function multiplyGrids(first: Grid, second: Grid): Grid {
  const product = new Float64Array(GRID_CELL_COUNT);
  let sum = 0;
  for (let cell = 0; cell < GRID_CELL_COUNT; cell++) {
    sum += product[cell] = first[cell] * second[cell];
  }
  for (let cell = 0; cell < GRID_CELL_COUNT; cell++) {
    product[cell] /= sum;
  }
  return product;
}

/** A Gaussian with heavier tails, for offsets from -radius to radius. */
function createKernel(mean: number, sigma: number): number[] {
  const radius = Math.ceil(Math.abs(mean) + KERNEL_RADIUS_SIGMAS * sigma);
  return Array.from({length: 2 * radius + 1}, (_, slot) => {
    const deviation = Math.abs(slot - radius - mean) / sigma;
    const weight =
      Math.exp(-(deviation ** 2) / 2) +
      KERNEL_TAIL_WEIGHT * Math.exp(-deviation / 2);
    return weight / (sigma * Math.sqrt(2 * Math.PI));
  });
}

function blurAxis(
  grid: Grid,
  kernel: number[],
  stride: number,
  length: number,
): Grid {
  const radius = (kernel.length - 1) / 2;
  const blurred = new Float64Array(GRID_CELL_COUNT).fill(JUMP_PROBABILITY);
  for (let cell = 0; cell < GRID_CELL_COUNT; cell++) {
    const probability = grid[cell];
    if (probability > NEGLIGIBLE_PROBABILITY) {
      const position = ((cell / stride) | 0) % length;
      const first = position < radius ? -position : -radius;
      const last = position + radius < length ? radius : length - 1 - position;
      for (let offset = first; offset <= last; offset++) {
        blurred[cell + offset * stride] +=
          probability * kernel[offset + radius];
      }
    }
  }
  return blurred;
}

/** Moves a probability distribution by `shift` and spreads it by `sigmaPx`. */
export function blurGrid(grid: Grid, shift: Point, sigmaPx: number): Grid {
  const sigma = sigmaPx / GRID_STEP_PX;
  const horizontal = createKernel(shift.x / GRID_STEP_PX, sigma);
  const vertical = createKernel(shift.y / GRID_STEP_PX, sigma);
  const rows = blurAxis(grid, horizontal, 1, GRID_COLUMN_COUNT);
  return blurAxis(rows, vertical, GRID_COLUMN_COUNT, GRID_ROW_COUNT);
}

/** The centroid and the total probability of a disc, in cells. */
function measureDisc(grid: Grid, center: Point, radius: number): PathPoint {
  const lastRow = Math.min(center.y + radius, GRID_ROW_COUNT - 1);
  const lastColumn = Math.min(center.x + radius, GRID_COLUMN_COUNT - 1);
  let mass = 0;
  let xSum = 0;
  let ySum = 0;
  for (let y = Math.max(Math.ceil(center.y - radius), 0); y <= lastRow; y++) {
    for (
      let x = Math.max(Math.ceil(center.x - radius), 0);
      x <= lastColumn;
      x++
    ) {
      if (Math.hypot(x - center.x, y - center.y) <= radius) {
        const probability = grid[y * GRID_COLUMN_COUNT + x];
        mass += probability;
        xSum += probability * x;
        ySum += probability * y;
      }
    }
  }
  return {x: xSum / mass, y: ySum / mass, confidence: Math.min(mass, 1)};
}

/** The centre of the highest peak of a distribution, and the probability near it. */
export function findGridMode(grid: Grid, origin: Point): PathPoint {
  let cell = 0;
  for (let other = 1; other < GRID_CELL_COUNT; other++) {
    cell = grid[other] > grid[cell] ? other : cell;
  }
  const peak = {
    x: cell % GRID_COLUMN_COUNT,
    y: Math.floor(cell / GRID_COLUMN_COUNT),
  };
  const mean = measureDisc(grid, peak, MEAN_RADIUS_CELLS);
  return {
    x: origin.x + mean.x * GRID_STEP_PX,
    y: origin.y + mean.y * GRID_STEP_PX,
    confidence: measureDisc(grid, mean, CONFIDENCE_RADIUS_CELLS).confidence,
  };
}
