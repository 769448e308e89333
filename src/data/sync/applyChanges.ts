import type {AnalysisFile} from 'data/analysis-files/analysisFilesSlice';
import {storeRemoteAnalysis} from 'data/analysis-files/analysisSync';
import {annotationRemoved} from 'data/annotations/annotationsSlice';
import {storeRemoteAnnotations} from 'data/annotations/annotationSync';
import type {Schemas} from 'data/api/types';
import {storeRemoteMonitorSettings} from 'data/monitor-settings/monitorSettingsSync';
import {
  dequeue,
  selectIsDeletionQueued,
  selectIsQueued,
} from 'data/outbox/enqueue';
import type {OperationKind} from 'data/outbox/operation';
import {storeRemoteImages} from 'data/saved-images/savedImageSync';
import {removeLocalImage} from 'data/saved-images/savedImageThunks';
import {storeRemoteShotSessions} from 'data/shot-sessions/shotSessionSync';
import {removeLocalShotSession} from 'data/shot-sessions/shotSessionThunks';
import type {AppThunk} from 'data/store/types';
import {removeLocalVideo} from 'data/videos/removeLocalVideo';
import {storeRemoteVideos} from 'data/videos/videoSync';

function removeLocalAnnotation(userId: string, id: string): AppThunk {
  return (dispatch, getState) => {
    const {annotations} = getState();
    const videoId = Object.keys(annotations).find(key => annotations[key][id]);
    if (videoId) {
      dispatch(dequeue(userId, {kind: 'saveAnnotation', id}));
      dispatch(annotationRemoved({id, videoId}));
    }
  };
}

function applyDeletion(
  userId: string,
  {kind, id}: Schemas['Deletion'],
): AppThunk {
  return dispatch => {
    switch (kind) {
      // The server deletes an analysis only with its video.
      case 'video':
        dispatch(removeLocalVideo(userId, id));
        break;
      case 'annotation':
        dispatch(removeLocalAnnotation(userId, id));
        break;
      case 'savedImage':
        dispatch(removeLocalImage(id));
        break;
      case 'shotSession':
        dispatch(removeLocalShotSession(id));
        break;
    }
  };
}

/**
 * Stores one page of the change feed. It skips each record that has a queued
 * operation: the response to that operation brings the version that won.
 */
export function applyChanges(
  userId: string,
  changes: Schemas['Changes'],
  analysisFiles: AnalysisFile[],
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const isUnqueued =
      (kind: OperationKind) =>
      ({id}: {id: string}) =>
        !selectIsQueued(state, userId, {kind, id});

    const annotations = changes.annotations
      .filter(isUnqueued('saveAnnotation'))
      .filter(({videoId}) => !selectIsDeletionQueued(state, userId, videoId));
    const videos = changes.videos.filter(isUnqueued('saveVideo'));
    const images = changes.savedImages.filter(isUnqueued('saveImage'));
    const sessions = changes.shotSessions.filter(isUnqueued('saveShotSession'));

    dispatch(storeRemoteVideos(videos));
    dispatch(storeRemoteAnnotations(annotations));
    dispatch(storeRemoteImages(images));
    dispatch(storeRemoteShotSessions(sessions));
    analysisFiles.forEach(file => dispatch(storeRemoteAnalysis(userId, file)));
    if (
      changes.monitorSettings &&
      isUnqueued('saveMonitorSettings')({id: userId})
    ) {
      dispatch(storeRemoteMonitorSettings(userId, changes.monitorSettings));
    }
    changes.deletions.forEach(deletion =>
      dispatch(applyDeletion(userId, deletion)),
    );
  };
}
