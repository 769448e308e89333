import {v4 as createUuid} from 'uuid';

import type {SavedImage} from 'data/saved-images/savedImagesSlice';
import {addSavedImage} from 'data/saved-images/savedImageThunks';
import type {AppThunk} from 'data/store/types';
import type {TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';
import {withTemporaryPath} from 'services/file-store/withTemporaryPath';

import type {OverlaySource} from './exportVideo';

type ScreenshotRequest = TaskOptions & {
  video: VideoFile;
  /** The video that the image links back to. */
  videoId: string | null;
  frameIndex: number;
  overlay?: OverlaySource;
};

/** Adds the exact frame, at full resolution and with its overlay, to Saved Images. */
export function saveScreenshot({
  video,
  videoId,
  frameIndex,
  overlay,
  signal,
}: ScreenshotRequest): AppThunk<Promise<SavedImage>> {
  return async (dispatch, _getState, {services: {fileStore, videoEditor}}) => {
    const id = createUuid();
    const localPath = `images/${id}.jpg`;
    await withTemporaryPath(fileStore, 'png', async overlayPath => {
      const hasOverlay = overlay?.getKey(frameIndex) !== undefined;
      if (overlay && hasOverlay) {
        const png = await overlay.rasterize(frameIndex, video.size);
        await fileStore.writeBase64(overlayPath, png);
      }
      await videoEditor.extractStill({
        video,
        frameIndex,
        overlayPath: hasOverlay ? overlayPath : undefined,
        outputPath: localPath,
        signal,
      });
    });
    return dispatch(
      addSavedImage({id, videoId, frameIndex, localPath, ...video.size}),
    );
  };
}
