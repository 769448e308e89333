import type {KeyPositionFrameIndexes} from 'features/key-positions/types';
import {
  clampFrameIndex,
  findNearestFrameIndex,
  getTimestampMs,
  type FrameTable,
} from 'features/timeline/frameTable';

import {
  KEY_POSITION_NAMES,
  type FrameTime,
  type KeyPositionName,
  type KeyPositions,
} from './videoAnalysis';

/** A typical real-time swing, relative to impact. */
const TYPICAL_OFFSETS_MS = {address: -1100, top: -280, impact: 0, finish: 650};

export function mapKeyPositions<Value>(
  getValue: (name: KeyPositionName) => Value,
): Record<KeyPositionName, Value> {
  return {
    address: getValue('address'),
    top: getValue('top'),
    impact: getValue('impact'),
    finish: getValue('finish'),
  };
}

export function toFrameIndexes(
  keyPositions: KeyPositions,
): KeyPositionFrameIndexes {
  return mapKeyPositions(name => keyPositions[name].frameIndex);
}

/** `frameIndex` is clamped to the table. */
export function getFrameTime(table: FrameTable, frameIndex: number): FrameTime {
  return {
    frameIndex: clampFrameIndex(table, frameIndex),
    timestampMs: getTimestampMs(table, frameIndex),
  };
}

function isInOrder(keyPositions: KeyPositions): boolean {
  const indexes = KEY_POSITION_NAMES.map(name => keyPositions[name].frameIndex);
  return indexes.every(
    (frameIndex, slot) => slot === 0 || frameIndex > indexes[slot - 1],
  );
}

/**
 * Moves one position. If that would break their order, the user means another
 * swing, so all four move together. With none yet, the others get typical timing.
 */
export function correctKeyPosition(
  keyPositions: KeyPositions | null,
  name: KeyPositionName,
  frameIndex: number,
  table: FrameTable,
): KeyPositions {
  const time = getFrameTime(table, frameIndex);
  const corrected = keyPositions && {...keyPositions, [name]: time};
  if (corrected && isInOrder(corrected)) {
    return corrected;
  }
  const timesMs = keyPositions
    ? mapKeyPositions(other => keyPositions[other].timestampMs)
    : TYPICAL_OFFSETS_MS;
  return mapKeyPositions(other =>
    getFrameTime(
      table,
      findNearestFrameIndex(
        table,
        time.timestampMs + timesMs[other] - timesMs[name],
      ),
    ),
  );
}
