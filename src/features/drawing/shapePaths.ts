'worklet';

import type {Point} from 'features/geometry/types';
import {
  getBearingDeg,
  getControlPoints,
  getDistance,
  getPointAtBearing,
  getSweepDeg,
} from './geometry';
import type {ShapeType} from './types';

/** SVG path data. Paths of several shapes can be concatenated. */
export type ShapePaths = {
  outline: string;
  /** Thinner strokes: a protractor's arc and a dial's ticks. */
  detail: string;
  /** Filled circles on the points that define a measurement. */
  dots: string;
};

const ARC_RADIUS = 26;
const DOT_RADIUS = 4;
const DIAL_TICK_INTERVAL_DEG = 10;
export const DIAL_HOUR_DEG = 30;

function formatPoint(point: Point): string {
  return `${Math.round(point.x * 100) / 100} ${Math.round(point.y * 100) / 100}`;
}

function buildSegment(start: Point, end: Point): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

function buildCircle(center: Point, radius: number): string {
  const left = formatPoint({x: center.x - radius, y: center.y});
  const right = formatPoint({x: center.x + radius, y: center.y});
  // An arc whose radii are too small is scaled up to an exact half circle.
  return `M${left}A1 1 0 0 0 ${right}A1 1 0 0 0 ${left}Z`;
}

export function buildDots(points: readonly Point[], radius: number): string {
  return points.map(point => buildCircle(point, radius)).join('');
}

function buildArc(vertex: Point, first: Point, second: Point, max: number) {
  const radius = Math.min(
    max,
    getDistance(vertex, first) / 2,
    getDistance(vertex, second) / 2,
  );
  const [start, end] = [first, second].map(rayEnd =>
    formatPoint(
      getPointAtBearing(vertex, getBearingDeg(vertex, rayEnd), radius),
    ),
  );
  const sweepFlag = getSweepDeg(vertex, first, second) > 0 ? 1 : 0;
  return `M${start}A${formatPoint({x: radius, y: radius})} 0 0 ${sweepFlag} ${end}`;
}

function buildDialTicks(center: Point, radius: number): string {
  let path = '';
  for (let deg = 0; deg < 360; deg += DIAL_TICK_INTERVAL_DEG) {
    const innerRadius = radius * (deg % DIAL_HOUR_DEG === 0 ? 0.86 : 0.93);
    path += buildSegment(
      getPointAtBearing(center, deg, radius),
      getPointAtBearing(center, deg, innerRadius),
    );
  }
  return path;
}

/** `points` are projected. `unitScale` multiplies the sizes that are fixed in points. */
export function buildShapePaths(
  type: ShapeType,
  points: readonly Point[],
  unitScale: number,
): ShapePaths {
  const [origin, first, second] = getControlPoints(points);
  const radius = getDistance(origin, first);
  switch (type) {
    case 'line':
      return {outline: buildSegment(origin, first), detail: '', dots: ''};
    case 'circle':
      return {outline: buildCircle(origin, radius), detail: '', dots: ''};
    case 'rect': {
      const corners = [
        origin,
        {x: first.x, y: origin.y},
        first,
        {x: origin.x, y: first.y},
      ];
      const outline = `M${corners.map(formatPoint).join('L')}Z`;
      return {outline, detail: '', dots: ''};
    }
    case 'protractor':
      return {
        outline: buildSegment(origin, first) + buildSegment(origin, second),
        detail: buildArc(origin, first, second, ARC_RADIUS * unitScale),
        dots: buildDots(points, DOT_RADIUS * unitScale),
      };
    case 'dial':
      return {
        outline: buildCircle(origin, radius) + buildSegment(origin, first),
        detail: buildDialTicks(origin, radius),
        dots: buildDots(points, DOT_RADIUS * unitScale),
      };
  }
}
