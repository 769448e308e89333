import {blurFrame} from './blur';

it('spreads one pixel with the weights 1, 2, 1 on both axes', () => {
  const pixels = Uint8Array.of(0, 0, 0, 0, 160, 0, 0, 0, 0);

  const blurred = blurFrame({width: 3, height: 3, pixels});

  expect([...blurred.pixels]).toEqual([10, 20, 10, 20, 40, 20, 10, 20, 10]);
});

it('does not darken the border', () => {
  const pixels = new Uint8Array(6).fill(255);

  expect(blurFrame({width: 3, height: 2, pixels}).pixels).toEqual(pixels);
});
