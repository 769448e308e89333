import {accountDeleted} from 'data/session/sessionSlice';
import {storeLoaded} from 'data/store/storeLoaded';
import type {AppStartListening, AppThunk} from 'data/store/types';
import {videoRemoved} from 'data/videos/videosSlice';
import {SHARED_DIRECTORY, TEMPORARY_DIRECTORY} from 'services/file-store/paths';

import {selectCacheEntries} from './mediaCacheSlice';
import {
  clearVideoCache,
  getCachePath,
  removeCachedVideos,
  VIDEO_CACHE_DIRECTORY,
} from './videoCache';

/** Removes what an interrupted run left, and forgets cached videos that the system purged. */
export function removeLeftovers(launchTimeMs: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {fileStore}}) => {
    const entries = selectCacheEntries(getState());
    const files = [
      ...(await fileStore.list(TEMPORARY_DIRECTORY)),
      ...(await fileStore.list(VIDEO_CACHE_DIRECTORY)),
    ];
    const existingPaths = new Set(files.map(file => file.path));
    const purgedEntries = entries.filter(
      entry => !existingPaths.has(getCachePath(entry)),
    );
    await dispatch(removeCachedVideos(purgedEntries));

    const cachedPaths = new Set(entries.map(getCachePath));
    for (const {path, modifiedAtMs} of files) {
      if (modifiedAtMs < launchTimeMs && !cachedPaths.has(path)) {
        await fileStore.remove(path);
      }
    }
    await fileStore.remove(SHARED_DIRECTORY);
  };
}

/** Android reports modification times in whole seconds. */
const FILE_TIME_RESOLUTION_MS = 1000;

export function registerMediaListeners(
  startListening: AppStartListening,
): void {
  const launchTimeMs = Date.now() - FILE_TIME_RESOLUTION_MS;
  startListening({
    actionCreator: storeLoaded,
    effect: (_action, {dispatch}) => dispatch(removeLeftovers(launchTimeMs)),
  });
  startListening({
    actionCreator: videoRemoved,
    effect: ({payload: {id}}, {dispatch}) =>
      dispatch(removeCachedVideos([{kind: 'own', id}])),
  });
  startListening({
    actionCreator: accountDeleted,
    effect: (_action, {dispatch}) => dispatch(clearVideoCache()),
  });
}
