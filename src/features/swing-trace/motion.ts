'worklet';

import type {LumaFrame} from 'features/luma/types';

import {
  createCells,
  getCellIndex,
  integrateCells,
  type AreaSums,
} from './areaSums';
import type {Background} from './background';

/** What differs from the background in one keyframe. */
export type Motion = {
  frame: LumaFrame;
  /** Differs from the background. */
  foreground: AreaSums;
  /** Foreground that also differs from earlier and from later keyframes. */
  moving: AreaSums;
  /** Foreground that differs from both adjacent keyframes. */
  fast: AreaSums;
  /** The strength of `moving` for each pixel. */
  strengths: Uint8Array;
  movingIndexes: number[];
};

/** The strength of a clear difference. */
export const STRENGTH_UNIT = 100;
const MAX_STRENGTH = 130;
const HALF_STRENGTH_LUMA = 12;
/** A slow club overlaps itself in adjacent keyframes, but not in these. */
const FAR_KEYFRAME_OFFSET = 3;

/** Maps a luma difference to a strength that saturates, so faint clubs count. */
export function createStrengthTable(gain: number): Uint8Array {
  return new Uint8Array(256).map(
    (_, luma) => (MAX_STRENGTH * luma) / (luma + HALF_STRENGTH_LUMA / gain),
  );
}

/** Past either end of the swing, takes a keyframe from the other side. */
function getNeighbor(
  frames: LumaFrame[],
  index: number,
  offset: number,
): Uint8Array {
  const opposite = Math.min(Math.max(index - 3 * offset, 0), frames.length - 1);
  return (frames[index + offset] ?? frames[opposite]).pixels;
}

export function measureMotion(
  frames: LumaFrame[],
  keyframeIndex: number,
  background: Background,
): Motion {
  const frame = frames[keyframeIndex];
  const {width, height, pixels} = frame;
  const {pixels: backgroundPixels, tolerances} = background;
  const previous = getNeighbor(frames, keyframeIndex, -1);
  const next = getNeighbor(frames, keyframeIndex, 1);
  const earlier = getNeighbor(frames, keyframeIndex, -FAR_KEYFRAME_OFFSET);
  const later = getNeighbor(frames, keyframeIndex, FAR_KEYFRAME_OFFSET);
  const strengthTable = createStrengthTable(background.gain);
  const foreground = createCells(frame, STRENGTH_UNIT);
  const moving = createCells(frame, STRENGTH_UNIT);
  const fast = createCells(frame, STRENGTH_UNIT);
  const strengths = new Uint8Array(width * height);
  const movingIndexes: number[] = [];
  const {abs, max, min} = Math;

  for (let y = 1; y < height - 1; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width - 1;
    const firstCell = getCellIndex(moving, 0, y);
    for (let index = rowStart + 1; index < rowEnd; index++) {
      const luma = pixels[index];
      const signed = luma - backgroundPixels[index];
      const tolerance = tolerances[index];
      if (signed <= tolerance && signed >= -tolerance) {
        continue;
      }
      const difference = signed < 0 ? -signed : signed;
      const cell = firstCell + ((index - rowStart) >> 1);
      foreground.sums[cell] += strengthTable[difference - tolerance];

      const sincePrevious = abs(luma - previous[index]);
      const before = max(sincePrevious, abs(luma - earlier[index]));
      if (before <= tolerance) {
        continue;
      }
      const untilNext = abs(luma - next[index]);
      const after = max(untilNext, abs(luma - later[index]));
      if (after <= tolerance) {
        continue;
      }
      const strength =
        strengthTable[min(difference, before, after) - tolerance];
      strengths[index] = strength;
      moving.sums[cell] += strength;
      movingIndexes.push(index);
      const fastDifference = min(difference, sincePrevious, untilNext);
      if (fastDifference > tolerance) {
        fast.sums[cell] += strengthTable[fastDifference - tolerance];
      }
    }
  }
  integrateCells(foreground);
  integrateCells(moving);
  integrateCells(fast);
  return {frame, foreground, moving, fast, strengths, movingIndexes};
}
