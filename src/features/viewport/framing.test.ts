import fc from 'fast-check';
import {
  convertFramingToZoom,
  convertZoomToFraming,
  frameSubject,
} from './framing';
import {fitPicture} from './projection';

const stageSize = {width: 400, height: 340};
const center = {x: 0.5, y: 0.5};
const fitted = fitPicture({width: 1080, height: 1920}, stageSize, false);

it('recovers any framing from its zoom', () => {
  const fraction = fc.double({min: 0, max: 1, noNaN: true});
  const scales = fc.double({min: 0.4, max: 8, noNaN: true});

  fc.assert(
    fc.property(
      fraction,
      fraction,
      scales,
      fc.boolean(),
      (x, y, scale, isMirrored) => {
        const projection = {...fitted, isMirrored};
        const zoom = convertFramingToZoom(
          {center: {x, y}, scale},
          projection,
          stageSize,
        );

        expect(convertZoomToFraming(zoom, projection, stageSize)).toEqual({
          center: {x: expect.closeTo(x, 9), y: expect.closeTo(y, 9)},
          scale,
        });
      },
    ),
    {seed: 7},
  );
});

it.each([0.1, 0.2, 0.5])(
  'shows a golfer of height %d at 200 points',
  height => {
    const {scale} = frameSubject({center, height}, fitted, stageSize);

    expect(height * 340 * scale).toBeCloseTo(200);
  },
);

it('tightens a framing that almost fills the stage', () => {
  const {scale} = frameSubject({center, height: 0.3}, fitted, stageSize);

  expect(fitted.width * scale).toBeCloseTo(400);
});

it('shows the whole picture of a golfer who fills it', () => {
  expect(frameSubject({center, height: 0.9}, fitted, stageSize).scale).toBe(1);
});
