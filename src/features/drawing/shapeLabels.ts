import type {Point, Size} from 'features/geometry/types';
import {clamp} from 'features/viewport/projection';
import {
  formatAngle,
  getBearingDeg,
  getControlPoints,
  getDistance,
  getPointAtBearing,
  getSweepDeg,
  measureAngleDeg,
} from './geometry';
import {DIAL_HOUR_DEG} from './shapePaths';
import type {ShapeType} from './types';

export type ShapeLabel = {text: string; center: Point};

/** In points. Wide enough for "180.0°". */
export const ANGLE_LABEL_SIZE: Size = {width: 62, height: 28};
const ANGLE_LABEL_GAP = 12;
/** The dial radii, in points, from which four and twelve numerals fit. */
const MIN_QUARTER_HOURS_RADIUS = 40;
const MIN_ALL_HOURS_RADIUS = 80;

/**
 * Places the reading on the side of the vertex that the rays leave free, inside
 * `bounds`. Null if the shape has no angle or its vertex is outside `bounds`.
 */
export function getAngleLabel(
  type: ShapeType,
  points: readonly Point[],
  unitScale: number,
  bounds: Size,
): ShapeLabel | null {
  const angleDeg = measureAngleDeg(type, points);
  const [origin, first, second] = getControlPoints(points);
  const isInBounds =
    origin.x === clamp(origin.x, 0, bounds.width) &&
    origin.y === clamp(origin.y, 0, bounds.height);
  if (angleDeg === undefined || !isInBounds) {
    return null;
  }
  const bisectorDeg =
    getBearingDeg(origin, first) + getSweepDeg(origin, first, second) / 2;
  const direction = getPointAtBearing({x: 0, y: 0}, bisectorDeg + 180, 1);
  const halfWidth = (ANGLE_LABEL_SIZE.width / 2) * unitScale;
  const halfHeight = (ANGLE_LABEL_SIZE.height / 2) * unitScale;
  const gap = ANGLE_LABEL_GAP * unitScale;
  const x = origin.x + direction.x * (halfWidth + gap);
  const y = origin.y + direction.y * (halfHeight + gap);
  return {
    text: formatAngle(angleDeg),
    center: {
      x: clamp(x, halfWidth, bounds.width - halfWidth),
      y: clamp(y, halfHeight, bounds.height - halfHeight),
    },
  };
}

/** The clock numerals that fit on a dial. */
export function getHourLabels(
  points: readonly Point[],
  unitScale: number,
): ShapeLabel[] {
  const [center, tip] = getControlPoints(points);
  const radius = getDistance(center, tip);
  if (radius < MIN_QUARTER_HOURS_RADIUS * unitScale) {
    return [];
  }
  const hourStep = radius < MIN_ALL_HOURS_RADIUS * unitScale ? 3 : 1;
  const labelRadius = radius * 0.86 - 9 * unitScale;
  return Array.from({length: 12 / hourStep}, (_, index) => {
    const hour = (index + 1) * hourStep;
    return {
      text: String(hour),
      center: getPointAtBearing(center, hour * DIAL_HOUR_DEG, labelRadius),
    };
  });
}
