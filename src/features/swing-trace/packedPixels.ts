'worklet';

/*
 * Hermes interprets every operation, so the two loops that visit all pixels of
 * a frame handle four at a time, as the bytes of one 32-bit word.
 */

export const PIXELS_PER_WORD = 4;
/** The low seven bits of each byte. */
export const LOW_BITS = 0x7f7f7f7f;
/** The high bit of each byte, as a signed integer. */
const HIGH_BITS = ~LOW_BITS;

/** The last word is padded with zeros. */
export function copyToWords(pixels: Uint8Array): Int32Array {
  const words = new Int32Array(Math.ceil(pixels.length / PIXELS_PER_WORD));
  new Uint8Array(words.buffer).set(pixels);
  return words;
}

/** A range for each pixel, in halved luma, which leaves each byte's high bit free. */
export type PackedRanges = {lower: Int32Array; upper: Int32Array};

/** Rounds inwards, so that no luma outside `center ± radius` is inside the packed range. */
export function packRanges(
  centers: Uint8Array,
  radii: Uint8Array,
): PackedRanges {
  const lower = new Uint8Array(centers.length);
  const upper = new Uint8Array(centers.length);
  for (let index = 0, length = centers.length; index < length; index++) {
    const low = centers[index] - radii[index];
    const high = centers[index] + radii[index];
    lower[index] = low > 0 ? (low + 1) >> 1 : 0;
    upper[index] = 0x80 | (high < 255 ? (high - 1) >> 1 : 0x7f);
  }
  return {lower: copyToWords(lower), upper: copyToWords(upper)};
}

/** The index of the first pixel of each word that may have a pixel outside its range. */
export function findOutlyingWords(
  pixels: Uint8Array,
  {lower, upper}: PackedRanges,
): number[] {
  const words = copyToWords(pixels);
  const lowBits = LOW_BITS;
  const highBits = HIGH_BITS;
  const pixelIndexes: number[] = [];
  for (let index = 0, length = words.length; index < length; index++) {
    const halved = (words[index] >> 1) & lowBits;
    // A byte keeps its high bit in both differences only if it is within its range.
    if (
      (((halved | highBits) - lower[index]) &
        (upper[index] - halved) &
        highBits) !==
      highBits
    ) {
      pixelIndexes.push(index * PIXELS_PER_WORD);
    }
  }
  return pixelIndexes;
}
