import type {Size} from 'features/geometry/types';

const REVIEW_MAX_SHORT_SIDE_PX = 1080;
export const THUMBNAIL_MAX_SIDE_PX = 480;

/** 8 Mbit/s for 1080p at 30 fps. */
const BITS_PER_PIXEL = 0.13;
const REFERENCE_FRAME_RATE = 30;
const MIN_BITRATE = 500_000;
const MAX_BITRATE = 60_000_000;

/** H.264 with 4:2:0 chroma needs even dimensions. */
function scaleToEvenSize({width, height}: Size, scale: number): Size {
  const toEven = (lengthPx: number) =>
    Math.max(2, 2 * Math.floor(Math.round(lengthPx * scale) / 2));
  return {width: toEven(width), height: toEven(height)};
}

export function getEncodedSize(size: Size): Size {
  return scaleToEvenSize(size, 1);
}

export function getReviewSize(size: Size): Size {
  const shortSidePx = Math.min(size.width, size.height);
  return scaleToEvenSize(
    size,
    Math.min(1, REVIEW_MAX_SHORT_SIDE_PX / shortSidePx),
  );
}

/** Never scales up. */
export function fitLongSide({width, height}: Size, maxSidePx = Infinity): Size {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Bits per second. Frames that are closer in time differ less, hence the square root. */
export function calculateBitrate(size: Size, frameRate: number): number {
  const bitrate =
    size.width *
    size.height *
    BITS_PER_PIXEL *
    Math.sqrt(frameRate * REFERENCE_FRAME_RATE);
  return Math.round(Math.min(MAX_BITRATE, Math.max(MIN_BITRATE, bitrate)));
}
