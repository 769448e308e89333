import {analysisFilesRemoved} from 'data/analysis-files/analysisFilesSlice';
import {selectAnnotations} from 'data/annotations/annotationSelectors';
import {removeLocalAnnotations} from 'data/annotations/removeLocalAnnotations';
import {dequeue} from 'data/outbox/enqueue';
import {removeFiles} from 'data/records/removeFiles';
import type {AppThunk} from 'data/store/types';
import {videoRemoved, type Video} from './videosSlice';

/**
 * Removes what `ownerId` has on this phone for a video, with its queued
 * operations. The state changes at once. The promise covers the files.
 */
export function removeLocalVideo(
  ownerId: string | null,
  id: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const annotations = selectAnnotations(getState(), id).filter(
      annotation => annotation.authorId === ownerId,
    );
    dispatch(removeLocalAnnotations(ownerId, annotations));
    const video: Video | undefined = getState().videos[id];
    if (!video || video.ownerId !== ownerId) {
      return;
    }
    const analysisPath = getState().analysisFiles[id]?.path;
    dispatch(dequeue(ownerId, {kind: 'saveVideo', id}));
    dispatch(dequeue(ownerId, {kind: 'saveAnalysis', id}));
    dispatch(analysisFilesRemoved([id]));
    dispatch(videoRemoved(video));
    await dispatch(
      removeFiles([video.localPath, video.thumbnailPath, analysisPath]),
    );
  };
}
