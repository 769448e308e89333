import {useEffect, useState} from 'react';

import {reportUnexpectedError} from 'data/media/reportUnexpectedError';
import {createMutex} from 'features/async/createMutex';
import type {VideoFile} from 'features/media/videoFile';
import {createTemporaryPath} from 'services/file-store/paths';
import {useServices} from 'services/ServicesContext';

export type FrameStill = {uri: string; frameIndex: number};

type StoredStill = FrameStill & {path: string; video: VideoFile};

/**
 * An exact picture of one frame. One decode runs at a time, and skips to the
 * newest `frameIndex`. The previous picture stays until the next is ready.
 */
export function useFrameStill(
  video: VideoFile,
  frameIndex: number | undefined,
  maxSidePx: number,
): FrameStill | undefined {
  const services = useServices();
  const [runExclusive] = useState(createMutex);
  const [still, setStill] = useState<StoredStill>();

  useEffect(() => {
    const {fileStore, videoEditor, crashReporter} = services;
    let isNewest = true;
    runExclusive(async () => {
      if (isNewest && frameIndex !== undefined) {
        const path = createTemporaryPath('jpg');
        await videoEditor.extractStill({
          video,
          frameIndex,
          maxSidePx,
          outputPath: path,
        });
        setStill({uri: fileStore.getUri(path), frameIndex, path, video});
      }
    }).catch(error => reportUnexpectedError(crashReporter, error));
    return () => {
      isNewest = false;
    };
  }, [frameIndex, maxSidePx, runExclusive, services, video]);

  useEffect(() => {
    const {fileStore, crashReporter} = services;
    return () => {
      if (still) {
        fileStore
          .remove(still.path)
          .catch(error => crashReporter.reportError(error));
      }
    };
  }, [services, still]);

  return frameIndex !== undefined && still?.video === video ? still : undefined;
}
