import dayjs from 'dayjs';
import type {AppThunk} from 'data/store/types';
import type {Video} from 'data/videos/videosSlice';
import type {TaskOptions} from 'features/media/taskOptions';
import {t} from 'i18n';
import type {CaptureSource, RecordedFile} from 'services/recording/Recorder';
import {importRecording} from './importRecording';

/** Saves a manual recording. The connected camera keeps its own copy. */
export function saveRecording(
  file: RecordedFile,
  source: CaptureSource,
  options?: TaskOptions,
): AppThunk<Promise<Video>> {
  return async dispatch => {
    const title = t(`capture.titles.${source}Swing`, {
      time: dayjs().format('HH:mm'),
    });
    const path = await file.retrieve(options);
    return dispatch(
      importRecording({path, source, title, captureFps: file.captureFps}),
    );
  };
}
