import {mapKeyPositions} from 'features/analysis/keyPositions';
import type {KeyPositions, Trace} from 'features/analysis/videoAnalysis';
import type {KeyPositionFrameIndexes} from 'features/key-positions/types';

/** The samples are at 25 fps. */
const FRAME_INTERVAL_MS = 40;

/** One point per character, moving right by 0.02 a frame. `#` is confident and `.` is not. */
export function createTrace(pattern: string): Trace {
  const points = [...pattern].map((character, frameIndex) => ({
    frameIndex,
    timestampMs: frameIndex * FRAME_INTERVAL_MS,
    x: frameIndex * 0.02,
    y: 0.5,
    confidence: character === '#' ? 0.5 : 0.49,
  }));
  return {markers: [], points};
}

export function createKeyPositions(
  frameIndexes: KeyPositionFrameIndexes,
): KeyPositions {
  return mapKeyPositions(name => ({
    frameIndex: frameIndexes[name],
    timestampMs: frameIndexes[name] * FRAME_INTERVAL_MS,
  }));
}
