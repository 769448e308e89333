'worklet';

import type {LumaFrame} from 'features/luma/types';

/** The mean of a pixel and its four neighbours, clamped to the frame. */
export function sampleLuma(frame: LumaFrame, x: number, y: number): number {
  const {width, height, pixels} = frame;
  const column = x < 1 ? 1 : x > width - 2 ? width - 2 : (x + 0.5) | 0;
  const row = y < 1 ? 1 : y > height - 2 ? height - 2 : (y + 0.5) | 0;
  const index = row * width + column;
  const neighborSum =
    pixels[index - 1] +
    pixels[index + 1] +
    pixels[index - width] +
    pixels[index + width];
  return (pixels[index] + neighborSum) / 5;
}
