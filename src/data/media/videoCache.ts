import type {AppThunk} from 'data/store/types';
import {
  type CacheEntry,
  findEntriesToEvict,
  getCacheKey,
} from 'features/media/mediaCache';
import type {TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';
import {CACHE_DIRECTORY} from 'services/file-store/paths';
import {openVideoFile} from 'services/video-file/openVideoFile';

import {
  cacheEntryRemoved,
  cacheEntryStored,
  selectCacheEntries,
} from './mediaCacheSlice';

export type CacheId = Pick<CacheEntry, 'kind' | 'id'>;
export type OpenedVideo = {video: VideoFile; title: string};

export const VIDEO_CACHE_DIRECTORY = `${CACHE_DIRECTORY}/videos`;

export function getCachePath(cacheId: CacheId): string {
  return `${VIDEO_CACHE_DIRECTORY}/${getCacheKey(cacheId)}.mp4`;
}

export function removeCachedVideos(
  cacheIds: readonly CacheId[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    for (const {kind, id} of cacheIds) {
      dispatch(cacheEntryRemoved({kind, id}));
      await services.fileStore.remove(getCachePath({kind, id}));
    }
  };
}

/** Removes every downloaded video. Each is downloaded again when it is next opened. */
export function clearVideoCache(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(removeCachedVideos(selectCacheEntries(getState())));
}

function openCacheFile(
  {kind, id}: CacheId,
  title: string,
): AppThunk<Promise<OpenedVideo>> {
  return async (dispatch, getState, {services: {fileStore}}) => {
    const path = getCachePath({kind, id});
    try {
      const video = await openVideoFile(fileStore, path);
      const sizeBytes = await fileStore.getSizeBytes(path);
      const lastOpenedAtMs = Date.now();
      dispatch(cacheEntryStored({kind, id, title, sizeBytes, lastOpenedAtMs}));
      const entries = selectCacheEntries(getState());
      await dispatch(removeCachedVideos(findEntriesToEvict(entries)));
      return {video, title};
    } catch (error) {
      await dispatch(removeCachedVideos([{kind, id}]));
      throw error;
    }
  };
}

/** Opens the cached copy, or downloads one if there is none or the system purged it. */
export function openThroughCache(
  cacheId: CacheId,
  fetchSource: () => Promise<{url: string; title: string}>,
  options: TaskOptions,
): AppThunk<Promise<OpenedVideo>> {
  return async (dispatch, getState, {services: {fileStore}}) => {
    const entry = getState().mediaCache[getCacheKey(cacheId)];
    const cachedVideo =
      entry &&
      (await dispatch(openCacheFile(cacheId, entry.title)).catch(() => null));
    if (cachedVideo) {
      return cachedVideo;
    }
    options.onProgress?.(0);
    const {url, title} = await fetchSource();
    await fileStore.download(url, getCachePath(cacheId), options);
    return dispatch(openCacheFile(cacheId, title));
  };
}
