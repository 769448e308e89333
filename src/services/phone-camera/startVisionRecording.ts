import type {Recorder, RecorderSettings} from 'react-native-vision-camera';

import type {Recording, RecordingEndReason} from 'services/recording/Recording';

/** Android's error name, and the code of iOS's AVErrorDiskFull. */
const STORAGE_ERROR_PATTERN = /ERROR_INSUFFICIENT_STORAGE|-11807/;

export type VisionRecorder = Pick<
  Recorder,
  'startRecording' | 'stopRecording' | 'recordedDuration'
>;

export type VisionVideoOutput = {
  createRecorder(settings: RecorderSettings): Promise<VisionRecorder>;
};

export async function startVisionRecording(
  videoOutput: VisionVideoOutput,
  settings: RecorderSettings,
): Promise<Recording<RecordingEndReason>> {
  const recorder = await videoOutput.createRecorder(settings);
  let isStoppable = true;
  let resolveResult: (reason: RecordingEndReason) => void;
  const result = new Promise<RecordingEndReason>(resolve => {
    resolveResult = reason => {
      isStoppable = false;
      resolve(reason);
    };
  });

  await recorder.startRecording(
    (_filePath, reason) => {
      if (reason === 'max-file-size-reached') {
        resolveResult('storageFull');
      } else {
        // Android also reports `stopped` when the system takes the camera away.
        resolveResult(isStoppable ? 'interrupted' : 'stopped');
      }
    },
    // iOS reports a call or a full disk as an error, and still closes the file.
    error =>
      resolveResult(
        STORAGE_ERROR_PATTERN.test(error.message)
          ? 'storageFull'
          : 'interrupted',
      ),
  );

  return {
    result,
    // An invalid CMTime, before the first frame, arrives as NaN.
    getDurationMs: () => (recorder.recordedDuration || 0) * 1000,
    stop() {
      // On iOS all recorders share one output, so a late stop would end the next one.
      if (isStoppable) {
        isStoppable = false;
        // Android rejects if the recording has just ended. Its callback follows.
        recorder.stopRecording().catch(() => undefined);
      }
    },
  };
}
