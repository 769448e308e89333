import type {MediaServices} from 'services/mediaServices';

import type {PreviewContext} from '../previewContext';
import {createStoredSetting} from '../storedSetting';
import {
  createBrowserPhotoLibrary,
  createBrowserShareSheet,
} from './browserFileDialogs';
import {createBrowserFrameReader} from './createBrowserFrameReader';
import {createBrowserVideoEditor} from './createBrowserVideoEditor';
import {createBrowserVideoSurface} from './createBrowserVideoSurface';
import {openBrowserFileStore} from './openBrowserFileStore';

export async function createPreviewMediaServices(context: PreviewContext) {
  const keyPrefix = `${context.deviceId}:media`;
  const isDiskFull = createStoredSetting(`${keyPrefix}:isDiskFull`, false);
  const sharedText = createStoredSetting(`${keyPrefix}:sharedText`, '');
  /** Read at launch. Selects the code paths that Android's SurfaceView needs. */
  const isAndroidSurface = createStoredSetting(
    `${keyPrefix}:isAndroidSurface`,
    false,
  );
  const fileStore = await openBrowserFileStore(context, isDiskFull.get);

  const services: MediaServices = {
    fileStore,
    videoEditor: createBrowserVideoEditor(fileStore),
    frameReader: createBrowserFrameReader(fileStore),
    photoLibrary: createBrowserPhotoLibrary(fileStore),
    shareSheet: createBrowserShareSheet(fileStore, sharedText.set),
    VideoSurface: createBrowserVideoSurface(fileStore),
    canTransformVideoSurface: !isAndroidSurface.get(),
  };
  return {
    services,
    controls: {isDiskFull, isAndroidSurface, sharedText, services},
  };
}

export type PreviewMediaControls = Awaited<
  ReturnType<typeof createPreviewMediaServices>
>['controls'];
