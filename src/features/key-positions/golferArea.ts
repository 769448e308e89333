'worklet';

import type {Point} from 'features/geometry/types';

import {findMainComponent} from './components';
import type {SwingMatch} from './matchSwing';
import {CELL_SIZE_PX, type MotionMap} from './motion';
import {isSceneChange} from './signals';

/** Where the golfer stands, in pixels of the frames that were measured. */
export type GolferArea = {
  /** The centre of the swing's motion, near the chest. */
  center: Point;
  /** Estimated from the extent of the motion, to about 25%. */
  height: number;
};

/** The side of a square as large as the moving area, in golfer heights. */
const MOVING_SIDE = 0.58;
const SWING_HALF_DURATION = 2;
/** Cells with less of the peak activity show the club or the background. */
const ACTIVITY_FLOOR = 0.2;
const OUTLIER_SHARE = 0.04;

function measureActivity(maps: MotionMap[], swing: SwingMatch): Float32Array {
  const reach = SWING_HALF_DURATION * swing.downswingDuration;
  const activity = new Float32Array(maps[0].energy.length);
  const {sqrt} = Math;
  maps
    .slice(Math.max(0, swing.topTime - reach), swing.topTime + reach)
    .filter(map => !isSceneChange(map))
    .forEach(({energy}) => {
      for (let cell = 0; cell < energy.length; cell++) {
        activity[cell] += sqrt(energy[cell]);
      }
    });
  return activity;
}

/** The position, in cells, below which `share` of the total weight lies. */
function findQuantile(weights: number[], share: number): number {
  let remaining = share * weights.reduce((sum, weight) => sum + weight);
  let index = 0;
  while (index < weights.length - 1 && weights[index] < remaining) {
    remaining -= weights[index++];
  }
  return index + remaining / (weights[index] || 1);
}

function measureExtent(weights: number[]): {center: number; length: number} {
  const start = findQuantile(weights, OUTLIER_SHARE) * CELL_SIZE_PX;
  const end = findQuantile(weights, 1 - OUTLIER_SHARE) * CELL_SIZE_PX;
  return {center: (start + end) / 2, length: end - start};
}

export function findGolferArea(
  maps: MotionMap[],
  swing: SwingMatch,
): GolferArea {
  const {columnCount, rowCount} = maps[0];
  const activity = measureActivity(maps, swing);
  const floor = ACTIVITY_FLOOR * activity.reduce((a, b) => Math.max(a, b));
  const weights = activity.map(value => Math.max(value - floor, 0));
  const columnWeights = new Array<number>(columnCount).fill(0);
  const rowWeights = new Array<number>(rowCount).fill(0);
  findMainComponent(weights, columnCount).forEach(cell => {
    columnWeights[cell % columnCount] += weights[cell];
    rowWeights[Math.floor(cell / columnCount)] += weights[cell];
  });
  const horizontal = measureExtent(columnWeights);
  const vertical = measureExtent(rowWeights);
  return {
    center: {x: horizontal.center, y: vertical.center},
    height: Math.sqrt(horizontal.length * vertical.length) / MOVING_SIDE,
  };
}
