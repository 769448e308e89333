import type {Size} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';
import {listFrameIndexes} from 'services/frame-reader/frameIndexes';
import type {
  CropRegion,
  FrameBatch,
  FrameReader,
} from 'services/frame-reader/FrameReader';

import type {BlobFileStore} from '../../fakes/media/blobFileStore';
import {createContext, drawStretched} from './canvas';
import {decodeFrames} from './decodeFrames';

const FRAMES_PER_BATCH = 32;

function toCropRectangle(crop: CropRegion, {width, height}: Size) {
  return {
    left: Math.round(crop.x * width),
    top: Math.round(crop.y * height),
    width: Math.round(crop.width * width),
    height: Math.round(crop.height * height),
  };
}

function toLumaFrame({data, width, height}: ImageData): LumaFrame {
  const pixels = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < pixels.length; index++, offset += 4) {
    // BT.709 weights, in 256ths.
    pixels[index] =
      (54 * data[offset] + 183 * data[offset + 1] + 19 * data[offset + 2]) >> 8;
  }
  return {width, height, pixels};
}

export function createBrowserFrameReader(
  fileStore: BlobFileStore,
): FrameReader {
  return {
    async readFrames(request, onBatch) {
      const {video, size, crop} = request;
      const frameIndexes = listFrameIndexes(request);
      const canvasOptions = {
        ...size,
        crop: crop && toCropRectangle(crop, video.size),
      };
      const context = createContext(size);
      let batch: FrameBatch = {frameIndexes: [], frames: []};

      await decodeFrames(
        fileStore,
        {...request, frameIndexes, canvasOptions},
        async (canvas, frameIndex) => {
          drawStretched(context, canvas);
          const image = context.getImageData(0, 0, size.width, size.height);
          batch.frameIndexes.push(frameIndex);
          batch.frames.push(toLumaFrame(image));
          const isLastFrame = frameIndex === frameIndexes.at(-1);
          if (isLastFrame || batch.frames.length === FRAMES_PER_BATCH) {
            await onBatch(batch);
            batch = {frameIndexes: [], frames: []};
          }
        },
      );
    },
  };
}
