import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from 'data/store/types';
import type {User} from './sessionSlice';

export type SessionStatus = 'signedOut' | 'needsProfile' | 'signedIn';

export const VISITOR_KEY = 'visitor';

export function selectUser(state: RootState): User | null {
  return state.session.user;
}

export function selectUserId(state: RootState): string | null {
  return state.session.user?.id ?? null;
}

/** The key of the current account's entry in a per-account slice. */
export function selectAccountKey(state: RootState): string {
  return selectUserId(state) ?? VISITOR_KEY;
}

export function selectSessionStatus(state: RootState): SessionStatus {
  const {user} = state.session;
  if (!user) {
    return 'signedOut';
  }
  return user.role ? 'signedIn' : 'needsProfile';
}

/**
 * The owners whose videos, drawings and images are shown. Null is the visitor.
 * Signing out does not hide the local work of the account that signed out.
 */
export const selectVisibleOwnerIds = createSelector(
  [selectUserId, (state: RootState) => state.session.lastUserId],
  (userId, lastUserId): (string | null)[] =>
    userId ? [userId] : [null, lastUserId],
);
