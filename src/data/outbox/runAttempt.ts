import {annotationsRemoved} from 'data/annotations/annotationsSlice';
import {
  getErrorCode,
  isTransient,
  toFailure,
  type Failure,
} from 'data/api/apiError';
import {removeLocalImage} from 'data/saved-images/savedImageThunks';
import {removeLocalShotSession} from 'data/shot-sessions/shotSessionThunks';
import {removeLocalVideo} from 'data/videos/removeLocalVideo';
import {getBackoffDelayMs} from 'features/sync/backoff';
import {INITIAL_ATTEMPT} from './attemptsSlice';
import type {Attempt} from './createAttempt';
import {syncStateChanged} from './operation';
import {dequeued, errorChanged, uploadsCleared} from './outboxSlice';
import {sendOperation} from './sendOperation';

async function sendWithFreshUploads(attempt: Attempt): Promise<void> {
  const {key, operation} = attempt.getItem();
  try {
    await sendOperation(attempt, operation);
  } catch (error) {
    // A complete upload expires if its record does not follow within a day.
    if (getErrorCode(error) !== 'upload_not_found') {
      throw error;
    }
    attempt.dispatch(uploadsCleared(key));
    await sendOperation(attempt, operation);
  }
}

/** Another phone deleted the record, or the video that it belongs to. */
function removeDeletedRecord({dispatch, getItem, userId}: Attempt): void {
  const {key, operation} = getItem();
  dispatch(dequeued(key));
  switch (operation.kind) {
    case 'saveVideo':
    case 'saveAnalysis':
      dispatch(removeLocalVideo(userId, operation.id));
      break;
    case 'saveAnnotation':
      dispatch(annotationsRemoved([operation]));
      break;
    case 'saveImage':
      dispatch(removeLocalImage(operation.id));
      break;
    case 'saveShotSession':
      dispatch(removeLocalShotSession(operation.id));
      break;
  }
}

function scheduleRetry(attempt: Attempt, {code, retryAfterMs}: Failure): void {
  const {key} = attempt.getItem();
  const previous = attempt.getState().attempts[key] ?? INITIAL_ATTEMPT;
  const failureCount = previous.failureCount + 1;
  attempt.report({
    failureCount,
    lastErrorCode: code,
    backoffEndMs: Date.now() + getBackoffDelayMs(failureCount),
    retryAfterEndMs: Date.now() + (retryAfterMs ?? 0),
  });
}

function markFailed({dispatch, getItem}: Attempt, {code}: Failure): void {
  const {key, operation} = getItem();
  dispatch(errorChanged({key, errorCode: code}));
  dispatch(syncStateChanged({operation, syncState: 'failed'}));
}

/** Sends an item once and records the outcome. Never rejects. */
export async function runAttempt(attempt: Attempt): Promise<void> {
  const {mutationId, operation} = attempt.getItem();
  attempt.report({phase: 'sending'});
  try {
    await sendWithFreshUploads(attempt);
  } catch (error) {
    if (!attempt.isActive()) {
      return;
    }
    const failure = toFailure(error);
    const isEdited = attempt.getItem().mutationId !== mutationId;
    if (
      failure.code === 'record_deleted' &&
      operation.kind !== 'submitReview'
    ) {
      removeDeletedRecord(attempt);
    } else if (isTransient(failure)) {
      scheduleRetry(attempt, failure);
    } else if (!isEdited) {
      markFailed(attempt, failure);
    }
    if (failure.code === 'unknown') {
      attempt.services.crashReporter.reportError(error);
    }
  }
}
