import type {FrameRequest, FrameSource} from './frameSource';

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

/** Samples the whole video at about one frame per `intervalMs`. */
export function createFullSampling(
  source: FrameSource,
  intervalMs: number,
): FrameSampling {
  const stride = intervalMs / calculateFrameIntervalMs(source);
  return createSampling(source, 0, Infinity, stride);
}

/** Splits a sampling into batches, each starting `overlap` samples early. */
export function splitSampling(
  sampling: FrameSampling,
  maxSampleCount: number,
  overlap: number,
): FrameSampling[] {
  const {startFrameIndex, endFrameIndex, stride} = sampling;
  const sampleCount = Math.floor(toSampleTime(endFrameIndex, sampling)) + 1;
  const step = maxSampleCount - overlap;
  const length = Math.max(1, Math.ceil((sampleCount - overlap) / step));
  return Array.from({length}, (_, index) => {
    const start = startFrameIndex + index * step * stride;
    const end = Math.min(start + (maxSampleCount - 1) * stride, endFrameIndex);
    return {startFrameIndex: start, endFrameIndex: end, stride};
  });
}

/** The mean time between frames; `Infinity` for a video of one frame. */
export function calculateFrameIntervalMs({timestampsMs}: FrameSource): number {
  const lastIndex = timestampsMs.length - 1;
  const durationMs = timestampsMs[lastIndex] - timestampsMs[0];
  return durationMs > 0 ? durationMs / lastIndex : Infinity;
}
