import type {CameraLink} from 'services/camera-link/CameraLink';
import type {FileStore} from 'services/file-store/FileStore';
import {getExtension} from 'services/file-store/paths';

import type {RecordedFile, Recorder} from './Recorder';
import {createRecordingPath} from './recordingPaths';

/** The connected camera records to its card, from which a file is downloaded. */
export function createCameraRecorder(
  cameraLink: CameraLink,
  fileStore: FileStore,
): Recorder {
  function describeFile(
    cameraPath: string,
    captureFps: number | null,
  ): RecordedFile {
    return {
      captureFps,
      async retrieve(options) {
        const downloadPath = await cameraLink.downloadFile(cameraPath, options);
        const path = createRecordingPath('camera', getExtension(cameraPath));
        await fileStore.move(downloadPath, path);
        return path;
      },
      discard: () => cameraLink.deleteFile(cameraPath),
    };
  }

  return {
    source: 'camera',
    async start() {
      const recording = await cameraLink.startRecording();
      return {
        ...recording,
        result: recording.result.then(({reason, cameraPath, captureFps}) => ({
          reason,
          file:
            cameraPath === null ? null : describeFile(cameraPath, captureFps),
        })),
      };
    },
  };
}
