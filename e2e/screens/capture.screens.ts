import type {Page} from '@playwright/test';
import {openTab, pressButton, setDeniedPermissions} from '../support/app';
import {
  joinCamera,
  openCapture,
  recordFor,
  rollBallIn,
  selectMode,
  submitCameraAddress,
  test,
  turnOnAutoCapture,
  waitForFirstClip,
} from '../support/capture';
import {captureState} from '../support/captureState';
import {expect} from '../support/test';

const fullScreen = {hasLandscape: true};

/** The first rotation downloads the landscape footage, which outlasts a screenshot's delay. */
async function loadLandscapeFootage(page: Page): Promise<void> {
  const picture = page.getByTestId('phone-pane').locator('canvas');
  await page.setViewportSize({width: 844, height: 390});
  await expect(picture).toHaveAttribute('width', '960', {timeout: 60_000});
  await page.setViewportSize({width: 390, height: 844});
  await expect(picture).toHaveAttribute('width', '540', {timeout: 60_000});
}

test('capture with the phone', async ({phone}) => {
  await setDeniedPermissions(phone, ['camera', 'microphone']);
  await openTab(phone, 'Capture');
  await expect(
    phone.getByRole('button', {name: 'Open Settings'}),
  ).toBeVisible();
  await captureState(phone, 'capture-permission-denied', fullScreen);

  await setDeniedPermissions(phone, ['microphone']);
  await expect(phone.getByText('Recording without sound')).toBeVisible({
    timeout: 60_000,
  });
  await loadLandscapeFootage(phone);
  await captureState(phone, 'capture-idle', fullScreen);

  await recordFor(phone, 1);
  await captureState(phone, 'capture-recording');
});

test('auto-capture', async ({phone}) => {
  await openCapture(phone);
  await loadLandscapeFootage(phone);
  await turnOnAutoCapture(phone);
  await rollBallIn(phone);
  await captureState(phone, 'capture-auto-ready', fullScreen);
  await expect(phone.getByText('Ball found. Swing when ready')).toBeVisible();

  await phone.evaluate(() => window.preview.capture.hitBall());
  await waitForFirstClip(phone);
  await expect(phone.getByTestId('replay')).toBeVisible();
  await captureState(phone, 'capture-auto-replay', fullScreen);
});

test('joining a connected camera', async ({phone, wifiCamera}) => {
  await openCapture(phone);
  await selectMode(phone, 'Both');
  await captureState(phone, 'capture-both-disconnected', fullScreen);
  await selectMode(phone, 'Camera');
  await captureState(phone, 'capture-camera-disconnected', fullScreen);

  await pressButton(phone, 'Find a camera');
  await expect(phone.getByRole('button', {name: /Z CAM E2/})).toBeVisible();
  await captureState(phone, 'connected-camera-scan');

  wifiCamera.device.faults.isOwnedByAnotherClient = true;
  await submitCameraAddress(phone, wifiCamera.url);
  await expect(
    phone.getByText('Another app is using the camera').last(),
  ).toBeVisible();
  await captureState(phone, 'connected-camera-error');
});

test('a live connected camera', async ({phone, wifiCamera}) => {
  await joinCamera(phone, wifiCamera, 'Both');
  await loadLandscapeFootage(phone);
  await captureState(phone, 'capture-both-live', fullScreen);
  await selectMode(phone, 'Camera');
  await captureState(phone, 'capture-camera-live', fullScreen);

  await pressButton(phone, 'Camera settings');
  await expect(phone.getByRole('radio', {name: '4K'})).toBeVisible();
  await captureState(phone, 'capture-camera-settings', fullScreen);
  await phone.keyboard.press('Escape');

  await pressButton(phone, 'Z CAM E2 · Live');
  await captureState(phone, 'connected-camera-live');
  await pressButton(phone, 'Camera files');
  await pressButton(phone, 'Import ZCAM0001');
  await expect(phone.getByText('In My Videos')).toBeVisible();
  await captureState(phone, 'camera-files');

  wifiCamera.device.faults.isConnectionDropped = true;
  await expect(
    phone.getByRole('heading', {name: 'Camera disconnected'}).last(),
  ).toBeVisible();
  await captureState(phone, 'camera-files-disconnected');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');
  await captureState(phone, 'capture-camera-lost');
});
