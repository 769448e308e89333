import {selectDrawings} from 'data/annotations/annotationSelectors';
import {saveDrawing} from 'data/annotations/saveDrawing';
import type {AppThunk} from 'data/store/types';
import type {Video} from 'data/videos/videosSlice';
import {requireVideo} from 'data/videos/videoThunks';
import {clipDrawings} from 'features/clip/clipDrawings';
import type {TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';
import type {FrameRange} from 'features/timeline/frameTable';
import {getClipTitle} from 'features/video/videoTitle';
import {withTemporaryPath} from 'services/file-store/withTemporaryPath';

import {importVideoFile} from './importVideoFile';

type ClipRequest = TaskOptions & {
  videoId: string;
  video: VideoFile;
  range: FrameRange;
};

/** Saves `range` as a new video with its drawings. The original is not changed. */
export function saveClip({
  videoId,
  ...request
}: ClipRequest): AppThunk<Promise<Video>> {
  return async (dispatch, getState, {services: {fileStore, videoEditor}}) => {
    const {title, category, isRetimed, captureFps} = requireVideo(
      getState(),
      videoId,
    );
    const clip = await withTemporaryPath(fileStore, 'mp4', async path => {
      await videoEditor.clip({...request, outputPath: path});
      return dispatch(
        importVideoFile({
          path,
          source: 'clip',
          parentVideoId: videoId,
          title: getClipTitle(title),
          category,
          isRetimed,
          captureFps,
          signal: request.signal,
        }),
      );
    });

    const drawings = selectDrawings(getState(), videoId);
    for (const drawing of clipDrawings(
      drawings,
      request.video.frameTable,
      request.range,
    )) {
      dispatch(saveDrawing(clip.id, drawing));
    }
    return clip;
  };
}
