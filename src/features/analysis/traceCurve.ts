import {getDistance} from 'features/drawing/geometry';
import {interpolatePoint, scalePoint} from 'features/geometry/points';
import type {Point, Size} from 'features/geometry/types';

import type {TracePoint} from './videoAnalysis';

type Knot = Point & {frameIndex: number};

/** A smooth curve in the units of a picture size. */
export type TraceCurve = {start: Knot; pieces: CurvePiece[]};

/** A cubic Bézier curve from the end of the previous piece. */
type CurvePiece = {firstControl: Point; secondControl: Point; end: Knot};

/** Distances as a share of the picture's longer side. */
const MIN_KNOT_SPACING = 0.028;
const MAX_SMOOTHING_DISTANCE = 0.004;

/** Drops points that are too close together to show anything but jitter. */
function selectKnots(points: Knot[], minSpacing: number): Knot[] {
  const last = points[points.length - 1];
  const knots = [points[0]];
  for (const point of points) {
    if (
      getDistance(point, knots[knots.length - 1]) >= minSpacing &&
      getDistance(point, last) >= minSpacing / 2
    ) {
      knots.push(point);
    }
  }
  return points.length > 1 ? [...knots, last] : knots;
}

/** Moves each knot towards the line through its neighbours, by at most `maxDistance`. */
function smoothKnots(knots: Knot[], maxDistance: number): Knot[] {
  return knots.map((knot, index) => {
    if (index === 0 || index === knots.length - 1) {
      return knot;
    }
    const before = getDistance(knots[index - 1], knot);
    const after = getDistance(knot, knots[index + 1]);
    const target = interpolatePoint(
      knots[index - 1],
      knots[index + 1],
      before / (before + after),
    );
    const fraction = Math.min(0.5, maxDistance / getDistance(knot, target));
    return {...knot, ...interpolatePoint(knot, target, fraction)};
  });
}

/** The control point on the way from `knot` to `next`, along the mean of both chords. */
function findControlPoint(
  previous: Point | undefined,
  knot: Point,
  next: Point,
): Point {
  if (!previous) {
    return interpolatePoint(knot, next, 1 / 3);
  }
  const length = getDistance(knot, next);
  const ratio = length / getDistance(previous, knot);
  return {
    x: knot.x + (next.x - knot.x + ratio * (knot.x - previous.x)) / 6,
    y: knot.y + (next.y - knot.y + ratio * (knot.y - previous.y)) / 6,
  };
}

/** `points` must not be empty. */
export function createTraceCurve(points: TracePoint[], size: Size): TraceCurve {
  const longerSide = Math.max(size.width, size.height);
  const scaled = points.map(point => ({
    ...scalePoint(point, size),
    frameIndex: point.frameIndex,
  }));
  const knots = smoothKnots(
    selectKnots(scaled, MIN_KNOT_SPACING * longerSide),
    MAX_SMOOTHING_DISTANCE * longerSide,
  );
  return {
    start: knots[0],
    pieces: knots.slice(1).map((end, index) => ({
      firstControl: findControlPoint(knots[index - 1], knots[index], end),
      secondControl: findControlPoint(knots[index + 2], end, knots[index]),
      end,
    })),
  };
}

/** The first `fraction` of a piece (de Casteljau). */
function cutPiece(start: Point, piece: CurvePiece, fraction: number): Point[] {
  const first = interpolatePoint(start, piece.firstControl, fraction);
  const middle = interpolatePoint(
    piece.firstControl,
    piece.secondControl,
    fraction,
  );
  const last = interpolatePoint(piece.secondControl, piece.end, fraction);
  const second = interpolatePoint(first, middle, fraction);
  return [
    first,
    second,
    interpolatePoint(
      second,
      interpolatePoint(middle, last, fraction),
      fraction,
    ),
  ];
}

export function formatPoints(points: Point[]): string {
  return points.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** SVG path data for the curve as far as `frameIndex`; empty before it starts. */
export function formatCurve(
  {start, pieces}: TraceCurve,
  frameIndex: number,
): string {
  const commands: string[] = [];
  let from = start;
  for (const piece of pieces) {
    if (frameIndex <= from.frameIndex) {
      break;
    }
    const fraction =
      (frameIndex - from.frameIndex) / (piece.end.frameIndex - from.frameIndex);
    commands.push(
      `C${formatPoints(cutPiece(from, piece, Math.min(fraction, 1)))}`,
    );
    from = piece.end;
  }
  return commands.length > 0
    ? `M${formatPoints([start])}${commands.join('')}`
    : '';
}
