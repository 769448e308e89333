import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from 'data/store/types';

export type StorageProblem = 'loadFailed' | 'saveFailed' | 'corruptRecords';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    hasLoadFailed: false,
    hasSaveFailed: false,
    corruptKeys: [] as string[],
  },
  reducers: {
    loadFailed(state) {
      state.hasLoadFailed = true;
    },
    saveFinished(state, action: PayloadAction<{hasFailed: boolean}>) {
      state.hasSaveFailed = action.payload.hasFailed;
    },
    corruptRecordsFound(state, action: PayloadAction<string[]>) {
      state.corruptKeys = action.payload;
    },
    corruptRecordsAcknowledged(state) {
      state.corruptKeys = [];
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
  return storageStatus.corruptKeys.length > 0 ? 'corruptRecords' : null;
}
