import type {RawPixelData} from 'react-native-nitro-image';

import type {ColorChannel} from './JpegDecoder';

/** `pixelFormat` names the bytes of one pixel in memory order, such as `BGRA`. */
export function extractGreenChannel({
  buffer,
  height,
  pixelFormat,
}: RawPixelData): ColorChannel {
  const greenOffset = pixelFormat.indexOf('G');
  if (greenOffset === -1) {
    throw new Error(`No green channel in pixelFormat=${pixelFormat}`);
  }
  return {
    pixels: new Uint8Array(buffer, greenOffset),
    bytesPerPixel: pixelFormat.length,
    bytesPerRow: buffer.byteLength / height,
  };
}
