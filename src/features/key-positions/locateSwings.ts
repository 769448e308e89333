import type {FrameSource} from 'features/luma/frameSource';
import {
  calculateFrameIntervalMs,
  createFullSampling,
} from 'features/luma/sampling';
import {createFullViewport} from 'features/luma/viewport';

import {findSwings} from './findSwings';
import {readMotion} from './readMotion';
import {toSwingEstimate} from './swingEstimate';
import type {SwingEstimate} from './types';

const PIXEL_COUNT = 3600;
/** A real-time downswing spans about four samples. */
const SAMPLE_INTERVAL_MS = 66;
const MIN_DOWNSWING_MS = 180;
const MIN_DOWNSWING_SAMPLE_COUNT = 2;

/** Scans the whole video at a low rate and size. The best swing is first. */
export async function locateSwings(
  source: FrameSource,
  onProgress?: (fraction: number) => void,
): Promise<SwingEstimate[]> {
  const {size} = source;
  const sampling = createFullSampling(source, SAMPLE_INTERVAL_MS);
  const {stride} = sampling;
  const viewport = createFullViewport(size, PIXEL_COUNT);
  const maps = await readMotion(source, sampling, viewport, onProgress);
  const intervalMs = stride * calculateFrameIntervalMs(source);
  const minDuration = Math.max(
    MIN_DOWNSWING_SAMPLE_COUNT,
    MIN_DOWNSWING_MS / intervalMs,
  );
  const swings = await source.runTask(findSwings, maps, minDuration);
  return swings.map(swing => toSwingEstimate(swing, sampling, viewport, size));
}
