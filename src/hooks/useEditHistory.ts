import {applyFrameDrawing} from 'features/drawing/frameDrawings';
import {applyShapeEdits, type ShapeEdit} from 'features/drawing/shapeEdits';
import type {FrameDrawing} from 'features/drawing/types';
import {useLayoutEffect, useRef, useState} from 'react';

export type EditHistory = {
  canUndo: boolean;
  /** Includes edits that have not been rendered yet. */
  getDrawings(): readonly FrameDrawing[];
  /** Applies `edits` as one undoable step. */
  commit(edits: ShapeEdit[]): void;
  undo(): void;
};

export function useEditHistory(
  drawings: readonly FrameDrawing[],
  onChange: (drawing: FrameDrawing) => void,
): EditHistory {
  const [undoSteps, setUndoSteps] = useState<ShapeEdit[][]>([]);
  // The UI thread can deliver two strokes before React renders the first.
  const latestDrawings = useRef(drawings);
  useLayoutEffect(() => {
    latestDrawings.current = drawings;
  }, [drawings]);

  function applyEdits(edits: ShapeEdit[]): ShapeEdit[] {
    const result = applyShapeEdits(latestDrawings.current, edits);
    for (const drawing of result.changedDrawings) {
      latestDrawings.current = applyFrameDrawing(
        latestDrawings.current,
        drawing,
      );
      onChange(drawing);
    }
    return result.inverseEdits;
  }

  return {
    canUndo: undoSteps.length > 0,
    getDrawings: () => latestDrawings.current,
    commit(edits) {
      if (edits.length > 0) {
        const inverseEdits = applyEdits(edits);
        setUndoSteps(steps => [...steps, inverseEdits]);
      }
    },
    undo() {
      applyEdits(undoSteps[undoSteps.length - 1] ?? []);
      setUndoSteps(undoSteps.slice(0, -1));
    },
  };
}
