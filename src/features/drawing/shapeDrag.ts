'worklet';

import type {Point} from 'features/geometry/types';
import {
  clamp,
  projectPoints,
  unprojectPoint,
  type Projection,
} from 'features/viewport/projection';
import {getControlPoints, getDistance} from './geometry';
import {findHandleIndex, getOutlineDistance, TOUCH_RADIUS} from './hitTesting';
import type {Shape} from './types';

/** A shorter stroke, in points on the stage, is an accidental touch. */
const MIN_STROKE_LENGTH = 10;
/** A line within about 1.5° of an axis snaps to it. */
const MAX_SNAP_SLOPE = 0.026;

export type ShapeDrag = {
  kind: 'create' | 'move' | 'reshape';
  /** The shape as it was when the drag started. */
  shape: Shape;
  /** The index of the point that follows the finger. */
  pointIndex: number;
  /** Where the finger went down, in normalised coordinates. */
  origin: Point;
};

export type DragTargets = {
  selectedShape: Shape | null;
  /** The shape that the active tool draws, with no points yet. */
  newShape: Shape | null;
};

function clampToPicture(point: Point): Point {
  return {x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1)};
}

/** The selected shape takes the touch before the active tool does. */
export function startShapeDrag(
  {selectedShape, newShape}: DragTargets,
  touch: Point,
  projection: Projection,
): ShapeDrag | null {
  const origin = unprojectPoint(touch, projection);
  if (selectedShape) {
    const shape = selectedShape;
    const pointIndex = findHandleIndex(shape, touch, projection);
    const hasCenter = shape.type === 'circle' || shape.type === 'dial';
    if (pointIndex >= 0) {
      const kind = hasCenter && pointIndex === 0 ? 'move' : 'reshape';
      return {kind, shape, pointIndex, origin};
    }
    if (getOutlineDistance(shape, touch, projection) <= TOUCH_RADIUS) {
      return {kind: 'move', shape, pointIndex: 0, origin};
    }
  }
  return newShape && {kind: 'create', shape: newShape, pointIndex: 1, origin};
}

function snapToAxis(anchor: Point, end: Point, projection: Projection): Point {
  const width = Math.abs(end.x - anchor.x) * projection.width;
  const height = Math.abs(end.y - anchor.y) * projection.height;
  return {
    x: width <= height * MAX_SNAP_SLOPE ? anchor.x : end.x,
    y: height <= width * MAX_SNAP_SLOPE ? anchor.y : end.y,
  };
}

/** The end of a vertical ray as long as the dragged one: up, unless the vertex is at the top edge. */
function getVerticalRayEnd(vertex: Point, end: Point, projection: Projection) {
  const length = Math.hypot(
    ((end.x - vertex.x) * projection.width) / projection.height,
    end.y - vertex.y,
  );
  const direction = vertex.y < 0.1 ? 1 : -1;
  return clampToPicture({x: vertex.x, y: vertex.y + direction * length});
}

function movePoints(points: Point[], dx: number, dy: number): Point[] {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const x = clamp(dx, -Math.min(...xs), 1 - Math.max(...xs));
  const y = clamp(dy, -Math.min(...ys), 1 - Math.max(...ys));
  return points.map(point => clampToPicture({x: point.x + x, y: point.y + y}));
}

function dragPoints(drag: ShapeDrag, finger: Point, projection: Projection) {
  const {kind, shape, origin, pointIndex} = drag;
  const dx = finger.x - origin.x;
  const dy = finger.y - origin.y;
  if (kind === 'move') {
    return movePoints(shape.points, dx, dy);
  }
  if (kind === 'reshape') {
    return shape.points.map((point, index) =>
      index === pointIndex
        ? clampToPicture({x: point.x + dx, y: point.y + dy})
        : point,
    );
  }
  const start = clampToPicture(origin);
  const end = clampToPicture(finger);
  return shape.type === 'protractor'
    ? [start, end, getVerticalRayEnd(start, end, projection)]
    : [start, end];
}

/** The dragged shape with the finger at `touch`. Its points stay on the picture. */
export function applyShapeDrag(
  drag: ShapeDrag,
  touch: Point,
  projection: Projection,
): Shape {
  const finger = unprojectPoint(touch, projection);
  const points = dragPoints(drag, finger, projection);
  if (drag.shape.type !== 'line' || drag.kind === 'move') {
    return {...drag.shape, points};
  }
  const [start, end] = getControlPoints(points);
  return {
    ...drag.shape,
    points:
      drag.pointIndex === 0
        ? [snapToAxis(end, start, projection), end]
        : [start, snapToAxis(start, end, projection)],
  };
}

export function isLargeEnough(shape: Shape, projection: Projection): boolean {
  const [origin, first, second] = getControlPoints(
    projectPoints(shape.points, projection),
  );
  return (
    Math.min(getDistance(origin, first), getDistance(origin, second)) >=
    MIN_STROKE_LENGTH
  );
}
