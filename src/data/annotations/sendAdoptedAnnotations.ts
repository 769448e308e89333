import {isTransient, toFailure} from 'data/api/apiError';
import type {Attempt} from 'data/outbox/createAttempt';
import {dequeue, enqueue, selectIsQueued} from 'data/outbox/enqueue';
import type {OperationOf} from 'data/outbox/operation';
import {parseAnnotation, type Annotation} from './annotation';
import {
  createAnnotationRequest,
  storeRemoteAnnotations,
} from './annotationSync';

/** Undefined if the annotation is gone, is synced, or has its own outbox item. */
function findUnsent(
  {getState, userId}: Attempt,
  videoId: string,
  id: string,
): Annotation | undefined {
  const annotation = parseAnnotation(getState().annotations[videoId]?.[id]);
  const isUnsent =
    annotation?.authorId === userId &&
    annotation.syncState === 'local' &&
    !selectIsQueued(getState(), userId, {kind: 'saveAnnotation', id});
  return isUnsent ? annotation : undefined;
}

async function sendIfUnsent(attempt: Attempt, videoId: string, id: string) {
  const annotation = findUnsent(attempt, videoId, id);
  if (!annotation) {
    return;
  }
  try {
    // Any later edit has its own item, so the annotation's ID identifies this mutation.
    const {data} = await attempt.send(createAnnotationRequest(annotation, id));
    if (findUnsent(attempt, videoId, id)) {
      attempt.dispatch(storeRemoteAnnotations([data]));
    }
  } catch (error) {
    if (!attempt.isActive() || isTransient(toFailure(error))) {
      throw error;
    }
    // Its own item shows the refusal, and the others continue.
    if (findUnsent(attempt, videoId, id)) {
      attempt.dispatch(
        enqueue(attempt.userId, {kind: 'saveAnnotation', id, videoId}),
      );
    }
  }
}

/**
 * Sends what a visitor drew on one video. Each outbox change takes time in
 * proportion to the outbox's size, so these annotations share one item.
 */
export async function sendAdoptedAnnotations(
  attempt: Attempt,
  operation: OperationOf<'saveAdoptedAnnotations'>,
): Promise<void> {
  const videoId = operation.id;
  for (const id of Object.keys(attempt.getState().annotations[videoId] ?? {})) {
    await attempt.runSyncExclusive(() => sendIfUnsent(attempt, videoId, id));
  }
  attempt.dispatch(dequeue(attempt.userId, operation));
}
