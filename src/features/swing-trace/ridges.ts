'worklet';

import type {Point} from 'features/geometry/types';

import type {Background} from './background';
import type {Motion} from './motion';

/** Strengths of thin moving lines at 0°, 45°, 90° and 135°, 3 px wide. */
export type Ridges = Uint8Array[];

const FLANK_DISTANCE_PX = 3;
const DIAGONAL_FLANK_DISTANCE_PX = 2;
const NOISE_LUMA = 2;
const CONTRAST_WEIGHT = 1.5;

/** Selects the map for lines that run along `direction`. */
export function getRidgeMap(ridges: Ridges, direction: Point): Uint8Array {
  const octant = Math.round(
    Math.atan2(direction.y, direction.x) / (Math.PI / 4),
  );
  return ridges[(octant + 4) % 4];
}

function measureRidgeMap(
  motion: Motion,
  background: Background,
  flankOffset: number,
  wideningOffset: number,
): Uint8Array {
  const {strengths, movingIndexes} = motion;
  const {pixels} = motion.frame;
  const {pixels: backgroundPixels, strengthTable} = background;
  const noise = NOISE_LUMA / background.gain;
  const map = new Uint8Array(pixels.length);
  const endIndex = pixels.length - flankOffset;
  for (let slot = 0, count = movingIndexes.length; slot < count; slot++) {
    const index = movingIndexes[slot];
    if (index < flankOffset || index >= endIndex) {
      continue;
    }
    const luma = pixels[index];
    const first = pixels[index - flankOffset];
    const second = pixels[index + flankOffset];
    // A shaft stands out from both flanks: in the frame itself where it
    // crosses the body, or from the background where that is textured.
    const brighter = first > second ? first : second;
    const darker = first + second - brighter;
    const frameContrast = luma > brighter ? luma - brighter : darker - luma;
    const own = luma - backgroundPixels[index];
    const firstOwn = first - backgroundPixels[index - flankOffset];
    const secondOwn = second - backgroundPixels[index + flankOffset];
    const flank =
      firstOwn * firstOwn > secondOwn * secondOwn ? firstOwn : secondOwn;
    const backgroundContrast =
      (own < 0 ? -own : own) - 2 * (flank < 0 ? -flank : flank);
    const contrast =
      (frameContrast > backgroundContrast
        ? frameContrast
        : backgroundContrast) - noise;
    if (contrast <= 0) {
      continue;
    }
    const limit = strengthTable[(CONTRAST_WEIGHT * contrast) | 0] ?? 255;
    const strength = strengths[index] < limit ? strengths[index] : limit;
    const last = index + wideningOffset;
    for (
      let near = index - wideningOffset;
      near <= last;
      near += wideningOffset
    ) {
      if (strength > map[near]) {
        map[near] = strength;
      }
    }
  }
  return map;
}

export function measureRidges(motion: Motion, background: Background): Ridges {
  const {width} = motion.frame;
  return [
    [FLANK_DISTANCE_PX * width, width],
    [DIAGONAL_FLANK_DISTANCE_PX * (width - 1), 1],
    [FLANK_DISTANCE_PX, 1],
    [DIAGONAL_FLANK_DISTANCE_PX * (width + 1), 1],
  ].map(([flankOffset, wideningOffset]) =>
    measureRidgeMap(motion, background, flankOffset, wideningOffset),
  );
}
