import {createSelector} from '@reduxjs/toolkit';
import {compareDescending} from 'data/records/compareDescending';
import {selectVisibleOwnerIds} from 'data/session/sessionSelectors';
import type {RootState} from 'data/store/types';
import type {Video} from './videosSlice';

function isVisible(video: Video, ownerIds: (string | null)[]): boolean {
  const isSignedOut = ownerIds.includes(null);
  return (
    ownerIds.includes(video.ownerId) &&
    !(isSignedOut && video.localPath === null)
  );
}

/** Newest first. */
export const selectVideos = createSelector(
  [(state: RootState) => state.videos, selectVisibleOwnerIds],
  (videos, ownerIds) =>
    Object.values(videos)
      .filter(video => isVisible(video, ownerIds))
      .sort((a, b) => compareDescending(a.createdAt, b.createdAt)),
);

export function selectVideo(
  state: RootState,
  videoId: string,
): Video | undefined {
  const video: Video | undefined = state.videos[videoId];
  return video && isVisible(video, selectVisibleOwnerIds(state))
    ? video
    : undefined;
}
