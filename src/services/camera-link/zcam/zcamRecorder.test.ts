import {
  startTestCamera,
  type TestCamera,
} from '../../../../dev/fakes/camera/startTestCamera';

let camera: TestCamera;

beforeEach(async () => {
  camera = await startTestCamera();
  await camera.link.join(camera.address);
});
afterEach(() => camera.stop());

const NEW_FILE_PATH = '/DCIM/100ZCAME/ZCAM0003.MP4';

it('wakes the camera from standby and names the recorded file', async () => {
  const recording = await camera.link.startRecording();
  recording.stop();

  expect(await recording.result).toEqual({
    reason: 'stopped',
    cameraPath: NEW_FILE_PATH,
    captureFps: null,
  });
});

it('reports the capture rate of a high frame rate mode', async () => {
  await camera.link.writeSetting('movvfr', '240');
  const recording = await camera.link.startRecording();
  recording.stop();

  expect((await recording.result).captureFps).toBe(240);
});

it('refuses to record without a card', async () => {
  camera.device.faults.isCardMissing = true;

  await expect(camera.link.startRecording()).rejects.toMatchObject({
    code: 'noCard',
  });
});

it('notices a stop from the button on the camera', async () => {
  const recording = await camera.link.startRecording();

  camera.device.handleControl('rec', new URLSearchParams({action: 'stop'}));

  expect(await recording.result).toMatchObject({
    reason: 'interrupted',
    cameraPath: NEW_FILE_PATH,
  });
});

it('does not name an older file when the camera wrote none', async () => {
  const recording = await camera.link.startRecording();

  camera.device.mode = 'rec';

  expect((await recording.result).cameraPath).toBeNull();
});

it('completes a stop that was requested during a short outage', async () => {
  const recording = await camera.link.startRecording();
  camera.device.faults.isConnectionDropped = true;
  recording.stop();
  await camera.waitForState('connecting');

  camera.device.faults.isConnectionDropped = false;

  expect(await recording.result).toMatchObject({
    reason: 'stopped',
    cameraPath: NEW_FILE_PATH,
  });
});

it('ends the recording as disconnected when the camera is lost', async () => {
  const recording = await camera.link.startRecording();

  camera.device.faults.isConnectionDropped = true;

  expect((await recording.result).reason).toBe('disconnected');
});

it('keeps the part-recorded file of a lost camera, and closes it on the next join', async () => {
  const recording = await camera.link.startRecording();
  camera.device.faults.isConnectionDropped = true;
  await recording.result;
  camera.device.faults.isConnectionDropped = false;

  await camera.link.join(camera.address);

  expect(await camera.link.listFiles()).toContain(NEW_FILE_PATH);
});

it('stops the recording on leaving', async () => {
  const recording = await camera.link.startRecording();

  await camera.link.leave();

  expect(await recording.result).toMatchObject({
    reason: 'stopped',
    cameraPath: NEW_FILE_PATH,
  });
});
