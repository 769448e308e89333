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

export function getFrameShapes(
  drawings: readonly FrameDrawing[],
  frameIndex: number,
): Shape[] {
  return (
    drawings.find(drawing => drawing.frameIndex === frameIndex)?.shapes ?? []
  );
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
