import type {FrameSource} from 'features/luma/frameSource';
import {splitSampling, type FrameSampling} from 'features/luma/sampling';
import type {Viewport} from 'features/luma/viewport';

import {measureMotion, type MotionMap} from './motion';

const MAX_BATCH_FRAME_COUNT = 400;

/** Measures each pair of sampled frames, holding one batch of them at a time. */
export async function readMotion(
  source: FrameSource,
  sampling: FrameSampling,
  viewport: Viewport,
  onProgress?: (fraction: number) => void,
): Promise<MotionMap[]> {
  const batches = splitSampling(sampling, MAX_BATCH_FRAME_COUNT, 1);
  const maps: MotionMap[] = [];
  for (const [index, batch] of batches.entries()) {
    const frames = await source.readFrames({...batch, ...viewport});
    maps.push(...(await source.runTask(measureMotion, frames)));
    onProgress?.((index + 1) / batches.length);
  }
  return maps;
}
