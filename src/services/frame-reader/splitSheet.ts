import type {RawPixelData} from 'react-native-nitro-image';

import type {Size} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';
import {MediaError} from 'features/media/mediaError';

const BYTES_PER_PIXEL = 4;

/** Splits a decoded grey image, which holds frames of `size` one below the other. */
export function splitSheet(
  sheet: RawPixelData,
  size: Size,
  frameCount: number,
): LumaFrame[] {
  const {buffer, width, height, pixelFormat} = sheet;
  const pixelCount = size.width * size.height;
  if (
    width !== size.width ||
    height < frameCount * size.height ||
    buffer.byteLength !== width * height * BYTES_PER_PIXEL
  ) {
    throw new MediaError(
      'processingFailed',
      `sheet of ${width}x${height} ${pixelFormat} does not hold ${frameCount} frames of ${size.width}x${size.height}`,
    );
  }
  if (/^[AX]/.test(pixelFormat)) {
    // Puts a colour channel first in each pixel.
    new Uint8Array(buffer).copyWithin(0, 1);
  }
  return Array.from({length: frameCount}, (_, index) => ({
    ...size,
    // The conversion keeps each pixel's first byte. It runs in native code,
    // which on Hermes is three times faster than a loop.
    pixels: new Uint8Array(
      new Uint32Array(buffer, index * pixelCount * BYTES_PER_PIXEL, pixelCount),
    ),
  }));
}
