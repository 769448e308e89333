import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type {RootState} from 'data/store/types';
import {type CacheEntry, getCacheKey} from 'features/media/mediaCache';

/** The downloaded videos on this phone, by cache key. */
export const mediaCacheSlice = createSlice({
  name: 'mediaCache',
  initialState: {} as Record<string, CacheEntry>,
  reducers: {
    cacheEntryStored(state, {payload}: PayloadAction<CacheEntry>) {
      state[getCacheKey(payload)] = payload;
    },
    cacheEntryRemoved(
      state,
      {payload}: PayloadAction<Pick<CacheEntry, 'kind' | 'id'>>,
    ) {
      delete state[getCacheKey(payload)];
    },
  },
});

export const {cacheEntryStored, cacheEntryRemoved} = mediaCacheSlice.actions;

export const selectCacheEntries = createSelector(
  [(state: RootState): Record<string, CacheEntry> => state.mediaCache],
  entries => Object.values(entries),
);

export const selectCachedLibraryVideoIds = createSelector(
  [selectCacheEntries],
  (entries): ReadonlySet<string> =>
    new Set(entries.filter(({kind}) => kind === 'library').map(({id}) => id)),
);
