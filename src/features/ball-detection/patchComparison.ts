'worklet';

/** Above this correlation, a change of brightness is a change of light. */
const SAME_TEXTURE_CORRELATION = 0.7;
const NOISE_VARIANCE = 4;
/** A cell is textured if it differs from the next by this share of its luma. */
const TEXTURE_STEP_SHARE = 0.04;
/** A ball's own shadow, which leaves with it, covers fewer cells than this. */
const MIN_TEXTURED_SHARE = 0.35;
const MIN_REMAINING_TEXTURE_SHARE = 0.25;

/** The change of light outside `mask`, or 1 if the patch shows something else. */
export function estimateGain(
  pixels: Uint8Array,
  reference: Float32Array,
  mask: boolean[],
): number {
  let count = 0;
  let sum = 0;
  let referenceSum = 0;
  let squareSum = 0;
  let referenceSquareSum = 0;
  let productSum = 0;
  for (let index = 0; index < reference.length; index++) {
    if (!mask[index]) {
      const luma = pixels[index];
      const referenceLuma = reference[index];
      count++;
      sum += luma;
      referenceSum += referenceLuma;
      squareSum += luma * luma;
      referenceSquareSum += referenceLuma * referenceLuma;
      productSum += luma * referenceLuma;
    }
  }
  const mean = sum / count;
  const referenceMean = referenceSum / count;
  const variance = squareSum / count - mean ** 2 + NOISE_VARIANCE;
  const referenceVariance =
    referenceSquareSum / count - referenceMean ** 2 + NOISE_VARIANCE;
  const covariance = productSum / count - mean * referenceMean;
  const correlation = covariance / Math.sqrt(variance * referenceVariance);
  return correlation > SAME_TEXTURE_CORRELATION ? mean / referenceMean : 1;
}

function measureTexturedShare(cells: Uint8Array | Float32Array): number {
  let count = 0;
  for (let index = 1; index < cells.length; index++) {
    const step = cells[index] - cells[index - 1];
    const minStep = TEXTURE_STEP_SHARE * cells[index];
    count += step > minStep || step < -minStep ? 1 : 0;
  }
  return count / cells.length;
}

/** Whether something smooth, such as a trouser leg, covers textured ground. */
export function hasLostTexture(
  pixels: Uint8Array,
  reference: Float32Array,
): boolean {
  const referenceShare = measureTexturedShare(reference);
  return (
    referenceShare >= MIN_TEXTURED_SHARE &&
    measureTexturedShare(pixels) < MIN_REMAINING_TEXTURE_SHARE * referenceShare
  );
}
