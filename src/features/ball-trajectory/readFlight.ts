import type {FrameSource} from 'features/luma/frameSource';
import {createSampling, toFrameIndex} from 'features/luma/sampling';
import {
  createFullViewport,
  toFramePoint,
  toPicturePoint,
} from 'features/luma/viewport';

import {findFlight} from './flightPath';
import type {Ball, FramePoint} from './types';

const FLIGHT_PIXEL_COUNT = 230_000;
/** One sample per 1/60 s of real time, whatever the playback speed. */
const FLIGHT_SAMPLES_PER_DOWNSWING = 16;
const FLIGHT_SAMPLE_COUNT = 13;

/** Detects the ball on the first frames of its flight. */
export async function readFlight(
  source: FrameSource,
  ball: Omit<Ball, 'flightPoints'>,
  downswingFrameCount: number,
): Promise<FramePoint[]> {
  const stride = Math.max(
    1,
    Math.floor(downswingFrameCount / FLIGHT_SAMPLES_PER_DOWNSWING),
  );
  const restFrameIndex = ball.departureFrameIndex - 1;
  const sampling = createSampling(
    source,
    restFrameIndex,
    restFrameIndex + FLIGHT_SAMPLE_COUNT * stride,
    stride,
  );
  const viewport = createFullViewport(source.size, FLIGHT_PIXEL_COUNT);
  const spots = await source.runTask(
    findFlight,
    await source.readFrames({...sampling, ...viewport}),
    {
      ...toFramePoint(ball, viewport),
      radiusPx: ball.radius * viewport.size.width,
    },
    downswingFrameCount / stride,
  );
  return spots.map(spot => ({
    frameIndex: toFrameIndex(spot.sampleIndex, sampling),
    ...toPicturePoint(spot, viewport),
  }));
}
