import {createSelector} from '@reduxjs/toolkit';

import {selectCacheEntries} from 'data/media/mediaCacheSlice';
import {selectVideos} from 'data/videos/videoSelectors';
import type {VideoReference} from 'features/video/videoReference';

export type ImageOrigin = {reference: VideoReference; title: string};

/** The videos that an image can link back to, by the image's `videoId`. */
export const selectImageOrigins = createSelector(
  [selectVideos, selectCacheEntries],
  (videos, cacheEntries) => {
    const origins = new Map<string | null, ImageOrigin>();
    for (const {kind, id, title} of cacheEntries) {
      if (kind === 'review') {
        origins.set(id, {reference: {kind, reviewId: id}, title});
      } else if (kind === 'library') {
        origins.set(id, {reference: {kind, videoId: id}, title});
      }
    }
    for (const {id, title} of videos) {
      origins.set(id, {reference: {kind: 'own', videoId: id}, title});
    }
    return origins;
  },
);
