import type {AnalysisFile} from 'data/analysis-files/analysisFilesSlice';
import {storeRemoteAnalysis} from 'data/analysis-files/analysisSync';
import {storeRemoteAnnotations} from 'data/annotations/annotationSync';
import {removeLocalAnnotations} from 'data/annotations/removeLocalAnnotations';
import type {Schemas} from 'data/api/types';
import {storeRemoteMonitorSettings} from 'data/monitor-settings/monitorSettingsSync';
import {selectIsDeletionQueued, selectIsQueued} from 'data/outbox/enqueue';
import type {OperationKind} from 'data/outbox/operation';
import {storeRemoteImages} from 'data/saved-images/savedImageSync';
import {removeLocalImage} from 'data/saved-images/savedImageThunks';
import {storeRemoteShotSessions} from 'data/shot-sessions/shotSessionSync';
import {removeLocalShotSession} from 'data/shot-sessions/shotSessionThunks';
import type {AppThunk} from 'data/store/types';
import {removeLocalVideo} from 'data/videos/removeLocalVideo';
import {storeRemoteVideos} from 'data/videos/videoSync';

/** A deletion does not name its video, so one pass over the annotations finds all of a page's. */
function applyAnnotationDeletions(
  userId: string,
  deletions: Schemas['Deletion'][],
): AppThunk {
  return (dispatch, getState) => {
    const ids = new Set(
      deletions.filter(({kind}) => kind === 'annotation').map(({id}) => id),
    );
    if (ids.size === 0) {
      return;
    }
    const annotations = Object.entries(getState().annotations).flatMap(
      ([videoId, group]) =>
        Object.keys(group)
          .filter(id => ids.has(id))
          .map(id => ({id, videoId})),
    );
    dispatch(removeLocalAnnotations(userId, annotations));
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
    dispatch(applyAnnotationDeletions(userId, changes.deletions));
    changes.deletions.forEach(deletion =>
      dispatch(applyDeletion(userId, deletion)),
    );
  };
}
