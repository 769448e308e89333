import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from 'data/store/types';

export type DetectionStatus = 'running' | 'failed';

/** Automatic detections that have not produced an analysis, by video ID. */
export const analysisSlice = createSlice({
  name: 'analysis',
  initialState: {} as Record<string, DetectionStatus>,
  reducers: {
    detectionStarted(state, {payload: videoId}: PayloadAction<string>) {
      state[videoId] = 'running';
    },
    detectionFailed(state, {payload: videoId}: PayloadAction<string>) {
      state[videoId] = 'failed';
    },
    detectionEnded(state, {payload: videoId}: PayloadAction<string>) {
      delete state[videoId];
    },
  },
});

export const {detectionStarted, detectionFailed, detectionEnded} =
  analysisSlice.actions;

export function selectDetectionStatus(
  state: RootState,
  videoId: string,
): DetectionStatus | undefined {
  return state.analysis[videoId];
}
