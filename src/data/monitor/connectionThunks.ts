import {saveMonitorSettings} from 'data/monitor-settings/monitorSettingsSlice';
import type {AppThunk} from 'data/store/types';
import type {MonitorParams} from 'features/shots/types';
import type {MonitorDevice} from 'services/monitor-link/MonitorLink';
import {selectMonitorParams} from './monitorSelectors';
import {pairedDeviceChanged, selectPairedDevice} from './monitorSlice';

/** Remembers `device` once it has connected. Resolves to whether it did. */
export function pairMonitor(device: MonitorDevice): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {services}) => {
    const isConnected = await services.monitorLink.pair(device.id);
    if (isConnected) {
      dispatch(pairedDeviceChanged(device));
    }
    return isConnected;
  };
}

/** Connects the remembered monitor unless it is connected or connecting. Shows no permission dialog. */
export function reconnectMonitor(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {services}) => {
    const {monitorLink, permissions} = services;
    if (
      !selectPairedDevice(getState()) ||
      (await permissions.checkPermission('bluetooth')) !== 'granted'
    ) {
      return;
    }
    const device = selectPairedDevice(getState());
    const {phase} = monitorLink.getStatus();
    if (device && (phase === 'idle' || phase === 'failed')) {
      await monitorLink.pair(device.id);
    }
  };
}

export function forgetMonitor(): AppThunk {
  return (dispatch, _getState, {services}) => {
    services.monitorLink.disconnect();
    dispatch(pairedDeviceChanged(null));
  };
}

export function updateMonitorParams(changes: Partial<MonitorParams>): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      saveMonitorSettings({...selectMonitorParams(getState()), ...changes}),
    );
  };
}
