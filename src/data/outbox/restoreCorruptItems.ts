import {listAllAnnotations} from 'data/annotations/annotationSelectors';
import {STATE_PREFIX} from 'data/persistence/storageKeys';
import type {OwnedRecord} from 'data/records/types';
import type {AppThunk, RootState} from 'data/store/types';
import {enqueue} from './enqueue';
import {getItemKey, type Operation} from './operation';

type Save = {ownerId: string | null; operation: Operation};

function listSaves(
  records: Record<string, OwnedRecord>,
  kind: 'saveVideo' | 'saveAnalysis' | 'saveImage' | 'saveShotSession',
): Save[] {
  return Object.values(records).map(({id, ownerId}) => ({
    ownerId,
    operation: {kind, id},
  }));
}

function listPossibleSaves(state: RootState): Save[] {
  return [
    ...listSaves(state.videos, 'saveVideo'),
    ...listSaves(state.videos, 'saveAnalysis'),
    ...listSaves(state.savedImages, 'saveImage'),
    ...listSaves(state.shotSessions, 'saveShotSession'),
    ...listAllAnnotations(state).flatMap(({id, videoId, authorId}): Save[] => [
      {ownerId: authorId, operation: {kind: 'saveAnnotation', id, videoId}},
      {
        ownerId: authorId,
        operation: {kind: 'saveAdoptedAnnotations', id: videoId},
      },
    ]),
    ...Object.keys(state.monitorSettings).map((id): Save => ({
      ownerId: id,
      operation: {kind: 'saveMonitorSettings', id},
    })),
  ];
}

/**
 * Queues each record again whose outbox row was corrupt. The row's key names the
 * record. Otherwise the next pull would replace its unsent edit.
 */
export function restoreCorruptItems(): AppThunk {
  return (dispatch, getState) => {
    const {corruptKeys} = getState().storageStatus;
    if (corruptKeys.length === 0) {
      return;
    }
    for (const {ownerId, operation} of listPossibleSaves(getState())) {
      const itemKey = ownerId && getItemKey(ownerId, operation);
      if (corruptKeys.includes(`${STATE_PREFIX}outbox/${itemKey}`)) {
        dispatch(enqueue(ownerId, operation));
      }
    }
  };
}
