import {findLullTime, findPeak, type LullSearch, type TimeWindow} from './lull';
import type {RefinedSwing} from './refineSwing';

// The constants are in downswing durations, and the results in sampled frames.

/** Backward from impact. */
const TOP_SEARCH: LullSearch = {
  start: -0.5,
  end: -1.8,
  smoothing: 0.3,
  peakWindow: {start: -0.5, end: -1.8, smoothing: 0.3},
  exponent: 0.5,
  slope: 0.55,
};

/** Backward from the end of the backswing. */
const ADDRESS_SEARCH: LullSearch = {
  start: -2,
  end: -4.5,
  smoothing: 0.4,
  peakWindow: {start: -2.5, end: -0.5, smoothing: 0.4},
  exponent: 0.5,
  slope: 0.12,
};
/** Smoothing puts a lull this far before the motion that follows it. */
const ADDRESS_DELAY = 0.1;

/** Around the body's address, when the club head leaves the ball. */
const TAKEAWAY_WINDOW: TimeWindow = {start: -0.3, end: 0.9, smoothing: 0.25};
/** Backward from the club head's fastest moment in that window. */
const TAKEAWAY_SEARCH: LullSearch = {
  start: 0,
  end: -2,
  smoothing: 0.25,
  peakWindow: {start: 0, end: 0, smoothing: 0.25},
  exponent: 0.5,
  slope: 0.2,
};
const TAKEAWAY_DELAY = 0.17;

/** Forward from impact. */
const FINISH_SEARCH: LullSearch = {
  start: 1.3,
  end: 4.5,
  smoothing: 0.25,
  peakWindow: {start: -0.5, end: 1, smoothing: 0.25},
  exponent: 1,
  slope: 0.04,
};

export function findTopTime(
  {match, signals}: RefinedSwing,
  impactTime: number,
): number {
  const scale = {anchorTime: impactTime, duration: match.downswingDuration};
  return findLullTime(signals.energySums, scale, TOP_SEARCH);
}

/** When the body starts to move. */
export function findAddressTime(
  {match, signals}: RefinedSwing,
  topTime: number,
  duration: number,
): number {
  const anchorTime = topTime - match.pause * match.downswingDuration;
  return (
    findLullTime(signals.energySums, {anchorTime, duration}, ADDRESS_SEARCH) +
    ADDRESS_DELAY * duration
  );
}

/** When the club head starts to move, from the motion around the ball. */
export function findTakeawayTime(
  clubEnergySums: Float64Array,
  addressTime: number,
  duration: number,
): number {
  const peak = findPeak(
    clubEnergySums,
    {anchorTime: addressTime, duration},
    TAKEAWAY_WINDOW,
  );
  const time = findLullTime(
    clubEnergySums,
    {anchorTime: peak.time, duration},
    TAKEAWAY_SEARCH,
  );
  // A video that starts with the club already moving has no lull to correct.
  return time < 1 ? 0 : time + TAKEAWAY_DELAY * duration;
}

export function findFinishTime(
  {signals}: RefinedSwing,
  impactTime: number,
  duration: number,
): number {
  return findLullTime(
    signals.energySums,
    {anchorTime: impactTime, duration},
    FINISH_SEARCH,
  );
}
