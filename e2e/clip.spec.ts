import type {Page} from '@playwright/test';

import {fixtures} from '../dev/fixtures/fixtures';
import {
  inspectStoredFile,
  listIndexes,
} from '../dev/testing/media/contractSupport';
import {
  drag,
  expectFrame,
  getCenter,
  getRuler,
  importReference,
  offsetPoint,
} from './support/analyser';
import {navigate, pressButton} from './support/app';
import {listMediaFiles, setDiskFull, throttleCpu} from './support/media';
import {getPreviewMediaServices} from './support/previewMediaServices';
import {expect, test} from './support/test';
import {getImportedTitle, getVideoCard} from './support/videos';

const getHandle = (page: Page, side: 'start' | 'end') =>
  page.getByRole('slider', {name: `Clip ${side}`});

async function openClipEditor(
  page: Page,
  filePath: string,
  isForReview = false,
) {
  const {videoId} = await importReference(page, filePath);
  await navigate(page, 'Clip', {videoId, isForReview});
  await expectFrame(page, 0);
  return videoId;
}

/** Drags the handle close to `frameIndex`, then the ruler by the remaining frames. */
async function setEdge(
  page: Page,
  side: 'start' | 'end',
  handleDistance: number,
  frameIndex: number,
) {
  const handle = getHandle(page, side);
  const handleCenter = await getCenter(handle);
  await drag(page, handleCenter, offsetPoint(handleCenter, handleDistance, 0));
  const remainingCount =
    frameIndex - Number(await handle.getAttribute('aria-valuenow'));
  const rulerCenter = await getCenter(getRuler(page));
  await drag(
    page,
    rulerCenter,
    offsetPoint(rulerCenter, -8 * remainingCount, 0),
  );
  await expect(handle).toHaveAttribute('aria-valuenow', String(frameIndex));
  await expectFrame(page, frameIndex);
}

const listVideos = (page: Page) =>
  page.evaluate(() => Object.values(window.preview.getState().videos));

test('clipping frames 37 to 121 saves a new video of those 85 frames', async ({
  phone,
}) => {
  const parentVideoId = await openClipEditor(phone, fixtures.rotation90.path);
  await setEdge(phone, 'start', 45, 37);
  await setEdge(phone, 'end', -155, 121);

  await pressButton(phone, 'Save clip');

  await expect(
    getVideoCard(phone, `${getImportedTitle(fixtures.rotation90.path)} (clip)`),
  ).toBeVisible();
  const clip = (await listVideos(phone)).find(video => video.source === 'clip');
  expect(clip).toMatchObject({
    parentVideoId,
    fps: 240,
    width: 180,
    height: 320,
  });
  const file = await inspectStoredFile(
    getPreviewMediaServices(phone).fileStore,
    clip?.localPath ?? '',
  );
  expect(file.frameIndexes).toEqual(listIndexes(37, 85));
});

test('playing previews the range and leaves it unchanged', async ({phone}) => {
  await openClipEditor(phone, fixtures.landscape.path);
  await setEdge(phone, 'start', 100, 90);
  await setEdge(phone, 'end', -180, 135);

  await pressButton(phone, 'Play');
  await expect(phone.getByRole('button', {name: 'Pause'})).toBeVisible();
  await expect(
    phone.getByRole('button', {name: 'Play', exact: true}),
  ).toBeVisible();

  await expect(getHandle(phone, 'start')).toHaveAttribute(
    'aria-valuenow',
    '90',
  );
  await expect(getHandle(phone, 'end')).toHaveAttribute('aria-valuenow', '135');
  await expectFrame(phone, 135);
});

test('a clip for review keeps within 60 seconds', async ({phone}) => {
  await openClipEditor(phone, fixtures.long.path, true);
  await expect(getHandle(phone, 'end')).toHaveAttribute(
    'aria-valuenow',
    '1799',
  );

  await phone.getByRole('tab', {name: /^End/}).click();
  await pressButton(phone, 'Next frame');

  await expect(getHandle(phone, 'start')).toHaveAttribute('aria-valuenow', '1');
});

test('cancelling a clip adds nothing', async ({phone}) => {
  await openClipEditor(phone, fixtures.sparseKeyframes.path);
  await throttleCpu(phone, 4);
  await pressButton(phone, 'Save clip');
  await expect(
    phone.getByRole('progressbar', {name: 'Saving your clip'}),
  ).toBeVisible();

  await pressButton(phone, 'Cancel');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await pressButton(phone, 'Back');

  expect(await listVideos(phone)).toHaveLength(1);
  await expect.poll(() => listMediaFiles(phone)).toHaveLength(2);
});

test('a clip on a full disk says so and keeps the selection', async ({
  phone,
}) => {
  await openClipEditor(phone, fixtures.rotation0.path);
  await pressButton(phone, 'Next frame');
  await setDiskFull(phone, true);

  await pressButton(phone, 'Save clip');

  await expect(phone.getByTestId('toast')).toContainText('out of storage');
  await expect(getHandle(phone, 'start')).toHaveAttribute('aria-valuenow', '1');
  expect(await listVideos(phone)).toHaveLength(1);
});
