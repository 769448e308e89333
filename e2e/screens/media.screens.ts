import {writeFileSync} from 'node:fs';

import type {Page} from '@playwright/test';

import {getDemoVideoPaths} from '../../dev/seed/videos/catalog';
import {
  drag,
  getCenter,
  getPicturePoint,
  getStage,
  importReference,
  offsetPoint,
  selectTool,
} from '../support/analyser';
import {navigate, openTab, pressButton} from '../support/app';
import {captureState} from '../support/captureState';
import {chooseVideoAction, throttleCpu} from '../support/media';
import {expect, test} from '../support/test';
import {pickVideos} from '../support/videos';

const importDemo = (page: Page, name: string) =>
  importReference(page, getDemoVideoPaths(name).video);

test('My Videos states', async ({phone}) => {
  await openTab(phone, 'My Videos');
  await captureState(phone, 'my-videos-empty');

  for (const name of [
    'putt-face-on',
    'iron-sway',
    'driver-down-the-line-dusk',
    'driver-face-on',
  ]) {
    await importDemo(phone, name);
  }
  await chooseVideoAction(phone, 'iron-sway', 'Rename');
  await phone
    .getByRole('textbox', {name: 'Title'})
    .fill('Seven iron into the wind on the long par three at St Andrews');
  await captureState(phone, 'my-videos-rename');
  await pressButton(phone, 'Save');
  await captureState(phone, 'my-videos');

  await pressButton(phone, 'Options for driver-face-on');
  await captureState(phone, 'my-videos-actions');
  await pressButton(phone, 'Delete');
  await captureState(phone, 'my-videos-delete');
  await pressButton(phone, 'Cancel');

  const badFilePath = test.info().outputPath('scorecard.mp4');
  writeFileSync(badFilePath, 'Not a video');
  await pickVideos(phone, badFilePath);
  await phone.getByRole('radio', {name: 'Putting'}).last().click();
  await captureState(phone, 'my-videos-failed-import-no-match');

  await pressButton(phone, 'Show all videos');
  await chooseVideoAction(phone, 'driver-face-on', 'Compare');
  await expect(
    phone.getByRole('button', {name: 'Choose putt-face-on'}),
  ).toBeVisible();
  await captureState(phone, 'video-picker', {hasLandscape: true});
});

test('Clip states', async ({phone}) => {
  const {videoId} = await importDemo(phone, 'driver-face-on');
  await navigate(phone, 'Clip', {videoId});
  const handle = await getCenter(
    phone.getByRole('slider', {name: 'Clip start'}),
  );
  await drag(phone, handle, offsetPoint(handle, 110, 0));
  await expect(phone.getByTestId('clip-thumbnail')).toHaveCount(8);
  await captureState(phone, 'clip', {hasLandscape: true});

  await throttleCpu(phone, 6);
  await pressButton(phone, 'Save clip');
  await expect(
    phone.getByRole('progressbar', {name: 'Saving your clip'}),
  ).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await phone.screenshot({path: 'build/screens/clip-saving-390.png'});
});

test('Saved Images states', async ({phone}) => {
  await navigate(phone, 'SavedImages');
  await captureState(phone, 'saved-images-empty');
  await pressButton(phone, 'Go to My Videos');

  for (const name of [
    'iron-down-the-line',
    'driver-down-the-line-dusk',
    'driver-face-on',
  ]) {
    await navigate(phone, 'Analyser', {
      video: await importDemo(phone, name),
      frameIndex: 70,
    });
    await expect(getStage(phone)).toBeVisible();
    await selectTool(phone, 'Protractor');
    await drag(
      phone,
      await getPicturePoint(phone, 0.5, 0.6),
      await getPicturePoint(phone, 0.7, 0.4),
    );
    await pressButton(phone, 'Screenshot');
    await expect(phone.getByTestId('toast')).toBeVisible();
    await expect(phone.getByTestId('toast')).toBeHidden();
    await pressButton(phone, 'Back');
  }
  await chooseVideoAction(phone, 'driver-face-on', 'Share');
  await expect(phone.getByText('As it is')).toBeVisible();
  await captureState(phone, 'share-choice');
  await phone.keyboard.press('Escape');

  await navigate(phone, 'SavedImages');
  await captureState(phone, 'saved-images');
  await pressButton(phone, 'driver-down-the-line-dusk, frame 70');
  await captureState(phone, 'saved-image', {hasLandscape: true});
});
