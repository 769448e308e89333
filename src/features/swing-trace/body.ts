'worklet';

import type {Point} from 'features/geometry/types';

import {getAreaMean, type AreaSums} from './areaSums';
import type {Motion} from './motion';

/** Where the golfer is throughout the swing. The club only passes by. */
export type Body = {
  /** Near the chest. */
  center: Point;
  /** The mean of `moving` over time. */
  activity: AreaSums;
  peakActivity: number;
};

export const ACTIVITY_SIDE_PX = 14;
const KEYFRAME_STEP = 3;
const SCAN_STEP_PX = 4;

function averageTables(tables: AreaSums[]): AreaSums {
  const sums = new Int32Array(tables[0].sums.length);
  for (const {sums: addend} of tables) {
    for (let index = 0, length = sums.length; index < length; index++) {
      sums[index] += addend[index];
    }
  }
  return {...tables[0], sums, unit: tables[0].unit * tables.length};
}

export function locateBody(motions: Motion[]): Body {
  const sampled = motions.filter((_, index) => index % KEYFRAME_STEP === 0);
  const activity = averageTables(sampled.map(motion => motion.moving));
  const {width, height} = motions[0].frame;
  // The tiny initial weight centres a video in which nothing moves.
  let weightSum = Number.EPSILON;
  let xSum = (weightSum * width) / 2;
  let ySum = (weightSum * height) / 2;
  let peakActivity = Number.EPSILON;
  for (let y = 0; y < height; y += SCAN_STEP_PX) {
    for (let x = 0; x < width; x += SCAN_STEP_PX) {
      const mean = getAreaMean(activity, x, y, ACTIVITY_SIDE_PX);
      const weight = mean * mean;
      peakActivity = Math.max(peakActivity, mean);
      weightSum += weight;
      xSum += weight * x;
      ySum += weight * y;
    }
  }
  const center = {x: xSum / weightSum, y: ySum / weightSum};
  return {center, activity, peakActivity};
}
