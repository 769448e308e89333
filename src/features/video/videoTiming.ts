import type {KeyPositions} from 'features/analysis/videoAnalysis';
import {calculateTimeScale} from 'features/auto-capture/clipRange';

/** The stored fields of a video that describe its capture. */
export type CaptureFields = {isRetimed: boolean; captureFps: number | null};

export type VideoTiming = {
  /** True if the file's time is not real time, as stored or as detected. */
  isRetimed: boolean;
  /** File time per unit of real time. Null if the video is retimed by an unknown factor. */
  timeScale: number | null;
  /** From top to impact, in file time. Null without key positions. */
  downswingMs: number | null;
};

/** A very slow real-time downswing lasts about 630 ms. */
const MIN_RETIMED_DOWNSWING_MS = 675;

function measureDownswingMs(keyPositions: KeyPositions | null): number | null {
  const durationMs = keyPositions
    ? keyPositions.impact.timestampMs - keyPositions.top.timestampMs
    : 0;
  return durationMs > 0 ? durationMs : null;
}

/** `captureFps` decides if it is known. Otherwise the downswing's duration does. */
export function getVideoTiming(
  {isRetimed, captureFps}: CaptureFields,
  fileFps: number,
  keyPositions: KeyPositions | null,
): VideoTiming {
  const downswingMs = measureDownswingMs(keyPositions);
  if (captureFps !== null) {
    // Compression drops frames of a real-time video, so `fileFps` alone does not imply retiming.
    const timeScale = isRetimed ? calculateTimeScale(captureFps, fileFps) : 1;
    return {isRetimed, timeScale, downswingMs};
  }
  return isRetimed || (downswingMs ?? 0) >= MIN_RETIMED_DOWNSWING_MS
    ? {isRetimed: true, timeScale: null, downswingMs}
    : {isRetimed: false, timeScale: 1, downswingMs};
}
