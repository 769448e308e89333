import {findMainComponent} from './components';

it('prefers the heavier component to the one with the highest cell', () => {
  // prettier-ignore
  const weights = Float32Array.of(
    5, 0, 3, 0,
    0, 0, 0, 3,
  );

  expect(findMainComponent(weights, 4)).toEqual([2, 7]);
});

it('does not join the end of a row to the start of the next', () => {
  // prettier-ignore
  const weights = Float32Array.of(
    0, 0, 0, 2,
    1, 0, 0, 0,
  );

  expect(findMainComponent(weights, 4)).toEqual([3]);
});
