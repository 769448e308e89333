'worklet';

import type {ClubCandidate} from './types';

/** Typical movement between keyframes at a pace of 1. */
const TYPICAL_STEP_PX = 20;
const SMALL_STEP_PX = 4;
const MAX_STEP_PX = 100;
const GAP_EXPONENT = 0.7;
const LUMA_SCALE = 60;

const DISTANCE_COST = 2.43;
/** Offsets `DISTANCE_COST` at first: clutter stays put, and a club does not. */
const PROGRESS_REWARD = 0.27;
const SKIPPED_KEYFRAME_COST = 0.34;
const ROTATION_COST = 1.26;
const LUMA_CHANGE_COST = 0.98;

/**
 * The relative likelihood that the club head goes from one candidate to
 * another `gap` keyframes later, at the mean `pace` of those keyframes.
 */
export function weighTransition(
  from: ClubCandidate,
  to: ClubCandidate,
  gap: number,
  pace: number,
): number {
  const squaredDistance = (to.x - from.x) ** 2 + (to.y - from.y) ** 2;
  const squaredStep = squaredDistance / (pace * gap ** GAP_EXPONENT) ** 2;
  if (squaredStep > MAX_STEP_PX ** 2) {
    return 0;
  }
  const first = from.shaft.direction;
  const second = to.shaft.direction;
  const rotation = 1 - first.x * second.x - first.y * second.y;
  const reliability = Math.min(from.reliability, to.reliability);
  const cost =
    DISTANCE_COST * Math.log(1 + squaredStep / (2 * TYPICAL_STEP_PX ** 2)) -
    PROGRESS_REWARD * Math.log(1 + squaredStep / SMALL_STEP_PX ** 2) +
    SKIPPED_KEYFRAME_COST * (gap - 1) +
    ROTATION_COST * reliability * Math.min((4 * rotation) / (gap * pace), 2) +
    LUMA_CHANGE_COST *
      Math.min(Math.abs(to.luma - from.luma) / LUMA_SCALE, 1.5);
  return Math.exp(-cost);
}
