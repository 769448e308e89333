'worklet';

import type {Point} from 'features/geometry/types';
import {
  clamp,
  projectPoints,
  type Projection,
} from 'features/viewport/projection';
import {getControlPoints, getDistance} from './geometry';
import type {Shape} from './types';

/** Half of a 44-point touch target. */
export const TOUCH_RADIUS = 22;

function getSegmentDistance(touch: Point, start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const dotProduct = (touch.x - start.x) * dx + (touch.y - start.y) * dy;
  const fraction = clamp(dotProduct / (dx * dx + dy * dy || 1), 0, 1);
  return getDistance(touch, {
    x: start.x + fraction * dx,
    y: start.y + fraction * dy,
  });
}

/** The distance from `touch` to the nearest stroke of `shape`, in stage coordinates. */
export function getOutlineDistance(
  shape: Shape,
  touch: Point,
  projection: Projection,
): number {
  const [origin, first, second] = getControlPoints(
    projectPoints(shape.points, projection),
  );
  const segmentDistance = getSegmentDistance(touch, origin, first);
  const ringDistance = Math.abs(
    getDistance(origin, touch) - getDistance(origin, first),
  );
  switch (shape.type) {
    case 'line':
      return segmentDistance;
    case 'circle':
      return ringDistance;
    case 'dial':
      return Math.min(ringDistance, segmentDistance);
    case 'protractor':
      return Math.min(
        segmentDistance,
        getSegmentDistance(touch, origin, second),
      );
    case 'rect':
      return Math.min(
        ...[
          {x: origin.x, y: first.y},
          {x: first.x, y: origin.y},
        ].flatMap(corner => [
          getSegmentDistance(touch, corner, origin),
          getSegmentDistance(touch, corner, first),
        ]),
      );
  }
}

/** The index of the smallest distance within reach, or -1. A tie picks the later index. */
function findNearestIndex(distances: number[]): number {
  const minDistance = Math.min(...distances);
  return minDistance <= TOUCH_RADIUS ? distances.lastIndexOf(minDistance) : -1;
}

export function findShapeAt(
  shapes: readonly Shape[],
  touch: Point,
  projection: Projection,
): Shape | undefined {
  return shapes[
    findNearestIndex(
      shapes.map(shape => getOutlineDistance(shape, touch, projection)),
    )
  ];
}

/** The index of the point of `shape` under `touch`, or -1. */
export function findHandleIndex(
  shape: Shape,
  touch: Point,
  projection: Projection,
): number {
  return findNearestIndex(
    projectPoints(shape.points, projection).map(point =>
      getDistance(point, touch),
    ),
  );
}
