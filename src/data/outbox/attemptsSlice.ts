import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ErrorCode} from 'data/api/apiError';
import {dequeued, errorChanged} from './outboxSlice';

export type AttemptPhase = 'preparing' | 'sending';

export type AttemptState = {
  /** Null between attempts. */
  phase: AttemptPhase | null;
  /** The completed fraction of the phase, 0..1. */
  progress: number;
  failureCount: number;
  lastErrorCode: ErrorCode | null;
  /** Epoch ms at which the backoff ends. */
  backoffEndMs: number;
  /** Epoch ms from the server's `Retry-After`. A backoff reset leaves it in force. */
  retryAfterEndMs: number;
};

export const INITIAL_ATTEMPT: AttemptState = {
  phase: null,
  progress: 0,
  failureCount: 0,
  lastErrorCode: null,
  backoffEndMs: 0,
  retryAfterEndMs: 0,
};

/** Progress and backoff by outbox key. Not persisted, so a launch retries at once. */
export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState: {} as Record<string, AttemptState>,
  reducers: {
    attemptChanged(
      state,
      {payload}: PayloadAction<{key: string; changes: Partial<AttemptState>}>,
    ) {
      const attempt = state[payload.key] ?? INITIAL_ATTEMPT;
      state[payload.key] = {...attempt, ...payload.changes};
    },
    backoffReset(state) {
      for (const attempt of Object.values(state)) {
        attempt.failureCount = 0;
        attempt.backoffEndMs = 0;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dequeued, (state, action) => {
        delete state[action.payload];
      })
      .addCase(errorChanged, (state, action) => {
        delete state[action.payload.key];
      }),
});

export const {attemptChanged, backoffReset} = attemptsSlice.actions;
