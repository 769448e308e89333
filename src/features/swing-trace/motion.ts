'worklet';

import type {LumaFrame} from 'features/luma/types';

import {createCells, integrateCells, type AreaSums} from './areaSums';
import {STRENGTH_UNIT, type Background} from './background';
import {findOutlyingWords, PIXELS_PER_WORD} from './packedPixels';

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

/** A slow club overlaps itself in adjacent keyframes, but not in these. */
const FAR_KEYFRAME_OFFSET = 3;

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
  const {pixels: backgroundPixels, tolerances, strengthTable} = background;
  const previous = getNeighbor(frames, keyframeIndex, -1);
  const next = getNeighbor(frames, keyframeIndex, 1);
  const earlier = getNeighbor(frames, keyframeIndex, -FAR_KEYFRAME_OFFSET);
  const later = getNeighbor(frames, keyframeIndex, FAR_KEYFRAME_OFFSET);
  const foreground = createCells(frame, STRENGTH_UNIT);
  const moving = createCells(frame, STRENGTH_UNIT);
  const fast = createCells(frame, STRENGTH_UNIT);
  const strengths = new Uint8Array(width * height);
  const movingIndexes: number[] = [];
  const {sums: foregroundSums, columnCount} = foreground;
  const wordStarts = findOutlyingWords(pixels, background.ranges);

  const {abs, max, min} = Math;

  // Calls of Math are slow on Hermes, so only the few moving pixels make them.
  for (let slot = 0, count = wordStarts.length; slot < count; slot++) {
    const end = wordStarts[slot] + PIXELS_PER_WORD;
    for (let index = wordStarts[slot]; index < end; index++) {
      const luma = pixels[index];
      const tolerance = tolerances[index];
      const signed = luma - backgroundPixels[index];
      const excess = (signed < 0 ? -signed : signed) - tolerance;
      if (!(excess > 0)) {
        continue;
      }
      const y = (index / width) | 0;
      const cell =
        ((y >> 1) + 1) * columnCount + ((index - y * width) >> 1) + 1;
      foregroundSums[cell] += strengthTable[excess];

      const toPrevious = luma - previous[index];
      const toEarlier = luma - earlier[index];
      const sincePrevious =
        (toPrevious < 0 ? -toPrevious : toPrevious) - tolerance;
      const sinceEarlier = (toEarlier < 0 ? -toEarlier : toEarlier) - tolerance;
      if (sincePrevious <= 0 && sinceEarlier <= 0) {
        continue;
      }
      const untilNext = abs(luma - next[index]) - tolerance;
      const after = max(untilNext, abs(luma - later[index]) - tolerance);
      if (after <= 0) {
        continue;
      }
      strengths[index] =
        strengthTable[min(excess, max(sincePrevious, sinceEarlier), after)];
      moving.sums[cell] += strengths[index];
      movingIndexes.push(index);
      if (sincePrevious > 0 && untilNext > 0) {
        fast.sums[cell] += strengthTable[min(excess, sincePrevious, untilNext)];
      }
    }
  }
  integrateCells(foreground);
  integrateCells(moving);
  integrateCells(fast);
  return {frame, foreground, moving, fast, strengths, movingIndexes};
}
