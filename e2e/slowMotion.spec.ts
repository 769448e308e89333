import type {Page} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import {getDemoVideoPaths} from '../dev/seed/videos/catalog';
import {readLabels} from '../dev/seed/videos/readLabels';
import {fixtures} from '../dev/fixtures/fixtures';
import {expectFrame, importReference} from './support/analyser';
import {ANALYSIS_TIMEOUT} from './support/analysis';
import {navigate, pressButton, signIn} from './support/app';
import {createReview, test} from './support/reviews';
import {expect} from './support/test';

/** Imports the 120 fps demo swing as a 30 fps file, which plays 4 times slower. */
function importRetimedVideo(page: Page) {
  const outputPath = test.info().outputPath('retimed.mp4');
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-itsscale', '4'],
    ...['-i', getDemoVideoPaths('driver-face-on-120fps').video],
    ...['-an', '-c', 'copy', outputPath],
  ]);
  return importReference(page, outputPath);
}

async function readFrameIndexes(page: Page): Promise<number[]> {
  const counters = await page.getByText(/^frame \d+$/).allTextContents();
  return counters.map(text => Number(text.replace('frame ', '')));
}

test('an imported slow-motion video reaches impact together with a library video', async ({
  phone,
}) => {
  const first = await importRetimedVideo(phone);
  await navigate(phone, 'Compare', {first});
  const picker = phone.getByRole('dialog');
  await picker.getByRole('tab', {name: 'Library'}).click();
  await picker.getByText('Keep your lag').click();
  await expect(phone.getByText('Slow-mo, downswings matched')).toBeVisible(
    ANALYSIS_TIMEOUT,
  );
  await phone.getByRole('radio', {name: 'Top'}).click();
  const readout = await phone.getByText(/^\d+ frames$/).innerText();

  for (let step = 0; step < parseInt(readout, 10); step++) {
    await pressButton(phone, 'Next frame');
  }

  await expect(phone.getByText('at impact')).toBeVisible();
  const [, libraryFrameIndex] = await readFrameIndexes(phone);
  const {impact} = readLabels('driver-face-on').events;
  expect(Math.abs(libraryFrameIndex - impact)).toBeLessThanOrEqual(1);
});

test('a review with a capture rate of 120 fps takes four steps per real-time frame', async ({
  phone,
  pair,
}) => {
  const reviewId = await createReview(pair, {isRetimed: true, captureFps: 120});
  await signIn(phone, pair.coach);
  const first = await importReference(phone, fixtures.long.path);
  await navigate(phone, 'Compare', {first, second: {kind: 'review', reviewId}});
  await expect(phone.getByText('Slow motion, kept in step')).toBeVisible();

  for (let step = 0; step < 8; step++) {
    await pressButton(phone, 'Next frame');
  }

  await expectFrame(phone, 8, 1);
  await expectFrame(phone, 2, 0);
});

test('the Analyser shows no seconds for an imported slow-motion video', async ({
  phone,
}) => {
  await navigate(phone, 'Analyser', {video: await importRetimedVideo(phone)});

  await expect(phone.getByText('slow motion')).toBeVisible(ANALYSIS_TIMEOUT);
  await expect(phone.getByText(/^\d+\.\d+ s$/)).toHaveCount(0);
});
