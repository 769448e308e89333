import type {FrameSource} from 'features/luma/frameSource';
import type {LumaFrame} from 'features/luma/types';
import {throwIfAborted} from 'features/media/mediaError';
import type {VideoFile} from 'features/media/videoFile';
import type {FrameReader} from 'services/frame-reader/FrameReader';
import type {WorkerRuntime} from 'services/worker-runtime/WorkerRuntime';

/** Aborting `signal` rejects the next read or task, which ends the analysis. */
export function createFrameSource(
  services: {frameReader: FrameReader; workerRuntime: WorkerRuntime},
  video: VideoFile,
  signal?: AbortSignal,
): FrameSource {
  return {
    size: video.size,
    timestampsMs: video.frameTable.timestampsMs,
    async readFrames({startFrameIndex, endFrameIndex, ...options}) {
      const frames: LumaFrame[] = [];
      const range = {startFrameIndex, endFrameIndex};
      await services.frameReader.readFrames(
        {...options, video, range, signal},
        batch => {
          frames.push(...batch.frames);
        },
      );
      return frames;
    },
    async runTask(task, ...args) {
      throwIfAborted(signal);
      return services.workerRuntime.run(task, ...args);
    },
  };
}
