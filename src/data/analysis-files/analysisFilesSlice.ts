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
    analysisFilesRemoved(state, action: PayloadAction<string[]>) {
      action.payload.forEach(videoId => delete state[videoId]);
    },
  },
});

export const {analysisFileStored, analysisFilesRemoved} =
  analysisFilesSlice.actions;

/** Changes whenever the analysis does, also through sync. */
export function selectAnalysisFile(
  state: RootState,
  videoId: string,
): AnalysisFile | undefined {
  return state.analysisFiles[videoId];
}
