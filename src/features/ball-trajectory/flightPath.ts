'worklet';

import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

import {measureCameraPath} from './cameraPath';
import {findMovingSpots, type MovingSpot} from './movingSpots';
import {dropRepeatedFrames} from './repeatedFrames';
import {listChains, scoreChain, type RaySpot} from './spotChains';

type RestingBall = Point & {radiusPx: number};

type Limit = {receding: number; crossing: number};

const MAX_FRAME_COUNT = 11;
/** A receding ball stays in sight for longer than one that crosses. */
const MIN_SCORE = {receding: 4.5, crossing: 2.4};
/** How far a spot may lie beside the ray: this plus a share of its distance. */
const RAY_TOLERANCE_RADII = 0.7;
const RAY_TOLERANCE_SHARE = 0.025;
/** Radii of the picture per downswing; a flying tee or divot is slower. */
const MIN_SPEED = {receding: 60, crossing: 300};
const MAX_DESCENT_SINE = 0.1;

function selectOnRay(
  spots: MovingSpot[],
  ball: RestingBall,
  through: MovingSpot,
): RaySpot[] {
  const length = Math.hypot(through.x - ball.x, through.y - ball.y);
  const directionX = (through.x - ball.x) / length;
  const directionY = (through.y - ball.y) / length;
  const onRay: RaySpot[] = [];
  if (directionY > MAX_DESCENT_SINE) {
    return onRay;
  }
  for (let index = 0; index < spots.length; index++) {
    const dx = spots[index].x - ball.x;
    const dy = spots[index].y - ball.y;
    const distancePx = dx * directionX + dy * directionY;
    const sidePx = dx * directionY - dy * directionX;
    const tolerancePx =
      RAY_TOLERANCE_RADII * ball.radiusPx + RAY_TOLERANCE_SHARE * distancePx;
    if (
      distancePx > ball.radiusPx &&
      sidePx * sidePx <= tolerancePx * tolerancePx
    ) {
      onRay.push({spot: spots[index], distancePx});
    }
  }
  return onRay;
}

/** Blends a limit by the ray's direction: upward recedes, sideways crosses. */
function blendLimit(limit: Limit, ball: RestingBall, through: Point): number {
  const angle = Math.atan2(through.y - ball.y, through.x - ball.x);
  return (
    limit.receding + Math.cos(angle) ** 2 * (limit.crossing - limit.receding)
  );
}

/**
 * Finds the ball in flight, as spots that move away along one straight ray.
 * `frames` starts with the last frame on which the ball is at rest.
 */
export function findFlight(
  frames: LumaFrame[],
  ball: RestingBall,
  downswingDuration: number,
): MovingSpot[] {
  const distinct = dropRepeatedFrames(frames).slice(0, MAX_FRAME_COUNT);
  const cameraPath = measureCameraPath(distinct);
  const spots = distinct
    .slice(2)
    .flatMap((_, index) => findMovingSpots(distinct, cameraPath, index + 1));
  let best: MovingSpot[] = [];
  let bestScore = 0;
  spots.forEach(through => {
    const onRay = selectOnRay(spots, ball, through);
    const minSpeedPx =
      (blendLimit(MIN_SPEED, ball, through) * ball.radiusPx) /
      downswingDuration;
    const minScore = blendLimit(MIN_SCORE, ball, through);
    listChains(onRay, minSpeedPx).forEach(chain => {
      const score = scoreChain(chain);
      if (score >= minScore && score > bestScore) {
        best = chain;
        bestScore = score;
      }
    });
  });
  return best.map(spot => ({
    ...spot,
    sampleIndex: frames.indexOf(distinct[spot.sampleIndex]),
  }));
}
