import type {FrameDrawing, Shape} from './types';

/** A protractor or a dial measures one pose. Other shapes are references for the whole video. */
export function isPoseShape(shape: Shape): boolean {
  return shape.type === 'protractor' || shape.type === 'dial';
}

/** A null `frameIndex` gives only the reference shapes. */
export function getVisibleShapes(
  drawings: readonly FrameDrawing[],
  frameIndex: number | null,
): Shape[] {
  return drawings.flatMap(drawing =>
    drawing.frameIndex === frameIndex
      ? drawing.shapes
      : drawing.shapes.filter(shape => !isPoseShape(shape)),
  );
}

/** The frames whose visible shapes differ from those of every other frame. */
export function getPoseFrameIndexes(
  drawings: readonly FrameDrawing[],
): Set<number> {
  return new Set(
    drawings
      .filter(drawing => drawing.shapes.some(isPoseShape))
      .map(drawing => drawing.frameIndex),
  );
}
