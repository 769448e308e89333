import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ErrorCode} from 'data/api/apiError';
import {accountDeleted} from 'data/session/sessionSlice';
import {v4 as createUuid} from 'uuid';
import {getItemKey, isSameOperation, type Operation} from './operation';

export type UploadName = 'video' | 'thumbnail' | 'image' | 'audio';

export type Upload = {id: string; isComplete: boolean};

export type OutboxItem = {
  key: string;
  ownerId: string;
  operation: Operation;
  /** New for each edit, and the same for each attempt to send that edit. */
  mutationId: string;
  queuedAt: string;
  uploads: Partial<Record<UploadName, Upload>>;
  /** Set while the item is `failed`, which stops automatic retries. */
  errorCode: ErrorCode | null;
};

function createItem(ownerId: string, operation: Operation): OutboxItem {
  return {
    key: getItemKey(ownerId, operation),
    ownerId,
    operation,
    mutationId: createUuid(),
    queuedAt: new Date().toISOString(),
    uploads: {},
    errorCode: null,
  };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {} as Record<string, OutboxItem>,
  reducers: {
    enqueued: {
      prepare: (ownerId: string, operations: Operation[]) => ({
        payload: operations.map(operation => createItem(ownerId, operation)),
      }),
      reducer(state, action: PayloadAction<OutboxItem[]>) {
        for (const item of action.payload) {
          const previous = state[item.key];
          // Renaming a video must not restart its upload.
          state[item.key] = isSameOperation(item.operation, previous?.operation)
            ? {...item, uploads: previous.uploads}
            : item;
        }
      },
    },
    uploadChanged(
      state,
      {
        payload,
      }: PayloadAction<{key: string; name: UploadName; upload?: Upload}>,
    ) {
      if (state[payload.key]) {
        state[payload.key].uploads[payload.name] = payload.upload;
      }
    },
    uploadsCleared(state, action: PayloadAction<string>) {
      if (state[action.payload]) {
        state[action.payload].uploads = {};
      }
    },
    errorChanged(
      state,
      {payload}: PayloadAction<{key: string; errorCode: ErrorCode | null}>,
    ) {
      if (state[payload.key]) {
        state[payload.key].errorCode = payload.errorCode;
      }
    },
    dequeued(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, {payload}) => {
      for (const item of Object.values(state)) {
        if (item.ownerId === payload.userId) {
          delete state[item.key];
        }
      }
    }),
});

export const {enqueued, uploadChanged, uploadsCleared, errorChanged, dequeued} =
  outboxSlice.actions;
