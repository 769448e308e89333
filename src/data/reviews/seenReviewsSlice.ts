import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {selectAccountKey} from 'data/session/sessionSelectors';
import {accountDeleted} from 'data/session/sessionSlice';
import type {RootState} from 'data/store/types';

/** For each learner, the number of reviewed reviews when the Reviewed tab was last on screen. */
export const seenReviewsSlice = createSlice({
  name: 'seenReviews',
  initialState: {} as Record<string, number>,
  reducers: {
    reviewedTabSeen(
      state,
      {payload}: PayloadAction<{userId: string; reviewedCount: number}>,
    ) {
      state[payload.userId] = payload.reviewedCount;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, {payload}) => {
      delete state[payload.userId];
    }),
});

export const {reviewedTabSeen} = seenReviewsSlice.actions;

export function selectSeenReviewedCount(state: RootState): number {
  return state.seenReviews[selectAccountKey(state)] ?? 0;
}
