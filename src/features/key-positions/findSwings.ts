'worklet';

import {findGolferArea, type GolferArea} from './golferArea';
import {matchSwings, type SwingMatch} from './matchSwing';
import type {MotionMap} from './motion';
import {sumMotion} from './signals';

const MAX_SWING_COUNT = 4;
/** A practice swing can outscore the shot, but not by more than this. */
const MIN_SCORE_SHARE = 0.6;
const DURATION_FACTOR = 1.12;

/** Finds the likeliest swings in the motion of a whole video, best first. */
export function findSwings(
  maps: MotionMap[],
  minDuration: number,
): {match: SwingMatch; golfer: GolferArea}[] {
  const search = {
    minDuration,
    maxDuration: maps.length,
    durationFactor: DURATION_FACTOR,
    stepsPerBin: 2,
  };
  const matches = matchSwings(sumMotion(maps), search, MAX_SWING_COUNT);
  return matches
    .filter(match => match.score >= MIN_SCORE_SHARE * matches[0].score)
    .map(match => ({match, golfer: findGolferArea(maps, match)}));
}
