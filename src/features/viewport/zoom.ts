'worklet';

import type {Point, Size} from 'features/geometry/types';
import {clamp, type Projection} from './projection';

/** Maps a stage point `p` to `p * scale + (x, y)`. */
export type Zoom = {scale: number; x: number; y: number};

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};
export const MAX_ZOOM_SCALE = 8;

export function applyZoom(projection: Projection, zoom: Zoom): Projection {
  return {
    x: projection.x * zoom.scale + zoom.x,
    y: projection.y * zoom.scale + zoom.y,
    width: projection.width * zoom.scale,
    height: projection.height * zoom.scale,
    isMirrored: projection.isMirrored,
  };
}

export function invertZoom(zoom: Zoom): Zoom {
  return {
    scale: 1 / zoom.scale,
    x: -zoom.x / zoom.scale,
    y: -zoom.y / zoom.scale,
  };
}

/** Multiplies the scale by `factor`, within its limits, and keeps `focus` fixed. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  minScale = 1,
): Zoom {
  const scale = clamp(zoom.scale * factor, minScale, MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * ratio,
    y: focus.y - (focus.y - zoom.y) * ratio,
  };
}

export function translateZoom(zoom: Zoom, dx: number, dy: number): Zoom {
  return {scale: zoom.scale, x: zoom.x + dx, y: zoom.y + dy};
}

function constrainStart(start: number, length: number, stageLength: number) {
  return length <= stageLength
    ? (stageLength - length) / 2
    : clamp(start, stageLength - length, 0);
}

/** On each axis, the picture either covers the stage or is centered on it. */
export function constrainZoom(
  zoom: Zoom,
  fitted: Projection,
  stageSize: Size,
): Zoom {
  const {x, y, width, height} = applyZoom(fitted, zoom);
  return translateZoom(
    zoom,
    constrainStart(x, width, stageSize.width) - x,
    constrainStart(y, height, stageSize.height) - y,
  );
}

/** Lets the picture move freely while it still covers the center of the stage. */
export function constrainFreeZoom(
  zoom: Zoom,
  fitted: Projection,
  stageSize: Size,
): Zoom {
  const {x, y, width, height} = applyZoom(fitted, zoom);
  return translateZoom(
    zoom,
    clamp(x, stageSize.width / 2 - width, stageSize.width / 2) - x,
    clamp(y, stageSize.height / 2 - height, stageSize.height / 2) - y,
  );
}

export function isSameZoom(first: Zoom, second: Zoom): boolean {
  return (
    Math.abs(first.scale - second.scale) < 0.001 &&
    Math.hypot(first.x - second.x, first.y - second.y) < 0.5
  );
}

/** The React Native transform of `zoom` for a view of `size`, whose origin is its center. */
export function getZoomTransform(
  zoom: Zoom,
  size: Size,
): [{translateX: number}, {translateY: number}, {scale: number}] {
  return [
    {translateX: zoom.x + ((zoom.scale - 1) * size.width) / 2},
    {translateY: zoom.y + ((zoom.scale - 1) * size.height) / 2},
    {scale: zoom.scale},
  ];
}
