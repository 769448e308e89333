import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {selectAccountKey} from 'data/session/sessionSelectors';
import type {RootState} from 'data/store/types';
import type {FrameDrawing} from 'features/drawing/types';

export type DraftRecording = {
  audioPath: string;
  eventsPath: string;
  durationMs: number;
};

export type DraftContent = {
  comment: string;
  drawings: FrameDrawing[];
  recording: DraftRecording | null;
};

/** A coach's unsent feedback on one review. */
export type ReviewDraft = DraftContent & {
  reviewId: string;
  coachId: string;
  updatedAt: string;
};

export const EMPTY_CONTENT: DraftContent = {
  comment: '',
  drawings: [],
  recording: null,
};

export const reviewDraftsSlice = createSlice({
  name: 'reviewDrafts',
  initialState: {} as Record<string, ReviewDraft>,
  reducers: {
    draftSaved(state, {payload}: PayloadAction<ReviewDraft>) {
      state[payload.reviewId] = payload;
    },
    draftRemoved(state, {payload: reviewId}: PayloadAction<string>) {
      delete state[reviewId];
    },
  },
});

export const {draftSaved, draftRemoved} = reviewDraftsSlice.actions;

export function selectDraftContent(
  state: RootState,
  reviewId: string,
): DraftContent {
  const draft = state.reviewDrafts[reviewId];
  return draft?.coachId === selectAccountKey(state) ? draft : EMPTY_CONTENT;
}
