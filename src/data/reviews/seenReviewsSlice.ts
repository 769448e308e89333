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
    /** Deleting a coach's account lowers the count. A higher seen count would hide the next badge. */
    reviewedCountReceived(
      state,
      {payload}: PayloadAction<{userId: string; reviewedCount: number}>,
    ) {
      if (state[payload.userId] > payload.reviewedCount) {
        state[payload.userId] = payload.reviewedCount;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, {payload}) => {
      delete state[payload.userId];
    }),
});

export const {reviewedTabSeen, reviewedCountReceived} =
  seenReviewsSlice.actions;

export function selectSeenReviewedCount(state: RootState): number {
  return state.seenReviews[selectAccountKey(state)] ?? 0;
}
