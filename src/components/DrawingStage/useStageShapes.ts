import type {FrameDrawing} from 'features/drawing/types';
import {getVisibleShapes} from 'features/drawing/visibility';
import type {DrawingEditor} from 'hooks/useDrawingEditor';
import {useEffect, useMemo} from 'react';

/** The shapes on `frameIndex`. Clears the selection when its shape leaves the picture. */
export function useStageShapes(
  {drawings, selectedShapeId, selectShape}: DrawingEditor,
  backgroundDrawings: readonly FrameDrawing[] | undefined,
  frameIndex: number | null,
) {
  const editableShapes = useMemo(
    () => getVisibleShapes(drawings, frameIndex),
    [drawings, frameIndex],
  );
  const backgroundShapes = useMemo(
    () => getVisibleShapes(backgroundDrawings ?? [], frameIndex),
    [backgroundDrawings, frameIndex],
  );
  const selectedShape =
    editableShapes.find(shape => shape.id === selectedShapeId) ?? null;

  const isSelectionHidden = selectedShapeId !== null && !selectedShape;
  useEffect(() => {
    if (isSelectionHidden) {
      selectShape(null);
    }
  }, [isSelectionHidden, selectShape]);

  return {editableShapes, backgroundShapes, selectedShape};
}
