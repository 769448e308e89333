import {isTransient, toFailure} from 'data/api/apiError';
import {createRequest} from 'data/api/createRequest';
import {
  savedImagesStored,
  selectSavedImages,
} from 'data/saved-images/savedImagesSlice';
import {selectUserId} from 'data/session/sessionSelectors';
import type {AppThunk} from 'data/store/types';
import {selectVideos} from 'data/videos/videoSelectors';
import {videosStored} from 'data/videos/videosSlice';

/** Files that download together and cause one state change, and so one render of their list. */
const BATCH_SIZE = 12;

type MissingFile = {kind: 'thumbnail' | 'image'; id: string; path: string};

function downloadFile(
  userId: string,
  {kind, id, path}: MissingFile,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {apiClient, services: {fileStore}}) => {
    const url =
      kind === 'thumbnail'
        ? (
            await apiClient.send(
              userId,
              createRequest('get', '/me/videos/{id}', {id}),
            )
          ).data.thumbUrl
        : (
            await apiClient.send(
              userId,
              createRequest('get', '/saved-images/{id}', {id}),
            )
          ).data.imageUrl;
    await fileStore.download(url, path);
  };
}

/** Stores each path on its record, and removes the files of records that were deleted meanwhile. */
function attachFiles(files: MissingFile[]): AppThunk<Promise<unknown>> {
  return (dispatch, getState, {services: {fileStore}}) => {
    const {videos, savedImages} = getState();
    const thumbnails = files.filter(
      ({kind, id}) => kind === 'thumbnail' && videos[id],
    );
    const images = files.filter(
      ({kind, id}) => kind === 'image' && savedImages[id],
    );
    dispatch(
      videosStored(
        thumbnails.map(({id, path}) => ({...videos[id], thumbnailPath: path})),
      ),
    );
    dispatch(
      savedImagesStored(
        images.map(({id, path}) => ({...savedImages[id], localPath: path})),
      ),
    );

    const orphans = files.filter(
      file => !thumbnails.includes(file) && !images.includes(file),
    );
    return Promise.all(orphans.map(({path}) => fileStore.remove(path)));
  };
}

/** Resolves to the errors of the files that could not be downloaded. */
function restoreBatch(
  userId: string,
  files: MissingFile[],
): AppThunk<Promise<unknown[]>> {
  return async dispatch => {
    const results = await Promise.allSettled(
      files.map(file => dispatch(downloadFile(userId, file))),
    );
    await dispatch(
      attachFiles(
        files.filter((_, index) => results[index].status === 'fulfilled'),
      ),
    );
    return results.flatMap(result =>
      result.status === 'rejected' ? [result.reason] : [],
    );
  };
}

/**
 * Downloads the thumbnails and images of records from other phones, newest
 * first. A video's file is downloaded when it is opened. Rejects if one must be retried.
 */
export function restoreFiles(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    const files: MissingFile[] = [
      ...selectVideos(getState())
        .filter(video => video.thumbnailPath === null)
        .map(({id}) => ({
          kind: 'thumbnail' as const,
          id,
          path: `thumbnails/${id}.jpg`,
        })),
      ...selectSavedImages(getState())
        .filter(image => image.localPath === null)
        .map(({id}) => ({
          kind: 'image' as const,
          id,
          path: `images/${id}.jpg`,
        })),
    ];

    let retryableError: unknown;
    for (
      let index = 0;
      index < files.length && !signal.aborted;
      index += BATCH_SIZE
    ) {
      for (const error of await dispatch(
        restoreBatch(userId, files.slice(index, index + BATCH_SIZE)),
      )) {
        const failure = toFailure(error);
        if (failure.code === 'downloadFailed') {
          retryableError = error;
        } else if (isTransient(failure)) {
          throw error;
        }
      }
    }
    if (retryableError) {
      throw retryableError;
    }
  };
}
