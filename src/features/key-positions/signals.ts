'worklet';

import type {MotionMap} from './motion';

/**
 * Motion over time, as running sums. Time is counted in sampled frames: the
 * pair i spans the times i to i + 1.
 */
export type MotionSignals = {
  pairCount: number;
  energySums: Float64Array;
  verticalSums: Float64Array;
};

/** A cut or a fade changes more of the picture than a golfer can. */
const MAX_MOVING_CELL_SHARE = 0.6;
const MOVING_CELL_ENERGY = 16;

export function isSceneChange(map: MotionMap): boolean {
  const {energy} = map;
  let movingCellCount = 0;
  for (let cell = 0; cell < energy.length; cell++) {
    if (energy[cell] > MOVING_CELL_ENERGY) {
      movingCellCount++;
    }
  }
  return movingCellCount > MAX_MOVING_CELL_SHARE * energy.length;
}

function sumValues(values: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += values[index];
  }
  return sum;
}

export function sumMotion(maps: MotionMap[]): MotionSignals {
  const energySums = new Float64Array(maps.length + 1);
  const verticalSums = new Float64Array(maps.length + 1);
  maps.forEach((map, index) => {
    const weight = isSceneChange(map) ? 0 : 1;
    energySums[index + 1] = energySums[index] + weight * sumValues(map.energy);
    verticalSums[index + 1] =
      verticalSums[index] + weight * sumValues(map.vertical);
  });
  return {pairCount: maps.length, energySums, verticalSums};
}

/** Interpolates a running sum. The signal is zero outside the video. */
export function readSum(sums: Float64Array, time: number): number {
  if (time <= 0) {
    return 0;
  }
  const index = time | 0;
  if (index >= sums.length - 1) {
    return sums[sums.length - 1];
  }
  return sums[index] + (time - index) * (sums[index + 1] - sums[index]);
}

/** The mean of a signal over the part of an interval that is in the video. */
export function averageSignal(
  sums: Float64Array,
  startTime: number,
  endTime: number,
): number {
  const duration = Math.min(endTime, sums.length - 1) - Math.max(startTime, 0);
  return duration > 0
    ? (readSum(sums, endTime) - readSum(sums, startTime)) / duration
    : 0;
}
