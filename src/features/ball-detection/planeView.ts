'worklet';

import type {LumaFrame} from 'features/luma/types';

import type {CameraLumaPlane} from './types';

/**
 * Reads a buffer as the upright picture without copying it: the pixel (x, y)
 * is at `origin + x * stepX + y * stepY`.
 */
export type PlaneView = {
  pixels: Uint8Array;
  width: number;
  height: number;
  origin: number;
  stepX: number;
  stepY: number;
};

export function createPlaneView(
  plane: Omit<CameraLumaPlane, 'timestamp'>,
): PlaneView {
  const {pixels, orientation, bytesPerRow} = plane;
  const bytesPerPixel = plane.bytesPerPixel ?? 1;
  const isSideways = orientation === 'left' || orientation === 'right';
  const width = isSideways ? plane.height : plane.width;
  const height = isSideways ? plane.width : plane.height;
  const isXReversed =
    (orientation === 'left' || orientation === 'down') !== plane.isMirrored;
  const isYReversed = orientation === 'right' || orientation === 'down';
  const strideX = isSideways ? bytesPerRow : bytesPerPixel;
  const strideY = isSideways ? bytesPerPixel : bytesPerRow;
  return {
    pixels,
    width,
    height,
    origin:
      (isXReversed ? (width - 1) * strideX : 0) +
      (isYReversed ? (height - 1) * strideY : 0),
    stepX: isXReversed ? -strideX : strideX,
    stepY: isYReversed ? -strideY : strideY,
  };
}

export function createFrameView({pixels, width, height}: LumaFrame): PlaneView {
  return {pixels, width, height, origin: 0, stepX: 1, stepY: width};
}
