import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schemas} from 'data/api/types';
import {accountDeleted} from 'data/session/sessionSlice';

export type PendingReview = {id: string; videoId: string};

/**
 * Each learner's pending reviews as the server last reported them, so that the
 * review limit and the deletion rule also hold offline.
 */
export const pendingReviewsSlice = createSlice({
  name: 'pendingReviews',
  initialState: {} as Record<string, PendingReview[]>,
  reducers: {
    pendingReviewsReceived(
      state,
      {payload}: PayloadAction<{userId: string; reviews: PendingReview[]}>,
    ) {
      state[payload.userId] = payload.reviews.map(({id, videoId}) => ({
        id,
        videoId,
      }));
    },
    reviewReceived(
      state,
      {
        payload: {userId, review},
      }: PayloadAction<{userId: string; review: Schemas['Review']}>,
    ) {
      const {id, videoId} = review;
      state[userId] = (state[userId] ?? []).filter(other => other.id !== id);
      if (review.state === 'pending' && review.learner.id === userId) {
        state[userId].push({id, videoId});
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, action) => {
      delete state[action.payload.userId];
    }),
});

export const {pendingReviewsReceived, reviewReceived} =
  pendingReviewsSlice.actions;
