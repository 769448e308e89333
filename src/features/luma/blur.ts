'worklet';

import type {LumaFrame} from './types';

/** Blurs with a 1-2-1 kernel on both axes, repeating the border pixels. */
export function blurFrame(frame: LumaFrame): LumaFrame {
  const {width, height, pixels} = frame;
  const blurred = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const above = y > 0 ? -width : 0;
    const below = y < height - 1 ? width : 0;
    const last = y * width + width - 1;
    let index = y * width;
    let centre =
      pixels[index + above] + 2 * pixels[index] + pixels[index + below];
    let left = centre;
    while (index < last) {
      const next = index + 1;
      const right =
        pixels[next + above] + 2 * pixels[next] + pixels[next + below];
      blurred[index] = (left + 2 * centre + right + 8) >> 4;
      left = centre;
      centre = right;
      index = next;
    }
    blurred[last] = (left + 3 * centre + 8) >> 4;
  }
  return {width, height, pixels: blurred};
}
