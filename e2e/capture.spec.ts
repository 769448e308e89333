import {fixtures} from '../dev/fixtures/fixtures';
import {openTab, pressButton, setDeniedPermissions} from './support/app';
import {
  listVideos,
  openCapture,
  recordFor,
  rollBallIn,
  test,
  turnOnAutoCapture,
  waitForFirstClip,
} from './support/capture';
import {expect, restartApp} from './support/test';
import {
  getImportedTitle,
  getVideoCard,
  importVideo,
  readDisplayedFrameIndex,
} from './support/videos';

const recordedCardName = /^Play Swing at/;

test('acceptance 2: a 5 s phone recording appears in My Videos as a local video', async ({
  phone,
}) => {
  await openCapture(phone);

  await recordFor(phone, 5);
  await pressButton(phone, 'Stop and save');

  await expect(
    phone.getByRole('button', {name: recordedCardName}),
  ).toBeVisible();
  const videos = await listVideos(phone);
  expect(videos).toMatchObject([
    {source: 'phone', syncState: 'local', fps: 60},
  ]);
  expect(videos[0].durationMs).toBeGreaterThanOrEqual(5000);
});

test('acceptance 10: a ball that rolls in and leaves gives one clip of about 3.5 s', async ({
  phone,
}) => {
  await openCapture(phone);
  await turnOnAutoCapture(phone);

  await rollBallIn(phone);
  await phone.evaluate(() => window.preview.capture.hitBall());
  await waitForFirstClip(phone);

  await expect(phone.getByTestId('replay')).toBeVisible();
  await expect(phone.getByTestId('replay')).toBeHidden({timeout: 60_000});
  await expect(phone.getByText('Looking for a ball in the box')).toBeVisible();
  const videos = await listVideos(phone);
  expect(videos).toMatchObject([
    {source: 'phone', shotClip: {detectedAt: expect.any(String)}},
  ]);
  expect(videos[0].durationMs / 1000).toBeCloseTo(3.5, 1);
});

test('acceptance 12: a denied camera permission shows the reason and Open Settings', async ({
  phone,
}) => {
  await setDeniedPermissions(phone, ['camera']);

  await openTab(phone, 'Capture');
  await expect(phone.getByText(/camera to record/i)).toBeVisible();
  await pressButton(phone, 'Open Settings');

  expect(
    await phone.evaluate(() => window.preview.platform.settingsOpenCount.get()),
  ).toBe(1);
});

test('the camera starts when its permission is granted in Settings', async ({
  phone,
}) => {
  await setDeniedPermissions(phone, ['camera']);
  await openTab(phone, 'Capture');
  await expect(
    phone.getByRole('button', {name: 'Open Settings'}),
  ).toBeVisible();

  await setDeniedPermissions(phone, []);

  await expect(
    phone.getByRole('button', {name: 'Record', exact: true}),
  ).toBeEnabled();
});

test('a denied microphone still records, and says that there is no sound', async ({
  phone,
}) => {
  await setDeniedPermissions(phone, ['microphone']);
  await openCapture(phone);
  await expect(phone.getByText('Recording without sound')).toBeVisible();

  await recordFor(phone, 1);
  await pressButton(phone, 'Stop and save');

  await expect(
    phone.getByRole('button', {name: recordedCardName}),
  ).toBeVisible();
});

test('a camera that delivers 30 fps instead of 60 gives a 30 fps video and a notice', async ({
  phone,
}) => {
  await phone.evaluate(() => window.preview.capture.isLimitedTo30Fps.set(true));
  await openCapture(phone);

  await recordFor(phone, 1);
  await pressButton(phone, 'Stop and save');

  await expect(phone.getByTestId('toast')).toHaveText(
    'Saved at 30 fps. The camera couldn’t deliver 60 fps.',
  );
  expect(await listVideos(phone)).toMatchObject([{fps: 30}]);
});

test('a disk that fills while recording shows a notice, and earlier videos still play', async ({
  phone,
}) => {
  await importVideo(phone, fixtures.landscape.path);
  await openCapture(phone);
  await recordFor(phone, 1);

  await phone.evaluate(() =>
    window.preview.capture.endPhoneRecording('storageFull'),
  );

  await expect(phone.getByTestId('toast')).toContainText(
    'Your phone is out of space',
  );
  await getVideoCard(phone, getImportedTitle(fixtures.landscape.path)).click();
  await pressButton(phone, 'Play');
  await expect.poll(() => readDisplayedFrameIndex(phone)).toBeGreaterThan(0);
});

test('a call keeps what was recorded', async ({phone}) => {
  await openCapture(phone);
  await recordFor(phone, 1);

  await phone.evaluate(() =>
    window.preview.capture.endPhoneRecording('interrupted'),
  );

  await expect(phone.getByTestId('toast')).toContainText(
    'Recording was interrupted',
  );
  await expect(
    phone.getByRole('button', {name: recordedCardName}),
  ).toBeVisible();
});

test('closing the screen while recording keeps what was recorded', async ({
  phone,
}) => {
  await openCapture(phone);
  await recordFor(phone, 1);

  await pressButton(phone, 'Close');

  await expect.poll(() => listVideos(phone)).toHaveLength(1);
});

test('the countdown ends in a recording', async ({phone}) => {
  await openCapture(phone);
  await pressButton(phone, 'Timer off');

  await pressButton(phone, 'Record');

  await expect(
    phone.getByRole('button', {name: 'Cancel the timer'}),
  ).toBeVisible();
  await expect(phone.getByRole('timer', {name: /^Recording/})).toBeVisible();
});

test('the ball box can be dragged, and stays there after a restart', async ({
  phone,
}) => {
  const ballBox = phone.getByRole('img', {name: 'Ball box'});
  await openCapture(phone);
  await turnOnAutoCapture(phone);

  await ballBox.hover();
  await phone.mouse.down();
  await phone.mouse.move(195, 422, {steps: 5});
  await phone.mouse.up();
  await expect
    .poll(() =>
      phone.evaluate(() => window.preview.getState().capture.phoneBallCenter.y),
    )
    .toBeCloseTo(0.5, 1);
  await restartApp(phone);

  expect(
    await phone.evaluate(
      () => window.preview.getState().capture.phoneBallCenter.y,
    ),
  ).toBeCloseTo(0.5, 1);
});
