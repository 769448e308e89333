'worklet';

import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

/** A shift this close to whole pixels is not worth interpolating. */
const NEGLIGIBLE_FRACTION_PX = 0.15;
const WEIGHT_SUM = 256;

function dropNegligibleFraction(value: number): number {
  const rounded = Math.round(value);
  return Math.abs(value - rounded) < NEGLIGIBLE_FRACTION_PX ? rounded : value;
}

/**
 * Overwrites `output` with every `step`-th pixel of the frame, moved back by
 * `shift`. Entries that fall outside the frame keep their value.
 */
export function resampleFrame(
  frame: LumaFrame,
  shift: Point,
  step: number,
  output: Uint8Array,
): void {
  const {width, height, pixels} = frame;
  const shiftX = dropNegligibleFraction(shift.x);
  const shiftY = dropNegligibleFraction(shift.y);
  const wholeX = Math.floor(shiftX);
  const wholeY = Math.floor(shiftY);
  const lowerRight = (shiftX - wholeX) * (shiftY - wholeY) * WEIGHT_SUM;
  const upperRight = (shiftX - wholeX) * WEIGHT_SUM - lowerRight;
  const lowerLeft = (shiftY - wholeY) * WEIGHT_SUM - lowerRight;
  const upperLeft = WEIGHT_SUM - upperRight - lowerLeft - lowerRight;
  const isWhole = upperLeft === WEIGHT_SUM;

  const columnCount = Math.ceil(width / step);
  const firstColumn = Math.max(0, Math.ceil(-wholeX / step));
  const endColumn = Math.min(
    columnCount,
    Math.ceil((width - 1 - wholeX) / step),
  );
  const firstRow = Math.max(0, Math.ceil(-wholeY / step));
  const endRow = Math.ceil(Math.min(height, height - 1 - wholeY) / step);

  for (let row = firstRow; row < endRow && firstColumn < endColumn; row++) {
    let source = (row * step + wholeY) * width + firstColumn * step + wholeX;
    const start = row * columnCount + firstColumn;
    const end = row * columnCount + endColumn;
    if (isWhole && step === 1) {
      output.set(pixels.subarray(source, source + end - start), start);
    } else if (isWhole) {
      for (let index = start; index < end; index++, source += step) {
        output[index] = pixels[source];
      }
    } else {
      for (let index = start; index < end; index++, source += step) {
        output[index] =
          (upperLeft * pixels[source] +
            upperRight * pixels[source + 1] +
            lowerLeft * pixels[source + width] +
            lowerRight * pixels[source + width + 1] +
            128) >>
          8;
      }
    }
  }
}
