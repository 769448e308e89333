import fc from 'fast-check';

import {createViewport, toFramePoint, toPicturePoint} from './viewport';

const PICTURE_SIZE = {width: 1000, height: 500};
const coordinates = fc.integer({min: -2000, max: 2000});
const anyBounds = fc.record({
  left: coordinates,
  top: coordinates,
  right: coordinates,
  bottom: coordinates,
});

it('cuts off the part of the bounds that is outside the picture', () => {
  const bounds = {left: -100, top: 300, right: 200, bottom: 700};

  expect(createViewport(bounds, PICTURE_SIZE, 0.5)).toEqual({
    crop: {x: 0, y: 0.6, width: 0.2, height: 0.4},
    size: {width: 100, height: 100},
  });
});

it('gives a crop with an area inside the picture for any bounds', () => {
  fc.assert(
    fc.property(anyBounds, bounds => {
      const {x, y, width, height} = createViewport(
        bounds,
        PICTURE_SIZE,
        1,
      ).crop;

      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, height)).toBeGreaterThan(0);
      expect(Math.max(x + width, y + height)).toBeLessThan(1 + 1e-9);
    }),
    {seed: 1},
  );
});

it('maps a point into a decoded frame and back', () => {
  fc.assert(
    fc.property(anyBounds, bounds => {
      const viewport = createViewport(bounds, PICTURE_SIZE, 0.3);

      const point = toPicturePoint(
        toFramePoint({x: 0.2, y: 0.9}, viewport),
        viewport,
      );

      expect(point).toEqual({x: expect.closeTo(0.2), y: expect.closeTo(0.9)});
    }),
    {seed: 2},
  );
});
