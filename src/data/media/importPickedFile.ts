import dayjs from 'dayjs';

import type {AppThunk} from 'data/store/types';
import type {Video} from 'data/videos/videosSlice';
import {MediaError, throwIfAborted} from 'features/media/mediaError';
import {getTitleFromFileName} from 'features/video/videoTitle';
import {t} from 'i18n';
import type {PickedFile} from 'services/photo-library/PhotoLibrary';

import {importVideoFile} from './importVideoFile';

/** react-native-fs cannot read beyond 2^31 bytes on Android. */
const MAX_IMPORT_BYTES = 2_000_000_000;
const MAX_IMPORT_DURATION_MS = 10 * 60 * 1000;

/** Imports the picker's copy of a video, and removes that copy if it is refused. */
export function importPickedFile(
  {path, fileName}: PickedFile,
  signal?: AbortSignal,
): AppThunk<Promise<Video>> {
  return async (dispatch, _getState, {services: {fileStore}}) => {
    try {
      throwIfAborted(signal);
      const sizeBytes = await fileStore.getSizeBytes(path);
      if (sizeBytes > MAX_IMPORT_BYTES) {
        throw new MediaError(
          'tooLarge',
          `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_BYTES}`,
        );
      }
      const title =
        getTitleFromFileName(fileName) ??
        t('media.defaultTitle', {time: dayjs().format('D MMM, HH:mm')});
      return await dispatch(
        importVideoFile({
          path,
          title,
          source: 'phone',
          maxDurationMs: MAX_IMPORT_DURATION_MS,
          signal,
        }),
      );
    } finally {
      await fileStore.remove(path);
    }
  };
}
