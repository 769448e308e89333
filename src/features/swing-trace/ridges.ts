'worklet';

import type {Point} from 'features/geometry/types';

import type {Background} from './background';
import {createStrengthTable, type Motion} from './motion';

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
  strengthTable: Uint8Array,
  flankOffset: number,
  wideningOffset: number,
): Uint8Array {
  const {strengths, movingIndexes} = motion;
  const {pixels} = motion.frame;
  const backgroundPixels = background.pixels;
  const noise = NOISE_LUMA / background.gain;
  const map = new Uint8Array(pixels.length);
  const endIndex = pixels.length - flankOffset;
  const {abs, max, min} = Math;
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
    const frameContrast =
      first < second
        ? max(luma - second, first - luma)
        : max(luma - first, second - luma);
    const backgroundContrast =
      abs(luma - backgroundPixels[index]) -
      2 *
        max(
          abs(first - backgroundPixels[index - flankOffset]),
          abs(second - backgroundPixels[index + flankOffset]),
        );
    const contrast = max(frameContrast, backgroundContrast) - noise;
    if (contrast <= 0) {
      continue;
    }
    const strength = min(
      strengths[index],
      strengthTable[min(CONTRAST_WEIGHT * contrast, 255) | 0],
    );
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
  const strengthTable = createStrengthTable(background.gain);
  return [
    [FLANK_DISTANCE_PX * width, width],
    [DIAGONAL_FLANK_DISTANCE_PX * (width - 1), 1],
    [FLANK_DISTANCE_PX, 1],
    [DIAGONAL_FLANK_DISTANCE_PX * (width + 1), 1],
  ].map(([flankOffset, wideningOffset]) =>
    measureRidgeMap(
      motion,
      background,
      strengthTable,
      flankOffset,
      wideningOffset,
    ),
  );
}
