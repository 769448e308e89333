import {createSelector} from '@reduxjs/toolkit';
import type {Schemas} from 'data/api/types';
import {compareDescending} from 'data/records/compareDescending';
import {createRecordSlice} from 'data/records/createRecordSlice';
import type {OwnedRecord} from 'data/records/types';
import {selectUserId} from 'data/session/sessionSelectors';
import type {RootState} from 'data/store/types';

export type Shot = Schemas['Shot'];

/** The server's limit. It also keeps a session's storage row under 1 MB. */
export const MAX_SHOTS_PER_SESSION = 2000;

export type ShotSession = OwnedRecord & {
  startedAt: string;
  /** Null until the user saves the session. */
  endedAt: string | null;
  shots: Shot[];
};

export const shotSessionsSlice = createRecordSlice<ShotSession>(
  'shotSessions',
  'saveShotSession',
);

export const {stored: shotSessionsStored, removed: shotSessionRemoved} =
  shotSessionsSlice.actions;

/** Saved and unsaved sessions of the current account or the visitor, newest first. */
export const selectShotSessions = createSelector(
  [
    (state: RootState): Record<string, ShotSession> => state.shotSessions,
    selectUserId,
  ],
  (sessions, userId) =>
    Object.values(sessions)
      .filter(session => session.ownerId === userId)
      .sort((a, b) => compareDescending(a.startedAt, b.startedAt)),
);

export function selectShotSession(
  state: RootState,
  id: string,
): ShotSession | undefined {
  const session: ShotSession | undefined = state.shotSessions[id];
  return session?.ownerId === selectUserId(state) ? session : undefined;
}
