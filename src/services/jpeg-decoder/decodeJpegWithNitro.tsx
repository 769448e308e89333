import {StyleSheet} from 'react-native';
import {Images, NitroImage} from 'react-native-nitro-image';

import {extractGreenChannel} from './extractGreenChannel';
import type {DecodedImage} from './JpegDecoder';

export async function decodeJpegWithNitro(
  jpeg: Uint8Array<ArrayBuffer>,
): Promise<DecodedImage> {
  const image = await Images.loadFromEncodedImageDataAsync({
    buffer: jpeg.buffer,
    imageFormat: 'jpg',
    // Both platforms read the size from the JPEG and ignore these.
    width: 0,
    height: 0,
  });
  return {
    size: {width: image.width, height: image.height},
    readGreenChannel: async () =>
      extractGreenChannel(await image.toRawPixelDataAsync()),
    render: () => (
      <NitroImage
        image={image}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
    ),
  };
}
