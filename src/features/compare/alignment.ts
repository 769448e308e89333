import type {KeyPositionName} from 'features/analysis/videoAnalysis';
import {getTimestampMs, type FrameTable} from 'features/timeline/frameTable';

/** What the alignment of two videos was taken from. */
export type AlignmentBasis = KeyPositionName | 'start' | 'recording' | 'manual';

export type Alignment = {
  /** The file times that are shown together. They stay valid when a time scale changes. */
  timestampsMs: {first: number; second: number};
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
        timestampsMs: {
          first: getTimestampMs(first, 0),
          second: getTimestampMs(second, 0),
        },
        basis: 'start',
      }
    : {timestampsMs: {first: 0, second: recordingOffsetMs}, basis: 'recording'};
}
