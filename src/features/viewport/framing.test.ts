import fc from 'fast-check';
import {convertFramingToZoom, convertZoomToFraming} from './framing';
import {fitPicture} from './projection';

const stageSize = {width: 400, height: 340};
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
