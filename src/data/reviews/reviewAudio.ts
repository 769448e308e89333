import {isAnyOf} from '@reduxjs/toolkit';
import {reviewsApi} from 'data/api/reviewsApi';
import {accountDeleted, signedOut} from 'data/session/sessionSlice';
import type {AppStartListening, AppThunk} from 'data/store/types';
import {CACHE_DIRECTORY} from 'services/file-store/paths';

const AUDIO_CACHE_DIRECTORY = `${CACHE_DIRECTORY}/review-audio`;

/** Returns the local path of a review's voice comment, and downloads it on first use. */
export function loadReviewAudio(reviewId: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, {services: {fileStore}}) => {
    const path = `${AUDIO_CACHE_DIRECTORY}/${reviewId}.m4a`;
    if (await fileStore.exists(path)) {
      return path;
    }
    // Signed URLs expire, so the review is read again.
    const request = reviewsApi.endpoints.getReview.initiate(reviewId, {
      subscribe: false,
      forceRefetch: true,
    });
    const {audioUrl} = await dispatch(request).unwrap();
    if (!audioUrl) {
      throw new Error(`Review ${reviewId} has no audioUrl`);
    }
    await fileStore.download(audioUrl, path);
    return path;
  };
}

export function registerReviewAudioListeners(
  startListening: AppStartListening,
): void {
  startListening({
    matcher: isAnyOf(signedOut, accountDeleted),
    effect: (_action, {extra}) =>
      extra.services.fileStore.remove(AUDIO_CACHE_DIRECTORY),
  });
}
