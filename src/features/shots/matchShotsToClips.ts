import type {Shot} from './types';

/** The monitor reports a shot a few seconds after impact. */
const MAX_OFFSET_MS = 5000;
/** Two cameras see one impact within this time. Auto-capture's cooldown keeps two swings further apart. */
const SAME_SWING_MS = 1500;

export type Clip = {videoId: string; impactAtMs: number; shotId: string | null};

export type Match = {videoId: string; shot: Shot};

/** Gives each clip without a shot the nearest shot that belongs to no other swing. */
export function matchShotsToClips(
  clips: readonly Clip[],
  shots: readonly Shot[],
): Match[] {
  const impactTimesByShotId = new Map(
    clips.map(clip => [clip.shotId, clip.impactAtMs]),
  );
  const openClips = clips
    .filter(clip => clip.shotId === null)
    .sort((first, second) => first.impactAtMs - second.impactAtMs);
  const matches: Match[] = [];
  for (const {videoId, impactAtMs} of openClips) {
    const getOffsetMs = (shot: Shot) =>
      Math.abs(Date.parse(shot.recordedAt) - impactAtMs);
    const isAvailable = (shot: Shot) =>
      Math.abs((impactTimesByShotId.get(shot.id) ?? impactAtMs) - impactAtMs) <=
      SAME_SWING_MS;
    const [nearestShot] = shots
      .filter(shot => getOffsetMs(shot) <= MAX_OFFSET_MS && isAvailable(shot))
      .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
    if (nearestShot) {
      impactTimesByShotId.set(nearestShot.id, impactAtMs);
      matches.push({videoId, shot: nearestShot});
    }
  }
  return matches;
}
