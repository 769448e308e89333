import {
  startVisionRecording,
  type VisionRecorder,
} from './startVisionRecording';

type StartArguments = Parameters<VisionRecorder['startRecording']>;

async function startFakeRecording(recordedDuration = 0) {
  const startRecording = jest.fn<Promise<void>, StartArguments>(async () => {});
  const stopRecording = jest.fn(async () => {});
  const recorder: VisionRecorder = {
    recordedDuration,
    startRecording,
    stopRecording,
  };
  const recording = await startVisionRecording(
    {createRecorder: async () => recorder},
    {},
  );
  const [onFinished, onError] = startRecording.mock.calls[0];
  return {recording, stopRecording, onFinished, onError};
}

it('resolves when the file is closed, not when the stop call returns', async () => {
  const {recording, onFinished} = await startFakeRecording();
  const onResult = jest.fn();
  recording.result.then(onResult);

  recording.stop();
  await new Promise(setImmediate);
  expect(onResult).not.toHaveBeenCalled();

  onFinished('/video.mov', 'stopped');
  expect(await recording.result).toBe('stopped');
});

it('treats a stop that the app did not request as an interruption', async () => {
  const {recording, onFinished} = await startFakeRecording();

  onFinished('/video.mp4', 'stopped');

  expect(await recording.result).toBe('interrupted');
});

it('treats the size limit as full storage', async () => {
  const {recording, onFinished} = await startFakeRecording();

  onFinished('/video.mp4', 'max-file-size-reached');

  expect(await recording.result).toBe('storageFull');
});

it.each([
  ['ERROR_INSUFFICIENT_STORAGE', 'storageFull'],
  [
    'Error Domain=AVFoundationErrorDomain Code=-11807 "Cannot Save"',
    'storageFull',
  ],
  [
    'Error Domain=AVFoundationErrorDomain Code=-11818 "Recording Stopped"',
    'interrupted',
  ],
])('maps the error %j to %s', async (message, expectedReason) => {
  const {recording, onError} = await startFakeRecording();

  onError(new Error(message));

  expect(await recording.result).toBe(expectedReason);
});

it('does not stop a recorder that has already finished', async () => {
  const {recording, stopRecording, onFinished} = await startFakeRecording();
  onFinished('/video.mov', 'max-file-size-reached');

  recording.stop();

  expect(stopRecording).not.toHaveBeenCalled();
});

it.each([
  [2.5, 2500],
  [NaN, 0],
])(
  'reports a recordedDuration of %d s as %d ms',
  async (seconds, expectedMs) => {
    const {recording} = await startFakeRecording(seconds);

    expect(recording.getDurationMs()).toBe(expectedMs);
  },
);
