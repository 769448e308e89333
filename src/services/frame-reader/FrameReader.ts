import type {Size} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';
import type {TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';
import type {FrameRange} from 'features/timeline/frameTable';

/** A rectangle of the displayed picture, from 0 to 1 on each axis. */
export type CropRegion = {x: number; y: number; width: number; height: number};

export type FrameRequest = TaskOptions & {
  video: VideoFile;
  range: FrameRange;
  /** Size of each output frame. The picture, or `crop`, is area-scaled to it. */
  size: Size;
  crop?: CropRegion;
  /** Reads every nth frame from the start of `range`. Defaults to 1. */
  stride?: number;
};

/** `frames[i]` is the frame at `frameIndexes[i]`. Each frame owns its buffer. */
export type FrameBatch = {frameIndexes: number[]; frames: LumaFrame[]};

export type FrameReader = {
  /**
   * Decodes upright, full-range luma frames in ascending order. The next batch
   * waits for `onBatch`, so memory stays bounded.
   */
  readFrames(
    request: FrameRequest,
    onBatch: (batch: FrameBatch) => void | Promise<void>,
  ): Promise<void>;
};
