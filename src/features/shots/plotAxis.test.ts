import {createScale, listTicks} from './plotAxis';

it.each([
  [0, 165, 5, [0, 50, 100, 150]],
  [-22, 22, 6, [-20, -10, 0, 10, 20]],
  [141, 163, 6, [145, 150, 155, 160]],
])('lists round ticks from %d to %d', (min, max, maxCount, expected) => {
  expect(listTicks(min, max, maxCount)).toEqual(expected);
});

it('maps onto a descending range', () => {
  expect(createScale([0, 40], [100, 20])(10)).toBe(80);
});
