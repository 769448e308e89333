import {createSelector} from '@reduxjs/toolkit';
import type {ErrorCode} from 'data/api/apiError';
import {compareDescending} from 'data/records/compareDescending';
import {selectUserId} from 'data/session/sessionSelectors';
import type {RootState} from 'data/store/types';
import {INITIAL_ATTEMPT, type AttemptState} from './attemptsSlice';
import type {Operation} from './operation';
import type {OutboxItem} from './outboxSlice';

export type QueueStatus =
  'offline' | 'queued' | 'preparing' | 'sending' | 'retrying' | 'failed';

/** An outbox item as a screen shows it. */
export type QueueEntry<EntryOperation extends Operation = Operation> = {
  key: string;
  operation: EntryOperation;
  queuedAt: string;
  status: QueueStatus;
  /** The completed fraction of `preparing` or `sending`, 0..1. */
  progress: number;
  /** The reason for `failed` or `retrying`. */
  errorCode: ErrorCode | null;
};

/** The signed-in account's items, oldest first. */
export const selectOutboxItems = createSelector(
  [(state: RootState) => state.outbox, selectUserId],
  (outbox, userId) =>
    Object.values(outbox)
      .filter(item => item.ownerId === userId)
      .sort((a, b) => compareDescending(b.queuedAt, a.queuedAt)),
);

function getStatus(
  item: OutboxItem,
  attempt: AttemptState,
  hasNetwork: boolean,
): QueueStatus {
  if (item.errorCode) {
    return 'failed';
  }
  if (!hasNetwork) {
    return 'offline';
  }
  return attempt.phase ?? (attempt.failureCount > 0 ? 'retrying' : 'queued');
}

export const selectQueue = createSelector(
  [
    selectOutboxItems,
    (state: RootState) => state.attempts,
    (state: RootState) => state.connectivity.hasNetwork,
  ],
  (items, attempts, hasNetwork) =>
    items.map((item): QueueEntry => {
      const attempt = attempts[item.key] ?? INITIAL_ATTEMPT;
      return {
        key: item.key,
        operation: item.operation,
        queuedAt: item.queuedAt,
        status: getStatus(item, attempt, hasNetwork),
        progress: attempt.progress,
        errorCode: item.errorCode ?? attempt.lastErrorCode,
      };
    }),
);

/** The queued backup, or the queued edit, of one video. */
export function selectVideoQueueEntry(
  state: RootState,
  videoId: string,
): QueueEntry | undefined {
  return selectQueue(state).find(
    ({operation}) => operation.kind === 'saveVideo' && operation.id === videoId,
  );
}
