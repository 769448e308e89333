import type {ReactElement} from 'react';

import type {CameraLumaPlane} from 'features/ball-detection/types';
import type {Size} from 'features/geometry/types';

/** One colour channel inside interleaved pixels. */
export type ColorChannel = Pick<
  CameraLumaPlane,
  'pixels' | 'bytesPerRow' | 'bytesPerPixel'
>;

export interface DecodedImage {
  size: Size;
  /** Green stands in for luma, which would need a pass over every pixel. */
  readGreenChannel(): Promise<ColorChannel>;
  /** An element that fills its parent, cropping the image if the shapes differ. */
  render(): ReactElement;
}

export type DecodeJpeg = (
  jpeg: Uint8Array<ArrayBuffer>,
) => Promise<DecodedImage>;

export type ImageListener = (
  image: DecodedImage,
  receivedAtMs: number,
) => Promise<void>;
