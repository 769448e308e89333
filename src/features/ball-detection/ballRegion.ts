import type {BallRegion} from './types';

/** About 12 ball radii wide when the golfer fills half of a portrait picture. */
export const DEFAULT_BALL_REGION: BallRegion = {
  center: {x: 0.5, y: 0.72},
  size: 0.14,
};
