import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schemas} from 'data/api/types';

export type User = Schemas['Profile'];

type SessionState = {
  user: User | null;
  /** While signed out: the account whose local videos stay visible. */
  lastUserId: string | null;
};

const initialState: SessionState = {user: null, lastUserId: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<User>) => ({
      user: action.payload,
      lastUserId: null,
    }),
    profileReceived(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) {
        state.user = action.payload;
      }
    },
    signedOut(
      state,
      action: PayloadAction<{userId: string; isExpired: boolean}>,
    ) {
      if (state.user?.id === action.payload.userId) {
        state.user = null;
        state.lastUserId = action.payload.userId;
      }
    },
    /** Each slice that holds data of an account removes it on this action. */
    accountDeleted: (_state, _action: PayloadAction<{userId: string}>) =>
      initialState,
  },
});

export const {signedIn, profileReceived, signedOut, accountDeleted} =
  sessionSlice.actions;
