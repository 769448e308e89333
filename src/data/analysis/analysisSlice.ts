import {createSlice} from '@reduxjs/toolkit';

export const analysisSlice = createSlice({
  name: 'analysis',
  initialState: {},
  reducers: {},
});
