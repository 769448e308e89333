import {loadVideoAnalysis} from 'data/analysis-files/analysisFileThunks';
import {selectDrawings} from 'data/annotations/annotationSelectors';
import {DataError} from 'data/api/apiError';
import {getAudioPath, getBodyPath} from 'data/outbox/attachmentPaths';
import {dequeue, enqueue} from 'data/outbox/enqueue';
import {
  getItemKey,
  type Operation,
  type ReviewCoach,
} from 'data/outbox/operation';
import {requireUserId} from 'data/session/requireUserId';
import type {AppThunk} from 'data/store/types';
import {requireVideo} from 'data/videos/videoThunks';
import type {FrameDrawing} from 'features/drawing/types';
import {findSubmissionProblem} from 'features/reviews/reviewRules';
import {v4 as createUuid} from 'uuid';
import type {CompletionBody, SubmissionBody} from './reviewBodies';
import {selectPendingReviewCount} from './reviewSelectors';

export type Submission = {
  videoId: string;
  coach: ReviewCoach;
  note: string;
  /** Allows the coach page to show the finished review. */
  isPublic: boolean;
};

export type Completion = {
  reviewId: string;
  comment: string;
  annotations: FrameDrawing[];
  /** `path` is a FileStore path. The file is copied. */
  audio?: {path: string; durationMs: number};
  walkthrough?: unknown;
};

function toFrameDrawings(drawings: FrameDrawing[]): FrameDrawing[] {
  return drawings
    .filter(drawing => drawing.shapes.length > 0)
    .map(({frameIndex, timestampMs, shapes}) => ({
      frameIndex,
      timestampMs,
      shapes,
    }));
}

/** Rejects, and leaves nothing queued, if the operation cannot be stored. */
function enqueueDurably(
  userId: string,
  operation: Operation,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {flushStorage}) => {
    dispatch(enqueue(userId, operation));
    try {
      await flushStorage();
    } catch (error) {
      dispatch(dequeue(userId, operation));
      throw error;
    }
  };
}

/** Queues a review of the video as it is now, and resolves to the review's ID. */
export function submitReview({
  videoId,
  coach: {id: coachId, nickname, avatarUrl},
  note,
  isPublic,
}: Submission): AppThunk<Promise<string>> {
  return async (dispatch, getState, {services}) => {
    const userId = requireUserId(getState());
    const {title, durationMs, isRetimed, captureFps, shot} = requireVideo(
      getState(),
      videoId,
    );
    const pendingCount = selectPendingReviewCount(getState());
    const problem = findSubmissionProblem({durationMs, pendingCount});
    if (problem) {
      throw new DataError(
        problem,
        `Cannot submit with durationMs ${durationMs} and pendingCount ${pendingCount}`,
      );
    }
    const id = createUuid();
    const body: SubmissionBody = {
      id,
      videoId,
      coachId,
      title,
      note,
      isPublic,
      isRetimed,
      captureFps,
      shot,
      annotations: toFrameDrawings(selectDrawings(getState(), videoId)),
      analysis: await dispatch(loadVideoAnalysis(videoId)),
    };
    const attachmentId = createUuid();
    const bodyPath = getBodyPath(attachmentId);
    await services.fileStore.writeText(bodyPath, JSON.stringify(body));
    await dispatch(
      enqueueDurably(userId, {
        kind: 'submitReview',
        id,
        videoId,
        title,
        note,
        coach: {id: coachId, nickname, avatarUrl},
        attachmentId,
      }),
    );
    return id;
  };
}

export function completeReview({
  reviewId,
  comment,
  annotations,
  audio,
  walkthrough,
}: Completion): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {fileStore}}) => {
    const userId = requireUserId(getState());
    const body: CompletionBody = {
      comment,
      annotations: toFrameDrawings(annotations),
      audioDurationMs: audio ? Math.round(audio.durationMs) : null,
      walkthrough,
    };
    const attachmentId = createUuid();
    await fileStore.writeText(getBodyPath(attachmentId), JSON.stringify(body));
    if (audio) {
      await fileStore.copy(audio.path, getAudioPath(attachmentId));
    }
    await dispatch(
      enqueueDurably(userId, {
        kind: 'completeReview',
        id: reviewId,
        hasAudio: audio !== undefined,
        attachmentId,
      }),
    );
  };
}

/** A learner's cancellation or a coach's refusal. It also withdraws a queued submission. */
export function cancelReview(reviewId: string): AppThunk {
  return (dispatch, getState) => {
    const userId = requireUserId(getState());
    const operation = {kind: 'cancelReview', id: reviewId} as const;
    const item = getState().outbox[getItemKey(userId, operation)];
    // After its upload, a submission may have arrived although no response did.
    const isUnsent =
      item?.operation.kind === 'submitReview' &&
      !item.uploads.video?.isComplete;
    dispatch((isUnsent ? dequeue : enqueue)(userId, operation));
  };
}
