import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {syncStateChanged, type OperationKind} from 'data/outbox/operation';
import {accountDeleted} from 'data/session/sessionSlice';
import type {OwnedRecord} from './types';

/** A slice of records by ID, whose `syncState` follows the outbox items of `saveKind`. */
export function createRecordSlice<StoredRecord extends OwnedRecord>(
  name: string,
  saveKind: OperationKind,
) {
  return createSlice({
    name,
    initialState: {} as Record<string, StoredRecord>,
    reducers: {
      stored(state, action: PayloadAction<StoredRecord[]>) {
        for (const record of action.payload) {
          Object.assign(state, {[record.id]: record});
        }
      },
      removed(state, action: PayloadAction<StoredRecord>) {
        delete state[action.payload.id];
      },
    },
    extraReducers: builder =>
      builder
        .addCase(syncStateChanged, (state, {payload}) => {
          const record = state[payload.operation.id];
          if (payload.operation.kind === saveKind && record) {
            record.syncState = payload.syncState;
          }
        })
        .addCase(accountDeleted, (state, {payload}) => {
          for (const {id, ownerId} of Object.values(state)) {
            if (ownerId === payload.userId) {
              delete state[id];
            }
          }
        }),
  });
}
