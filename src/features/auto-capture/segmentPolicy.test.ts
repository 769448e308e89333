import {isCoolingDown, shouldEndSegment} from './segmentPolicy';

const noBall = {
  isBallPresent: false,
  isRegionStill: false,
  elapsedSinceImpactMs: null,
};
const armed = {...noBall, isBallPresent: true};

it('ends a segment without a ball after 10 s', () => {
  expect(shouldEndSegment({...noBall, durationMs: 9999})).toBe(false);
  expect(shouldEndSegment({...noBall, durationMs: 10_000})).toBe(true);
});

it('ends an armed segment after 30 s only if the region is still', () => {
  const state = {...armed, durationMs: 30_000};

  expect(shouldEndSegment(state)).toBe(false);
  expect(shouldEndSegment({...state, isRegionStill: true})).toBe(true);
});

it('ends an armed segment after 60 s despite motion', () => {
  expect(shouldEndSegment({...armed, durationMs: 60_000})).toBe(true);
});

it('extends a segment past every limit until the post-roll is recorded', () => {
  const state = {...noBall, durationMs: 61_000};

  expect(shouldEndSegment({...state, elapsedSinceImpactMs: 1500})).toBe(false);
  expect(shouldEndSegment({...state, elapsedSinceImpactMs: 1800})).toBe(true);
});

it('cools down for 3 s after the end of the clip', () => {
  expect(isCoolingDown(4499)).toBe(true);
  expect(isCoolingDown(4500)).toBe(false);
});
