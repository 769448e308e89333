import {findFastest, findRestTime, sampleProfile} from './motionProfile';
import type {RefinedSwing} from './refineSwing';

// Times are in sampled frames; the constants are in downswing durations.
const TOP_SMOOTHING = 0.3;
const TOP_SEARCH_START = 0.5;
const TOP_SEARCH_END = 1.8;
const TOP_REST_SHARE = 0.1;
const TOP_OFFSET = 0;
const TOP_TEMPLATE_WEIGHT = 0;

const BODY_SMOOTHING = 0.4;
const ADDRESS_SEARCH_START = 2;
const ADDRESS_SEARCH_END = 4.5;
const ADDRESS_REST_SHARE = 0.05;
const ADDRESS_OFFSET = 0;

const CLUB_SMOOTHING = 0.15;
const TAKEAWAY_BEFORE = 0.3;
const TAKEAWAY_AFTER = 1.2;
const TAKEAWAY_DURATION = 2;
const TAKEAWAY_REST_SHARE = 0.15;
const TAKEAWAY_OFFSET = 0;

const FINISH_SMOOTHING = 0.25;
const FINISH_SEARCH_START = 1.5;
const FINISH_SEARCH_END = 4.5;
const FINISH_REST_SHARE = 0.1;
const FINISH_OFFSET = 0.2;

/** The top is the end of the lull that precedes the downswing. */
export function findTopTime(
  {match, signals}: RefinedSwing,
  impactTime: number,
): number {
  const duration = match.downswingDuration;
  const profile = sampleProfile(
    signals.energySums,
    impactTime - TOP_SEARCH_START * duration,
    impactTime - TOP_SEARCH_END * duration,
    TOP_SMOOTHING * duration,
  );
  const lullTime =
    findRestTime(profile, findFastest(profile).speed, TOP_REST_SHARE) +
    TOP_OFFSET * duration;
  return lullTime + TOP_TEMPLATE_WEIGHT * (match.topTime - lullTime);
}

export function findAddressTime(
  {match, signals}: RefinedSwing,
  topTime: number,
  duration: number,
): number {
  const end = topTime - match.pause * match.downswingDuration;
  const smoothing = BODY_SMOOTHING * duration;
  const backswing = sampleProfile(
    signals.energySums,
    end - 2.5 * duration,
    end - duration / 2,
    smoothing,
  );
  const profile = sampleProfile(
    signals.energySums,
    end - ADDRESS_SEARCH_START * duration,
    end - ADDRESS_SEARCH_END * duration,
    smoothing,
  );
  return (
    findRestTime(profile, findFastest(backswing).speed, ADDRESS_REST_SHARE) -
    ADDRESS_OFFSET * duration
  );
}

export function findTakeawayTime(
  clubSums: Float64Array,
  addressTime: number,
  duration: number,
): number {
  const smoothing = CLUB_SMOOTHING * duration;
  const peak = findFastest(
    sampleProfile(
      clubSums,
      addressTime - TAKEAWAY_BEFORE * duration,
      addressTime + TAKEAWAY_AFTER * duration,
      smoothing,
    ),
  );
  const profile = sampleProfile(
    clubSums,
    peak.time,
    peak.time - TAKEAWAY_DURATION * duration,
    smoothing,
  );
  return (
    findRestTime(profile, peak.speed, TAKEAWAY_REST_SHARE) -
    TAKEAWAY_OFFSET * duration
  );
}

export function findFinishTime(
  {signals}: RefinedSwing,
  impactTime: number,
  duration: number,
): number {
  const smoothing = FINISH_SMOOTHING * duration;
  const through = sampleProfile(
    signals.energySums,
    impactTime - duration / 2,
    impactTime + duration,
    smoothing,
  );
  const profile = sampleProfile(
    signals.energySums,
    impactTime + FINISH_SEARCH_START * duration,
    impactTime + FINISH_SEARCH_END * duration,
    smoothing,
  );
  return (
    findRestTime(profile, findFastest(through).speed, FINISH_REST_SHARE) +
    FINISH_OFFSET * duration
  );
}
