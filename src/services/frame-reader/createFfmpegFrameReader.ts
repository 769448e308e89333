import type {RawPixelData} from 'react-native-nitro-image';

import {throwIfAborted} from 'features/media/mediaError';
import {type FfmpegContext, runFfmpeg} from 'services/ffmpeg/runFfmpeg';
import {createTemporaryPath} from 'services/file-store/paths';

import {listFrameIndexes, splitIntoChunks} from './frameIndexes';
import type {FrameBatch, FrameReader, FrameRequest} from './FrameReader';
import {buildSheetArguments, getSheetPath} from './sheetArguments';
import {splitSheet} from './splitSheet';

export type DecodeImage = (absolutePath: string) => Promise<RawPixelData>;

/** 8 MB of memory once decoded. */
const MAX_SHEET_PIXEL_COUNT = 2_000_000;
const MAX_SHEET_HEIGHT_PX = 16_000;
/** At most 96 MB of temporary files. */
const SHEETS_PER_RUN = 16;

/**
 * FFmpeg tiles frames into images, and a native image decoder returns their
 * pixels as an ArrayBuffer. Reading a raw file would pass every byte through a
 * base64 decoder in JavaScript.
 */
export function createFfmpegFrameReader(
  context: FfmpegContext,
  decodeImage: DecodeImage,
): FrameReader {
  const {fileStore} = context;

  async function readSheets(
    request: FrameRequest,
    sheets: number[][],
    onBatch: (batch: FrameBatch) => Promise<void>,
  ) {
    const {video, size, signal} = request;
    const frameIndexes = sheets.flat();
    const range = {
      startFrameIndex: frameIndexes[0],
      endFrameIndex: frameIndexes[frameIndexes.length - 1],
    };
    const pathPrefix = createTemporaryPath('sheet');
    const sheetPaths = sheets.map((_, index) =>
      getSheetPath(pathPrefix, index),
    );
    const args = buildSheetArguments(
      {...request, range},
      sheets[0].length,
      fileStore.getAbsolutePath(video.path),
      fileStore.getAbsolutePath(pathPrefix),
    );

    try {
      await runFfmpeg(context, args, {signal});
      for (const [index, path] of sheetPaths.entries()) {
        const sheet = await decodeImage(fileStore.getAbsolutePath(path));
        throwIfAborted(signal);
        await onBatch({
          frameIndexes: sheets[index],
          frames: splitSheet(sheet, size, sheets[index].length),
        });
      }
    } finally {
      await Promise.all(sheetPaths.map(fileStore.remove));
    }
  }

  return {
    async readFrames(request, onBatch) {
      const {width, height} = request.size;
      const frameIndexes = listFrameIndexes(request);
      const sheetHeightPx = Math.min(
        MAX_SHEET_PIXEL_COUNT / width,
        MAX_SHEET_HEIGHT_PX,
      );
      const framesPerSheet = Math.max(1, Math.floor(sheetHeightPx / height));
      const allSheets = splitIntoChunks(frameIndexes, framesPerSheet);

      let readFrameCount = 0;
      for (const sheets of splitIntoChunks(allSheets, SHEETS_PER_RUN)) {
        await readSheets(request, sheets, async batch => {
          await onBatch(batch);
          readFrameCount += batch.frames.length;
          request.onProgress?.(readFrameCount / frameIndexes.length);
        });
      }
    },
  };
}
