import {extractGreenChannel} from './extractGreenChannel';

it.each([
  ['BGRA', [1, 77, 3, 255, 1, 88, 3, 255], 4],
  ['ARGB', [255, 1, 77, 3, 255, 1, 88, 3], 4],
  ['RGB', [1, 77, 3, 1, 88, 3], 3],
] as const)('finds green in %s pixels', (pixelFormat, bytes, bytesPerPixel) => {
  const {buffer} = Uint8Array.from(bytes);

  const channel = extractGreenChannel({
    buffer,
    width: 2,
    height: 1,
    pixelFormat,
  });

  expect(channel.bytesPerPixel).toBe(bytesPerPixel);
  expect([channel.pixels[0], channel.pixels[bytesPerPixel]]).toEqual([77, 88]);
});
