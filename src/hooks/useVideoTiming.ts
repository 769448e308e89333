import {skipToken} from '@reduxjs/toolkit/query';
import {useGetReviewQuery} from 'data/api/reviewsApi';
import {useGetLibraryVideoQuery} from 'data/api/videosApi';
import {useAppSelector} from 'data/hooks';
import {selectVideo} from 'data/videos/videoSelectors';
import type {KeyPositions} from 'features/analysis/videoAnalysis';
import {getReferenceId} from 'features/media/mediaCache';
import type {VideoFile} from 'features/media/videoFile';
import type {VideoReference} from 'features/video/videoReference';
import {
  getVideoTiming,
  type CaptureFields,
  type VideoTiming,
} from 'features/video/videoTiming';

const UNKNOWN_CAPTURE: CaptureFields = {isRetimed: false, captureFps: null};

/** How the time of an own, library or review video relates to real time. */
export function useVideoTiming(
  reference: VideoReference,
  video: VideoFile,
  keyPositions: KeyPositions | null,
): VideoTiming {
  const {kind} = reference;
  const id = getReferenceId(reference);
  const ownVideo = useAppSelector(state => selectVideo(state, id));
  const {currentData: libraryVideo} = useGetLibraryVideoQuery(
    kind === 'library' ? id : skipToken,
  );
  const {currentData: review} = useGetReviewQuery(
    kind === 'review' ? id : skipToken,
  );
  const fields = ownVideo ?? libraryVideo ?? review ?? UNKNOWN_CAPTURE;
  return getVideoTiming(fields, video.frameRate, keyPositions);
}
