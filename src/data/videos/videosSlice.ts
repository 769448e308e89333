import {createAction} from '@reduxjs/toolkit';
import type {Schemas} from 'data/api/types';
import {createRecordSlice} from 'data/records/createRecordSlice';
import type {OwnedRecord} from 'data/records/types';

export type VideoCategory = Schemas['Category'];
export type ShotClip = Schemas['ShotClip'];

/** The fields that sync between phones and can be edited. */
export type VideoMetadata = Pick<
  Schemas['Video'],
  | 'title'
  | 'category'
  | 'source'
  | 'isPublic'
  | 'isRetimed'
  | 'captureFps'
  | 'parentVideoId'
  | 'pairedVideoId'
  | 'shotClip'
  | 'shot'
  | 'createdAt'
>;

export type VideoMeasurements = Pick<
  Schemas['Video'],
  'durationMs' | 'fps' | 'width' | 'height' | 'sizeBytes'
>;

/** Signed URLs expire, so a video stores none. `getOwnVideo` returns fresh ones. */
export type Video = OwnedRecord &
  VideoMetadata &
  VideoMeasurements & {
    /** A FileStore path. Null if the video is only in the cloud. */
    localPath: string | null;
    /** A FileStore path. Null until a restored video's thumbnail is downloaded. */
    thumbnailPath: string | null;
    /** True if the server has the file. */
    isBackedUp: boolean;
  };

export const videosSlice = createRecordSlice<Video>('videos', 'saveVideo');

export const {stored: videosStored, removed: videoRemoved} =
  videosSlice.actions;

/** Announces a video that was recorded, imported or clipped on this phone. */
export const videoAdded = createAction<Video>('videos/added');
