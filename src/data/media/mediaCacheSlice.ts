import {createSlice} from '@reduxjs/toolkit';

export const mediaCacheSlice = createSlice({
  name: 'mediaCache',
  initialState: {},
  reducers: {},
});
