import {DataError} from 'data/api/apiError';
import {enqueue, selectIsQueued} from 'data/outbox/enqueue';
import {requireRecord} from 'data/records/requireRecord';
import {selectHasPendingReview} from 'data/reviews/reviewSelectors';
import {requireUserId} from 'data/session/requireUserId';
import {selectUserId} from 'data/session/sessionSelectors';
import type {AppThunk, RootState} from 'data/store/types';
import {getEditTime} from 'features/sync/editTime';
import {removeLocalVideo} from './removeLocalVideo';
import {selectVideo} from './videoSelectors';
import {
  videoAdded,
  videosStored,
  type Video,
  type VideoMeasurements,
  type VideoMetadata,
} from './videosSlice';

export type NewVideo = VideoMeasurements &
  Pick<VideoMetadata, 'title' | 'source'> &
  Partial<Omit<VideoMetadata, 'isPublic'>> & {
    id: string;
    localPath: string;
    thumbnailPath: string;
  };

export type VideoChanges = Partial<Omit<VideoMetadata, 'createdAt'>>;

export function requireVideo(state: RootState, videoId: string): Video {
  return requireRecord(selectVideo(state, videoId), videoId);
}

/** Adds a private, local video for the current account or the visitor. */
export function addVideo(fields: NewVideo): AppThunk<Video> {
  return (dispatch, getState) => {
    const updatedAt = getEditTime();
    const video: Video = {
      ...fields,
      category: fields.category ?? 'swing',
      isRetimed: fields.isRetimed ?? false,
      captureFps: fields.captureFps ?? null,
      parentVideoId: fields.parentVideoId ?? null,
      pairedVideoId: fields.pairedVideoId ?? null,
      shotClip: fields.shotClip ?? null,
      shot: fields.shot ?? null,
      createdAt: fields.createdAt ?? updatedAt,
      ownerId: selectUserId(getState()),
      isPublic: false,
      isBackedUp: false,
      syncState: 'local',
      updatedAt,
    };
    dispatch(videosStored([video]));
    dispatch(videoAdded(video));
    return video;
  };
}

/** The change leaves the phone only if the video is backed up, or is being backed up. */
export function updateVideo(videoId: string, changes: VideoChanges): AppThunk {
  return (dispatch, getState) => {
    const video = selectVideo(getState(), videoId);
    if (!video) {
      return;
    }
    const updatedAt = getEditTime(video.updatedAt);
    dispatch(videosStored([{...video, ...changes, updatedAt}]));
    const operation = {kind: 'saveVideo', id: videoId} as const;
    if (
      video.isBackedUp ||
      selectIsQueued(getState(), video.ownerId, operation)
    ) {
      dispatch(enqueue(video.ownerId, operation));
    }
  };
}

export function backUpVideo(videoId: string): AppThunk {
  return (dispatch, getState) => {
    const userId = requireUserId(getState());
    if (!requireVideo(getState(), videoId).isBackedUp) {
      dispatch(enqueue(userId, {kind: 'saveVideo', id: videoId}));
    }
  };
}

/** Shows a coach's video in the library, and backs it up first if needed. */
export function publishVideo(
  videoId: string,
  changes: Pick<VideoChanges, 'title' | 'category'>,
): AppThunk {
  return dispatch => {
    dispatch(backUpVideo(videoId));
    dispatch(updateVideo(videoId, {...changes, isPublic: true}));
  };
}

export function withdrawVideo(videoId: string): AppThunk {
  return updateVideo(videoId, {isPublic: false});
}

/** Deletes a video with its drawings and analysis, on every phone and in the cloud. */
export function deleteVideo(videoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const video = requireVideo(getState(), videoId);
    if (selectHasPendingReview(getState(), videoId)) {
      throw new DataError(
        'video_has_pending_review',
        `Video ${videoId} has a pending review`,
      );
    }
    const fileRemoval = dispatch(removeLocalVideo(video.ownerId, videoId));
    dispatch(enqueue(video.ownerId, {kind: 'deleteVideo', id: videoId}));
    await fileRemoval;
  };
}
