import fc from 'fast-check';

import {
  calculatePowerPoint,
  type PowerPointInput,
  type TimedPoint,
} from './powerPoint';

const INPUT: PowerPointInput = {
  ball: {x: 0.5, y: 0.8, departureFrameIndex: 6, flightPoints: []},
  topFrameIndex: 0,
  clubHeadPoints: [],
  pictureSize: {width: 1000, height: 2000},
};

function createPoint(frameIndex: number, x: number, y: number): TimedPoint {
  return {frameIndex, timestampMs: 10 * frameIndex, x, y};
}

it('marks the resting ball on the frame where it has left', () => {
  expect(calculatePowerPoint(INPUT)).toEqual({
    frameIndex: 6,
    strikePoint: {x: 0.5, y: 0.8},
    direction: null,
    peakAcceleration: null,
  });
});

it("measures the club's direction across impact in pixel space", () => {
  const clubHeadPoints = [createPoint(5, 0.3, 0.65), createPoint(6, 0.7, 0.8)];

  expect(calculatePowerPoint({...INPUT, clubHeadPoints}).direction).toEqual({
    x: expect.closeTo(0.8),
    y: expect.closeTo(0.6),
  });
});

it("uses the ball's launch when the trace has a gap at impact", () => {
  const ball = {...INPUT.ball, flightPoints: [{frameIndex: 7, x: 0.5, y: 0.5}]};
  const clubHeadPoints = [createPoint(1, 0.1, 0.2), createPoint(12, 0.9, 0.2)];

  expect(
    calculatePowerPoint({...INPUT, ball, clubHeadPoints}).direction,
  ).toEqual({x: 0, y: -1});
});

it('finds where the club head gains the most speed', () => {
  const clubHeadPoints = [0, 0.01, 0.03, 0.06, 0.2, 0.37, 0.55].map(
    (x, index) => createPoint(index, x, 0.5),
  );

  expect(
    calculatePowerPoint({...INPUT, clubHeadPoints}).peakAcceleration,
  ).toEqual({frameIndex: 3, x: 0.06, y: 0.5});
});

it('ignores acceleration after the ball has left', () => {
  const clubHeadPoints = [0, 0.01, 0.05, 0.09, 0.13, 0.17, 0.21, 0.9].map(
    (x, index) => createPoint(index, x, 0.5),
  );

  expect(
    calculatePowerPoint({...INPUT, clubHeadPoints}).peakAcceleration
      ?.frameIndex,
  ).toBe(1);
});

it('gives a unit vector for any movement across impact', () => {
  const coordinates = fc.double({min: 0.01, max: 1, noNaN: true});

  fc.assert(
    fc.property(coordinates, coordinates, (x, y) => {
      const clubHeadPoints = [createPoint(5, 0, 0), createPoint(6, x, y)];

      const {direction} = calculatePowerPoint({...INPUT, clubHeadPoints});

      expect(Math.hypot(direction?.x ?? 0, direction?.y ?? 0)).toBeCloseTo(1);
    }),
    {seed: 1},
  );
});
