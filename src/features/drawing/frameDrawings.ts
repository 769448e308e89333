import type {FramePosition} from 'features/playback/framePosition';
import {
  findNearestFrameIndex,
  type FrameTable,
} from 'features/timeline/frameTable';
import type {FrameDrawing, Shape} from './types';

/** The server rejects an annotation with more. */
export const MAX_SHAPES_PER_FRAME = 500;

/** Replaces the frame of `drawing`, or removes it if `drawing` has no shapes. Sorted by frame. */
export function applyFrameDrawing(
  drawings: readonly FrameDrawing[],
  drawing: FrameDrawing,
): FrameDrawing[] {
  const otherDrawings = drawings.filter(
    ({frameIndex}) => frameIndex !== drawing.frameIndex,
  );
  return drawing.shapes.length === 0
    ? otherDrawings
    : [...otherDrawings, drawing].sort((a, b) => a.frameIndex - b.frameIndex);
}

/** Copies only the fields of a FrameDrawing, since `frame` can be a whole annotation. */
export function createFrameDrawing(
  frame: FramePosition,
  shapes: Shape[],
): FrameDrawing {
  return {frameIndex: frame.frameIndex, timestampMs: frame.timestampMs, shapes};
}

export function getFrameShapes(
  drawings: readonly FrameDrawing[],
  frameIndex: number,
): Shape[] {
  return (
    drawings.find(drawing => drawing.frameIndex === frameIndex)?.shapes ?? []
  );
}

/** The changed frame, or null if no frame has `shapeId`. A null `replace` result deletes the shape. */
export function replaceShape(
  drawings: readonly FrameDrawing[],
  shapeId: string,
  replace: (shape: Shape) => Shape | null,
): FrameDrawing | null {
  const drawing = drawings.find(({shapes}) =>
    shapes.some(shape => shape.id === shapeId),
  );
  if (!drawing) {
    return null;
  }
  const shapes = drawing.shapes.flatMap(shape =>
    shape.id === shapeId ? (replace(shape) ?? []) : shape,
  );
  return createFrameDrawing(drawing, shapes);
}

export function countShapes(drawings: readonly FrameDrawing[]): number {
  return drawings.reduce((count, {shapes}) => count + shapes.length, 0);
}

/** Maps drawings onto another rendition of their video, whose frame count can differ. */
export function alignDrawings(
  drawings: readonly FrameDrawing[],
  frameTable: FrameTable,
): FrameDrawing[] {
  return drawings.map(({timestampMs, shapes}) => ({
    frameIndex: findNearestFrameIndex(frameTable, timestampMs),
    timestampMs,
    shapes,
  }));
}
