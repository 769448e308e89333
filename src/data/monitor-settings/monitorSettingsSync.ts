import {createRequest} from 'data/api/createRequest';
import type {Attempt} from 'data/outbox/createAttempt';
import {requireRecord} from 'data/records/requireRecord';
import type {AppThunk} from 'data/store/types';
import {
  monitorSettingsStored,
  type StoredMonitorSettings,
} from './monitorSettingsSlice';

function pickFields(settings: StoredMonitorSettings): StoredMonitorSettings {
  const {altitudeM, mode, targetDistanceM, club, updatedAt} = settings;
  return {altitudeM, mode, targetDistanceM, club, updatedAt};
}

export function storeRemoteMonitorSettings(
  userId: string,
  remote: StoredMonitorSettings,
): AppThunk {
  return dispatch => {
    dispatch(
      monitorSettingsStored({accountKey: userId, settings: pickFields(remote)}),
    );
  };
}

export function sendMonitorSettings(attempt: Attempt): Promise<void> {
  const {userId} = attempt;
  return attempt.commit(
    mutationId => {
      const settings = attempt.getState().monitorSettings[userId];
      return createRequest('put', '/monitor-settings', {
        body: {...pickFields(requireRecord(settings, userId)), mutationId},
      });
    },
    remote => attempt.dispatch(storeRemoteMonitorSettings(userId, remote)),
  );
}
