import {analysisFilesRemoved} from 'data/analysis-files/analysisFilesSlice';
import {listAllAnnotations} from 'data/annotations/annotationSelectors';
import {annotationsRemoved} from 'data/annotations/annotationsSlice';
import {removeFiles} from 'data/records/removeFiles';
import type {OwnedRecord} from 'data/records/types';
import type {AppThunk} from 'data/store/types';
import {playbackPositionsRemoved} from 'data/videos/playbackPositionsSlice';
import {accountDeleted} from './sessionSlice';

/** Removes everything of `userId` from the phone. The state changes at once. */
export function removeAccountRecords(userId: string): AppThunk<Promise<void>> {
  const isOwn = (record: OwnedRecord) => record.ownerId === userId;

  return (dispatch, getState) => {
    const state = getState();
    const videos = Object.values(state.videos).filter(isOwn);
    const videoIds = videos.map(video => video.id);
    const images = Object.values(state.savedImages).filter(isOwn);
    const annotations = listAllAnnotations(state).filter(
      annotation => annotation.authorId === userId,
    );

    dispatch(annotationsRemoved(annotations));
    dispatch(analysisFilesRemoved(videoIds));
    dispatch(playbackPositionsRemoved(videoIds));
    dispatch(accountDeleted({userId}));
    return dispatch(
      removeFiles([
        ...videos.flatMap(video => [video.localPath, video.thumbnailPath]),
        ...videoIds.map(id => state.analysisFiles[id]?.path),
        ...images.map(image => image.localPath),
      ]),
    );
  };
}
