import {createSelector} from '@reduxjs/toolkit';
import {compareDescending} from 'data/records/compareDescending';
import {createRecordSlice} from 'data/records/createRecordSlice';
import type {OwnedRecord} from 'data/records/types';
import {selectVisibleOwnerIds} from 'data/session/sessionSelectors';
import type {RootState} from 'data/store/types';

export type SavedImage = OwnedRecord & {
  videoId: string | null;
  frameIndex: number;
  /** A FileStore path. Null until a restored image is downloaded. */
  localPath: string | null;
  width: number;
  height: number;
  createdAt: string;
};

export const savedImagesSlice = createRecordSlice<SavedImage>(
  'savedImages',
  'saveImage',
);

export const {stored: savedImagesStored, removed: savedImageRemoved} =
  savedImagesSlice.actions;

/** Newest first. */
export const selectSavedImages = createSelector(
  [
    (state: RootState): Record<string, SavedImage> => state.savedImages,
    selectVisibleOwnerIds,
  ],
  (images, ownerIds) =>
    Object.values(images)
      .filter(image => ownerIds.includes(image.ownerId))
      .sort((a, b) => compareDescending(a.createdAt, b.createdAt)),
);
