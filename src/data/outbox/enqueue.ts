import type {SyncState} from 'data/records/types';
import type {AppThunk, RootState} from 'data/store/types';
import {getItemKey, syncStateChanged, type Operation} from './operation';
import {dequeued, enqueued} from './outboxSlice';

export function getQueuedSyncState({kind}: Operation): SyncState {
  return kind === 'saveVideo' || kind === 'saveImage' ? 'uploading' : 'local';
}

/**
 * Queues `operation`, unless the record is a visitor's. Call it in the same
 * tick as the edit, so that one storage transaction holds both.
 */
export function enqueue(
  ownerId: string | null,
  operation: Operation,
): AppThunk {
  return dispatch => {
    if (ownerId !== null) {
      dispatch(enqueued(ownerId, [operation]));
      const syncState = getQueuedSyncState(operation);
      dispatch(syncStateChanged({operation, syncState}));
    }
  };
}

/** True if the outbox has any operation on the record that `operation` names. */
export function selectIsQueued(
  state: RootState,
  ownerId: string | null,
  operation: Pick<Operation, 'kind' | 'id'>,
): boolean {
  return ownerId !== null && getItemKey(ownerId, operation) in state.outbox;
}

export function selectIsDeletionQueued(
  state: RootState,
  ownerId: string,
  videoId: string,
): boolean {
  const key = getItemKey(ownerId, {kind: 'deleteVideo', id: videoId});
  return state.outbox[key]?.operation.kind === 'deleteVideo';
}

/** Removes any operation on the record that `operation` names. */
export function dequeue(
  ownerId: string | null,
  operation: Pick<Operation, 'kind' | 'id'>,
): AppThunk {
  return dispatch => {
    if (ownerId !== null) {
      dispatch(dequeued(getItemKey(ownerId, operation)));
    }
  };
}
