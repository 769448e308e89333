import {averageSignal} from './signals';

/** The speed of the motion at a time: the square root of its mean energy. */
export type ProfilePoint = {time: number; speed: number};

const POINTS_PER_SAMPLE = 4;

/**
 * Samples the speed from `startTime` to `endTime`, which may be the earlier of
 * the two. Both are clamped to the video, so the result is never empty.
 */
export function sampleProfile(
  energySums: Float64Array,
  startTime: number,
  endTime: number,
  smoothingDuration: number,
): ProfilePoint[] {
  const clampTime = (time: number): number =>
    Math.max(0, Math.min(time, energySums.length - 1));
  const start = clampTime(startTime);
  const span = clampTime(endTime) - start;
  const length = Math.floor(Math.abs(span) * POINTS_PER_SAMPLE) + 1;
  return Array.from({length}, (_, index) => {
    const time = start + (Math.sign(span) * index) / POINTS_PER_SAMPLE;
    const energy = averageSignal(
      energySums,
      time - smoothingDuration / 2,
      time + smoothingDuration / 2,
    );
    return {time, speed: Math.sqrt(Math.max(energy, 0))};
  });
}

export function findFastest(profile: ProfilePoint[]): ProfilePoint {
  return profile.reduce((a, b) => (b.speed > a.speed ? b : a));
}

/**
 * The first time at which the speed has fallen to within `share` of the way
 * from the profile's lowest speed to `referenceSpeed`.
 */
export function findRestTime(
  profile: ProfilePoint[],
  referenceSpeed: number,
  share: number,
): number {
  const slowest = profile.reduce((a, b) => (b.speed < a.speed ? b : a));
  const threshold = slowest.speed + share * (referenceSpeed - slowest.speed);
  return (profile.find(point => point.speed <= threshold) ?? slowest).time;
}
