'worklet';

import type {LumaFrame} from 'features/luma/types';

/** Odd, so that the tested pixels do not line up in columns. */
const PIXEL_STRIDE = 17;
const CHANGED_LUMA = 12;
const MIN_CHANGE_SHARE = 0.1;

function countChanges(first: Uint8Array, second: Uint8Array): number {
  let count = 0;
  for (let index = 0; index < first.length; index += PIXEL_STRIDE) {
    const difference = first[index] - second[index];
    count += difference > CHANGED_LUMA || difference < -CHANGED_LUMA ? 1 : 0;
  }
  return count;
}

/** Drops the copies with which a retimed video pads its frame rate. */
export function dropRepeatedFrames(frames: LumaFrame[]): LumaFrame[] {
  const changeCounts = frames
    .slice(1)
    .map((frame, index) => countChanges(frames[index].pixels, frame.pixels));
  const meanCount =
    changeCounts.reduce((sum, count) => sum + count, 0) / changeCounts.length;
  return frames.filter(
    (_, index) =>
      index === 0 || changeCounts[index - 1] >= MIN_CHANGE_SHARE * meanCount,
  );
}
