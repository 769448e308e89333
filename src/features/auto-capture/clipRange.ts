import {
  findFrameIndexAt,
  type FrameRange,
  type FrameTable,
} from 'features/timeline/frameTable';

import {POST_ROLL_MS, PRE_ROLL_MS} from './segmentPolicy';

/** Below this ratio, two frame rates differ through dropped frames, not retiming. */
const MIN_RETIMING_RATIO = 1.5;

/**
 * File time per unit of real time. A cinema camera may write a 240 fps capture
 * as a 30 fps file, which gives 8.
 */
export function calculateTimeScale(
  captureFps: number | null,
  fileFps: number,
): number {
  const ratio = (captureFps ?? fileFps) / fileFps;
  return ratio >= MIN_RETIMING_RATIO ? ratio : 1;
}

/** The frames around `impactMs`, which is real time from the segment's start. */
export function calculateClipRange(
  frameTable: FrameTable,
  impactMs: number,
  timeScale: number,
): FrameRange {
  const startMs = (impactMs - PRE_ROLL_MS) * timeScale;
  const endMs = (impactMs + POST_ROLL_MS) * timeScale;
  return {
    startFrameIndex: findFrameIndexAt(frameTable, startMs),
    endFrameIndex: findFrameIndexAt(frameTable, endMs),
  };
}
