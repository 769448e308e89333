import fc from 'fast-check';
import {decodeCobs, encodeCobs} from './cobs';

it('replaces each zero with the distance to the next', () => {
  expect(encodeCobs(Uint8Array.of(0x11, 0x22, 0, 0x33))).toEqual(
    Uint8Array.of(3, 0x11, 0x22, 2, 0x33),
  );
});

it('rejects a block that runs past the end', () => {
  expect(decodeCobs(Uint8Array.of(5, 0x11))).toBeNull();
});

it('decodes what it encodes, across full blocks', () => {
  const runLengths = fc.array(fc.constantFrom(0, 1, 253, 254, 255, 508), {
    maxLength: 4,
  });

  fc.assert(
    fc.property(runLengths, lengths => {
      const bytes = Uint8Array.from(
        lengths.flatMap(length => [0, ...Array(length).fill(7)]).slice(1),
      );

      const encoded = encodeCobs(bytes);

      expect(encoded).not.toContain(0);
      expect(decodeCobs(encoded)).toEqual(bytes);
    }),
    {seed: 1},
  );
});
