import type {RawPixelData} from 'react-native-nitro-image';

import {throwIfAborted} from 'features/media/mediaError';
import {type FfmpegContext, runFfmpeg} from 'services/ffmpeg/runFfmpeg';
import {withTemporaryPath} from 'services/file-store/withTemporaryPath';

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

  const readSheets = (
    request: FrameRequest,
    sheets: number[][],
    onBatch: (batch: FrameBatch) => Promise<void>,
  ) =>
    withTemporaryPath(fileStore, 'sheets', async directoryPath => {
      const {video, size, signal} = request;
      const frameIndexes = sheets.flat();
      const range = {
        startFrameIndex: frameIndexes[0],
        endFrameIndex: frameIndexes[frameIndexes.length - 1],
      };
      const directory = fileStore.getAbsolutePath(directoryPath);
      await fileStore.makeDirectory(directoryPath);
      const args = buildSheetArguments(
        {...request, range},
        sheets[0].length,
        fileStore.getAbsolutePath(video.path),
        directory,
      );
      await runFfmpeg(context, args, {signal});

      for (const [index, sheetFrameIndexes] of sheets.entries()) {
        const sheet = await decodeImage(getSheetPath(directory, index));
        throwIfAborted(signal);
        await onBatch({
          frameIndexes: sheetFrameIndexes,
          frames: splitSheet(sheet, size, sheetFrameIndexes.length),
        });
      }
    });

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
