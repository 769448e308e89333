import {dequeue, enqueue} from 'data/outbox/enqueue';
import {removeFiles} from 'data/records/removeFiles';
import {selectUserId} from 'data/session/sessionSelectors';
import type {AppThunk} from 'data/store/types';
import {selectVideo} from 'data/videos/videoSelectors';
import {getEditTime} from 'features/sync/editTime';
import {
  savedImageRemoved,
  savedImagesStored,
  type SavedImage,
} from './savedImagesSlice';

export type NewSavedImage = Pick<
  SavedImage,
  'id' | 'videoId' | 'frameIndex' | 'width' | 'height'
> & {localPath: string};

/** Takes over the JPEG or PNG at `localPath`, and backs it up for a signed-in owner. */
export function addSavedImage(fields: NewSavedImage): AppThunk<SavedImage> {
  return (dispatch, getState) => {
    const video = selectVideo(getState(), fields.videoId ?? '');
    const ownerId = video?.ownerId ?? selectUserId(getState());
    const createdAt = getEditTime();
    const image: SavedImage = {
      ...fields,
      ownerId,
      createdAt,
      updatedAt: createdAt,
      syncState: 'local',
    };
    dispatch(savedImagesStored([image]));
    dispatch(enqueue(ownerId, {kind: 'saveImage', id: image.id}));
    return image;
  };
}

export function removeLocalImage(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const image = getState().savedImages[id];
    if (image) {
      dispatch(dequeue(image.ownerId, {kind: 'saveImage', id}));
      dispatch(savedImageRemoved(image));
      await dispatch(removeFiles([image.localPath]));
    }
  };
}

export function deleteSavedImage(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ownerId = getState().savedImages[id]?.ownerId ?? null;
    const fileRemoval = dispatch(removeLocalImage(id));
    dispatch(enqueue(ownerId, {kind: 'deleteImage', id}));
    await fileRemoval;
  };
}
