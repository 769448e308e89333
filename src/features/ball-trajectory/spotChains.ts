'worklet';

import type {MovingSpot} from './movingSpots';

/** A spot with its distance along a ray from the resting ball. */
export type RaySpot = {spot: MovingSpot; distancePx: number};

/** The ratio of consecutive steps; perspective makes them shrink. */
const MIN_STEP_RATIO = 0.35;
const MAX_STEP_RATIO = 1.25;
const MAX_GAP_SAMPLE_COUNT = 3;
const LATEST_FIRST_SAMPLE_INDEX = 3;
const LUMA_PER_SCORE = 30;
const MAX_SPOT_SCORE = 1.5;
const MISSED_SAMPLE_PENALTY = 0.5;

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

export function scoreChain(chain: MovingSpot[]): number {
  const missedCount = chain[chain.length - 1].sampleIndex - chain.length;
  return (
    chain.reduce(
      (sum, spot) =>
        sum + Math.min(spot.strength / LUMA_PER_SCORE, MAX_SPOT_SCORE),
      0,
    ) -
    MISSED_SAMPLE_PENALTY * missedCount
  );
}

/** Lists the sequences of spots on one ray that move as a flying ball does. */
export function listChains(
  onRay: RaySpot[],
  minSpeedPx: number,
): MovingSpot[][] {
  return onRay.flatMap(first =>
    onRay
      .filter(second => isPlausibleStart(first, second, minSpeedPx))
      .map(second => extendChain(first, second, onRay)),
  );
}
