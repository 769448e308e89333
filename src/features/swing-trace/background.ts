'worklet';

import type {LumaFrame} from 'features/luma/types';

export type Background = LumaFrame & {
  /** For each pixel, the largest difference that noise explains. */
  tolerances: Uint8Array;
  gain: number;
};

const FRAME_COUNT = 9;
const MIDDLE = 4;
const BASE_TOLERANCE_LUMA = 3;
const SPREAD_WEIGHT = 0.75;
/** A larger spread is the golfer's body, not noise. */
const MAX_SPREAD_LUMA = 8;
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
    tolerances[index] = sorted[MIDDLE + 2] - sorted[MIDDLE - 2];
  }

  const {abs, min} = Math;
  for (let index = width; index < pixelCount - width; index++) {
    const spread = min(tolerances[index], MAX_SPREAD_LUMA / gain);
    const gradient =
      abs(pixels[index + 1] - pixels[index - 1]) +
      abs(pixels[index + width] - pixels[index - width]);
    tolerances[index] =
      BASE_TOLERANCE_LUMA / gain +
      SPREAD_WEIGHT * spread +
      GRADIENT_WEIGHT * gradient +
      0.5;
  }
  return {width, height, pixels, tolerances, gain};
}
