import {useState} from 'react';

import {useAppDispatch} from 'data/hooks';
import {importPickedFile} from 'data/media/importPickedFile';
import {isCancellation} from 'features/media/mediaError';
import {t} from 'i18n';
import {describeMediaError} from 'i18n/describeMediaError';
import type {PickedFile} from 'services/photo-library/PhotoLibrary';
import {useServices} from 'services/ServicesContext';

type ImportProgress = {
  completedCount: number;
  /** 0 while the picker is still copying the selection. */
  fileCount: number;
  cancel: () => void;
};

export type VideoImport = ReturnType<typeof useVideoImport>;

function describeFailure(error: unknown, fileName?: string) {
  const reason = describeMediaError(error);
  return fileName ? t('media.import.failure', {fileName, reason}) : reason;
}

export function useVideoImport(onImported: () => void) {
  const dispatch = useAppDispatch();
  const {photoLibrary} = useServices();
  const [progress, setProgress] = useState<ImportProgress>();
  const [failures, setFailures] = useState<string[]>([]);

  const addFailure = (error: unknown, file?: PickedFile) => {
    if (!isCancellation(error)) {
      setFailures(current => [
        ...current,
        describeFailure(error, file?.fileName),
      ]);
    }
  };

  async function importVideos() {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    setFailures([]);
    setProgress({completedCount: 0, fileCount: 0, cancel});
    try {
      const files = await photoLibrary.pickVideos();
      for (const [completedCount, file] of files.entries()) {
        setProgress({completedCount, fileCount: files.length, cancel});
        await dispatch(importPickedFile(file, controller.signal)).then(
          onImported,
          error => addFailure(error, file),
        );
      }
    } catch (error) {
      addFailure(error);
    }
    setProgress(undefined);
  }

  return {
    importVideos,
    progress,
    failures,
    dismissFailures: () => setFailures([]),
  };
}
