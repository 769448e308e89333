import type {Page} from '@playwright/test';
import type {Video} from 'data/videos/videosSlice';
import {
  startFakeCamera,
  type FakeCamera,
} from '../../dev/fakes/camera/startFakeCamera';
import {loadTeeFootage} from '../../dev/fakes/tee-scene/teeFootage';
import {openTab, pressButton} from './app';
import {expect, test as base} from './test';

/** Each test has a Wi-Fi camera of its own, so that it can drop the connection. */
export const test = base.extend<{wifiCamera: FakeCamera}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring form.
  wifiCamera: async ({}, provide) => {
    await loadTeeFootage('down-the-line');
    const camera = await startFakeCamera({port: 0});
    await provide(camera);
    await camera.stop();
  },
});

export async function openCapture(page: Page): Promise<void> {
  await openTab(page, 'Capture');
  await expect(
    page.getByRole('button', {name: 'Record', exact: true}),
  ).toBeEnabled({timeout: 60_000});
}

export async function selectMode(
  page: Page,
  name: 'Phone' | 'Camera' | 'Both',
): Promise<void> {
  await page.getByRole('tab', {name, exact: true}).click();
}

export async function submitCameraAddress(
  page: Page,
  address: string,
): Promise<void> {
  await page.getByLabel('Or type its address').fill(address);
  await pressButton(page, 'Connect');
}

/** Opens Capture from a tab, and ends on the live view. */
export async function joinCamera(
  page: Page,
  camera: FakeCamera,
  mode: 'Camera' | 'Both',
): Promise<void> {
  await openCapture(page);
  await selectMode(page, mode);
  await pressButton(page, 'Find a camera');
  await submitCameraAddress(page, camera.url);
  await expect(page.getByTestId('live-picture')).toBeVisible();
}

export async function recordFor(page: Page, seconds: number): Promise<void> {
  await pressButton(page, 'Record');
  await page.waitForFunction(
    minSeconds =>
      Number(
        document.querySelector('[role=timer]')?.textContent?.split(':')[1],
      ) >= minSeconds,
    seconds,
  );
}

export async function turnOnAutoCapture(page: Page): Promise<void> {
  await page.getByRole('switch', {name: 'Auto-capture'}).click();
  await expect(page.getByText('Looking for a ball in the box')).toBeVisible();
}

export async function rollBallIn(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.capture.rollBallIn());
  await expect(page.getByText('Ball found. Swing when ready')).toBeVisible();
}

export async function waitForFirstClip(page: Page): Promise<void> {
  await expect(
    page.getByRole('button', {name: 'Open the latest clip, 1 saved'}),
  ).toBeVisible({timeout: 90_000});
}

export function listVideos(page: Page): Promise<Video[]> {
  return page.evaluate(() => Object.values(window.preview.getState().videos));
}
