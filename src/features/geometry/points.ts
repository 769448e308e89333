'worklet';

import type {Point, Size} from './types';

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return {
    x: from.x + fraction * (to.x - from.x),
    y: from.y + fraction * (to.y - from.y),
  };
}

/** From 0 to 1 in a picture to the units of `size`. */
export function scalePoint({x, y}: Point, {width, height}: Size): Point {
  return {x: x * width, y: y * height};
}

/** Keeps a normalised point inside the picture. */
export function clampPoint({x, y}: Point): Point {
  return {x: Math.min(Math.max(x, 0), 1), y: Math.min(Math.max(y, 0), 1)};
}
