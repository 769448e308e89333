import {registerAnalysisListeners} from 'data/analysis/analysisThunks';
import {registerCaptureListeners} from 'data/capture/recoverRecordings';
import {registerMediaListeners} from 'data/media/mediaListeners';
import {registerMonitorListeners} from 'data/monitor/monitorListeners';
import {registerReviewAudioListeners} from 'data/reviews/reviewAudio';
import {registerReviewCacheListeners} from 'data/reviews/reviewCacheListeners';
import {registerDraftListeners} from 'data/reviews/reviewDraftThunks';
import type {AppStartListening} from './types';

/** Each function registers the action listeners of one area. */
export const LISTENER_REGISTRARS: ((start: AppStartListening) => void)[] = [
  registerAnalysisListeners,
  registerCaptureListeners,
  registerDraftListeners,
  registerMediaListeners,
  registerMonitorListeners,
  registerReviewAudioListeners,
  registerReviewCacheListeners,
];
