import type {Point, Size} from 'features/geometry/types';

import type {Crop} from './frameSource';

/** A part of the picture and the size at which it is decoded. */
export type Viewport = {crop: Crop; size: Size};

/** In pixels of the picture; it may reach beyond the picture. */
export type Bounds = {left: number; top: number; right: number; bottom: number};

const MIN_SIDE_PX = 8;

/** Even offsets and lengths survive cropping of chroma-subsampled video. */
function clampSpan(start: number, end: number, limit: number): number[] {
  const roundToEven = (value: number): number => 2 * Math.round(value / 2);
  const evenLimit = limit - (limit % 2);
  const first = Math.max(0, Math.min(roundToEven(start), evenLimit - 2));
  const last = Math.max(first + 2, Math.min(roundToEven(end), evenLimit));
  return [first, last - first];
}

/** `scale` is the number of decoded pixels per picture pixel. */
export function createViewport(
  bounds: Bounds,
  pictureSize: Size,
  scale: number,
): Viewport {
  const [x, width] = clampSpan(bounds.left, bounds.right, pictureSize.width);
  const [y, height] = clampSpan(bounds.top, bounds.bottom, pictureSize.height);
  return {
    crop: {
      x: x / pictureSize.width,
      y: y / pictureSize.height,
      width: width / pictureSize.width,
      height: height / pictureSize.height,
    },
    size: {
      width: Math.max(MIN_SIDE_PX, Math.round(width * scale)),
      height: Math.max(MIN_SIDE_PX, Math.round(height * scale)),
    },
  };
}

/** The whole picture, scaled to about `pixelCount` pixels. */
export function createFullViewport(
  pictureSize: Size,
  pixelCount: number,
): Viewport {
  const {width, height} = pictureSize;
  return createViewport(
    {left: 0, top: 0, right: width, bottom: height},
    pictureSize,
    Math.sqrt(pixelCount / (width * height)),
  );
}

/** From pixels of a decoded frame to 0 to 1 in the picture. */
export function toPicturePoint(point: Point, {crop, size}: Viewport): Point {
  return {
    x: crop.x + (point.x / size.width) * crop.width,
    y: crop.y + (point.y / size.height) * crop.height,
  };
}

/** From 0 to 1 in the picture to pixels of a decoded frame. */
export function toFramePoint(point: Point, {crop, size}: Viewport): Point {
  return {
    x: ((point.x - crop.x) / crop.width) * size.width,
    y: ((point.y - crop.y) / crop.height) * size.height,
  };
}
