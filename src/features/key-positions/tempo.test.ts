import {calculateTempo} from './tempo';

it('divides the backswing time by the downswing time', () => {
  expect(calculateTempo({address: 1000, top: 1750, impact: 2000})).toEqual({
    backswingMs: 750,
    downswingMs: 250,
    ratio: 3,
    isRealTime: true,
  });
});

it('recognises retimed slow motion by its long downswing', () => {
  expect(
    calculateTempo({address: 0, top: 6000, impact: 8000})?.isRealTime,
  ).toBe(false);
});

it('gives no tempo when the top is not between address and impact', () => {
  expect(calculateTempo({address: 0, top: 900, impact: 900})).toBeNull();
});
