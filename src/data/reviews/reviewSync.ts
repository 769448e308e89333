import {api} from 'data/api/api';
import {getErrorCode} from 'data/api/apiError';
import {createRequest, type ApiRequest} from 'data/api/createRequest';
import {REVIEW_LIST_TAG, type Review} from 'data/api/reviewsApi';
import {getAudioPath, getBodyPath} from 'data/outbox/attachmentPaths';
import type {Attempt} from 'data/outbox/createAttempt';
import type {OperationOf} from 'data/outbox/operation';
import {dequeued} from 'data/outbox/outboxSlice';
import {uploadAttachment} from 'data/outbox/uploadAttachment';
import {uploadVideoFiles} from 'data/outbox/uploadVideoFiles';
import {selectUser} from 'data/session/sessionSelectors';
import type {AppThunk} from 'data/store/types';
import {throwIfAborted} from 'features/media/mediaError';
import {pendingReviewsReceived, reviewReceived} from './pendingReviewsSlice';
import type {CompletionBody, SubmissionBody} from './reviewBodies';
import {reviewedCountReceived} from './seenReviewsSlice';

export function invalidateReview(id: string): AppThunk {
  return dispatch => {
    dispatch(api.util.invalidateTags([REVIEW_LIST_TAG, {type: 'Review', id}]));
  };
}

export function refreshPendingReviews(): AppThunk<Promise<void>> {
  return (dispatch, getState, {apiClient, runSyncExclusive}) =>
    runSyncExclusive(async () => {
      const user = selectUser(getState());
      if (user?.role !== 'learner') {
        return;
      }
      const {data} = await apiClient.send(
        user.id,
        createRequest('get', '/reviews', {query: {state: 'pending'}}),
      );
      dispatch(pendingReviewsReceived({userId: user.id, reviews: data.items}));
      dispatch(
        reviewedCountReceived({
          userId: user.id,
          reviewedCount: data.counts.reviewed,
        }),
      );
    });
}

async function readBody<Body>(
  attempt: Attempt,
  attachmentId: string,
): Promise<Body> {
  const path = getBodyPath(attachmentId);
  return JSON.parse(await attempt.services.fileStore.readText(path));
}

/** Keeps the item until the lists are refetched, so that the review never drops out of view. */
async function commitReview(
  attempt: Attempt,
  request: ApiRequest<Review>,
): Promise<void> {
  const {apiClient, dispatch, userId} = attempt;
  const review = await attempt.runSyncExclusive(async () => {
    throwIfAborted(attempt.signal);
    // Sent without the signal: after an abort, a cancellation could reach the server before its submission.
    const {data} = await apiClient.send(userId, request);
    dispatch(reviewReceived({userId, review: data}));
    return data;
  });
  dispatch(invalidateReview(review.id));
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  dispatch(dequeued(attempt.getItem().key));
}

export async function sendSubmission(
  attempt: Attempt,
  {videoId, attachmentId}: OperationOf<'submitReview'>,
): Promise<void> {
  const body = await readBody<SubmissionBody>(attempt, attachmentId);
  const uploadIds = await uploadVideoFiles(
    attempt,
    videoId,
    'createReviewRendition',
  );
  await commitReview(
    attempt,
    createRequest('post', '/reviews', {body: {...body, ...uploadIds}}),
  );
}

export async function sendCompletion(
  attempt: Attempt,
  {id, hasAudio, attachmentId}: OperationOf<'completeReview'>,
): Promise<void> {
  const body = await readBody<CompletionBody>(attempt, attachmentId);
  const path = getAudioPath(attachmentId);
  const audioUploadId = hasAudio
    ? await uploadAttachment(attempt, {name: 'audio', path})
    : null;
  const {mutationId} = attempt.getItem();
  await commitReview(
    attempt,
    createRequest('post', '/reviews/{id}/complete', {
      id,
      body: {...body, audioUploadId, mutationId},
    }),
  );
}

export async function sendCancellation(
  attempt: Attempt,
  {id}: OperationOf<'cancelReview'>,
): Promise<void> {
  try {
    await commitReview(
      attempt,
      createRequest('post', '/reviews/{id}/cancel', {id}),
    );
  } catch (error) {
    // The submission that this cancellation replaced never reached the server.
    if (getErrorCode(error) !== 'not_found') {
      throw error;
    }
    attempt.dispatch(dequeued(attempt.getItem().key));
  }
}
