import {combineReducers} from '@reduxjs/toolkit';
import {analysisFilesSlice} from 'data/analysis-files/analysisFilesSlice';
import {analysisSlice} from 'data/analysis/analysisSlice';
import {annotationsSlice} from 'data/annotations/annotationsSlice';
import {api} from 'data/api/api';
import {captureSlice} from 'data/capture/captureSlice';
import {connectivitySlice} from 'data/connectivity/connectivitySlice';
import {mediaCacheSlice} from 'data/media/mediaCacheSlice';
import {monitorSettingsSlice} from 'data/monitor-settings/monitorSettingsSlice';
import {monitorSlice} from 'data/monitor/monitorSlice';
import {attemptsSlice} from 'data/outbox/attemptsSlice';
import {outboxSlice} from 'data/outbox/outboxSlice';
import {storageStatusSlice} from 'data/persistence/storageStatusSlice';
import {preferencesSlice} from 'data/preferences/preferencesSlice';
import {pendingReviewsSlice} from 'data/reviews/pendingReviewsSlice';
import {reviewDraftsSlice} from 'data/reviews/reviewDraftsSlice';
import {savedImagesSlice} from 'data/saved-images/savedImagesSlice';
import {seenReviewsSlice} from 'data/reviews/seenReviewsSlice';
import {sessionSlice} from 'data/session/sessionSlice';
import {shotSessionsSlice} from 'data/shot-sessions/shotSessionsSlice';
import {syncCursorsSlice} from 'data/sync/syncCursorsSlice';
import {playbackPositionsSlice} from 'data/videos/playbackPositionsSlice';
import {videosSlice} from 'data/videos/videosSlice';

/** `persistedSlices.ts` lists the slices that survive a restart. */
export const rootReducer = combineReducers({
  analysis: analysisSlice.reducer,
  analysisFiles: analysisFilesSlice.reducer,
  annotations: annotationsSlice.reducer,
  api: api.reducer,
  attempts: attemptsSlice.reducer,
  capture: captureSlice.reducer,
  connectivity: connectivitySlice.reducer,
  mediaCache: mediaCacheSlice.reducer,
  monitor: monitorSlice.reducer,
  monitorSettings: monitorSettingsSlice.reducer,
  outbox: outboxSlice.reducer,
  pendingReviews: pendingReviewsSlice.reducer,
  playbackPositions: playbackPositionsSlice.reducer,
  preferences: preferencesSlice.reducer,
  reviewDrafts: reviewDraftsSlice.reducer,
  savedImages: savedImagesSlice.reducer,
  seenReviews: seenReviewsSlice.reducer,
  session: sessionSlice.reducer,
  shotSessions: shotSessionsSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
  syncCursors: syncCursorsSlice.reducer,
  videos: videosSlice.reducer,
});
