import fc from 'fast-check';

import {findOutlyingWords, packRanges, PIXELS_PER_WORD} from './packedPixels';

const byte = fc.integer({min: 0, max: 255});

it('never passes over a pixel that is outside its range', () => {
  const pixel = fc.record({
    luma: byte,
    center: byte,
    radius: fc.integer({min: 1, max: 255}),
  });
  fc.assert(
    fc.property(fc.array(pixel, {minLength: 1, maxLength: 13}), pixels => {
      const pick = (key: 'luma' | 'center' | 'radius') =>
        Uint8Array.from(pixels, entry => entry[key]);

      const wordStarts = findOutlyingWords(
        pick('luma'),
        packRanges(pick('center'), pick('radius')),
      );

      pixels.forEach(({luma, center, radius}, index) => {
        if (Math.abs(luma - center) > radius) {
          expect(wordStarts).toContain(index - (index % PIXELS_PER_WORD));
        }
      });
    }),
    {seed: 1, numRuns: 2000},
  );
});

it('reports only the word that differs', () => {
  const centers = Uint8Array.of(0, 90, 200, 255, 0, 90, 200, 255);
  const pixels = Uint8Array.of(1, 91, 199, 254, 0, 90, 170, 255);

  expect(
    findOutlyingWords(pixels, packRanges(centers, new Uint8Array(8).fill(4))),
  ).toEqual([4]);
});
