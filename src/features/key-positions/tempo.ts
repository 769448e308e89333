import type {KeyPositionName, Tempo} from './types';

/** A real downswing lasts 0.2 to 0.5 s; a slower one has been retimed. */
const MAX_REAL_TIME_DOWNSWING_MS = 550;

/** Returns null unless address, top and impact are in order. */
export function calculateTempo(
  timestampsMs: Record<Exclude<KeyPositionName, 'finish'>, number>,
): Tempo | null {
  const backswingMs = timestampsMs.top - timestampsMs.address;
  const downswingMs = timestampsMs.impact - timestampsMs.top;
  if (backswingMs <= 0 || downswingMs <= 0) {
    return null;
  }
  return {
    backswingMs,
    downswingMs,
    ratio: backswingMs / downswingMs,
    isRealTime: downswingMs <= MAX_REAL_TIME_DOWNSWING_MS,
  };
}
