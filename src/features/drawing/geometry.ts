'worklet';

import type {Point, Size} from 'features/geometry/types';
import type {Shape, ShapeType} from './types';

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Always three points: a shape with fewer repeats its last one. */
export function getControlPoints(
  points: readonly Point[],
): [Point, Point, Point] {
  const first = points[0] ?? {x: 0, y: 0};
  const second = points[1] ?? first;
  return [first, second, points[2] ?? second];
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** -180..180, clockwise from straight up. */
export function getBearingDeg(from: Point, to: Point): number {
  return Math.atan2(to.x - from.x, from.y - to.y) * DEGREES_PER_RADIAN;
}

export function getPointAtBearing(
  from: Point,
  bearingDeg: number,
  distance: number,
): Point {
  const bearing = bearingDeg / DEGREES_PER_RADIAN;
  return {
    x: from.x + Math.sin(bearing) * distance,
    y: from.y - Math.cos(bearing) * distance,
  };
}

/** The shorter rotation from the first ray to the second: -180..180, clockwise. */
export function getSweepDeg(
  vertex: Point,
  first: Point,
  second: Point,
): number {
  const sweepDeg = getBearingDeg(vertex, second) - getBearingDeg(vertex, first);
  return ((sweepDeg + 540) % 360) - 180;
}

/** `points` must have the same scale on both axes. Undefined if `type` has no angle. */
export function measureAngleDeg(
  type: ShapeType,
  points: readonly Point[],
): number | undefined {
  const [origin, first, second] = getControlPoints(points);
  if (type === 'protractor') {
    return Math.abs(getSweepDeg(origin, first, second));
  }
  return type === 'dial' ? getBearingDeg(origin, first) : undefined;
}

/** Sets `angleDeg`, measured in pixels: normalised coordinates distort angles. */
export function measureShape(shape: Shape, pictureSize: Size): Shape {
  const angleDeg = measureAngleDeg(
    shape.type,
    shape.points.map(point => ({
      x: point.x * pictureSize.width,
      y: point.y * pictureSize.height,
    })),
  );
  return angleDeg === undefined ? shape : {...shape, angleDeg};
}

export function formatAngle(angleDeg: number): string {
  return `${Math.abs(angleDeg).toFixed(1)}°`;
}
