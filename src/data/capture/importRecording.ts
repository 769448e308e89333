import {importVideoFile} from 'data/media/importVideoFile';
import type {AppThunk} from 'data/store/types';
import {updateVideo} from 'data/videos/videoThunks';
import type {ShotClip, Video} from 'data/videos/videosSlice';
import {calculateTimeScale} from 'features/auto-capture/clipRange';
import {getMediaErrorCode, isUnreadableVideo} from 'features/media/mediaError';
import type {CaptureSource} from 'services/recording/Recorder';

type ImportRequest = {
  path: string;
  source: CaptureSource;
  title: string;
  captureFps?: number | null;
  shotClip?: ShotClip;
};

/**
 * Adds a recorded file to My Videos. On failure the file stays at `path` for the
 * next launch to recover, unless it can never be read.
 */
export function importRecording(
  request: ImportRequest,
): AppThunk<Promise<Video>> {
  return async (dispatch, _getState, {services}) => {
    try {
      const video = await dispatch(importVideoFile(request));
      const isRetimed =
        calculateTimeScale(video.captureFps ?? null, video.fps) > 1;
      if (isRetimed) {
        dispatch(updateVideo(video.id, {isRetimed}));
      }
      return {...video, isRetimed};
    } catch (error) {
      // Only the connected camera writes other codecs, and its card has the original.
      const isCameraCodec =
        request.source === 'camera' &&
        getMediaErrorCode(error) === 'unsupportedCodec';
      if (isUnreadableVideo(error) || isCameraCodec) {
        await services.fileStore.remove(request.path);
      }
      throw error;
    }
  };
}
