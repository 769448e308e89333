import type {SwingEstimate} from 'features/key-positions/types';
import type {FrameSource} from 'features/luma/frameSource';
import {
  createSampling,
  toFrameIndex,
  toSampleTime,
} from 'features/luma/sampling';
import {toPicturePoint, type Viewport} from 'features/luma/viewport';

import {findLastRestIndex} from './departureFrame';
import {readFlight} from './readFlight';
import {findStruckBall} from './struckBall';
import type {Ball} from './types';

export type SwingTiming = Pick<
  SwingEstimate,
  'topFrameIndex' | 'downswingFrameCount'
>;

const SAMPLES_PER_DOWNSWING = 5;
/** The range around the top, in downswing durations. */
const SEARCH_BEFORE = 1;
const SEARCH_AFTER = 2.6;
const EXACT_RANGE_SAMPLE_COUNT = 4;

/**
 * Searches a viewport, in which a ball's radius is 2 to 4 px, for the ball that
 * a swing strikes: first on sampled frames, then on every frame near impact.
 */
export async function searchBall(
  source: FrameSource,
  viewport: Viewport,
  {topFrameIndex, downswingFrameCount}: SwingTiming,
  minScore: number,
): Promise<Ball | null> {
  const sampling = createSampling(
    source,
    topFrameIndex - SEARCH_BEFORE * downswingFrameCount,
    topFrameIndex + SEARCH_AFTER * downswingFrameCount,
    downswingFrameCount / SAMPLES_PER_DOWNSWING,
  );
  const struck = await source.runTask(
    findStruckBall,
    await source.readFrames({...sampling, ...viewport}),
    {
      topTime: toSampleTime(topFrameIndex, sampling),
      impactTime: toSampleTime(topFrameIndex + downswingFrameCount, sampling),
      minScore,
    },
  );
  if (!struck) {
    return null;
  }
  const restFrameIndex = toFrameIndex(struck.restIndex, sampling);
  const everyFrame = createSampling(
    source,
    restFrameIndex,
    restFrameIndex + EXACT_RANGE_SAMPLE_COUNT * sampling.stride,
    1,
  );
  const lastRestIndex = await source.runTask(
    findLastRestIndex,
    await source.readFrames({...everyFrame, ...viewport}),
    struck.blob,
  );
  const ball = {
    ...toPicturePoint(struck.blob, viewport),
    radius: (struck.blob.radiusPx / viewport.size.width) * viewport.crop.width,
    departureFrameIndex: Math.min(
      restFrameIndex + lastRestIndex + 1,
      everyFrame.endFrameIndex,
    ),
  };
  return {
    ...ball,
    flightPoints: await readFlight(source, ball, downswingFrameCount),
  };
}
