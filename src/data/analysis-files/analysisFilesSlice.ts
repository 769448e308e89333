import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from 'data/store/types';

/** Each version has its own file, so the record and its outbox item change together. */
export type AnalysisFile = {videoId: string; path: string; updatedAt: string};

export const analysisFilesSlice = createSlice({
  name: 'analysisFiles',
  initialState: {} as Record<string, AnalysisFile>,
  reducers: {
    analysisFileStored(state, {payload}: PayloadAction<AnalysisFile>) {
      state[payload.videoId] = payload;
    },
    analysisFileRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const {analysisFileStored, analysisFileRemoved} =
  analysisFilesSlice.actions;

/** Changes whenever the analysis does, also through sync. */
export function selectAnalysisFile(
  state: RootState,
  videoId: string,
): AnalysisFile | undefined {
  return state.analysisFiles[videoId];
}
