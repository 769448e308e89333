import {createRequest} from 'data/api/createRequest';
import type {Schemas} from 'data/api/types';
import type {Attempt} from 'data/outbox/createAttempt';
import type {Operation} from 'data/outbox/operation';
import {normaliseTime} from 'data/records/normaliseTime';
import {requireRecord} from 'data/records/requireRecord';
import type {AppThunk} from 'data/store/types';
import {shotSessionsStored, type ShotSession} from './shotSessionsSlice';

function toShotSession(remote: Schemas['ShotSession']): ShotSession {
  return {
    id: remote.id,
    ownerId: remote.userId,
    startedAt: normaliseTime(remote.startedAt),
    endedAt: remote.endedAt && normaliseTime(remote.endedAt),
    shots: remote.shots.map(shot => ({
      ...shot,
      recordedAt: normaliseTime(shot.recordedAt),
    })),
    updatedAt: remote.updatedAt,
    syncState: 'synced',
  };
}

export function storeRemoteShotSessions(
  remotes: Schemas['ShotSession'][],
): AppThunk {
  return dispatch => {
    dispatch(shotSessionsStored(remotes.map(toShotSession)));
  };
}

export function sendShotSession(
  attempt: Attempt,
  {id}: Operation,
): Promise<void> {
  return attempt.commit(
    mutationId => {
      const {startedAt, endedAt, shots, updatedAt} = requireRecord(
        attempt.getState().shotSessions[id],
        id,
      );
      return createRequest('put', '/shot-sessions/{id}', {
        id,
        body: {startedAt, endedAt, shots, mutationId, updatedAt},
      });
    },
    remote => attempt.dispatch(storeRemoteShotSessions([remote])),
  );
}

export function sendShotSessionDeletion(
  attempt: Attempt,
  {id}: Operation,
): Promise<void> {
  return attempt.commit(() =>
    createRequest('delete', '/shot-sessions/{id}', {id}),
  );
}
