import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from 'data/store/types';

/** `imperial` is yards and mph. `metric` is metres and km/h. */
export type Units = 'imperial' | 'metric';

type PreferencesState = {
  /** Null until the user chooses. */
  units: Units | null;
  /** Follows the phone's region, and is set at each launch. */
  regionUnits: Units;
};

const initialState: PreferencesState = {units: null, regionUnits: 'imperial'};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    unitsChanged(state, action: PayloadAction<Units>) {
      state.units = action.payload;
    },
    regionUnitsDetected(state, action: PayloadAction<Units>) {
      state.regionUnits = action.payload;
    },
  },
});

export const {unitsChanged, regionUnitsDetected} = preferencesSlice.actions;

export function selectUnits({preferences}: RootState): Units {
  return preferences.units ?? preferences.regionUnits;
}
