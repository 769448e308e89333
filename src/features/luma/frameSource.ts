import type {Point, Size} from 'features/geometry/types';

import type {LumaFrame} from './types';

/** A rectangle from 0 to 1 in the upright picture; `x`, `y` is its top left. */
export type Crop = Point & Size;

export type FrameRequest = {
  startFrameIndex: number;
  /** Inclusive. */
  endFrameIndex: number;
  stride: number;
  /** The size of each returned frame, in pixels. */
  size: Size;
  crop?: Crop;
};

/** One video as the analysis sees it. Rejecting a call cancels the analysis. */
export type FrameSource = {
  /** The upright picture, in pixels. */
  size: Size;
  timestampsMs: readonly number[];
  readFrames(request: FrameRequest): Promise<LumaFrame[]>;
  /** Runs a stateless worklet off the JavaScript thread. */
  runTask<Args extends unknown[], Result>(
    task: (...args: Args) => Result,
    ...args: Args
  ): Promise<Result>;
};

/** Every `stride`-th frame from `startFrameIndex` to `endFrameIndex`. */
export type FrameSampling = Omit<FrameRequest, 'size' | 'crop'>;

/** Rounds a range and a stride to whole frames inside the video. */
export function createSampling(
  source: FrameSource,
  start: number,
  end: number,
  stride: number,
): FrameSampling {
  const clampIndex = (index: number): number =>
    Math.max(0, Math.min(Math.round(index), source.timestampsMs.length - 1));
  return {
    startFrameIndex: clampIndex(start),
    endFrameIndex: clampIndex(end),
    stride: Math.max(1, Math.round(stride)),
  };
}

/** From a position among the sampled frames to one in the video. */
export function toFrameIndex(time: number, sampling: FrameSampling): number {
  return sampling.startFrameIndex + time * sampling.stride;
}

/** From a position in the video to one among the sampled frames. */
export function toSampleTime(
  frameIndex: number,
  sampling: FrameSampling,
): number {
  return (frameIndex - sampling.startFrameIndex) / sampling.stride;
}
