import {createSlice} from '@reduxjs/toolkit';

export const monitorSlice = createSlice({
  name: 'monitor',
  initialState: {},
  reducers: {},
});
