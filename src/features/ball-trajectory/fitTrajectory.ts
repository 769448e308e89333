import {interpolatePoint, scalePoint} from 'features/geometry/points';
import type {Point, Size} from 'features/geometry/types';

import type {Ball, Trajectory} from './types';

const SEGMENT_COUNT = 32;
/** Below this sine of the launch direction, the ball crosses the picture. */
const MIN_RECEDING_SINE = 0.6;
/** A landing point's height over the ball, as a share of the flight's rise. */
const RECEDING_LANDING_SHARE = 0.7;
/** How far the curve first continues straight, as a share of the flight. */
const CONTROL_DISTANCE_SHARE = 0.5;
/** Keeps the landing point's handle inside the picture. */
const PICTURE_MARGIN = 0.04;

function clampToPicture({x, y}: Point): Point {
  const clamp = (value: number): number =>
    Math.max(PICTURE_MARGIN, Math.min(value, 1 - PICTURE_MARGIN));
  return {x: clamp(x), y: clamp(y)};
}

function measureDistancePx(from: Point, to: Point, pictureSize: Size): number {
  const offset = scalePoint({x: to.x - from.x, y: to.y - from.y}, pictureSize);
  return Math.hypot(offset.x, offset.y);
}

/**
 * A ball that flies away from the camera falls back towards the horizon. One
 * that crosses the picture lands outside it, so its curve ends at the edge.
 */
function estimateLandingPoint(
  rest: Point,
  last: Point,
  pictureSize: Size,
): Point {
  const risePx = (rest.y - last.y) * pictureSize.height;
  if (
    risePx >=
    MIN_RECEDING_SINE * measureDistancePx(rest, last, pictureSize)
  ) {
    return clampToPicture({
      x: interpolatePoint(rest, last, 1 + CONTROL_DISTANCE_SHARE / 2).x,
      y: interpolatePoint(rest, last, RECEDING_LANDING_SHARE).y,
    });
  }
  const edgeX = last.x > rest.x ? 1 : 0;
  return clampToPicture(
    interpolatePoint(rest, last, (edgeX - rest.x) / (last.x - rest.x)),
  );
}

/** Where the curve's tangents meet; on the launch line if a flight was seen. */
function findControlPoint(
  rest: Point,
  last: Point,
  landing: Point,
  pictureSize: Size,
): Point {
  const flownPx = measureDistancePx(rest, last, pictureSize);
  const remainingPx = measureDistancePx(last, landing, pictureSize);
  if (flownPx === 0) {
    return {
      x: (rest.x + landing.x) / 2,
      y:
        Math.min(rest.y, landing.y) -
        (CONTROL_DISTANCE_SHARE * remainingPx) / pictureSize.height,
    };
  }
  return interpolatePoint(
    rest,
    last,
    1 + (CONTROL_DISTANCE_SHARE * remainingPx) / flownPx,
  );
}

/**
 * Extends the detected flight with a parabola that leaves it without a kink and
 * ends at the landing point. Returns null with no flight and no landing point.
 */
export function fitTrajectory(
  ball: Pick<Ball, 'x' | 'y' | 'flightPoints'>,
  pictureSize: Size,
  correctedLandingPoint: Point | null,
): Trajectory | null {
  const detectedPoints = [ball, ...ball.flightPoints].map(({x, y}) => ({x, y}));
  const [rest] = detectedPoints;
  const last = detectedPoints[detectedPoints.length - 1];
  const hasFlight = last.x !== rest.x || last.y !== rest.y;
  const landingPoint =
    correctedLandingPoint ??
    (hasFlight ? estimateLandingPoint(rest, last, pictureSize) : null);
  if (!landingPoint) {
    return null;
  }
  const control = findControlPoint(rest, last, landingPoint, pictureSize);
  const fittedPoints = Array.from({length: SEGMENT_COUNT + 1}, (_, index) => {
    const fraction = index / SEGMENT_COUNT;
    return interpolatePoint(
      interpolatePoint(last, control, fraction),
      interpolatePoint(control, landingPoint, fraction),
      fraction,
    );
  });
  return {detectedPoints, fittedPoints, landingPoint};
}
