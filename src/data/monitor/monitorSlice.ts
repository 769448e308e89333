import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from 'data/store/types';
import type {MonitorDevice} from 'services/monitor-link/MonitorLink';

/** A Bluetooth bond belongs to the phone, so each account shares the device. */
type MonitorState = {pairedDevice: MonitorDevice | null};

const initialState: MonitorState = {pairedDevice: null};

export const monitorSlice = createSlice({
  name: 'monitor',
  initialState,
  reducers: {
    pairedDeviceChanged(state, action: PayloadAction<MonitorDevice | null>) {
      state.pairedDevice = action.payload;
    },
  },
});

export const {pairedDeviceChanged} = monitorSlice.actions;

export function selectPairedDevice(state: RootState): MonitorDevice | null {
  return state.monitor.pairedDevice;
}
