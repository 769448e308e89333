import fc from 'fast-check';

import type {Point} from 'features/geometry/types';

import {estimateTranslation, selectGradientPoints} from './translation';
import type {LumaFrame} from './types';

const SIDE = 64;
const NO_SHIFT = {x: 0, y: 0};

function createFrame(getLuma: (x: number, y: number) => number): LumaFrame {
  const pixels = new Uint8Array(SIDE * SIDE).map((_, index) =>
    Math.round(getLuma(index % SIDE, Math.floor(index / SIDE))),
  );
  return {width: SIDE, height: SIDE, pixels};
}

function getWaveLuma(x: number, y: number): number {
  return 128 + 50 * Math.sin(x / 3 + y / 7) + 50 * Math.cos(y / 3.5 - x / 9);
}

function estimateShift(reference: LumaFrame, frame: LumaFrame): Point {
  return estimateTranslation(
    selectGradientPoints(reference, 4),
    frame,
    NO_SHIFT,
  );
}

it('recovers any shift of up to 2 px', () => {
  const offsets = fc.double({min: -2, max: 2, noNaN: true});
  const reference = createFrame(getWaveLuma);

  fc.assert(
    fc.property(offsets, offsets, (dx, dy) => {
      const shift = estimateShift(
        reference,
        createFrame((x, y) => getWaveLuma(x - dx, y - dy)),
      );

      expect(Math.hypot(shift.x - dx, shift.y - dy)).toBeLessThan(0.1);
    }),
    {seed: 1, numRuns: 50},
  );
});

it('ignores an object that moves across a quarter of the picture', () => {
  const frame = createFrame((x, y) => getWaveLuma(x < SIDE / 4 ? x - 3 : x, y));

  const shift = estimateShift(createFrame(getWaveLuma), frame);

  expect(Math.hypot(shift.x, shift.y)).toBeLessThan(0.05);
});

it('stays still on a picture with no texture', () => {
  expect(
    estimateShift(
      createFrame(() => 90),
      createFrame(() => 120),
    ),
  ).toEqual(NO_SHIFT);
});
