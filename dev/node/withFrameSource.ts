import {createFrameSource} from 'features/analysis/createFrameSource';
import type {FrameSource} from 'features/luma/frameSource';
import type {VideoFile} from 'features/media/videoFile';
import type {FrameReader} from 'services/frame-reader/FrameReader';

import {createInlineWorkerRuntime} from '../fakes/createInlineWorkerRuntime';
import {withNodeMediaServices} from './createNodeMediaServices';
import {openExternalVideo} from './openExternalVideo';

export type OpenedVideo = {
  source: FrameSource;
  video: VideoFile;
  frameReader: FrameReader;
};

/** Opens a video on this computer for analysis by the app's code. */
export function withFrameSource<Result>(
  videoPath: string,
  task: (opened: OpenedVideo) => Promise<Result>,
): Promise<Result> {
  return withNodeMediaServices(async services => {
    const {frameReader} = services;
    const video = await openExternalVideo(services, videoPath);
    const workerRuntime = createInlineWorkerRuntime();
    const source = createFrameSource({frameReader, workerRuntime}, video);
    return task({source, video, frameReader});
  });
}
