import {
  applyFrameDrawing,
  getFrameShapes,
  MAX_SHAPES_PER_FRAME,
} from 'features/drawing/frameDrawings';
import type {FrameDrawing} from 'features/drawing/types';
import {getVisibleShapes} from 'features/drawing/visibility';
import {
  type FrameRange,
  type FrameTable,
  getTimestampMs,
} from 'features/timeline/frameTable';

/**
 * The drawings that are visible in `range`, on the clip's own timeline. A
 * reference shape shows on every frame, so one from outside the range moves to
 * the clip's first frame.
 */
export function clipDrawings(
  drawings: readonly FrameDrawing[],
  table: FrameTable,
  {startFrameIndex, endFrameIndex}: FrameRange,
): FrameDrawing[] {
  const isInRange = ({frameIndex}: FrameDrawing) =>
    startFrameIndex <= frameIndex && frameIndex <= endFrameIndex;
  const startMs = getTimestampMs(table, startFrameIndex);

  const clipped = drawings.filter(isInRange).map(({frameIndex, shapes}) => ({
    frameIndex: frameIndex - startFrameIndex,
    timestampMs: getTimestampMs(table, frameIndex) - startMs,
    shapes,
  }));
  const outsideReferences = getVisibleShapes(
    drawings.filter(drawing => !isInRange(drawing)),
    null,
  );
  const shapes = [...getFrameShapes(clipped, 0), ...outsideReferences];
  return applyFrameDrawing(clipped, {
    frameIndex: 0,
    timestampMs: 0,
    shapes: shapes.slice(0, MAX_SHAPES_PER_FRAME),
  });
}
