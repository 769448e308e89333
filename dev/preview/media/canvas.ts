import type {Size} from 'features/geometry/types';

const JPEG_QUALITY = 0.92;

export function createContext(size: Size): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error(`no 2D context for a ${size.width}x${size.height} canvas`);
  }
  return context;
}

export function drawStretched(
  context: OffscreenCanvasRenderingContext2D,
  image: CanvasImageSource,
): void {
  context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
}

export function encodeJpeg(
  context: OffscreenCanvasRenderingContext2D,
): Promise<Blob> {
  return context.canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
}
