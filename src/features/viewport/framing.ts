import type {Point, Size} from 'features/geometry/types';
import {projectPoint, unprojectPoint, type Projection} from './projection';
import {applyZoom, type Zoom} from './zoom';

/** A zoom that holds for any stage size. `center` is the normalised picture point in the middle of the stage. */
export type Framing = {center: Point; scale: number};

export const WHOLE_PICTURE: Framing = {center: {x: 0.5, y: 0.5}, scale: 1};

export function convertFramingToZoom(
  {center, scale}: Framing,
  fitted: Projection,
  stageSize: Size,
): Zoom {
  const {x, y} = projectPoint(center, fitted);
  return {
    scale,
    x: stageSize.width / 2 - x * scale,
    y: stageSize.height / 2 - y * scale,
  };
}

export function convertZoomToFraming(
  zoom: Zoom,
  fitted: Projection,
  stageSize: Size,
): Framing {
  const stageCenter = {x: stageSize.width / 2, y: stageSize.height / 2};
  return {
    center: unprojectPoint(stageCenter, applyZoom(fitted, zoom)),
    scale: zoom.scale,
  };
}
