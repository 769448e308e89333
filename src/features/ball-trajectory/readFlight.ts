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
/** About 60 and 240 samples per second of real time, at any playback speed. */
const RECEDING_SAMPLES_PER_DOWNSWING = 16;
const CROSSING_SAMPLES_PER_DOWNSWING = 56;
const FLIGHT_SAMPLE_COUNT = 13;

async function readFlightAtStride(
  source: FrameSource,
  ball: Omit<Ball, 'flightPoints'>,
  downswingFrameCount: number,
  stride: number,
): Promise<FramePoint[]> {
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

/**
 * Detects the ball on the first frames of its flight. A ball that crosses the
 * picture is gone within a few samples, so a finer stride is tried second.
 */
export async function readFlight(
  source: FrameSource,
  ball: Omit<Ball, 'flightPoints'>,
  downswingFrameCount: number,
): Promise<FramePoint[]> {
  const [coarseStride, fineStride] = [
    RECEDING_SAMPLES_PER_DOWNSWING,
    CROSSING_SAMPLES_PER_DOWNSWING,
  ].map(count => Math.max(1, Math.floor(downswingFrameCount / count)));
  const points = await readFlightAtStride(
    source,
    ball,
    downswingFrameCount,
    coarseStride,
  );
  return points.length > 0 || fineStride === coarseStride
    ? points
    : readFlightAtStride(source, ball, downswingFrameCount, fineStride);
}
