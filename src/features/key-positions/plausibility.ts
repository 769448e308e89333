import type {Size} from 'features/geometry/types';

import type {MeasuredSwing} from './measureSwing';
import type {RefinedSwing} from './refineSwing';
import {readSum} from './signals';

const MIN_SIMILARITY = 0.6;
/** Of the picture's shorter side; a smaller moving area is a waggling club. */
const MIN_GOLFER_HEIGHT = 0.2;
/** For a golfer 48 px tall; a waggle stays below, a dim swing above. */
const MIN_SWING_ENERGY = 5000;
/** The backswing's least share of the energy that follows the top. */
const MIN_BACKSWING_SHARE = 0.15;
const BACKSWING_DURATION = 5;
const SWING_DURATION = 2;
const DESCENT_DURATION = 0.8;

/** Sums a signal between two times, in downswing durations from the top. */
function sumSignal(
  sums: Float64Array,
  {match}: RefinedSwing,
  start: number,
  end: number,
): number {
  const {topTime, downswingDuration} = match;
  return (
    readSum(sums, topTime + end * downswingDuration) -
    readSum(sums, topTime + start * downswingDuration)
  );
}

/** The test that a swing must pass even if a ball confirms it. */
export function isSwingLike(swing: MeasuredSwing, pictureSize: Size): boolean {
  const energy = sumSignal(swing.signals.energySums, swing, 0, SWING_DURATION);
  const shorterSidePx = Math.min(pictureSize.width, pictureSize.height);
  return (
    swing.match.similarity >= MIN_SIMILARITY &&
    energy >= MIN_SWING_ENERGY &&
    swing.estimate.golferHeightPx >= MIN_GOLFER_HEIGHT * shorterSidePx
  );
}

/** Lifting a club or picking up a tee fits the template, but lacks a phase. */
export function hasBothPhases(swing: RefinedSwing): boolean {
  const {energySums, verticalSums} = swing.signals;
  const backswingStart = -BACKSWING_DURATION - swing.match.pause;
  return (
    sumSignal(energySums, swing, backswingStart, 0) >=
      MIN_BACKSWING_SHARE * sumSignal(energySums, swing, 0, SWING_DURATION) &&
    sumSignal(verticalSums, swing, 0, DESCENT_DURATION) > 0
  );
}
