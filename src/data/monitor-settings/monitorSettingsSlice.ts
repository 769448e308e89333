import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schemas} from 'data/api/types';
import {enqueue} from 'data/outbox/enqueue';
import {selectAccountKey, selectUserId} from 'data/session/sessionSelectors';
import {accountDeleted} from 'data/session/sessionSlice';
import type {AppThunk, RootState} from 'data/store/types';
import {getEditTime} from 'features/sync/editTime';

export type MonitorSettings = Pick<
  Schemas['MonitorSettings'],
  'altitudeM' | 'mode' | 'targetDistanceM' | 'club'
>;

export type StoredMonitorSettings = MonitorSettings & {updatedAt: string};

/** Settings by account key. */
export const monitorSettingsSlice = createSlice({
  name: 'monitorSettings',
  initialState: {} as Record<string, StoredMonitorSettings>,
  reducers: {
    monitorSettingsStored(
      state,
      {
        payload,
      }: PayloadAction<{accountKey: string; settings: StoredMonitorSettings}>,
    ) {
      state[payload.accountKey] = payload.settings;
    },
    monitorSettingsRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, action) => {
      delete state[action.payload.userId];
    }),
});

export const {monitorSettingsStored, monitorSettingsRemoved} =
  monitorSettingsSlice.actions;

/** Undefined until the user has saved settings on any phone. */
export function selectMonitorSettings(
  state: RootState,
): StoredMonitorSettings | undefined {
  return state.monitorSettings[selectAccountKey(state)];
}

export function saveMonitorSettings(settings: MonitorSettings): AppThunk {
  return (dispatch, getState) => {
    const accountKey = selectAccountKey(getState());
    const updatedAt = getEditTime(selectMonitorSettings(getState())?.updatedAt);
    dispatch(
      monitorSettingsStored({accountKey, settings: {...settings, updatedAt}}),
    );
    dispatch(
      enqueue(selectUserId(getState()), {
        kind: 'saveMonitorSettings',
        id: accountKey,
      }),
    );
  };
}
