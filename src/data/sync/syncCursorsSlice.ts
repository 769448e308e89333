import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {accountDeleted} from 'data/session/sessionSlice';

/** The cursor of the server's change feed, by user ID. */
export const syncCursorsSlice = createSlice({
  name: 'syncCursors',
  initialState: {} as Record<string, number>,
  reducers: {
    cursorChanged(
      state,
      {payload}: PayloadAction<{userId: string; cursor: number}>,
    ) {
      state[payload.userId] = payload.cursor;
    },
    /** Makes the next pull fetch every record again. */
    cursorsReset: () => ({}),
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, action) => {
      delete state[action.payload.userId];
    }),
});

export const {cursorChanged, cursorsReset} = syncCursorsSlice.actions;
