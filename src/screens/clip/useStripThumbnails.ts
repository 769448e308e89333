import {useEffect, useState} from 'react';

import {reportUnexpectedError} from 'data/media/reportUnexpectedError';
import type {VideoFile} from 'features/media/videoFile';
import {getFrameCount} from 'features/timeline/frameTable';
import {createTemporaryPath} from 'services/file-store/paths';
import {useServices} from 'services/ServicesContext';

export const THUMBNAIL_COUNT = 8;

/** URIs of evenly spaced frames. They arrive one by one. */
export function useStripThumbnails(video: VideoFile): string[] {
  const services = useServices();
  const [uris, setUris] = useState<string[]>([]);

  useEffect(() => {
    const {fileStore, videoEditor, crashReporter} = services;
    const controller = new AbortController();
    const {signal} = controller;
    const paths = Array.from({length: THUMBNAIL_COUNT}, () =>
      createTemporaryPath('jpg'),
    );
    const framesPerThumbnail =
      getFrameCount(video.frameTable) / THUMBNAIL_COUNT;

    async function createThumbnails() {
      for (const [index, outputPath] of paths.entries()) {
        const frameIndex = Math.floor((index + 0.5) * framesPerThumbnail);
        await videoEditor.createThumbnail({
          video,
          frameIndex,
          outputPath,
          signal,
        });
        setUris(paths.slice(0, index + 1).map(fileStore.getUri));
      }
    }
    const reportError = (error: unknown) =>
      reportUnexpectedError(crashReporter, error);
    const creation = createThumbnails().catch(reportError);

    return () => {
      controller.abort();
      creation
        .then(() => Promise.all(paths.map(fileStore.remove)))
        .catch(reportError);
    };
  }, [services, video]);

  return uris;
}
