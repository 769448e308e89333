import fc from 'fast-check';
import {fitPicture, unprojectPoint} from './projection';
import {
  applyZoom,
  constrainFreeZoom,
  constrainZoom,
  getZoomTransform,
  invertZoom,
  NO_ZOOM,
  scaleZoom,
} from './zoom';

const stageSize = {width: 400, height: 320};
const fitted = fitPicture({width: 1080, height: 1920}, stageSize, false);
const zooms = fc.record({
  scale: fc.double({min: 1, max: 8, noNaN: true}),
  x: fc.integer({min: -5000, max: 5000}),
  y: fc.integer({min: -5000, max: 5000}),
});

it('keeps the same picture point under the fingers during a pinch', () => {
  const factors = fc.double({min: 0.1, max: 10, noNaN: true});
  const focuses = fc.record({x: fc.nat(400), y: fc.nat(320)});

  fc.assert(
    fc.property(zooms, factors, focuses, (zoom, factor, focus) => {
      const before = unprojectPoint(focus, applyZoom(fitted, zoom));
      const scaled = applyZoom(fitted, scaleZoom(zoom, factor, focus));

      expect(unprojectPoint(focus, scaled)).toEqual({
        x: expect.closeTo(before.x, 6),
        y: expect.closeTo(before.y, 6),
      });
    }),
    {seed: 2},
  );
});

it.each([
  [0.2, 1],
  [20, 8],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, {x: 0, y: 0}).scale).toBe(expectedScale);
});

it('never pans a gap in above or below a picture that fills the height', () => {
  fc.assert(
    fc.property(zooms, zoom => {
      const {y, height} = applyZoom(
        fitted,
        constrainZoom(zoom, fitted, stageSize),
      );

      expect(Math.max(y, 320 - y - height)).toBeLessThan(1e-6);
    }),
    {seed: 3},
  );
});

it('centers a picture that is narrower than the stage', () => {
  const zoom = constrainZoom({scale: 2, x: 500, y: 0}, fitted, stageSize);

  expect(applyZoom(fitted, zoom)).toMatchObject({x: 20, width: 360});
});

it('stops a freely moved picture at the center of the stage', () => {
  const zoom = constrainFreeZoom({scale: 1, x: 900, y: 30}, fitted, stageSize);

  expect(applyZoom(fitted, zoom)).toMatchObject({x: 200, y: 30});
});

it('restores the projection with the inverse zoom', () => {
  const zoom = {scale: 4, x: -300, y: -120};

  expect(applyZoom(applyZoom(fitted, zoom), invertZoom(zoom))).toEqual(fitted);
});

it('moves the transform origin from the center to the top left', () => {
  expect(getZoomTransform({scale: 2, x: 0, y: -10}, stageSize)).toEqual([
    {translateX: 200},
    {translateY: 150},
    {scale: 2},
  ]);
});
