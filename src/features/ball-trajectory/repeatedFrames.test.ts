import {dropRepeatedFrames} from './repeatedFrames';

it('drops a frame that differs from the previous one only by noise', () => {
  const frames = [10, 60, 62, 120].map(luma => ({
    width: 10,
    height: 10,
    pixels: new Uint8Array(100).fill(luma),
  }));

  expect(dropRepeatedFrames(frames).map(frame => frame.pixels[0])).toEqual([
    10, 60, 120,
  ]);
});
