import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from 'data/store/types';
import {videoRemoved} from './videosSlice';

/** The frame index at which each video was left, by video ID or review ID. */
export const playbackPositionsSlice = createSlice({
  name: 'playbackPositions',
  initialState: {} as Record<string, number>,
  reducers: {
    lastFrameIndexChanged(
      state,
      {payload}: PayloadAction<{id: string; frameIndex: number}>,
    ) {
      state[payload.id] = payload.frameIndex;
    },
    playbackPositionsRemoved(state, action: PayloadAction<string[]>) {
      action.payload.forEach(id => delete state[id]);
    },
  },
  extraReducers: builder =>
    builder.addCase(videoRemoved, (state, action) => {
      delete state[action.payload.id];
    }),
});

export const {lastFrameIndexChanged, playbackPositionsRemoved} =
  playbackPositionsSlice.actions;

export function selectLastFrameIndex(state: RootState, id: string): number {
  return state.playbackPositions[id] ?? 0;
}
