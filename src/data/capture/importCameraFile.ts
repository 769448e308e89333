import type {AppThunk} from 'data/store/types';
import type {Video} from 'data/videos/videosSlice';
import type {TaskOptions} from 'features/media/taskOptions';
import {getFileName} from 'services/file-store/paths';
import {importRecording} from './importRecording';

export function getCameraFileTitle(cameraPath: string): string {
  return getFileName(cameraPath).replace(/\.\w+$/, '');
}

/** Copies a video from the connected camera's card into My Videos. */
export function importCameraFile(
  cameraPath: string,
  options: TaskOptions,
): AppThunk<Promise<Video>> {
  return async (dispatch, _getState, {services}) => {
    const path = await services.cameraLink.downloadFile(cameraPath, options);
    const title = getCameraFileTitle(cameraPath);
    return dispatch(importRecording({path, title, source: 'camera'}));
  };
}
