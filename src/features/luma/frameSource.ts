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
