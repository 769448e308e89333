import {createFrameSource} from 'features/analysis/createFrameSource';
import type {FrameSource} from 'features/luma/frameSource';
import type {TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';
import {useMediaTask} from 'hooks/useMediaTask';
import {useServices} from 'services/ServicesContext';

export type AnalysisTask = ReturnType<typeof useAnalysisTask>;

/** Runs one cancellable task over the video's frames, with progress. */
export function useAnalysisTask(video: VideoFile) {
  const services = useServices();
  const {runTask, sheetProps} = useMediaTask();
  return {
    sheetProps,
    /** Resolves to undefined if the task was cancelled or failed. */
    runTask: <Result>(
      title: string,
      task: (source: FrameSource, options: TaskOptions) => Promise<Result>,
    ) =>
      runTask(title, options =>
        task(createFrameSource(services, video, options.signal), options),
      ),
  };
}
