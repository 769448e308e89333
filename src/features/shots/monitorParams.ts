import type {MonitorParams} from './types';

export const DEFAULT_MONITOR_PARAMS = {
  altitudeM: 0,
  mode: 'outdoor',
  targetDistanceM: 0,
  club: '7-iron',
} as const satisfies MonitorParams;

/** Both ranges are the API's. */
export const ALTITUDE_RANGE_M = {min: -500, max: 9000};
export const TARGET_DISTANCE_RANGE_M = {min: 0, max: 1000};
