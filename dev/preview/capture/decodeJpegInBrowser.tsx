import {useLayoutEffect, useRef} from 'react';
import {extractGreenChannel} from 'services/jpeg-decoder/extractGreenChannel';
import type {
  ColorChannel,
  DecodedImage,
} from 'services/jpeg-decoder/JpegDecoder';

const canvasStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function BitmapView({bitmap}: {bitmap: ImageBitmap}) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    canvasRef.current?.getContext('2d')?.drawImage(bitmap, 0, 0);
  }, [bitmap]);
  return (
    <canvas
      ref={canvasRef}
      width={bitmap.width}
      height={bitmap.height}
      style={canvasStyle}
    />
  );
}

function readGreenChannel(bitmap: ImageBitmap): ColorChannel {
  const {width, height} = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error(`No 2d context for width=${width} height=${height}`);
  }
  context.drawImage(bitmap, 0, 0);
  const {buffer} = context.getImageData(0, 0, width, height).data;
  return extractGreenChannel({buffer, width, height, pixelFormat: 'RGBA'});
}

export async function decodeJpegInBrowser(
  jpeg: Uint8Array<ArrayBuffer>,
): Promise<DecodedImage> {
  const bitmap = await createImageBitmap(
    new Blob([jpeg], {type: 'image/jpeg'}),
  );
  let greenChannel: ColorChannel | undefined;
  return {
    size: {width: bitmap.width, height: bitmap.height},
    readGreenChannel: async () => (greenChannel ??= readGreenChannel(bitmap)),
    render: () => <BitmapView bitmap={bitmap} />,
  };
}
