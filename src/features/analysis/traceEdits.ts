import {getDistance} from 'features/drawing/geometry';
import {clampPoint, scalePoint} from 'features/geometry/points';
import type {Point, Size} from 'features/geometry/types';

import {isConfident} from './traceLine';
import type {TimedPoint, Trace, TracePoint} from './videoAnalysis';

/** Points this far along the line from a dragged one stay put; a share of the picture. */
const DRAG_FALLOFF = 0.12;

/** Replaces any marker on the same frame. */
export function addMarker(
  markers: TimedPoint[],
  marker: TimedPoint,
): TimedPoint[] {
  return [
    ...markers.filter(other => other.frameIndex !== marker.frameIndex),
    marker,
  ].sort((a, b) => a.frameIndex - b.frameIndex);
}

/** `maxDistance` is in the units of `size`. */
export function findNearestPoint(
  points: TracePoint[],
  position: Point,
  size: Size,
  maxDistance: number,
): TracePoint | undefined {
  const distances = points.map(point =>
    getDistance(scalePoint(point, size), scalePoint(position, size)),
  );
  const leastDistance = Math.min(maxDistance, ...distances);
  return points[distances.indexOf(leastDistance)];
}

/** For each point, the share of a drag that it follows. It ends at a break or a marker. */
function calculateDragShares(
  {points, markers}: Trace,
  draggedIndex: number,
): number[] {
  const shares = points.map((_, index): number =>
    index === draggedIndex ? 1 : 0,
  );
  const canFollow = (point: TracePoint | undefined): boolean =>
    point !== undefined &&
    isConfident(point) &&
    markers.every(marker => marker.frameIndex !== point.frameIndex);
  for (const direction of [-1, 1]) {
    let pathLength = 0;
    for (
      let index = draggedIndex + direction;
      canFollow(points[index]);
      index += direction
    ) {
      pathLength += getDistance(points[index], points[index - direction]);
      shares[index] =
        (1 + Math.cos(Math.PI * Math.min(pathLength / DRAG_FALLOFF, 1))) / 2;
    }
  }
  return shares;
}

/** Drags one point and bends the line around it. The point becomes a marker. */
export function moveTracePoint(
  trace: Trace,
  frameIndex: number,
  position: Point,
): Trace {
  const draggedIndex = trace.points.findIndex(
    point => point.frameIndex === frameIndex,
  );
  const dragged: TracePoint | undefined = trace.points[draggedIndex];
  if (!dragged) {
    return trace;
  }
  const marker = {
    ...clampPoint(position),
    frameIndex,
    timestampMs: dragged.timestampMs,
  };
  const shares = calculateDragShares(trace, draggedIndex);
  const points = trace.points.map((point, index) =>
    index === draggedIndex
      ? {...marker, confidence: 1}
      : {
          ...point,
          ...clampPoint({
            x: point.x + shares[index] * (marker.x - dragged.x),
            y: point.y + shares[index] * (marker.y - dragged.y),
          }),
        },
  );
  return {markers: addMarker(trace.markers, marker), points};
}
