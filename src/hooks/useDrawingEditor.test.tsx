import {act, renderHook} from '@testing-library/react-native';
import {applyFrameDrawing} from 'features/drawing/frameDrawings';
import type {FrameDrawing} from 'features/drawing/types';
import {useState} from 'react';
import {
  createDrawing,
  createShape,
  createShapeGrid,
} from '../../dev/fakes/drawing/shapes';
import {useDrawingEditor} from './useDrawingEditor';

const line = createShape('line', [
  [0, 0],
  [1, 1],
]);
const circle = createShape('circle', [
  [0.5, 0.5],
  [0.6, 0.5],
]);

/** Renders an editor that stands on frame 10 and stores its own changes. */
function renderEditor(
  initialDrawings: FrameDrawing[] = [],
  isReadOnly = false,
) {
  return renderHook(() => {
    const [drawings, setDrawings] = useState(initialDrawings);
    const editor = useDrawingEditor({
      drawings,
      isReadOnly,
      onChange: drawing =>
        setDrawings(current => applyFrameDrawing(current, drawing)),
      getFrame: () => ({frameIndex: 10, timestampMs: 400}),
    });
    return {...editor, setDrawings};
  }).result;
}

it('adds a shape to the current frame with a new ID', () => {
  const editor = renderEditor();

  act(() => editor.current.addShape(line));

  expect(editor.current.drawings).toEqual([
    createDrawing(10, [{...line, id: expect.stringMatching(/^[\da-f-]{36}$/)}]),
  ]);
});

it('keeps both of two shapes that arrive before a render', () => {
  const editor = renderEditor();

  act(() => [line, circle].forEach(editor.current.addShape));

  expect(editor.current.drawings[0]?.shapes).toHaveLength(2);
});

it('changes a shape on the frame where it was drawn', () => {
  const editor = renderEditor([createDrawing(3, [line, circle])]);
  const movedLine = {...line, points: circle.points};

  act(() => editor.current.updateShape(movedLine));

  expect(editor.current.drawings).toEqual([
    createDrawing(3, [movedLine, circle]),
  ]);
});

it('deletes only the selected shape', () => {
  const editor = renderEditor([createDrawing(3, [line, circle])]);

  act(() => editor.current.selectShape('line'));
  act(() => editor.current.deleteSelectedShape());

  expect(editor.current.drawings).toEqual([createDrawing(3, [circle])]);
});

it('recolours the selected shape', () => {
  const editor = renderEditor([createDrawing(3, [line])]);

  act(() => editor.current.selectShape('line'));
  act(() => editor.current.selectColor('blue'));

  expect(editor.current.drawings[0]?.shapes[0]?.color).toBe('#2CB0EF');
});

it('records no undo step for a colour change without a selection', () => {
  const editor = renderEditor([createDrawing(3, [line])]);

  act(() => editor.current.selectColor('blue'));

  expect(editor.current.canUndo).toBe(false);
});

it('clears every frame', () => {
  const editor = renderEditor([
    createDrawing(3, [line]),
    createDrawing(7, [circle]),
  ]);

  act(() => editor.current.clear());

  expect(editor.current.drawings).toEqual([]);
});

it('restores every frame with one undo after a clear', () => {
  const drawings = [
    createDrawing(3, [line]),
    createDrawing(7, createShapeGrid(2)),
  ];
  const editor = renderEditor(drawings);

  act(() => editor.current.clear());
  act(() => editor.current.undo());

  expect(editor.current.drawings).toEqual(drawings);
});

it('keeps a shape that another phone added when an own shape is undone', () => {
  const editor = renderEditor();
  act(() => editor.current.addShape(line));
  const ownShapes = editor.current.drawings[0]?.shapes ?? [];
  act(() =>
    editor.current.setDrawings([createDrawing(10, [...ownShapes, circle])]),
  );

  act(() => editor.current.undo());

  expect(editor.current.drawings).toEqual([createDrawing(10, [circle])]);
});

it('adds no shape to a frame that has 500', () => {
  const editor = renderEditor([createDrawing(10, createShapeGrid(100))]);

  act(() => editor.current.addShape(line));

  expect(editor.current.drawings[0]?.shapes).toHaveLength(500);
});

it('has no active tool while read-only', () => {
  const editor = renderEditor([], true);

  act(() => editor.current.selectTool('line'));

  expect(editor.current.tool).toBeNull();
});
