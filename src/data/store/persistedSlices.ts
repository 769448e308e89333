import {createFieldGuard} from 'data/persistence/createFieldGuard';
import {
  createJsonCodec,
  groupedTextCodec,
  type SliceCodec,
} from 'data/persistence/sliceCodec';
import type {RootState} from './types';

const isNumber = (value: unknown) => typeof value === 'number';

const hasUserFields = createFieldGuard({id: 'string', nickname: 'string'});

/** A change to the stored shape of any of these slices needs a migration. */
export const PERSISTED_SLICES = {
  analysisFiles: createJsonCodec(
    createFieldGuard({videoId: 'string', path: 'string', updatedAt: 'string'}),
  ),
  annotations: groupedTextCodec,
  capture: createJsonCodec(),
  mediaCache: createJsonCodec(),
  monitor: createJsonCodec(),
  monitorSettings: createJsonCodec(
    createFieldGuard({altitudeM: 'number', club: 'string', mode: 'string'}),
  ),
  outbox: createJsonCodec(
    createFieldGuard({
      key: 'string',
      ownerId: 'string',
      operation: 'object',
      uploads: 'object',
    }),
  ),
  pendingReviews: createJsonCodec(Array.isArray),
  playbackPositions: createJsonCodec(isNumber),
  preferences: createJsonCodec(),
  reviewDrafts: createJsonCodec(),
  savedImages: createJsonCodec(
    createFieldGuard({id: 'string', createdAt: 'string'}),
  ),
  seenReviews: createJsonCodec(isNumber),
  session: createJsonCodec(
    (value, key) => key !== 'user' || value === null || hasUserFields(value),
  ),
  shotSessions: createJsonCodec(
    createFieldGuard({id: 'string', startedAt: 'string', shots: 'object'}),
  ),
  syncCursors: createJsonCodec(isNumber),
  videos: createJsonCodec(
    createFieldGuard({
      id: 'string',
      title: 'string',
      category: 'string',
      durationMs: 'number',
      createdAt: 'string',
    }),
  ),
} satisfies Partial<Record<keyof RootState, SliceCodec>>;
