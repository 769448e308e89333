import {isTransient, toFailure} from 'data/api/apiError';
import {createRequest} from 'data/api/createRequest';
import {
  savedImagesStored,
  selectSavedImages,
} from 'data/saved-images/savedImagesSlice';
import {selectUserId} from 'data/session/sessionSelectors';
import type {AppThunk, RootState} from 'data/store/types';
import {selectVideos} from 'data/videos/videoSelectors';
import {videosStored} from 'data/videos/videosSlice';

function restoreThumbnail(userId: string, id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {apiClient, services: {fileStore}}) => {
    const request = createRequest('get', '/me/videos/{id}', {id});
    const {data} = await apiClient.send(userId, request);
    const thumbnailPath = `thumbnails/${id}.jpg`;
    await fileStore.download(data.thumbUrl, thumbnailPath);
    const video = getState().videos[id];
    if (video) {
      dispatch(videosStored([{...video, thumbnailPath}]));
    } else {
      await fileStore.remove(thumbnailPath);
    }
  };
}

function restoreImage(userId: string, id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {apiClient, services: {fileStore}}) => {
    const request = createRequest('get', '/saved-images/{id}', {id});
    const {data} = await apiClient.send(userId, request);
    const localPath = `images/${id}.jpg`;
    await fileStore.download(data.imageUrl, localPath);
    const image = getState().savedImages[id];
    if (image) {
      dispatch(savedImagesStored([{...image, localPath}]));
    } else {
      await fileStore.remove(localPath);
    }
  };
}

function listDownloads(
  state: RootState,
  userId: string,
): AppThunk<Promise<void>>[] {
  return [
    ...selectVideos(state)
      .filter(video => video.thumbnailPath === null)
      .map(video => restoreThumbnail(userId, video.id)),
    ...selectSavedImages(state)
      .filter(image => image.localPath === null)
      .map(image => restoreImage(userId, image.id)),
  ];
}

/**
 * Downloads the thumbnails and images of records from other phones, newest
 * first. A video's file is downloaded when it is opened. Rejects if one must be retried.
 */
export function restoreFiles(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    let retryableError: unknown;
    for (const download of userId ? listDownloads(getState(), userId) : []) {
      if (signal.aborted) {
        return;
      }
      try {
        await dispatch(download);
      } catch (error) {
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
