import {MediaError} from 'features/media/mediaError';
import type {FileStore} from 'services/file-store/FileStore';
import {createTemporaryPath, getDirectoryPath} from 'services/file-store/paths';
import type {PhoneCameraSession} from 'services/phone-camera/PhoneCamera';

import type {RecordedFile, Recorder} from './Recorder';
import {createRecordingPath} from './recordingPaths';

const MEGABYTE = 1024 * 1024;
/** Left free, so that the recording's thumbnail and record can still be written. */
const RESERVED_BYTES = 100 * MEGABYTE;
const MIN_RECORDING_BYTES = 10 * MEGABYTE;

export function createPhoneRecorder(
  session: Pick<PhoneCameraSession, 'fileExtension' | 'startRecording'>,
  fileStore: FileStore,
): Recorder {
  return {
    source: 'phone',
    async start(kind) {
      const freeBytes = await fileStore.getFreeSpaceBytes();
      const maxSizeBytes = freeBytes - RESERVED_BYTES;
      if (maxSizeBytes < MIN_RECORDING_BYTES) {
        throw new MediaError(
          'diskFull',
          `Cannot record with freeBytes=${freeBytes}`,
        );
      }
      const recordingPath = createRecordingPath('phone', session.fileExtension);
      const path =
        kind === 'manual'
          ? recordingPath
          : createTemporaryPath(session.fileExtension);
      await fileStore.makeDirectory(getDirectoryPath(path));
      const recording = await session.startRecording({path, maxSizeBytes});

      const file: RecordedFile = {
        captureFps: null,
        async retrieve() {
          if (path !== recordingPath) {
            await fileStore.move(path, recordingPath);
          }
          return recordingPath;
        },
        discard: () => fileStore.remove(path),
      };
      return {
        ...recording,
        result: recording.result.then(reason => ({reason, file})),
      };
    },
  };
}
