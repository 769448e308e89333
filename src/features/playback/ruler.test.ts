import {buildRulerPath, calculateRulerPosition} from './ruler';

it.each([
  [-8, 101],
  [-80, 110],
  [24, 97],
])('moves a drag of %i points from frame 100 to frame %i', (drag, expected) => {
  expect(calculateRulerPosition(100, drag, 14_399)).toBe(expected);
});

it.each([
  [8000, 0],
  [-8000, 299],
])('stops a drag of %i points at frame %i', (drag, expected) => {
  expect(calculateRulerPosition(100, drag, 299)).toBe(expected);
});

it('draws no tick outside the video', () => {
  expect(buildRulerPath(0, 2, 320, 44)).toBe('M160 10v24M168 16v12M176 16v12');
});
