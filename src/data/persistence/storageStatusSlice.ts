import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from 'data/store/types';

export type StorageProblem = 'loadFailed' | 'saveFailed' | 'corruptRecords';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    hasLoadFailed: false,
    hasSaveFailed: false,
    hasCorruptRecords: false,
  },
  reducers: {
    loadFailed(state) {
      state.hasLoadFailed = true;
    },
    saveFinished(state, action: PayloadAction<{hasFailed: boolean}>) {
      state.hasSaveFailed = action.payload.hasFailed;
    },
    corruptRecordsFound(state) {
      state.hasCorruptRecords = true;
    },
    corruptRecordsAcknowledged(state) {
      state.hasCorruptRecords = false;
    },
  },
});

export const {
  loadFailed,
  saveFinished,
  corruptRecordsFound,
  corruptRecordsAcknowledged,
} = storageStatusSlice.actions;

/** The most severe current problem. */
export function selectStorageProblem({
  storageStatus,
}: RootState): StorageProblem | null {
  if (storageStatus.hasLoadFailed) {
    return 'loadFailed';
  }
  if (storageStatus.hasSaveFailed) {
    return 'saveFailed';
  }
  return storageStatus.hasCorruptRecords ? 'corruptRecords' : null;
}
