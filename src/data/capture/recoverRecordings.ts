import {storeLoaded} from 'data/store/storeLoaded';
import type {AppStartListening, AppThunk} from 'data/store/types';
import {t} from 'i18n';
import {
  getRecordingSource,
  RECORDINGS_DIRECTORY,
} from 'services/recording/recordingPaths';
import {importRecording} from './importRecording';

/** Imports the recordings that a crash or a failed save left behind. */
export function recoverRecordings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    for (const {path} of await services.fileStore.list(RECORDINGS_DIRECTORY)) {
      const title = t('capture.titles.recovered');
      await dispatch(
        importRecording({path, title, source: getRecordingSource(path)}),
      ).catch(services.crashReporter.reportError);
    }
  };
}

export function registerCaptureListeners(start: AppStartListening): void {
  start({
    actionCreator: storeLoaded,
    effect: (_action, {dispatch}) => dispatch(recoverRecordings()),
  });
}
