import {DataError} from 'data/api/apiError';
import {reviewsApi} from 'data/api/reviewsApi';
import {videosApi} from 'data/api/videosApi';
import type {AppThunk} from 'data/store/types';
import {requireVideo} from 'data/videos/videoThunks';
import type {TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';
import type {VideoReference} from 'features/video/videoReference';
import {openVideoFile} from 'services/video-file/openVideoFile';

import {
  type OpenedVideo,
  openThroughCache,
  removeCachedVideos,
} from './videoCache';

type OpenThunk = AppThunk<Promise<OpenedVideo>>;

/** Signed URLs expire, so a download never uses a stored response. */
const FRESH = {subscribe: false, forceRefetch: true};

function openOwnVideo(id: string, options: TaskOptions): OpenThunk {
  return async (dispatch, getState, {services: {fileStore}}) => {
    const {localPath, isBackedUp, title} = requireVideo(getState(), id);
    if (localPath && (!isBackedUp || (await fileStore.exists(localPath)))) {
      return {video: await openVideoFile(fileStore, localPath), title};
    }
    const fetchSource = async () => {
      const request = videosApi.endpoints.getOwnVideo.initiate(id, FRESH);
      return {url: (await dispatch(request).unwrap()).remoteUrl, title};
    };
    const cacheId = {kind: 'own', id} as const;
    const cached = await dispatch(
      openThroughCache(cacheId, fetchSource, options),
    );
    return {...cached, title};
  };
}

function openLibraryVideo(id: string, options: TaskOptions): OpenThunk {
  return dispatch => {
    const fetchSource = async () => {
      const request = videosApi.endpoints.getLibraryVideo.initiate(id, FRESH);
      const {remoteUrl, title} = await dispatch(request).unwrap();
      return {url: remoteUrl, title};
    };
    return dispatch(
      openThroughCache({kind: 'library', id}, fetchSource, options),
    );
  };
}

/** Reads the review first, even for a cached video: access ends when it is cancelled. */
function openReviewVideo(id: string, options: TaskOptions): OpenThunk {
  return async dispatch => {
    const cacheId = {kind: 'review', id} as const;
    const request = reviewsApi.endpoints.getReview.initiate(id, FRESH);
    const {videoUrl: url, title} = await dispatch(request).unwrap();
    if (!url) {
      await dispatch(removeCachedVideos([cacheId]));
      throw new DataError('not_found', `Review ${id} has no videoUrl`);
    }
    return dispatch(
      openThroughCache(cacheId, async () => ({url, title}), options),
    );
  };
}

/** `onProgress` is called only if the video has to be downloaded. */
export function openVideo(
  reference: VideoReference,
  options: TaskOptions = {},
): OpenThunk {
  switch (reference.kind) {
    case 'own':
      return openOwnVideo(reference.videoId, options);
    case 'library':
      return openLibraryVideo(reference.videoId, options);
    case 'review':
      return openReviewVideo(reference.reviewId, options);
  }
}

export function resolveVideoFile(
  reference: VideoReference,
  options: TaskOptions = {},
): AppThunk<Promise<VideoFile>> {
  return async dispatch =>
    (await dispatch(openVideo(reference, options))).video;
}
