import {createRequest} from 'data/api/createRequest';
import {api} from 'data/api/api';
import type {Schemas} from 'data/api/types';
import type {Attempt} from 'data/outbox/createAttempt';
import {enqueue} from 'data/outbox/enqueue';
import type {Operation} from 'data/outbox/operation';
import {uploadVideoFiles} from 'data/outbox/uploadVideoFiles';
import {normaliseTime} from 'data/records/normaliseTime';
import {requireRecord} from 'data/records/requireRecord';
import type {AppThunk} from 'data/store/types';
import {videosStored, type Video, type VideoMetadata} from './videosSlice';

function getMetadata(video: VideoMetadata): VideoMetadata {
  return {
    title: video.title,
    category: video.category,
    source: video.source,
    isPublic: video.isPublic,
    isRetimed: video.isRetimed,
    captureFps: video.captureFps,
    parentVideoId: video.parentVideoId,
    pairedVideoId: video.pairedVideoId,
    shotClip: video.shotClip,
    shot: video.shot,
    createdAt: normaliseTime(video.createdAt),
  };
}

function toVideo(remote: Schemas['Video'], local?: Video): Video {
  // The phone's measurements come from the frame table, and are the more exact.
  const {durationMs, fps, width, height, sizeBytes} = local ?? remote;
  return {
    ...getMetadata(remote),
    id: remote.id,
    ownerId: remote.ownerId,
    durationMs,
    fps,
    width,
    height,
    sizeBytes,
    localPath: local?.localPath ?? null,
    thumbnailPath: local?.thumbnailPath ?? null,
    isBackedUp: true,
    updatedAt: remote.updatedAt,
    syncState: 'synced',
  };
}

export function storeRemoteVideos(remotes: Schemas['Video'][]): AppThunk {
  return (dispatch, getState) => {
    const {videos, analysisFiles} = getState();
    dispatch(
      videosStored(remotes.map(remote => toVideo(remote, videos[remote.id]))),
    );
    // An analysis waits on the phone until its video is backed up.
    for (const {id, ownerId} of remotes) {
      if (videos[id]?.isBackedUp === false && analysisFiles[id]) {
        dispatch(enqueue(ownerId, {kind: 'saveAnalysis', id}));
      }
    }
  };
}

/** Backs the video up if the server lacks it, and writes its metadata. */
export async function sendVideo(
  attempt: Attempt,
  {id}: Operation,
): Promise<void> {
  const getVideo = () => requireRecord(attempt.getState().videos[id], id);
  const uploadIds = getVideo().isBackedUp
    ? null
    : await uploadVideoFiles(attempt, id, 'copyWithoutMetadata');

  await attempt.commit(
    mutationId => {
      const video = getVideo();
      const {updatedAt} = video;
      const body = {...getMetadata(video), mutationId, updatedAt};
      return uploadIds
        ? createRequest('post', '/videos', {body: {...body, ...uploadIds, id}})
        : createRequest('put', '/videos/{id}', {id, body});
    },
    remote => attempt.dispatch(storeRemoteVideos([remote])),
  );
  attempt.dispatch(api.util.invalidateTags(['Library', 'Coach']));
}

export async function sendVideoDeletion(
  attempt: Attempt,
  {id}: Operation,
): Promise<void> {
  await attempt.commit(() => createRequest('delete', '/videos/{id}', {id}));
  attempt.dispatch(api.util.invalidateTags(['Library', 'Coach', 'Review']));
}
