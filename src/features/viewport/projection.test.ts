import fc from 'fast-check';
import {fitPicture, projectPoint, unprojectPoint} from './projection';

it('centers a portrait picture between side bars', () => {
  expect(
    fitPicture({width: 1080, height: 1920}, {width: 400, height: 320}, false),
  ).toEqual({x: 110, y: 0, width: 180, height: 320, isMirrored: false});
});

it('projects the left edge of a mirrored picture to the right', () => {
  const projection = {x: 10, y: 0, width: 100, height: 200, isMirrored: true};

  expect(projectPoint({x: 0, y: 0.5}, projection)).toEqual({x: 110, y: 100});
});

it('recovers any point from its projection', () => {
  const fraction = fc.double({min: 0, max: 1, noNaN: true});
  const projections = fc.record({
    x: fc.integer({min: -3000, max: 500}),
    y: fc.integer({min: -3000, max: 500}),
    width: fc.integer({min: 50, max: 4000}),
    height: fc.integer({min: 50, max: 4000}),
    isMirrored: fc.boolean(),
  });

  fc.assert(
    fc.property(fraction, fraction, projections, (x, y, projection) => {
      expect(
        unprojectPoint(projectPoint({x, y}, projection), projection),
      ).toEqual({x: expect.closeTo(x, 9), y: expect.closeTo(y, 9)});
    }),
    {seed: 1},
  );
});
