import {averageSignal} from './signals';

/** Times are in downswing durations from an anchor; `end` may be the earlier. */
export type TimeWindow = {start: number; end: number; smoothing: number};

export type LullSearch = TimeWindow & {
  /** Where the motion that the lull is compared with lies. */
  peakWindow: TimeWindow;
  /** Applied to the energy; 0.5 gives a speed, which brings out slow motion. */
  exponent: number;
  /** By what share of the peak a lull must be deeper per downswing duration. */
  slope: number;
};

/** An anchor time and the downswing's duration, in sampled frames. */
export type TimeScale = {anchorTime: number; duration: number};

type ProfilePoint = {time: number; energy: number};

const POINTS_PER_SAMPLE = 4;

/** The window is clamped to the video, so the result is never empty. */
function sampleProfile(
  energySums: Float64Array,
  {anchorTime, duration}: TimeScale,
  window: TimeWindow,
): ProfilePoint[] {
  const toTime = (offset: number): number =>
    Math.max(
      0,
      Math.min(anchorTime + offset * duration, energySums.length - 1),
    );
  const startTime = toTime(window.start);
  const span = toTime(window.end) - startTime;
  const reach = (window.smoothing * duration) / 2;
  const length = Math.floor(Math.abs(span) * POINTS_PER_SAMPLE) + 1;
  return Array.from({length}, (_, index) => {
    const time = startTime + (Math.sign(span) * index) / POINTS_PER_SAMPLE;
    const energy = averageSignal(energySums, time - reach, time + reach);
    return {time, energy: Math.max(energy, 0)};
  });
}

export function findPeak(
  energySums: Float64Array,
  scale: TimeScale,
  window: TimeWindow,
): ProfilePoint {
  return sampleProfile(energySums, scale, window).reduce((a, b) =>
    b.energy > a.energy ? b : a,
  );
}

/**
 * The time of the first clear lull from `search.start` on. A farther point must
 * be deeper to win, so motion that fades out slowly ends at its knee.
 */
export function findLullTime(
  energySums: Float64Array,
  scale: TimeScale,
  search: LullSearch,
): number {
  const profile = sampleProfile(energySums, scale, search);
  const peak = findPeak(energySums, scale, search.peakWindow);
  const calculateCost = ({time, energy}: ProfilePoint): number =>
    (energy / peak.energy) ** search.exponent +
    (search.slope * Math.abs(time - profile[0].time)) / scale.duration;
  return profile.reduce((a, b) => (calculateCost(b) < calculateCost(a) ? b : a))
    .time;
}
