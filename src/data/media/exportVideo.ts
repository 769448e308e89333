import type {AppThunk} from 'data/store/types';
import type {Size} from 'features/geometry/types';
import {throwIfAborted} from 'features/media/mediaError';
import {fitLongSide} from 'features/media/outputFormat';
import {getStageOptions, type TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';
import {getFrameCount} from 'features/timeline/frameTable';
import {groupFramesByKey} from 'features/timeline/groupFrames';
import {createTemporaryPath} from 'services/file-store/paths';
import type {Overlay} from 'services/video-editor/VideoEditor';

export type OverlaySource = {
  /** Frames with equal keys look the same. Undefined if nothing is drawn. */
  getKey(frameIndex: number): string | undefined;
  /** Resolves to a transparent PNG in base64. */
  rasterize(frameIndex: number, size: Size): Promise<string>;
};

/** A growing trace needs one image per frame, so their size is limited. */
const MAX_OVERLAY_SIDE_PX = 1920;
const RASTERIZING_SHARE = 0.3;

/** Writes an MP4 for sharing to `outputPath`, with `overlay` rendered in if there is one. */
export function exportVideo(
  video: VideoFile,
  overlay: OverlaySource | undefined,
  outputPath: string,
  options: TaskOptions = {},
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services: {fileStore, videoEditor}}) => {
    if (!overlay) {
      return videoEditor.copyWithoutMetadata({video, outputPath, ...options});
    }
    const size = fitLongSide(video.size, MAX_OVERLAY_SIDE_PX);
    const groups = groupFramesByKey(
      getFrameCount(video.frameTable),
      overlay.getKey,
    );
    const imagePaths = new Map<string, string>();
    const overlays: Overlay[] = [];
    try {
      for (const {key, range} of groups) {
        throwIfAborted(options.signal);
        const imagePath = imagePaths.get(key) ?? createTemporaryPath('png');
        if (!imagePaths.has(key)) {
          imagePaths.set(key, imagePath);
          const png = await overlay.rasterize(range.startFrameIndex, size);
          await fileStore.writeBase64(imagePath, png);
        }
        overlays.push({range, imagePath});
        options.onProgress?.(
          (RASTERIZING_SHARE * overlays.length) / groups.length,
        );
      }
      await videoEditor.renderOverlays({
        video,
        overlays,
        outputPath,
        ...getStageOptions(options, RASTERIZING_SHARE, 1),
      });
    } finally {
      await Promise.all([...imagePaths.values()].map(fileStore.remove));
    }
  };
}
