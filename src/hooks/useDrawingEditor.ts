import {showToast} from 'components/Toast';
import {
  getFrameShapes,
  MAX_SHAPES_PER_FRAME,
} from 'features/drawing/frameDrawings';
import {DRAWING_COLORS, type DrawingColorName} from 'features/drawing/palette';
import {listShapeEdits} from 'features/drawing/shapeEdits';
import type {FrameDrawing, Shape, ShapeType} from 'features/drawing/types';
import type {FramePosition} from 'features/playback/framePosition';
import {t} from 'i18n';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useDrawingTools, type DrawingTools} from './useDrawingTools';
import {useEditHistory} from './useEditHistory';

type Options = {
  drawings: readonly FrameDrawing[];
  /** Receives a frame's complete shapes after each finished edit. No shapes means delete. */
  onChange: (drawing: FrameDrawing) => void;
  isReadOnly?: boolean;
  /** The frame that a new shape belongs to. A live view has only frame 0. */
  getFrame?: () => FramePosition;
  /** Shares the tool and the colour with another editor. */
  tools?: DrawingTools;
};

export type DrawingEditor = {
  drawings: readonly FrameDrawing[];
  isReadOnly: boolean;
  tool: ShapeType | null;
  colorName: DrawingColorName;
  selectedShapeId: string | null;
  canUndo: boolean;
  /** Also clears the selection. */
  selectTool(tool: ShapeType | null): void;
  /** Also recolours the selected shape. */
  selectColor(colorName: DrawingColorName): void;
  selectShape(shapeId: string | null): void;
  /** Gives `shape` a new ID, and selects it. */
  addShape(shape: Shape): void;
  updateShape(shape: Shape): void;
  deleteSelectedShape(): void;
  clear(): void;
  undo(): void;
};

const getFirstFrame = () => ({frameIndex: 0, timestampMs: 0});

/** A controlled editor: the caller stores the drawings. */
export function useDrawingEditor({
  drawings,
  onChange,
  isReadOnly = false,
  getFrame = getFirstFrame,
  tools: sharedTools,
}: Options): DrawingEditor {
  const ownTools = useDrawingTools();
  const tools = sharedTools ?? ownTools;
  const history = useEditHistory(drawings, onChange);
  const [selectedShapeId, selectShape] = useState<string | null>(null);

  function editShape(
    shapeId: string | null,
    change: (shape: Shape) => Shape | null,
  ) {
    history.commit(
      listShapeEdits(history.getDrawings())
        .filter(edit => edit.shapeId === shapeId)
        .map(edit => ({...edit, shape: edit.shape && change(edit.shape)})),
    );
  }

  function addShape(shape: Shape) {
    const frame = getFrame();
    const shapes = getFrameShapes(history.getDrawings(), frame.frameIndex);
    if (shapes.length >= MAX_SHAPES_PER_FRAME) {
      showToast('info', t('analyser.frameFull'));
      return;
    }
    const shapeId = createUuid();
    history.commit([{frame, shapeId, shape: {...shape, id: shapeId}}]);
    selectShape(shapeId);
  }

  return {
    drawings,
    isReadOnly,
    tool: isReadOnly ? null : tools.tool,
    colorName: tools.colorName,
    selectedShapeId: isReadOnly ? null : selectedShapeId,
    canUndo: history.canUndo,
    undo: history.undo,
    selectShape,
    addShape,
    updateShape: shape => editShape(shape.id, () => shape),
    selectTool(tool) {
      tools.setTool(tool);
      selectShape(null);
    },
    selectColor(colorName) {
      tools.setColorName(colorName);
      const color = DRAWING_COLORS[colorName];
      editShape(selectedShapeId, shape => ({...shape, color}));
    },
    deleteSelectedShape() {
      editShape(selectedShapeId, () => null);
      selectShape(null);
    },
    clear() {
      const edits = listShapeEdits(history.getDrawings());
      history.commit(edits.map(edit => ({...edit, shape: null})));
      selectShape(null);
    },
  };
}
