'worklet';

import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

import {copyToWords, LOW_BITS} from './packedPixels';

/** Averages each pixel with the one `offset` further on, four at a time. */
function averageWithNeighbor(pixels: Uint8Array, offset: number): Uint8Array {
  const words = copyToWords(pixels);
  const neighbors = copyToWords(pixels);
  new Uint8Array(neighbors.buffer).copyWithin(0, offset);
  const lowBits = LOW_BITS;
  for (let index = 0, length = words.length; index < length; index++) {
    const a = words[index];
    const b = neighbors[index];
    words[index] = (a & b) + (((a ^ b) >> 1) & lowBits);
  }
  return new Uint8Array(words.buffer);
}

/**
 * Moves a frame back by `shift`, to the nearest half pixel. What the camera no
 * longer shows is taken from `previous`, so that it has no motion.
 */
export function shiftFrame(
  frame: LumaFrame,
  shift: Point,
  previous: LumaFrame,
): LumaFrame {
  const {width, height} = frame;
  const shiftX = Math.round(2 * shift.x) / 2;
  const shiftY = Math.round(2 * shift.y) / 2;
  if (shiftX === 0 && shiftY === 0) {
    return frame;
  }
  const wholeX = Math.floor(shiftX);
  const wholeY = Math.floor(shiftY);
  let source = frame.pixels;
  source = shiftX > wholeX ? averageWithNeighbor(source, 1) : source;
  source = shiftY > wholeY ? averageWithNeighbor(source, width) : source;

  const pixels = previous.pixels.slice();
  const left = Math.max(0, -wholeX);
  const right = Math.min(width, width - Math.ceil(shiftX));
  const bottom = Math.min(height, height - Math.ceil(shiftY));
  for (let y = Math.max(0, -wholeY); y < bottom && left < right; y++) {
    const rowStart = (y + wholeY) * width + wholeX;
    pixels.set(
      source.subarray(rowStart + left, rowStart + right),
      y * width + left,
    );
  }
  return {width, height, pixels};
}
