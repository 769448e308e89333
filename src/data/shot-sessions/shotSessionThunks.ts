import {dequeue, enqueue} from 'data/outbox/enqueue';
import {selectUserId} from 'data/session/sessionSelectors';
import type {AppThunk} from 'data/store/types';
import {getEditTime} from 'features/sync/editTime';
import {
  selectShotSession,
  shotSessionRemoved,
  shotSessionsStored,
  type ShotSession,
} from './shotSessionsSlice';

export type ShotSessionFields = Pick<
  ShotSession,
  'id' | 'startedAt' | 'endedAt' | 'shots'
>;

/** Creates or replaces a session. It is backed up once it has `endedAt`. */
export function saveShotSession({
  id,
  startedAt,
  endedAt,
  shots,
}: ShotSessionFields): AppThunk {
  return (dispatch, getState) => {
    const previous = getState().shotSessions[id];
    const ownerId = previous?.ownerId ?? selectUserId(getState());
    const updatedAt = getEditTime(previous?.updatedAt);
    dispatch(
      shotSessionsStored([
        {id, ownerId, startedAt, endedAt, shots, updatedAt, syncState: 'local'},
      ]),
    );
    if (endedAt !== null) {
      dispatch(enqueue(ownerId, {kind: 'saveShotSession', id}));
    }
  };
}

export function removeLocalShotSession(id: string): AppThunk {
  return (dispatch, getState) => {
    const session = getState().shotSessions[id];
    if (session) {
      dispatch(dequeue(session.ownerId, {kind: 'saveShotSession', id}));
      dispatch(shotSessionRemoved(session));
    }
  };
}

export function deleteShotSession(id: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectShotSession(getState(), id);
    if (!session) {
      return;
    }
    dispatch(removeLocalShotSession(id));
    if (session.endedAt !== null) {
      dispatch(enqueue(session.ownerId, {kind: 'deleteShotSession', id}));
    }
  };
}
