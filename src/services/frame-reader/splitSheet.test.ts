import {splitSheet} from './splitSheet';

const size = {width: 1, height: 1};

it.each([
  ['RGBA', [10, 10, 10, 255, 20, 20, 20, 255]],
  ['ARGB', [255, 10, 10, 10, 255, 20, 20, 20]],
] as const)('takes luma from a colour channel of %s', (pixelFormat, bytes) => {
  const sheet = {
    buffer: Uint8Array.from(bytes).buffer,
    width: 1,
    height: 2,
    pixelFormat,
  };

  expect(splitSheet(sheet, size, 2).map(frame => [...frame.pixels])).toEqual([
    [10],
    [20],
  ]);
});

it('gives each frame a buffer of its own, because a worklet copies whole buffers', () => {
  const sheet = {
    buffer: new ArrayBuffer(8),
    width: 1,
    height: 2,
    pixelFormat: 'RGBA',
  } as const;

  expect(
    splitSheet(sheet, size, 2).map(frame => frame.pixels.buffer.byteLength),
  ).toEqual([1, 1]);
});

it('rejects a sheet that does not have four bytes per pixel', () => {
  const sheet = {
    buffer: new ArrayBuffer(6),
    width: 1,
    height: 2,
    pixelFormat: 'RGB',
  } as const;

  expect(() => splitSheet(sheet, size, 2)).toThrow('1x2 RGB');
});
