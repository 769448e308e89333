import {isCancellation} from 'features/media/mediaError';
import type {VideoFile} from 'features/media/videoFile';
import {useEffect, useState} from 'react';
import {createTemporaryPath} from 'services/file-store/paths';
import {useServices} from 'services/ServicesContext';
import {openVideoFile} from 'services/video-file/openVideoFile';

/** A flipped copy of `video` while `isRequired` is set. Null until it is rendered, or if rendering fails. */
export function useMirroredCopy(
  video: VideoFile,
  isRequired: boolean,
): VideoFile | null {
  const {videoEditor, fileStore, crashReporter} = useServices();
  const [copy, setCopy] = useState<VideoFile | null>(null);

  useEffect(() => {
    if (!isRequired) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const outputPath = createTemporaryPath('mp4');
    const reportError = (error: unknown) => {
      if (!isCancellation(error)) {
        crashReporter.reportError(error);
      }
    };

    async function renderCopy() {
      await videoEditor.mirror({video, outputPath, signal});
      const renderedCopy = await openVideoFile(fileStore, outputPath);
      if (!signal.aborted) {
        setCopy(renderedCopy);
      }
    }

    const rendering = renderCopy().catch(reportError);
    return () => {
      controller.abort();
      setCopy(null);
      rendering.then(() => fileStore.remove(outputPath)).catch(reportError);
    };
  }, [video, isRequired, videoEditor, fileStore, crashReporter]);

  return isRequired ? copy : null;
}
