'worklet';

import type {Point, Size} from 'features/geometry/types';

/** The rectangle that the picture covers on a stage, in the stage's coordinates. */
export type Projection = Point & Size & {isMirrored: boolean};

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** The largest centered rectangle on the stage that shows the whole picture. */
export function fitPicture(
  pictureSize: Size,
  stageSize: Size,
  isMirrored: boolean,
): Projection {
  const scale = Math.min(
    stageSize.width / pictureSize.width,
    stageSize.height / pictureSize.height,
  );
  const width = pictureSize.width * scale;
  const height = pictureSize.height * scale;
  const x = (stageSize.width - width) / 2;
  const y = (stageSize.height - height) / 2;
  return {x, y, width, height, isMirrored};
}

/** From normalised picture coordinates to stage coordinates. */
export function projectPoint(point: Point, projection: Projection): Point {
  const x = projection.isMirrored ? 1 - point.x : point.x;
  return {
    x: projection.x + x * projection.width,
    y: projection.y + point.y * projection.height,
  };
}

export function projectPoints(
  points: readonly Point[],
  projection: Projection,
): Point[] {
  return points.map(point => projectPoint(point, projection));
}

/** The inverse of `projectPoint`. A point beside the picture falls outside 0..1. */
export function unprojectPoint(point: Point, projection: Projection): Point {
  const x = (point.x - projection.x) / projection.width;
  return {
    x: projection.isMirrored ? 1 - x : x,
    y: (point.y - projection.y) / projection.height,
  };
}
