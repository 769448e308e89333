import type {KeyPositionName} from 'features/analysis/videoAnalysis';
import {getTimestampMs, type FrameTable} from 'features/timeline/frameTable';

/** What the offset between two videos was taken from. */
export type AlignmentBasis = KeyPositionName | 'start' | 'recording' | 'manual';

export type Alignment = {
  /** The time in the second video minus the time in the first. */
  offsetMs: number;
  basis: AlignmentBasis;
};

/** `recordingOffsetMs` is known for two cameras that recorded the same swing. */
export function getInitialAlignment(
  first: FrameTable,
  second: FrameTable,
  recordingOffsetMs?: number,
): Alignment {
  return recordingOffsetMs === undefined
    ? {
        offsetMs: getTimestampMs(second, 0) - getTimestampMs(first, 0),
        basis: 'start',
      }
    : {offsetMs: recordingOffsetMs, basis: 'recording'};
}
