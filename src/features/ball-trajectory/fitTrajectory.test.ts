import fc from 'fast-check';

import {fitTrajectory} from './fitTrajectory';

const PICTURE_SIZE = {width: 1080, height: 1920};
const REST = {x: 0.5, y: 0.8};
const coordinates = fc.integer({min: 0, max: 100}).map(value => value / 100);
const points = fc.record({x: coordinates, y: coordinates});
const flightEnds = points.filter(({y}) => y < REST.y);

function createBall(x: number, y: number) {
  return {...REST, flightPoints: [{frameIndex: 10, x, y}]};
}

it('starts the detected line at the resting ball', () => {
  expect(
    fitTrajectory(createBall(0.5, 0.4), PICTURE_SIZE, null)?.detectedPoints,
  ).toEqual([REST, {x: 0.5, y: 0.4}]);
});

it('lands a receding ball below its last detected position', () => {
  expect(
    fitTrajectory(createBall(0.5, 0.4), PICTURE_SIZE, null)?.landingPoint,
  ).toEqual({x: 0.5, y: expect.closeTo(0.52)});
});

it('ends a crossing ball at the edge of the picture', () => {
  expect(
    fitTrajectory(createBall(0.75, 0.78), PICTURE_SIZE, null)?.landingPoint,
  ).toEqual({x: 0.96, y: expect.closeTo(0.76)});
});

it('gives no trajectory with no flight and no landing point', () => {
  expect(
    fitTrajectory({...REST, flightPoints: []}, PICTURE_SIZE, null),
  ).toBeNull();
});

it('arches from the ball to a landing point when no flight was seen', () => {
  const trajectory = fitTrajectory(
    {...REST, flightPoints: []},
    {width: 1000, height: 1000},
    {x: 0.9, y: 0.8},
  );

  expect(trajectory?.fittedPoints[16]).toEqual({
    x: expect.closeTo(0.7),
    y: expect.closeTo(0.7),
  });
});

it('joins the last detected position to any corrected landing point', () => {
  fc.assert(
    fc.property(flightEnds, points, (last, landing) => {
      const curve = fitTrajectory(
        createBall(last.x, last.y),
        PICTURE_SIZE,
        landing,
      )?.fittedPoints;

      expect(curve?.at(0)).toEqual(last);
      expect(curve?.at(-1)).toEqual({
        x: expect.closeTo(landing.x),
        y: expect.closeTo(landing.y),
      });
    }),
    {seed: 1},
  );
});

it('keeps any estimated landing point inside the picture', () => {
  fc.assert(
    fc.property(flightEnds, last => {
      const landing = fitTrajectory(
        createBall(last.x, last.y),
        PICTURE_SIZE,
        null,
      )?.landingPoint;

      expect(Math.abs((landing?.x ?? NaN) - 0.5)).toBeLessThan(0.5);
      expect(Math.abs((landing?.y ?? NaN) - 0.5)).toBeLessThan(0.5);
    }),
    {seed: 2},
  );
});
