'worklet';

import type {Point, Size} from 'features/geometry/types';

import {getAreaMean} from './areaSums';
import {STRENGTH_UNIT} from './background';
import type {Motion} from './motion';
import {getRidgeMap, type Ridges} from './ridges';
import type {Shaft} from './types';

/** The search covers this many steps to each side of the direction of the body. */
const ANGLE_STEP_COUNT = 14;
const ANGLE_STEP_RAD = 0.15;
const STEP_PX = 2;
const SEARCH_START_PX = 6;
const SEARCH_END_PX = 36;
const CLUTTER_WEIGHT = 0.7;
const CLUTTER_SIDE_PX = 12;
const INWARD_WEIGHT = 0.05;
const REFINEMENT_STEPS_RAD = [0.05, 0.025];
/** The shaft joins the club head at its heel, beside its centre. */
const HEEL_OFFSET_PX = 2.5;
const HEEL_PIVOT_DISTANCE_PX = 40;
const START_PX = 4;
const MAX_LENGTH_PX = 110;
const FLANK_DISTANCE_PX = 4;
const FLANK_WEIGHT = 0.4;
/** What each pixel without ridge costs, which ends the shaft at a long gap. */
const GAP_COST = 0.12;

/** How far a ray runs before it reaches the frame's edge. */
function measureRoom(size: Size, origin: Point, direction: Point): number {
  const roomX = direction.x > 0 ? size.width - 1 - origin.x : origin.x;
  const roomY = direction.y > 0 ? size.height - 1 - origin.y : origin.y;
  return Math.min(
    roomX / (Math.abs(direction.x) + Number.EPSILON),
    roomY / (Math.abs(direction.y) + Number.EPSILON),
  );
}

/** The mean ridge strength along a ray, between two distances. */
export function measureRay(
  size: Size,
  ridges: Ridges,
  origin: Point,
  direction: Point,
  startPx: number,
  endPx: number,
): number {
  const map = getRidgeMap(ridges, direction);
  const {width} = size;
  const {x: dx, y: dy} = direction;
  const x = origin.x + 0.5;
  const y = origin.y + 0.5;
  const end = Math.min(endPx, measureRoom(size, origin, direction));
  let sum = 0;
  for (let distance = startPx; distance <= end; distance += STEP_PX) {
    sum +=
      map[((y + dy * distance) | 0) * width + ((x + dx * distance) | 0)] ?? 0;
  }
  return sum / (((endPx - startPx) / STEP_PX + 1) * STRENGTH_UNIT);
}

function findRoughAngle(
  motion: Motion,
  ridges: Ridges,
  head: Point,
  bodyCenter: Point,
): number {
  const inwardAngle = Math.atan2(bodyCenter.y - head.y, bodyCenter.x - head.x);
  const middle = (SEARCH_START_PX + SEARCH_END_PX) / 2;
  let bestAngle = 0;
  let bestScore = -Infinity;
  for (let step = -ANGLE_STEP_COUNT; step <= ANGLE_STEP_COUNT; step++) {
    const angle = inwardAngle + step * ANGLE_STEP_RAD;
    const direction = {x: Math.cos(angle), y: Math.sin(angle)};
    let score =
      measureRay(
        motion.frame,
        ridges,
        head,
        direction,
        SEARCH_START_PX,
        SEARCH_END_PX,
      ) +
      INWARD_WEIGHT * Math.cos(angle - inwardAngle);
    if (score > bestScore) {
      const x = head.x + middle * direction.x;
      const y = head.y + middle * direction.y;
      score -=
        CLUTTER_WEIGHT * getAreaMean(motion.moving, x, y, CLUTTER_SIDE_PX);
    }
    if (score > bestScore) {
      bestScore = score;
      bestAngle = angle;
    }
  }
  return bestAngle;
}

/** Follows a line for as long as its ridge outweighs its gaps and its flanks. */
function followShaft(
  motion: Motion,
  ridges: Ridges,
  head: Point,
  angle: number,
  sideOffset: number,
): Shaft {
  const {strengths, frame} = motion;
  const {width} = frame;
  const dx = Math.cos(angle);
  const dy = Math.sin(angle);
  const direction = {x: dx, y: dy};
  const origin = {x: head.x - dy * sideOffset, y: head.y + dx * sideOffset};
  const map = getRidgeMap(ridges, direction);
  const flankOffset =
    Math.round(FLANK_DISTANCE_PX * dx) * width -
    Math.round(FLANK_DISTANCE_PX * dy);
  const end = Math.min(MAX_LENGTH_PX, measureRoom(frame, origin, direction));
  const x = origin.x + 0.5;
  const y = origin.y + 0.5;
  let sum = 0;
  let bestSum = 0;
  let length = 0;
  for (let distance = START_PX; distance <= end; distance += STEP_PX) {
    const index = ((y + dy * distance) | 0) * width + ((x + dx * distance) | 0);
    const flanks =
      (strengths[index - flankOffset] ?? 0) +
      (strengths[index + flankOffset] ?? 0);
    sum += (map[index] ?? 0) - FLANK_WEIGHT * flanks - GAP_COST * STRENGTH_UNIT;
    if (sum > bestSum) {
      bestSum = sum;
      length = distance;
    }
  }
  return {
    origin,
    direction,
    length,
    support: (bestSum * STEP_PX) / STRENGTH_UNIT,
  };
}

export function findShaft(
  motion: Motion,
  ridges: Ridges,
  head: Point,
  bodyCenter: Point,
): Shaft {
  let bestAngle = findRoughAngle(motion, ridges, head, bodyCenter);
  let best = followShaft(motion, ridges, head, bestAngle, 0);
  const keepIfBetter = (angle: number, sideOffset: number): void => {
    const shaft = followShaft(motion, ridges, head, angle, sideOffset);
    if (shaft.support > best.support) {
      best = shaft;
      bestAngle = angle;
    }
  };
  for (const step of REFINEMENT_STEPS_RAD) {
    [bestAngle - step, bestAngle + step].forEach(angle =>
      keepIfBetter(angle, 0),
    );
  }
  const centeredAngle = bestAngle;
  for (const offset of [-HEEL_OFFSET_PX, HEEL_OFFSET_PX]) {
    keepIfBetter(centeredAngle - offset / HEEL_PIVOT_DISTANCE_PX, offset);
  }
  return best;
}

/** The distances of a point along a shaft and to its side. */
export function projectOnShaft(
  {origin, direction}: Shaft,
  point: Point,
): {along: number; across: number} {
  const dx = point.x - origin.x;
  const dy = point.y - origin.y;
  return {
    along: dx * direction.x + dy * direction.y,
    across: Math.abs(dx * direction.y - dy * direction.x),
  };
}

export function getShaftPoint(
  {origin, direction}: Shaft,
  distance: number,
): Point {
  return {
    x: origin.x + direction.x * distance,
    y: origin.y + direction.y * distance,
  };
}
