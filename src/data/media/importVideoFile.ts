import {v4 as createUuid} from 'uuid';

import type {AppThunk} from 'data/store/types';
import type {Video, VideoMeasurements} from 'data/videos/videosSlice';
import {addVideo, type NewVideo} from 'data/videos/videoThunks';
import {MediaError, throwIfAborted} from 'features/media/mediaError';
import {getFrameCount} from 'features/timeline/frameTable';
import {truncateTitle} from 'features/video/videoTitle';
import {getExtension} from 'services/file-store/paths';
import {openVideoFile} from 'services/video-file/openVideoFile';

type ImportRequest = Omit<
  NewVideo,
  keyof VideoMeasurements | 'id' | 'localPath' | 'thumbnailPath'
> & {
  /** FileStore path. */
  path: string;
  maxDurationMs?: number;
  signal?: AbortSignal;
};

/** Far enough in to pass a dark first frame, and usually at address. */
const THUMBNAIL_POSITION = 0.15;

/**
 * Adds the file at `path` to My Videos, and moves it there. On failure, the
 * file stays at `path` and nothing else is left behind.
 */
export function importVideoFile({
  path,
  maxDurationMs = Infinity,
  signal,
  ...fields
}: ImportRequest): AppThunk<Promise<Video>> {
  return async (dispatch, _getState, {services, flushStorage}) => {
    const {fileStore, videoEditor, crashReporter} = services;
    const file = await openVideoFile(fileStore, path);
    const sizeBytes = await fileStore.getSizeBytes(path);
    const durationMs = Math.round(file.frameTable.durationMs);
    if (durationMs > maxDurationMs) {
      throw new MediaError(
        'tooLong',
        `durationMs ${durationMs} exceeds ${maxDurationMs}`,
      );
    }

    const id = createUuid();
    // AVPlayer chooses its parser by the extension.
    const localPath = `videos/${id}.${getExtension(path) === 'mov' ? 'mov' : 'mp4'}`;
    const thumbnailPath = `thumbnails/${id}.jpg`;
    try {
      await videoEditor.createThumbnail({
        video: file,
        frameIndex: Math.floor(
          getFrameCount(file.frameTable) * THUMBNAIL_POSITION,
        ),
        outputPath: thumbnailPath,
        signal,
      });
      throwIfAborted(signal);
      await fileStore.move(path, localPath);
    } catch (error) {
      await fileStore.remove(thumbnailPath);
      throw error;
    }

    const video = dispatch(
      addVideo({
        ...fields,
        ...file.size,
        id,
        title: truncateTitle(fields.title),
        localPath,
        thumbnailPath,
        durationMs,
        sizeBytes,
        fps: Math.round(file.frameRate * 100) / 100,
      }),
    );
    // The video is usable meanwhile, and the store tells the user of a failed save.
    await flushStorage().catch(error => crashReporter.reportError(error));
    return video;
  };
}
