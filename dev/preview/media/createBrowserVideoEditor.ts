import {Conversion} from 'mediabunny';

import {getEndTimeMs} from 'features/media/containerTime';
import {throwIfAborted} from 'features/media/mediaError';
import {
  fitLongSide,
  getReviewSize,
  THUMBNAIL_MAX_SIDE_PX,
} from 'features/media/outputFormat';
import type {
  EditRequest,
  Overlay,
  StillRequest,
  VideoEditor,
} from 'services/video-editor/VideoEditor';

import type {BlobFileStore} from '../../fakes/media/blobFileStore';
import {createContext, drawStretched, encodeJpeg} from './canvas';
import {decodeFrames, openInput} from './decodeFrames';
import {createMp4Output, encodeVideo} from './encodeVideo';

export function createBrowserVideoEditor(
  fileStore: BlobFileStore,
): VideoEditor {
  const loadImage = (path: string) =>
    createImageBitmap(fileStore.readBlob(path));

  async function extractStill(request: StillRequest) {
    const {video, frameIndex, maxSidePx, overlayPath, outputPath} = request;
    const size = fitLongSide(video.size, maxSidePx);
    const context = createContext(size);
    await decodeFrames(
      fileStore,
      {...request, frameIndexes: [frameIndex], canvasOptions: size},
      canvas => drawStretched(context, canvas),
    );
    if (overlayPath) {
      drawStretched(context, await loadImage(overlayPath));
    }
    await fileStore.writeBlob(outputPath, await encodeJpeg(context));
  }

  function createOverlayLoader(overlays: readonly Overlay[]) {
    let loaded: {overlay: Overlay; image: ImageBitmap} | undefined;
    return async (frameIndex: number) => {
      const overlay = overlays.find(
        ({range}) =>
          range.startFrameIndex <= frameIndex &&
          frameIndex <= range.endFrameIndex,
      );
      if (overlay && overlay !== loaded?.overlay) {
        loaded?.image.close();
        loaded = {overlay, image: await loadImage(overlay.imagePath)};
      }
      return overlay && loaded?.image;
    };
  }

  async function copyWithoutMetadata(request: EditRequest) {
    const input = openInput(fileStore, request.video);
    const output = createMp4Output();
    try {
      const conversion = await Conversion.init({
        input,
        output,
        tracks: 'primary',
        tags: {},
        trim: {end: getEndTimeMs(request.video) / 1000},
        copy: {mode: 'forced', boundaryPolicy: 'expand'},
      });
      await conversion.execute();
    } finally {
      input.dispose();
    }
    throwIfAborted(request.signal);
    const blob = new Blob([output.target.buffer ?? '']);
    await fileStore.writeBlob(request.outputPath, blob);
    request.onProgress?.(1);
  }

  return {
    extractStill,
    copyWithoutMetadata,
    createThumbnail: request =>
      extractStill({...request, maxSidePx: THUMBNAIL_MAX_SIDE_PX}),
    clip: request => encodeVideo(fileStore, request, {range: request.range}),
    createReviewRendition: request =>
      encodeVideo(fileStore, request, {
        size: getReviewSize(request.video.size),
      }),
    mirror: request => encodeVideo(fileStore, request, {isMirrored: true}),
    renderOverlays: request =>
      encodeVideo(fileStore, request, {
        getOverlay: createOverlayLoader(request.overlays),
      }),
  };
}
