import type {Point, Size} from 'features/geometry/types';
import {
  clamp,
  projectPoint,
  unprojectPoint,
  type Projection,
} from './projection';
import {applyZoom, MAX_ZOOM_SCALE, type Zoom} from './zoom';

/** A zoom that holds for any stage size. `center` is the normalised picture point in the middle of the stage. */
export type Framing = {center: Point; scale: number};

/** The golfer, in normalised picture coordinates. */
export type Subject = {center: Point; height: number};

export const WHOLE_PICTURE: Framing = {center: {x: 0.5, y: 0.5}, scale: 1};

/** The room that a swing needs, in golfer heights. */
const SWING_SIZE: Size = {width: 1.5, height: 1.7};
/** A subject's center is near the chest. The middle of the swing is this far below, in golfer heights. */
const SWING_CENTER_OFFSET = 0.07;
/** The framing is tightened by up to this factor if that removes the letterbox. */
const MAX_FILL_RATIO = 1.25;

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

/** Fills the stage with the swing, whatever the golfer's size in the picture. */
export function frameSubject(
  subject: Subject,
  fitted: Projection,
  stageSize: Size,
): Framing {
  const subjectHeight = subject.height * fitted.height;
  const swingScale = Math.min(
    stageSize.width / (subjectHeight * SWING_SIZE.width),
    stageSize.height / (subjectHeight * SWING_SIZE.height),
  );
  const fillScale = Math.max(
    stageSize.width / fitted.width,
    stageSize.height / fitted.height,
  );
  const scale =
    fillScale <= swingScale * MAX_FILL_RATIO
      ? Math.max(fillScale, swingScale)
      : swingScale;
  const y = subject.center.y + subject.height * SWING_CENTER_OFFSET;
  return {
    center: {x: subject.center.x, y},
    scale: clamp(scale, 1, MAX_ZOOM_SCALE),
  };
}
