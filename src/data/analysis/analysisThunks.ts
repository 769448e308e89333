import {
  loadVideoAnalysis,
  saveVideoAnalysis,
} from 'data/analysis-files/analysisFileThunks';
import {reportUnexpectedError} from 'data/media/reportUnexpectedError';
import {resolveVideoFile} from 'data/media/resolveVideoFile';
import type {AppStartListening, AppThunk, RootState} from 'data/store/types';
import {videoAdded} from 'data/videos/videosSlice';
import {createFrameSource} from 'features/analysis/createFrameSource';
import {detectSwing} from 'features/analysis/detectSwing';
import {createMutex} from 'features/async/createMutex';
import type {VideoReference} from 'features/video/videoReference';

import {
  detectionEnded,
  detectionFailed,
  detectionStarted,
  selectDetectionStatus,
} from './analysisSlice';

/** A video whose analysis this phone stores. A review carries its own copy. */
export type AnalyzedVideo = Exclude<VideoReference, {kind: 'review'}>;

/** One detection at a time bounds memory when several videos arrive together. */
const runDetectionExclusive = createMutex();

function isDeleted(state: RootState, {kind, videoId}: AnalyzedVideo): boolean {
  return kind === 'own' && !state.videos[videoId];
}

function detectAndSave(reference: AnalyzedVideo): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const isNeeded = async () =>
      !(await dispatch(loadVideoAnalysis(reference.videoId))) &&
      !isDeleted(getState(), reference);
    if (!(await isNeeded())) {
      return;
    }
    const video = await dispatch(resolveVideoFile(reference));
    const analysis = await detectSwing(createFrameSource(services, video));
    // Meanwhile, sync may have brought an analysis with the user's corrections.
    if (await isNeeded()) {
      await dispatch(saveVideoAnalysis(reference.videoId, analysis));
    }
  };
}

/** Finds and stores the key positions and the ball, unless the video has an analysis. */
export function ensureAnalysis(
  reference: AnalyzedVideo,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const {videoId} = reference;
    if (selectDetectionStatus(getState(), videoId) === 'running') {
      return;
    }
    dispatch(detectionStarted(videoId));
    try {
      await runDetectionExclusive(() => dispatch(detectAndSave(reference)));
      dispatch(detectionEnded(videoId));
    } catch (error) {
      dispatch(detectionFailed(videoId));
      if (!isDeleted(getState(), reference)) {
        reportUnexpectedError(services.crashReporter, error);
      }
    }
  };
}

export function registerAnalysisListeners(
  startListening: AppStartListening,
): void {
  startListening({
    actionCreator: videoAdded,
    effect: async ({payload: video}, {dispatch}) => {
      if (video.localPath) {
        await dispatch(ensureAnalysis({kind: 'own', videoId: video.id}));
      }
    },
  });
}
