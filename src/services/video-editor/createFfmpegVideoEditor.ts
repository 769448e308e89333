import {getMediaErrorCode} from 'features/media/mediaError';
import {
  fitLongSide,
  getReviewSize,
  THUMBNAIL_MAX_SIDE_PX,
} from 'features/media/outputFormat';
import type {VideoFile} from 'features/media/videoFile';
import {
  countRangeFrames,
  getFrameCount,
  getFullRange,
} from 'features/timeline/frameTable';
import type {VideoEncoder} from 'services/ffmpeg/Ffmpeg';
import {type FfmpegContext, runFfmpeg} from 'services/ffmpeg/runFfmpeg';
import {createTemporaryPath} from 'services/file-store/paths';
import {withTemporaryPath} from 'services/file-store/withTemporaryPath';

import {
  buildCopyArguments,
  buildEncodeArguments,
  buildStillArguments,
  type PictureEdit,
} from './editArguments';
import {buildOverlayScript, TRANSPARENT_PNG_BASE64} from './overlayTimeline';
import type {EditRequest, StillRequest, VideoEditor} from './VideoEditor';

/** `encoders` are tried in order, because some phones' hardware encoders fail to start. */
export function createFfmpegVideoEditor(
  context: FfmpegContext,
  encoders: readonly VideoEncoder[],
): VideoEditor {
  const {fileStore} = context;
  const {getAbsolutePath} = fileStore;

  const createEdit = (video: VideoFile, changes: Partial<PictureEdit>) => ({
    video,
    inputPath: getAbsolutePath(video.path),
    range: getFullRange(video.frameTable),
    size: video.size,
    ...changes,
  });

  const writeOutput = (
    {outputPath, signal, onProgress}: EditRequest,
    frameCount: number,
    buildArguments: (absoluteOutputPath: string) => string[],
  ) =>
    withTemporaryPath(fileStore, 'part', async temporaryPath => {
      const args = buildArguments(getAbsolutePath(temporaryPath));
      await runFfmpeg(context, args, {signal, onProgress, frameCount});
      await fileStore.move(temporaryPath, outputPath);
    });

  async function encode(request: EditRequest, changes: Partial<PictureEdit>) {
    const edit = createEdit(request.video, changes);
    for (const [index, encoder] of encoders.entries()) {
      try {
        return await writeOutput(request, countRangeFrames(edit.range), path =>
          buildEncodeArguments(edit, encoder, path),
        );
      } catch (error) {
        const isLastEncoder = index === encoders.length - 1;
        if (isLastEncoder || getMediaErrorCode(error) !== 'processingFailed') {
          throw error;
        }
      }
    }
  }

  function extractStill(request: StillRequest) {
    const {video, frameIndex, maxSidePx, overlayPath} = request;
    const edit = createEdit(video, {
      range: {startFrameIndex: frameIndex, endFrameIndex: frameIndex},
      size: fitLongSide(video.size, maxSidePx),
      overlayInput: overlayPath
        ? ['-i', getAbsolutePath(overlayPath)]
        : undefined,
    });
    return writeOutput(request, 1, path => buildStillArguments(edit, path));
  }

  const renderOverlays: VideoEditor['renderOverlays'] = async request => {
    const {overlays, video} = request;
    const blankPath = createTemporaryPath('png');
    const scriptPath = createTemporaryPath('ffconcat');
    const script = buildOverlayScript(
      video.frameTable,
      overlays,
      blankPath,
      getAbsolutePath,
    );
    try {
      await fileStore.writeBase64(blankPath, TRANSPARENT_PNG_BASE64);
      await fileStore.writeText(scriptPath, script);
      await encode(request, {
        overlayInput: [
          // The images differ in size, and rebuilding the graph would drop frames.
          ...['-reinit_filter', '0', '-f', 'concat', '-safe', '0'],
          ...['-i', getAbsolutePath(scriptPath)],
        ],
      });
    } finally {
      await Promise.all([blankPath, scriptPath].map(fileStore.remove));
    }
  };

  return {
    extractStill,
    renderOverlays,
    createThumbnail: request =>
      extractStill({...request, maxSidePx: THUMBNAIL_MAX_SIDE_PX}),
    clip: request => encode(request, {range: request.range}),
    createReviewRendition: request =>
      encode(request, {size: getReviewSize(request.video.size)}),
    mirror: request => encode(request, {isMirrored: true}),
    copyWithoutMetadata: request => {
      const {video} = request;
      return writeOutput(request, getFrameCount(video.frameTable), path =>
        buildCopyArguments(video, getAbsolutePath(video.path), path),
      );
    },
  };
}
