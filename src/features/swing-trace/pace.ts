'worklet';

import {MIN_CHANGE_COUNT, type Keyframe} from './keyframes';

const TYPICAL_QUANTILE = 0.3;
const MAX_PACE = 4;

/**
 * For each keyframe, how much more changed since the previous one than is
 * typical, from 1 to 4. The club may move further in proportion.
 */
export function measurePaces(keyframes: Keyframe[]): number[] {
  const counts = keyframes.map(keyframe => keyframe.changeCount);
  const sorted = counts.slice().sort((a, b) => a - b);
  const typicalCount = Math.max(
    sorted[Math.floor(sorted.length * TYPICAL_QUANTILE)],
    MIN_CHANGE_COUNT,
  );
  return counts.map(count =>
    Math.min(Math.max(count / typicalCount, 1), MAX_PACE),
  );
}
