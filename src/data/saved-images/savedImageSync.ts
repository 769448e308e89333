import {createRequest} from 'data/api/createRequest';
import type {Schemas} from 'data/api/types';
import type {Attempt} from 'data/outbox/createAttempt';
import type {Operation} from 'data/outbox/operation';
import {uploadAttachment} from 'data/outbox/uploadAttachment';
import {normaliseTime} from 'data/records/normaliseTime';
import {requireRecord} from 'data/records/requireRecord';
import type {AppThunk} from 'data/store/types';
import {savedImagesStored, type SavedImage} from './savedImagesSlice';

function toSavedImage(
  remote: Schemas['SavedImage'],
  local?: SavedImage,
): SavedImage {
  const {id, ownerId, videoId, frameIndex, width, height, updatedAt} = remote;
  return {
    id,
    ownerId,
    videoId,
    frameIndex,
    width,
    height,
    localPath: local?.localPath ?? null,
    createdAt: normaliseTime(remote.createdAt),
    updatedAt,
    syncState: 'synced',
  };
}

export function storeRemoteImages(remotes: Schemas['SavedImage'][]): AppThunk {
  return (dispatch, getState) => {
    const {savedImages} = getState();
    dispatch(
      savedImagesStored(
        remotes.map(remote => toSavedImage(remote, savedImages[remote.id])),
      ),
    );
  };
}

export async function sendImage(
  attempt: Attempt,
  {id}: Operation,
): Promise<void> {
  const {localPath, videoId, frameIndex, createdAt, updatedAt} = requireRecord(
    attempt.getState().savedImages[id],
    id,
  );
  const path = requireRecord(localPath, id);
  const uploadId = await uploadAttachment(attempt, {name: 'image', path});
  await attempt.commit(
    mutationId =>
      createRequest('put', '/saved-images/{id}', {
        id,
        body: {uploadId, videoId, frameIndex, createdAt, mutationId, updatedAt},
      }),
    remote => attempt.dispatch(storeRemoteImages([remote])),
  );
}

export function sendImageDeletion(
  attempt: Attempt,
  {id}: Operation,
): Promise<void> {
  return attempt.commit(() =>
    createRequest('delete', '/saved-images/{id}', {id}),
  );
}
