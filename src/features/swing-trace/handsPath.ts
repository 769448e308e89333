'worklet';

import type {Point} from 'features/geometry/types';

import {blurGrid, GRID_CELL_COUNT, multiplyGrids, type Grid} from './handsGrid';
import type {ClubEstimate} from './types';

/** The expected movement of the hands since the previous keyframe. */
export type HandsMovement = {shift: Point; sigmaPx: number};

const LIKELY = 0.5;
/** The hands move with the club head, but less far. */
const SHIFT_RATIO = 0.17;
const BASE_SIGMA_PX = 2.8;
const SIGMA_RATIO = 0.14;
const SIGMA_PER_PACE_PX = 4.5;
const DEFAULT_CLUB_LENGTH_PX = 70;
/** Most keyframes show the club foreshortened. */
const CLUB_LENGTH_QUANTILE = 0.8;

export function estimateClubLength(clubs: ClubEstimate[]): number {
  const lengths = clubs
    .flatMap(({candidate, confidence}) =>
      confidence > LIKELY && candidate?.reliability === 1
        ? [candidate.shaft.length]
        : [],
    )
    .sort((a, b) => a - b);
  return (
    lengths[Math.floor(lengths.length * CLUB_LENGTH_QUANTILE)] ??
    DEFAULT_CLUB_LENGTH_PX
  );
}

export function predictHandsMovements(
  clubs: ClubEstimate[],
  paces: number[],
): HandsMovement[] {
  return clubs.map((club, index) => {
    const previous = clubs[Math.max(index - 1, 0)];
    if (Math.min(club.confidence, previous.confidence) < LIKELY) {
      return {shift: {x: 0, y: 0}, sigmaPx: SIGMA_PER_PACE_PX * paces[index]};
    }
    const dx = club.x - previous.x;
    const dy = club.y - previous.y;
    return {
      shift: {x: SHIFT_RATIO * dx, y: SHIFT_RATIO * dy},
      sigmaPx: BASE_SIGMA_PX + SIGMA_RATIO * Math.hypot(dx, dy),
    };
  });
}

/** The distribution of the hands in each keyframe, given all of them (forward-backward). */
export function calculateHandsPosteriors(
  likelihoods: Grid[],
  movements: HandsMovement[],
): Grid[] {
  const uniform: Grid = new Float64Array(GRID_CELL_COUNT).fill(1);
  const posteriors: Grid[] = [];
  movements.forEach(({shift, sigmaPx}, index) => {
    const prior =
      index > 0 ? blurGrid(posteriors[index - 1], shift, sigmaPx) : uniform;
    posteriors.push(multiplyGrids(prior, likelihoods[index]));
  });
  let backward = uniform;
  for (let index = likelihoods.length - 1; index > 0; index--) {
    const {shift, sigmaPx} = movements[index];
    const onward = multiplyGrids(backward, likelihoods[index]);
    backward = blurGrid(onward, {x: -shift.x, y: -shift.y}, sigmaPx);
    posteriors[index - 1] = multiplyGrids(posteriors[index - 1], backward);
  }
  return posteriors;
}
