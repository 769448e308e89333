import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from 'data/store/types';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {hasNetwork: true, isServerReachable: true},
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
      state.isServerReachable = action.payload;
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
});

export const {networkChanged, reachabilityChanged} = connectivitySlice.actions;

/** False if the phone has no network, or if the last request got no response. */
export function selectIsOnline({connectivity}: RootState): boolean {
  return connectivity.hasNetwork && connectivity.isServerReachable;
}
