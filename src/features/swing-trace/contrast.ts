'worklet';

import type {LumaFrame} from 'features/luma/types';

const TYPICAL_LUMA_RANGE = 170;
const MAX_GAIN = 3;
const OUTLIER_SHARE = 0.02;
const SAMPLE_STEP = 37;

/** The factor that gives a dark or hazy video the contrast of a typical one. */
export function measureGain({pixels}: LumaFrame): number {
  const samples = new Uint8Array(Math.ceil(pixels.length / SAMPLE_STEP))
    .map((_, index) => pixels[index * SAMPLE_STEP])
    .sort();
  const outlierCount = Math.floor(samples.length * OUTLIER_SHARE);
  const range =
    samples[samples.length - 1 - outlierCount] - samples[outlierCount];
  return Math.min(Math.max(TYPICAL_LUMA_RANGE / range, 1), MAX_GAIN);
}
