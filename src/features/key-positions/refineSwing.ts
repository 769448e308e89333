'worklet';

import {findGolferArea, type GolferArea} from './golferArea';
import {matchSwings, type SwingMatch} from './matchSwing';
import type {MotionMap} from './motion';
import {sumMotion, type MotionSignals} from './signals';

export type RefinedSwing = {
  match: SwingMatch;
  signals: MotionSignals;
  golfer: GolferArea;
};

const DURATION_RANGE_FACTOR = 1.6;
const FINE_DURATION_FACTOR = 1.05;

/** Fits the swing again, to the motion of the golfer alone. */
export function refineSwing(
  maps: MotionMap[],
  roughDuration: number,
): RefinedSwing | null {
  const signals = sumMotion(maps);
  const search = {
    minDuration: roughDuration / DURATION_RANGE_FACTOR,
    maxDuration: roughDuration * DURATION_RANGE_FACTOR,
    durationFactor: FINE_DURATION_FACTOR,
    stepsPerBin: 4,
  };
  const matches = matchSwings(signals, search, 1);
  return matches.length > 0
    ? {match: matches[0], signals, golfer: findGolferArea(maps, matches[0])}
    : null;
}
