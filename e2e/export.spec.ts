import type {Page} from '@playwright/test';

import {fixtures} from '../dev/fixtures/fixtures';
import {assertClose, listIndexes} from '../dev/testing/media/contractSupport';
import {findRedBounds} from '../dev/testing/media/inspectMedia';
import {
  drag,
  expectFrame,
  getPicturePoint,
  openFixture,
  selectTool,
} from './support/analyser';
import {navigate, pressButton, setDeniedPermissions} from './support/app';
import {
  chooseVideoAction,
  inspectSharedFile,
  listMediaFiles,
} from './support/media';
import {expect, test} from './support/test';
import {getImportedTitle, importVideo} from './support/videos';

const fixture = fixtures.rotation90;
const title = getImportedTitle(fixture.path);

/** Draws below the fixture's blocks, which carry the frame index. */
async function drawInRed(
  page: Page,
  toolName: string,
  [x1, y1, x2, y2]: number[],
) {
  await pressButton(page, 'Colour: Lime');
  await page.getByRole('radio', {name: 'Red'}).click();
  await selectTool(page, toolName);
  await drag(
    page,
    await getPicturePoint(page, x1, y1),
    await getPicturePoint(page, x2, y2),
  );
}

async function takeScreenshot(page: Page) {
  await pressButton(page, 'Screenshot');
  await expect(page.getByTestId('toast')).toContainText(
    'Saved to Saved Images',
  );
}

async function openSavedImage(page: Page, frameIndex: number) {
  await navigate(page, 'SavedImages');
  await pressButton(page, `${title}, frame ${frameIndex}`);
}

async function shareWithDrawings(page: Page) {
  await pressButton(page, 'Back');
  await chooseVideoAction(page, title, 'Share');
  return inspectSharedFile(page, () => pressButton(page, /^With drawings/));
}

test('a screenshot is the exact frame at full size, with its drawing within 2 px', async ({
  phone,
}) => {
  await openFixture(phone, fixture.path, 77);
  await drawInRed(phone, 'Rectangle', [0.2, 0.8, 0.7, 0.9]);
  await takeScreenshot(phone);
  await openSavedImage(phone, 77);

  const image = await inspectSharedFile(phone, () =>
    pressButton(phone, 'Share'),
  );

  expect(image.size).toEqual({width: 180, height: 320});
  expect(image.frameIndexes).toEqual([77]);
  assertClose(
    Object.values(findRedBounds(image, 0) ?? {}),
    [36, 256, 126, 288],
    2,
  );
});

test('a saved image leads back to its frame', async ({phone}) => {
  await openFixture(phone, fixture.path, 77);
  await takeScreenshot(phone);
  await pressButton(phone, 'Next frame');
  await openSavedImage(phone, 77);

  await pressButton(phone, 'Open video at frame 77');

  await expectFrame(phone, 77);
});

test('deleting the last saved image removes its file and shows the empty state', async ({
  phone,
}) => {
  await openFixture(phone, fixture.path, 5);
  await takeScreenshot(phone);
  await openSavedImage(phone, 5);

  await pressButton(phone, 'Delete image');
  await pressButton(phone, 'Delete');

  await expect(
    phone.getByRole('heading', {name: 'No saved images yet'}),
  ).toBeVisible();
  await expect
    .poll(() => listMediaFiles(phone))
    .not.toContainEqual(expect.stringMatching(/^images\//));
});

test('saving to Photos without the permission offers Settings', async ({
  phone,
}) => {
  await openFixture(phone, fixture.path, 5);
  await takeScreenshot(phone);
  await setDeniedPermissions(phone, ['photoLibrary']);
  await openSavedImage(phone, 5);

  await pressButton(phone, 'Save to Photos');

  await expect(
    phone.getByRole('button', {name: 'Open Settings'}),
  ).toBeVisible();
});

test('an exported rectangle is on every frame, within 2 px', async ({
  phone,
}) => {
  await openFixture(phone, fixture.path, 77);
  await drawInRed(phone, 'Rectangle', [0.2, 0.8, 0.7, 0.9]);

  const video = await shareWithDrawings(phone);

  expect(video.frameIndexes).toEqual(listIndexes(0, 240));
  for (const frameIndex of listIndexes(0, 240)) {
    assertClose(
      Object.values(findRedBounds(video, frameIndex) ?? {}),
      [36, 256, 126, 288],
      2,
    );
  }
});

test('an exported protractor is on its own frame only', async ({phone}) => {
  await openFixture(phone, fixture.path, 77);
  await drawInRed(phone, 'Protractor', [0.2, 0.9, 0.7, 0.9]);

  const video = await shareWithDrawings(phone);

  expect(
    listIndexes(0, 240).filter(index => findRedBounds(video, index)),
  ).toEqual([77]);
});

test('a video shared as it is has its sound and no location', async ({
  phone,
}) => {
  const {path} = fixtures.audioAndLocation;
  await importVideo(phone, path);

  const video = await inspectSharedFile(phone, () =>
    chooseVideoAction(phone, getImportedTitle(path), 'Share'),
  );

  expect(video.hasLocation).toBe(false);
  expect(video.audioDurationMs).toBeGreaterThan(4900);
  expect(video.frameIndexes).toEqual(listIndexes(0, 150));
});
