'worklet';

import type {LumaFrame} from 'features/luma/types';

import {packRanges, type PackedRanges} from './packedPixels';

export type Background = LumaFrame & {
  /** For each pixel, the largest difference that noise explains. */
  tolerances: Uint8Array;
  /** The same tolerances around each pixel, for a quick first test. */
  ranges: PackedRanges;
  gain: number;
  /** Maps a luma difference to a strength that saturates, so faint clubs count. */
  strengthTable: Uint8Array;
};

/** The strength of a clear difference. */
export const STRENGTH_UNIT = 100;
const MAX_STRENGTH = 130;
const HALF_STRENGTH_LUMA = 12;
const FRAME_COUNT = 7;
const MIDDLE = 3;
const BASE_TOLERANCE_LUMA = 3;
const SPREAD_WEIGHT = 1.1;
/** A larger spread is the golfer's body, not noise. */
const MAX_SPREAD_LUMA = 5.5;
/** Edges flicker when stabilisation is off by a fraction of a pixel. */
const GRADIENT_WEIGHT = 0.05;

/** Takes the median of frames spread over the swing, which has no club in it. */
export function estimateBackground(
  frames: LumaFrame[],
  gain: number,
): Background {
  const {width, height} = frames[0];
  const pixelCount = width * height;
  const layers = Array.from(
    {length: FRAME_COUNT},
    (_, index) =>
      frames[Math.floor(((index + 0.5) * frames.length) / FRAME_COUNT)].pixels,
  );
  const strengthTable = new Uint8Array(256).map(
    (_, luma) => (MAX_STRENGTH * luma) / (luma + HALF_STRENGTH_LUMA / gain),
  );
  const pixels = new Uint8Array(pixelCount);
  const tolerances = new Uint8Array(pixelCount);
  const sorted = new Uint8Array(FRAME_COUNT);
  for (let index = 0; index < pixelCount; index++) {
    // Insertion sort: on Hermes, several times faster than `sort`.
    for (let layer = 0; layer < FRAME_COUNT; layer++) {
      const luma = layers[layer][index];
      let slot = layer;
      for (; slot > 0 && sorted[slot - 1] > luma; slot--) {
        sorted[slot] = sorted[slot - 1];
      }
      sorted[slot] = luma;
    }
    pixels[index] = sorted[MIDDLE];
    tolerances[index] = sorted[MIDDLE + 1] - sorted[MIDDLE - 1];
  }

  const maxSpread = MAX_SPREAD_LUMA / gain;
  const baseTolerance = BASE_TOLERANCE_LUMA / gain + 0.5;
  for (let index = width; index < pixelCount - width; index++) {
    const spread = tolerances[index];
    const dx = pixels[index + 1] - pixels[index - 1];
    const dy = pixels[index + width] - pixels[index - width];
    tolerances[index] =
      baseTolerance +
      SPREAD_WEIGHT * (spread < maxSpread ? spread : maxSpread) +
      GRADIENT_WEIGHT * ((dx < 0 ? -dx : dx) + (dy < 0 ? -dy : dy));
  }
  // The first and the last row have no gradient, and never count as foreground.
  tolerances.fill(255, 0, width).fill(255, pixelCount - width);
  return {
    width,
    height,
    pixels,
    tolerances,
    ranges: packRanges(pixels, tolerances),
    gain,
    strengthTable,
  };
}
