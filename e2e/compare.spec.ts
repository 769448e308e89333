import type {Page} from '@playwright/test';
import {fixtures, type Fixture} from '../dev/fixtures/fixtures';
import {getDemoVideoPaths} from '../dev/seed/videos/catalog';
import {readLabels} from '../dev/seed/videos/readLabels';
import {
  drag,
  expectFrame,
  getBox,
  getCenter,
  getPicturePoint,
  getRuler,
  getStage,
  importReference,
  offsetPoint,
  readScreenFrameIndex,
  simulateAndroidSurface,
} from './support/analyser';
import {navigate, pressButton} from './support/app';
import {readScreenColors} from './support/screenPixels';
import {expect, test} from './support/test';
import {getImportedTitle, readDisplayedFrameIndex} from './support/videos';

const firstTitle = getImportedTitle(fixtures.portrait.path);

const getLock = (page: Page) => page.getByRole('switch', {name: 'Sync lock'});

/** Opens the 30 fps portrait fixture beside `secondFixture`. */
async function openCompare(
  page: Page,
  secondFixture: Fixture,
  offsetMs?: number,
) {
  const first = await importReference(page, fixtures.portrait.path);
  const second = await importReference(page, secondFixture.path);
  await navigate(page, 'Compare', {first, second, offsetMs});
  await expect(getRuler(page)).toBeVisible();
}

async function dragRuler(page: Page, frameCount: number) {
  const start = offsetPoint(await getCenter(getRuler(page)), frameCount * 4, 0);
  await drag(page, start, offsetPoint(start, frameCount * -8, 0));
}

test('acceptance 6: locked videos play together, and an unlocked step moves only the left one', async ({
  phone,
}) => {
  await openCompare(phone, fixtures.long);
  await expect(getLock(phone)).toBeChecked();

  await pressButton(phone, 'Play');
  await expect
    .poll(() => readDisplayedFrameIndex(phone, 0))
    .toBeGreaterThan(20);
  await expect
    .poll(() => readDisplayedFrameIndex(phone, 1))
    .toBeGreaterThan(20);
  await pressButton(phone, 'Pause');
  const frameIndex = Number(
    await getRuler(phone).getAttribute('aria-valuenow'),
  );
  await expectFrame(phone, frameIndex, 0);
  await expectFrame(phone, frameIndex, 1);

  await getLock(phone).click();
  await pressButton(phone, `Next frame of ${firstTitle}`);

  await expectFrame(phone, frameIndex + 1, 0);
  await expectFrame(phone, frameIndex, 1);
});

test('a 30 fps and a 240 fps video keep their offset over 500 steps each way', async ({
  phone,
}) => {
  // The 240 fps video leads, and is 1.01 s behind the other.
  await openCompare(phone, fixtures.sparseKeyframes, -1010);
  await expectFrame(phone, 30, 0);

  for (const [frameCount, slowIndex, fastIndex] of [
    [25, 93, 500],
    [-25, 30, 0],
  ]) {
    for (let dragCount = 0; dragCount < 20; dragCount++) {
      await dragRuler(phone, frameCount);
    }

    await expectFrame(phone, fastIndex, 1);
    await expectFrame(phone, slowIndex, 0);
  }
});

test('after 30 s of locked playback, 30 fps and 240 fps differ by at most one slow frame', async ({
  phone,
}) => {
  await openCompare(phone, fixtures.sparseKeyframes, -1000);
  await expectFrame(phone, 30, 0);
  const readTimesMs = () =>
    phone
      .locator('video:visible')
      .evaluateAll((videos: HTMLVideoElement[]) =>
        videos.map(video => video.currentTime * 1000),
      );

  await pressButton(phone, 'Play');
  await expect
    .poll(async () => (await readTimesMs())[1], {timeout: 90_000})
    .toBeGreaterThan(30_000);

  // The median discards a sample that falls into a stall of the test machine.
  const driftsMs = [];
  while (driftsMs.length < 15) {
    const [slowMs, fastMs] = await readTimesMs();
    driftsMs.push(Math.abs(slowMs - fastMs - 1000));
    await phone.waitForTimeout(100);
  }
  const medianDriftMs = driftsMs.sort((a, b) => a - b)[7];
  console.log(`Median drift after 30 s: ${medianDriftMs.toFixed(1)} ms`);
  expect(medianDriftMs).toBeLessThanOrEqual(1000 / 30);
});

test('relocking keeps the offset that was set while unlocked', async ({
  phone,
}) => {
  await openCompare(phone, fixtures.long);
  await getLock(phone).click();
  await dragRuler(phone, 7);

  await getLock(phone).click();
  await dragRuler(phone, 10);

  await expectFrame(phone, 17, 0);
  await expectFrame(phone, 10, 1);
});

test('two swings open aligned at impact, and a chip jumps both to the top', async ({
  phone,
}) => {
  const names = ['iron-sway', 'driver-face-on'];
  const first = await importReference(phone, getDemoVideoPaths(names[0]).video);
  const second = await importReference(
    phone,
    getDemoVideoPaths(names[1]).video,
  );
  await navigate(phone, 'Compare', {first, second});
  await expect(phone.getByText('Aligned at impact')).toBeVisible({
    timeout: 90_000,
  });

  await phone.getByRole('radio', {name: 'Top'}).click();

  await expect(phone.getByText('Aligned at the top')).toBeVisible();
  const counters = await phone.getByText(/^frame \d+$/).allTextContents();
  const frameErrors = names.map((name, index) =>
    Math.abs(
      Number(counters[index].replace('frame ', '')) -
        readLabels(name).events.top,
    ),
  );
  expect(Math.max(...frameErrors)).toBeLessThanOrEqual(3);
});

test('each pane keeps its own drawings', async ({phone}) => {
  await openCompare(phone, fixtures.long);
  const secondPane = phone.getByTestId('second-pane');
  await phone.getByRole('switch', {name: 'Draw', exact: true}).click();

  await drag(
    phone,
    await getPicturePoint(secondPane, 0.2, 0.3),
    await getPicturePoint(secondPane, 0.5, 0.6),
  );

  await expect(getStage(secondPane)).toHaveAccessibleName(
    'Picture with 1 drawing: Line',
  );
  await expect(getStage(phone.getByTestId('first-pane'))).toHaveAccessibleName(
    'Picture with no drawings',
  );
});

test('swapping moves the first video to the right', async ({phone}) => {
  await openCompare(phone, fixtures.long);

  await pressButton(phone, `Options for ${firstTitle}`);
  await pressButton(phone, 'Swap the two videos');

  await expect
    .poll(async () => (await getBox(phone.getByTestId('first-pane'))).x)
    .toBeGreaterThan(190);
});

test('the mirror flips only its own pane', async ({phone}) => {
  await openCompare(phone, fixtures.long);
  await dragRuler(phone, 5);

  await pressButton(phone, `Options for ${firstTitle}`);
  await pressButton(phone, 'Mirror for a left-hander');

  await expect
    .poll(() =>
      readScreenFrameIndex(phone, phone.getByTestId('first-pane'), true),
    )
    .toBe(5);
  expect(
    await readScreenFrameIndex(phone, phone.getByTestId('second-pane')),
  ).toBe(5);
});

for (const platform of ['iOS', 'Android']) {
  test(`the ghost blends both pictures on the ${platform} surface`, async ({
    phone,
  }) => {
    if (platform === 'Android') {
      await simulateAndroidSurface(phone);
    }
    await openCompare(phone, fixtures.long, 1000 / 30);
    await phone.getByRole('switch', {name: 'Ghost overlay'}).click();
    await dragRuler(phone, 2);

    // Frames 2 and 3 differ in bit 0, share bit 1 and both lack bit 2.
    await expect(async () => {
      const pane = phone.getByTestId('first-pane');
      const points = await Promise.all(
        [0.16, 0.32, 0.48].map(x => getPicturePoint(pane, x, 0.23)),
      );
      const colors = await readScreenColors(phone, points);
      expect(colors.map(([red]) => Math.round(red / 128))).toEqual([1, 2, 0]);
    }).toPass({timeout: 20_000});
    await expect(phone.getByTestId('frame-still')).toHaveCount(
      platform === 'Android' ? 1 : 0,
    );
  });
}

test('the second video is chosen from a picker', async ({phone}) => {
  const first = await importReference(phone, fixtures.portrait.path);
  await importReference(phone, fixtures.landscape.path);
  await navigate(phone, 'Compare', {first});

  await phone
    .getByRole('dialog')
    .getByText(getImportedTitle(fixtures.landscape.path))
    .click();

  await expectFrame(phone, 0, 1);
});
