import {pressButton, setDeniedPermissions} from './support/app';
import {
  joinCamera,
  listVideos,
  openCapture,
  recordFor,
  rollBallIn,
  selectMode,
  submitCameraAddress,
  test,
  turnOnAutoCapture,
  waitForFirstClip,
} from './support/capture';
import {expect} from './support/test';

test('a scan finds the camera, and joining it shows the live view', async ({
  phone,
}) => {
  await openCapture(phone);
  await selectMode(phone, 'Camera');
  await pressButton(phone, 'Find a camera');

  await phone.getByRole('button', {name: /Z CAM E2/}).click();

  await expect(phone.getByTestId('live-picture')).toBeVisible({
    timeout: 60_000,
  });
});

test('denied local network access shows Open Settings instead of a scan result', async ({
  phone,
}) => {
  await setDeniedPermissions(phone, ['localNetwork']);
  await openCapture(phone);
  await selectMode(phone, 'Camera');

  await pressButton(phone, 'Find a camera');

  await expect(
    phone.getByRole('button', {name: 'Open Settings'}),
  ).toBeVisible();
});

test('a malformed address is refused beside its field', async ({phone}) => {
  await openCapture(phone);
  await selectMode(phone, 'Camera');
  await pressButton(phone, 'Find a camera');

  await submitCameraAddress(phone, 'my camera');

  await expect(phone.getByRole('alert')).toContainText(
    'Enter an address on your own network',
  );
});

test('a setting is written to the camera, and the dependent options follow', async ({
  phone,
  wifiCamera,
}) => {
  await joinCamera(phone, wifiCamera, 'Camera');
  await pressButton(phone, 'Camera settings');
  const highFrameRates = phone
    .getByRole('radiogroup', {name: 'Slow motion frame rate'})
    .getByRole('radio');
  await expect(highFrameRates).toHaveText(['Off', '60', '120', '240']);

  await phone.getByRole('radio', {name: '4K'}).click();

  await expect(highFrameRates).toHaveText(['Off', '60', '120']);
  expect(wifiCamera.device.settings.values.resolution).toBe('4K');
});

test('a line can be drawn on the live view', async ({phone, wifiCamera}) => {
  await joinCamera(phone, wifiCamera, 'Camera');

  await phone.getByLabel('Line', {exact: true}).click();
  await phone.mouse.move(80, 340);
  await phone.mouse.down();
  await phone.mouse.move(220, 460, {steps: 5});
  await phone.mouse.up();

  await expect(phone.getByRole('img', {name: /line/i})).toBeVisible();
});

test('a recording is copied from the camera into My Videos', async ({
  phone,
  wifiCamera,
}) => {
  await joinCamera(phone, wifiCamera, 'Camera');

  await recordFor(phone, 2);
  await pressButton(phone, 'Stop and save');

  await expect(
    phone.getByRole('button', {name: /^Play Camera swing at/}),
  ).toBeVisible();
  expect(await listVideos(phone)).toMatchObject([
    {source: 'camera', width: 960, height: 540},
  ]);
});

test('auto-capture on the live view saves one clip and leaves no segment on the card', async ({
  phone,
  wifiCamera,
}) => {
  await joinCamera(phone, wifiCamera, 'Camera');
  await turnOnAutoCapture(phone);

  wifiCamera.device.timeline.hitBall(Date.now());
  await waitForFirstClip(phone);
  await phone.getByRole('switch', {name: 'Auto-capture'}).click();

  expect(await listVideos(phone)).toMatchObject([{source: 'camera'}]);
  await expect
    .poll(() => [wifiCamera.device.mode, wifiCamera.device.filesByPath.size])
    .toEqual(['rec', 2]);
});

test('a lost camera says so, and its part-recorded file can be imported later', async ({
  phone,
  wifiCamera,
}) => {
  await joinCamera(phone, wifiCamera, 'Camera');
  await recordFor(phone, 1);

  wifiCamera.device.faults.isConnectionDropped = true;
  await expect(
    phone.getByRole('heading', {name: 'Camera disconnected'}),
  ).toBeVisible();
  wifiCamera.device.faults.isConnectionDropped = false;
  await pressButton(phone, 'Reconnect');
  await pressButton(phone, 'Files');
  await pressButton(phone, 'Import ZCAM0003');

  await expect(phone.getByText('In My Videos')).toBeVisible();
  expect(await listVideos(phone)).toMatchObject([
    {source: 'camera', title: 'ZCAM0003'},
  ]);
});

test('one record button records both views, which open in Compare', async ({
  phone,
  wifiCamera,
}) => {
  await joinCamera(phone, wifiCamera, 'Both');

  await recordFor(phone, 2);
  await pressButton(phone, 'Stop and save');

  await expect(phone.getByRole('heading', {name: 'Compare'})).toBeVisible({
    timeout: 60_000,
  });
  const [first, second] = await listVideos(phone);
  expect([first.pairedVideoId, second.pairedVideoId]).toEqual([
    second.id,
    first.id,
  ]);
});

test('auto-capture with both views saves one clip from each', async ({
  phone,
  wifiCamera,
}) => {
  await joinCamera(phone, wifiCamera, 'Both');
  await turnOnAutoCapture(phone);

  await rollBallIn(phone);
  await phone.evaluate(() => window.preview.capture.hitBall());

  const listPairedSources = async () =>
    (await listVideos(phone))
      .filter(video => video.pairedVideoId)
      .map(video => video.source)
      .sort();
  await expect
    .poll(listPairedSources, {timeout: 120_000})
    .toEqual(['camera', 'phone']);
});
