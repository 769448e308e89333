import {readFile} from 'node:fs/promises';

import type {RawPixelData} from 'react-native-nitro-image';

/** Stands in for nitro-image's decoder, for the 24-bit bottom-up BMP that FFmpeg writes. */
export async function decodeBitmap(filePath: string): Promise<RawPixelData> {
  const file = await readFile(filePath);
  const dataOffset = file.readUInt32LE(10);
  const width = file.readInt32LE(18);
  const height = file.readInt32LE(22);
  const bytesPerRow = Math.ceil((width * 3) / 4) * 4;

  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0, target = 0; y < height; y++) {
    let source = dataOffset + (height - 1 - y) * bytesPerRow;
    for (let x = 0; x < width; x++, source += 3, target += 4) {
      pixels[target] = file[source];
      pixels[target + 1] = file[source + 1];
      pixels[target + 2] = file[source + 2];
    }
  }
  return {buffer: pixels.buffer, width, height, pixelFormat: 'BGRA'};
}
