'worklet';

import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

import {measureCameraPath} from './cameraPath';
import {findMovingSpots, type MovingSpot} from './movingSpots';
import {dropRepeatedFrames} from './repeatedFrames';

type RestingBall = Point & {radiusPx: number};

/** A spot with its distance along a ray from the resting ball. */
type RaySpot = {spot: MovingSpot; distancePx: number};

type Limit = {receding: number; crossing: number};

const MAX_FRAME_COUNT = 11;
/** A receding ball stays in sight for longer than one that crosses. */
const MIN_SCORE = {receding: 4.5, crossing: 2.4};
/** How far a spot may lie beside the ray: this plus a share of its distance. */
const RAY_TOLERANCE_RADII = 0.7;
const RAY_TOLERANCE_SHARE = 0.025;
/** Radii of the picture per downswing; a flying tee or divot is slower. */
const MIN_SPEED = {receding: 60, crossing: 300};
/** The ratio of consecutive steps; perspective makes them shrink. */
const MIN_STEP_RATIO = 0.35;
const MAX_STEP_RATIO = 1.25;
const MAX_GAP_SAMPLE_COUNT = 3;
const LATEST_FIRST_SAMPLE_INDEX = 3;
const MAX_DESCENT_SINE = 0.1;
const FULL_STRENGTH_LUMA = 30;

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

function calculateSpeed(from: RaySpot, to: RaySpot): number {
  return (
    (to.distancePx - from.distancePx) /
    (to.spot.sampleIndex - from.spot.sampleIndex)
  );
}

/** Appends each later spot that continues the chain at a plausible speed. */
function extendChain(
  first: RaySpot,
  second: RaySpot,
  onRay: RaySpot[],
): MovingSpot[] {
  const chain = [first.spot, second.spot];
  let last = second;
  let speed = calculateSpeed(first, second);
  onRay.forEach(next => {
    const gap = next.spot.sampleIndex - last.spot.sampleIndex;
    const ratio = calculateSpeed(last, next) / speed;
    if (
      gap > 0 &&
      gap <= MAX_GAP_SAMPLE_COUNT &&
      ratio >= MIN_STEP_RATIO &&
      ratio <= MAX_STEP_RATIO
    ) {
      chain.push(next.spot);
      speed *= ratio;
      last = next;
    }
  });
  return chain;
}

/** The ball leaves between the samples 0 and 1, which bounds its first speed. */
function isPlausibleStart(
  first: RaySpot,
  second: RaySpot,
  minSpeedPx: number,
): boolean {
  const {sampleIndex} = first.spot;
  const gap = second.spot.sampleIndex - sampleIndex;
  const speed = calculateSpeed(first, second);
  return (
    sampleIndex <= LATEST_FIRST_SAMPLE_INDEX &&
    gap > 0 &&
    gap <= MAX_GAP_SAMPLE_COUNT &&
    second.distancePx >= minSpeedPx * (second.spot.sampleIndex - 1) &&
    speed * (sampleIndex - 1) <= MAX_STEP_RATIO * first.distancePx &&
    speed * sampleIndex >= (MIN_STEP_RATIO * first.distancePx) / sampleIndex
  );
}

function scoreChain(chain: MovingSpot[]): number {
  const missedCount = chain[chain.length - 1].sampleIndex - chain.length;
  return (
    chain.reduce(
      (sum, spot) => sum + Math.min(spot.strength / FULL_STRENGTH_LUMA, 1.5),
      0,
    ) -
    missedCount / 2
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
    onRay.forEach(first =>
      onRay.forEach(second => {
        if (isPlausibleStart(first, second, minSpeedPx)) {
          const chain = extendChain(first, second, onRay);
          const score = scoreChain(chain);
          if (score >= minScore && score > bestScore) {
            best = chain;
            bestScore = score;
          }
        }
      }),
    );
  });
  return best.map(spot => ({
    ...spot,
    sampleIndex: frames.indexOf(distinct[spot.sampleIndex]),
  }));
}
