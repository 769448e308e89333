import {isOutboxItem} from 'data/outbox/isOutboxItem';
import {
  createJsonCodec,
  groupedTextCodec,
  type SliceCodec,
} from 'data/persistence/sliceCodec';
import {isFrameDrawing, isPoint} from 'features/drawing/drawingGuards';
import {
  createArrayGuard,
  createEnumGuard,
  createFieldGuard,
  createNullableGuard,
  isNumber,
  isString,
  type Guard,
} from 'features/validation/guards';
import type {RootState} from './types';

/** For a slice of records by ID. `guards` apply to the fields of each record. */
function createRecordsCodec(guards: Record<string, Guard>): SliceCodec {
  return createJsonCodec(createFieldGuard(guards));
}

/** For a slice with fixed keys. The type requires a guard for each key. */
function createKeysCodec<SliceName extends keyof RootState>(
  guards: Record<keyof RootState[SliceName], Guard>,
): SliceCodec {
  const guardsByKey: Record<string, Guard | undefined> = guards;
  return createJsonCodec((value, key) => guardsByKey[key]?.(value) ?? true);
}

function createNullableFieldGuard(guards: Record<string, Guard>): Guard {
  return createNullableGuard(createFieldGuard(guards));
}

const isUnits = createEnumGuard(['imperial', 'metric']);

/** A change to the stored shape of any of these slices needs a migration. */
export const PERSISTED_SLICES = {
  analysisFiles: createRecordsCodec({
    videoId: isString,
    path: isString,
    updatedAt: isString,
  }),
  annotations: groupedTextCodec,
  capture: createKeysCodec<'capture'>({
    fps: isNumber,
    position: createEnumGuard(['back', 'front']),
    countdownSeconds: isNumber,
    phoneBallCenter: isPoint,
    cameraBallCenter: isPoint,
    cameraAddress: createNullableFieldGuard({host: isString, port: isNumber}),
  }),
  mediaCache: createRecordsCodec({
    kind: createEnumGuard(['own', 'library', 'review']),
    id: isString,
    title: isString,
    sizeBytes: isNumber,
    lastOpenedAtMs: isNumber,
  }),
  monitor: createKeysCodec<'monitor'>({
    pairedDevice: createNullableFieldGuard({id: isString, name: isString}),
  }),
  monitorSettings: createRecordsCodec({
    altitudeM: isNumber,
    mode: createEnumGuard(['indoor', 'outdoor']),
    targetDistanceM: isNumber,
    club: isString,
    updatedAt: isString,
  }),
  outbox: createJsonCodec(isOutboxItem),
  pendingReviews: createJsonCodec(
    createArrayGuard(createFieldGuard({id: isString, videoId: isString})),
  ),
  playbackPositions: createJsonCodec(isNumber),
  preferences: createKeysCodec<'preferences'>({
    units: createNullableGuard(isUnits),
    regionUnits: isUnits,
  }),
  reviewDrafts: createRecordsCodec({
    reviewId: isString,
    coachId: isString,
    comment: isString,
    drawings: createArrayGuard(isFrameDrawing),
    recording: createNullableFieldGuard({
      audioPath: isString,
      eventsPath: isString,
      durationMs: isNumber,
    }),
    updatedAt: isString,
  }),
  savedImages: createRecordsCodec({id: isString, createdAt: isString}),
  seenReviews: createJsonCodec(isNumber),
  session: createKeysCodec<'session'>({
    user: createNullableFieldGuard({id: isString, nickname: isString}),
    lastUserId: createNullableGuard(isString),
  }),
  shotSessions: createRecordsCodec({
    id: isString,
    startedAt: isString,
    endedAt: createNullableGuard(isString),
    shots: createArrayGuard(
      createFieldGuard({id: isString, club: isString, recordedAt: isString}),
    ),
  }),
  syncCursors: createJsonCodec(isNumber),
  videos: createRecordsCodec({
    id: isString,
    title: isString,
    category: isString,
    durationMs: isNumber,
    createdAt: isString,
  }),
} satisfies Partial<Record<keyof RootState, SliceCodec>>;
