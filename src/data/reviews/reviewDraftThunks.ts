import {removeFiles} from 'data/records/removeFiles';
import dayjs from 'dayjs';
import {selectAccountKey} from 'data/session/sessionSelectors';
import {accountDeleted} from 'data/session/sessionSlice';
import {storeLoaded} from 'data/store/storeLoaded';
import type {AppStartListening, AppThunk} from 'data/store/types';
import {applyFrameDrawing} from 'features/drawing/frameDrawings';
import type {FrameDrawing} from 'features/drawing/types';
import {
  parseWalkthrough,
  type Walkthrough,
} from 'features/walkthrough/walkthrough';
import {
  draftRemoved,
  draftSaved,
  EMPTY_CONTENT,
  selectDraftContent,
  type DraftContent,
  type DraftRecording,
  type ReviewDraft,
} from './reviewDraftsSlice';
import {completeReview} from './reviewThunks';

/** A pending review expires after 14 days, so an older draft can never be sent. */
const MAX_DRAFT_AGE_DAYS = 30;

export function getDraftDirectory(reviewId: string): string {
  return `review-drafts/${reviewId}`;
}

export function updateDraft(
  reviewId: string,
  changes: Partial<DraftContent>,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    // The session can expire during a recording, which is then saved after the sign-out.
    const coachId = state.session.lastUserId ?? selectAccountKey(state);
    const draft: ReviewDraft | undefined = state.reviewDrafts[reviewId];
    dispatch(
      draftSaved({
        ...(draft ?? {...EMPTY_CONTENT, reviewId, coachId}),
        ...changes,
        updatedAt: new Date().toISOString(),
      }),
    );
  };
}

export function saveDraftDrawing(
  reviewId: string,
  drawing: FrameDrawing,
): AppThunk {
  return (dispatch, getState) => {
    const {drawings} = selectDraftContent(getState(), reviewId);
    dispatch(
      updateDraft(reviewId, {drawings: applyFrameDrawing(drawings, drawing)}),
    );
  };
}

export function saveDraftRecording(
  reviewId: string,
  audio: {audioPath: string; durationMs: number},
  walkthrough: Walkthrough,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const eventsPath = `${audio.audioPath}.json`;
    await services.fileStore.writeText(eventsPath, JSON.stringify(walkthrough));
    dispatch(updateDraft(reviewId, {recording: {...audio, eventsPath}}));
  };
}

/** Resolves to null if the events are unreadable. The voice comment works without them. */
export function loadDraftWalkthrough(
  recording: DraftRecording,
): AppThunk<Promise<Walkthrough | null>> {
  return (_dispatch, _getState, {services}) =>
    services.fileStore
      .readText(recording.eventsPath)
      .then(text => parseWalkthrough(JSON.parse(text)))
      .catch(() => null);
}

export function deleteDraftRecording(
  reviewId: string,
): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(updateDraft(reviewId, {recording: null}));
    return dispatch(removeFiles([getDraftDirectory(reviewId)]));
  };
}

export function deleteDraft(reviewId: string): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(draftRemoved(reviewId));
    return dispatch(removeFiles([getDraftDirectory(reviewId)]));
  };
}

/** Queues the draft as the review's feedback. The draft stays until the server has closed the review. */
export function sendDraft(reviewId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {comment, drawings, recording} = selectDraftContent(
      getState(),
      reviewId,
    );
    const voice = recording && {
      audio: {path: recording.audioPath, durationMs: recording.durationMs},
      walkthrough: await dispatch(loadDraftWalkthrough(recording)),
    };
    await dispatch(
      completeReview({
        reviewId,
        comment: comment.trim(),
        annotations: drawings,
        ...voice,
      }),
    );
  };
}

function deleteDraftsWhere(
  isObsolete: (draft: ReviewDraft) => boolean,
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(
      Object.values(getState().reviewDrafts)
        .filter(isObsolete)
        .map(draft => dispatch(deleteDraft(draft.reviewId))),
    );
}

export function registerDraftListeners(
  startListening: AppStartListening,
): void {
  startListening({
    actionCreator: storeLoaded,
    effect: async (_action, {dispatch}) => {
      await dispatch(
        deleteDraftsWhere(
          draft => dayjs().diff(draft.updatedAt, 'day') > MAX_DRAFT_AGE_DAYS,
        ),
      );
    },
  });
  startListening({
    actionCreator: accountDeleted,
    effect: async ({payload}, {dispatch}) => {
      await dispatch(
        deleteDraftsWhere(draft => draft.coachId === payload.userId),
      );
    },
  });
}
