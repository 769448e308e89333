import type {R10Shot} from './messages';

const REPEAT_WINDOW_MS = 60_000;

export type IsNewShot = (shot: R10Shot, nowMs: number) => boolean;

/**
 * The device sends each shot several times, and its IDs can start again after a
 * restart. So a known ID is a new shot only after 60 s and with other values.
 */
export function createShotFilter(): IsNewShot {
  const seenShots = new Map<
    number | undefined,
    {seenAtMs: number; json: string}
  >();
  return (shot, nowMs) => {
    const json = JSON.stringify(shot);
    const seen = seenShots.get(shot.id);
    if (
      seen &&
      (seen.json === json || nowMs - seen.seenAtMs < REPEAT_WINDOW_MS)
    ) {
      return false;
    }
    seenShots.set(shot.id, {seenAtMs: nowMs, json});
    return true;
  };
}
