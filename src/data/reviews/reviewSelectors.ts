import {createSelector} from '@reduxjs/toolkit';
import {getItemKey, type OperationOf} from 'data/outbox/operation';
import {selectQueue, type QueueEntry} from 'data/outbox/outboxSelectors';
import {selectUserId} from 'data/session/sessionSelectors';
import type {RootState} from 'data/store/types';
import type {PendingReview} from './pendingReviewsSlice';

export type QueuedSubmission = QueueEntry<OperationOf<'submitReview'>>;

export type QueuedClosure = QueueEntry<
  OperationOf<'completeReview' | 'cancelReview'>
>;

/** Submissions that have not reached the server, oldest first. */
export const selectQueuedSubmissions = createSelector([selectQueue], queue =>
  queue.filter(
    (entry): entry is QueuedSubmission =>
      entry.operation.kind === 'submitReview',
  ),
);

/** Completions and cancellations that have not reached the server. */
export const selectQueuedClosures = createSelector([selectQueue], queue =>
  queue.filter(
    (entry): entry is QueuedClosure =>
      entry.operation.kind === 'completeReview' ||
      entry.operation.kind === 'cancelReview',
  ),
);

/** The server's pending reviews, adjusted by queued submissions and cancellations. */
function listPendingReviews(
  state: RootState,
  learnerId: string,
): PendingReview[] {
  const unchangedReviews = (state.pendingReviews[learnerId] ?? []).filter(
    ({id}) => !state.outbox[getItemKey(learnerId, {kind: 'cancelReview', id})],
  );
  const submissions = Object.values(state.outbox).flatMap(
    ({ownerId, operation}) =>
      ownerId === learnerId && operation.kind === 'submitReview'
        ? operation
        : [],
  );
  return [...unchangedReviews, ...submissions];
}

export function selectPendingReviewCount(state: RootState): number {
  const userId = selectUserId(state);
  return userId ? listPendingReviews(state, userId).length : 0;
}

export function selectHasPendingReview(
  state: RootState,
  videoId: string,
): boolean {
  const ownerId = state.videos[videoId]?.ownerId;
  const reviews = ownerId ? listPendingReviews(state, ownerId) : [];
  return reviews.some(review => review.videoId === videoId);
}
