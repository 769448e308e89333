'worklet';

import {getAreaMean} from './areaSums';
import type {Motion} from './motion';
import {getShaftPoint} from './shaft';
import type {ClubEstimate, HandsModel, Shaft} from './types';

export const BLOB_SIDE_PX = 6;
export const ARM_LENGTH_PX = 40;
const SHAFT_WIDTH_PX = 5.6;
const MAX_SHAFT_LENGTH_PX = 110;
/** How precisely a distance along the club locates the hands. */
const TOLERANCE_PX = 10;
const HAND_RADIUS_PX = 5;
const FLANK_DISTANCE_PX = 3;
const BARE_FLANK_FOREGROUND = 0.2;
/** A club head this far above the body's centre, and this near it, is at the top. */
const TOP_HEIGHT_PX = 27;
const TOP_RADIUS_PX = 80;
const ADDRESS_TOLERANCE_PX = 16;

/** Close to exp(-(distance / width)²), without the slow call of Math.exp. */
function calculateBell(distance: number, width: number): number {
  const remainder = 1 - (distance * distance) / (3 * width * width);
  return remainder > 0 ? remainder * remainder * remainder : 0;
}

/** The distance along the shaft at which foreground begins on both sides of it. */
function findThickening({foreground}: Motion, shaft: Shaft): number {
  const sideX = -FLANK_DISTANCE_PX * shaft.direction.y;
  const sideY = FLANK_DISTANCE_PX * shaft.direction.x;
  let sum = 0;
  let bestSum = 0;
  let thickening = 0;
  for (
    let distance = 8;
    distance <= shaft.length + TOLERANCE_PX;
    distance += 2
  ) {
    const {x, y} = getShaftPoint(shaft, distance);
    const flanks =
      getAreaMean(foreground, x + sideX, y + sideY, 2) +
      getAreaMean(foreground, x - sideX, y - sideY, 2);
    sum += BARE_FLANK_FOREGROUND - flanks / 2;
    if (sum > bestSum) {
      bestSum = sum;
      thickening = distance;
    }
  }
  return thickening;
}

/** Returns a function that scores a position by where it lies relative to the club. */
export function createClubScorer(
  motion: Motion,
  {candidate, confidence}: ClubEstimate,
  pace: number,
  {weights, clubLengthPx, bodyCenter, addressPoint}: HandsModel,
): (x: number, y: number) => number {
  if (!candidate) {
    return () => 0;
  }
  const {shaft, reliability} = candidate;
  const {x: originX, y: originY} = shaft.origin;
  const {x: dx, y: dy} = shaft.direction;
  const thickening = findThickening(motion, shaft);
  const height = bodyCenter.y - candidate.y;
  const isHigh = height > TOP_HEIGHT_PX;
  const isAtTop =
    isHigh && Math.hypot(candidate.x - bodyCenter.x, height) < TOP_RADIUS_PX;
  const headWeight = isHigh ? weights.atHighClubHead : weights.atLowClubHead;
  const riseWeight = isAtTop ? weights.riseAtTop / ARM_LENGTH_PX : 0;
  const distanceWeight = (weights.clubHeadDistance * (pace + 1)) / 2;
  const lowAddressPoint = height < 0 ? addressPoint : null;

  return (x, y) => {
    const along = (x - originX) * dx + (y - originY) * dy;
    const across = (x - originX) * dy - (y - originY) * dx;
    const distance = Math.sqrt(along * along + across * across);
    let score =
      riseWeight * (bodyCenter.y - y) +
      distanceWeight * (distance < clubLengthPx ? distance / clubLengthPx : 1) +
      headWeight * calculateBell(distance, TOLERANCE_PX) +
      weights.atClubLength *
        calculateBell(distance - clubLengthPx, TOLERANCE_PX);
    if (lowAddressPoint) {
      const addressDistance = Math.hypot(
        x - lowAddressPoint.x,
        y - lowAddressPoint.y,
      );
      score +=
        weights.atAddress *
        calculateBell(addressDistance, ADDRESS_TOLERANCE_PX);
    }
    const onShaft =
      along > 0 && along < MAX_SHAFT_LENGTH_PX
        ? reliability * calculateBell(across, SHAFT_WIDTH_PX)
        : 0;
    if (onShaft > 0) {
      score +=
        onShaft *
        (weights.onShaft +
          weights.onShaftMoving *
            getAreaMean(motion.moving, x, y, BLOB_SIDE_PX) +
          (along < thickening ? weights.onBareShaft : 0) +
          weights.atShaftEnd *
            calculateBell(along - shaft.length, TOLERANCE_PX) +
          weights.atThickening *
            calculateBell(along - thickening - HAND_RADIUS_PX, TOLERANCE_PX));
    }
    return confidence * score;
  };
}
