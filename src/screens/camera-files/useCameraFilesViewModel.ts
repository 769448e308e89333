import {showToast} from 'components/Toast';
import {importCameraFile} from 'data/capture/importCameraFile';
import {useAppDispatch} from 'data/hooks';
import {createMutex} from 'features/async/createMutex';
import {CameraError} from 'features/connected-camera/cameraError';
import {getMediaErrorCode, isCancellation} from 'features/media/mediaError';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useCameraStatus} from 'hooks/useCameraStatus';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {t} from 'i18n';
import {describeMediaError} from 'i18n/describeMediaError';
import {useStackNavigation} from 'navigation/hooks';
import {useState} from 'react';
import {useServices} from 'services/ServicesContext';

export type FileImport =
  | {state: 'importing'; progress: number; controller: AbortController}
  | {state: 'paused'; progress: number}
  | {state: 'imported'; videoId: string};

/** Imports continue after the screen closes, so they share one queue. */
const runImport = createMutex();

function describeImportError(error: unknown): string {
  const isConnectionError =
    error instanceof CameraError ||
    getMediaErrorCode(error) === 'downloadFailed';
  return isConnectionError
    ? t('capture.camera.files.interrupted')
    : describeMediaError(error);
}

export function useCameraFilesViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {cameraLink} = useServices();
  const status = useCameraStatus();
  const files = useAsyncValue(
    status.state === 'live' ? cameraLink.listFiles : null,
  );
  const [imports, setImports] = useState<
    Record<string, FileImport | undefined>
  >({});
  useKeepAwake(
    Object.values(imports).some(
      fileImport => fileImport?.state === 'importing',
    ),
  );

  async function importFile(
    cameraPath: string,
    initialProgress: number,
  ): Promise<void> {
    const setImport = (fileImport: FileImport) =>
      setImports(current => ({...current, [cameraPath]: fileImport}));
    const controller = new AbortController();
    let progress = initialProgress;
    const onProgress = (fraction: number) => {
      progress = fraction;
      setImport({state: 'importing', progress, controller});
    };

    onProgress(initialProgress);
    try {
      const video = await runImport(() =>
        dispatch(
          importCameraFile(cameraPath, {signal: controller.signal, onProgress}),
        ),
      );
      setImport({state: 'imported', videoId: video.id});
    } catch (error) {
      setImport({state: 'paused', progress});
      if (!isCancellation(error)) {
        showToast('error', describeImportError(error));
      }
    }
  }

  /** Imports, pauses, resumes or opens the file, as its state implies. */
  function advanceImport(cameraPath: string): void {
    const fileImport = imports[cameraPath];
    if (fileImport?.state === 'imported') {
      navigation.navigate('Analyser', {
        video: {kind: 'own', videoId: fileImport.videoId},
      });
    } else if (fileImport?.state === 'importing') {
      fileImport.controller.abort();
    } else {
      importFile(cameraPath, fileImport?.progress ?? 0);
    }
  }

  return {
    status,
    files,
    imports,
    advanceImport,
    openConnectedCamera: () => navigation.navigate('ConnectedCamera'),
  };
}
