import {cancelReview} from 'data/reviews/reviewThunks';
import type {AppThunk} from 'data/store/types';
import {cursorsReset} from 'data/sync/syncCursorsSlice';
import {videosStored} from 'data/videos/videosSlice';
import {getQueuedSyncState} from './enqueue';
import {syncStateChanged} from './operation';
import {dequeued, errorChanged} from './outboxSlice';

/** Sends a failed or waiting item at once. */
export function retryItem(key: string): AppThunk {
  return (dispatch, getState) => {
    const operation = getState().outbox[key]?.operation;
    if (operation) {
      dispatch(errorChanged({key, errorCode: null}));
      const syncState = getQueuedSyncState(operation);
      dispatch(syncStateChanged({operation, syncState}));
    }
  };
}

/** Gives up an item. Its record stays on the phone, unless the server has a copy to restore. */
export function discardItem(key: string): AppThunk {
  return (dispatch, getState) => {
    const operation = getState().outbox[key]?.operation;
    if (!operation) {
      return;
    }
    if (operation.kind === 'submitReview') {
      dispatch(cancelReview(operation.id));
      return;
    }
    dispatch(dequeued(key));
    dispatch(syncStateChanged({operation, syncState: 'local'}));
    const video = getState().videos[operation.id];
    if (operation.kind === 'saveVideo' && video?.isBackedUp === false) {
      dispatch(videosStored([{...video, isPublic: false}]));
    }
    // Pulls skipped the record while it was queued. They do not include reviews.
    if (
      operation.kind !== 'completeReview' &&
      operation.kind !== 'cancelReview'
    ) {
      dispatch(cursorsReset());
    }
  };
}
