import type {FramePosition} from 'features/playback/framePosition';
import {getFrameShapes} from './frameDrawings';
import type {FrameDrawing, Shape} from './types';

/** Sets one shape of one frame. A null `shape` deletes it. */
export type ShapeEdit = {
  frame: FramePosition;
  shapeId: string;
  shape: Shape | null;
};

export type EditResult = {
  /** The new contents of each frame that an edit touched. */
  changedDrawings: FrameDrawing[];
  /** Per shape, so that an undo keeps what another phone added meanwhile. */
  inverseEdits: ShapeEdit[];
};

/** One edit per shape, each of which sets the shape to its present value. */
export function listShapeEdits(drawings: readonly FrameDrawing[]): ShapeEdit[] {
  return drawings.flatMap(({frameIndex, timestampMs, shapes}) =>
    shapes.map(shape => ({
      frame: {frameIndex, timestampMs},
      shapeId: shape.id,
      shape,
    })),
  );
}

export function applyShapeEdits(
  drawings: readonly FrameDrawing[],
  edits: readonly ShapeEdit[],
): EditResult {
  const changedDrawings = new Map<number, FrameDrawing>();
  const inverseEdits = edits.map(({frame, shapeId, shape}) => {
    const drawing = changedDrawings.get(frame.frameIndex) ?? {
      ...frame,
      shapes: [...getFrameShapes(drawings, frame.frameIndex)],
    };
    changedDrawings.set(frame.frameIndex, drawing);
    const index = drawing.shapes.findIndex(({id}) => id === shapeId);
    const [previousShape = null] = drawing.shapes.splice(
      index < 0 ? drawing.shapes.length : index,
      1,
      ...(shape ? [shape] : []),
    );
    return {frame, shapeId, shape: previousShape};
  });
  return {changedDrawings: [...changedDrawings.values()], inverseEdits};
}
