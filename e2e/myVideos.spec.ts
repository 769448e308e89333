import {readFileSync, writeFileSync} from 'node:fs';

import type {Page} from '@playwright/test';

import {fixtures} from '../dev/fixtures/fixtures';
import {
  generateFile,
  trimWithEditList,
} from '../dev/testing/media/contractSupport';
import {expectFrame, getRuler, importReference} from './support/analyser';
import {navigate, openTab, pressButton, signIn} from './support/app';
import {chooseVideoAction, listMediaFiles, setDiskFull} from './support/media';
import {getPreviewMediaServices} from './support/previewMediaServices';
import {expect, restartApp, test} from './support/test';
import {
  getImportedTitle,
  getVideoCard,
  importVideo,
  pickVideos,
} from './support/videos';

const title = getImportedTitle(fixtures.landscape.path);

function writeInputFile(fileName: string, content: Uint8Array | string) {
  const filePath = test.info().outputPath(fileName);
  writeFileSync(filePath, content);
  return filePath;
}

/** The Library's cards, which stay mounted behind this tab, have no menu. */
function getOwnCards(page: Page) {
  return page
    .getByTestId('video-card')
    .filter({has: page.getByRole('button', {name: /^Options for/})});
}

async function restartOnMyVideos(page: Page) {
  await restartApp(page);
  await openTab(page, 'My Videos');
}

test('acceptance 1: a fresh install shows the empty state with "Record your first swing"', async ({
  phone,
}) => {
  await openTab(phone, 'My Videos');

  await expect(
    phone.getByRole('heading', {name: 'Your swings live here'}),
  ).toBeVisible();
  await expect(
    phone.getByRole('button', {name: 'Record your first swing'}),
  ).toBeVisible();
});

test('an imported video is still there, and plays, after a restart', async ({
  phone,
}) => {
  await importVideo(phone, fixtures.landscape.path);

  await restartOnMyVideos(phone);

  await expect(getOwnCards(phone)).toContainText('On this phone');
  await getVideoCard(phone, title).click();
  await expectFrame(phone, 0);
});

test('a video that was trimmed on a phone steps through its visible frames only', async ({
  phone,
}) => {
  const filePath = writeInputFile(
    'trimmed.mp4',
    trimWithEditList(fixtures.portrait),
  );
  const video = await importReference(phone, filePath);

  await navigate(phone, 'Analyser', {video, frameIndex: 1});
  await expectFrame(phone, 38);
  await pressButton(phone, 'Previous frame');
  await expectFrame(phone, 37);
  await expect(getRuler(phone)).toHaveAttribute('aria-valuemax', '29');
});

test('each bad file gets its reason and leaves nothing behind', async ({
  phone,
}) => {
  const video = readFileSync(fixtures.landscape.path);

  await pickVideos(
    phone,
    writeInputFile('empty.mp4', ''),
    writeInputFile('notes.mp4', 'Keep the left arm straight.'),
    writeInputFile('half.mp4', video.subarray(0, video.length / 2)),
  );

  const alert = phone.getByRole('alert');
  await expect(alert).toContainText('empty.mp4: This file is empty.');
  await expect(alert).toContainText('notes.mp4: This isn’t a video');
  await expect(alert).toContainText('half.mp4: This video is incomplete.');
  expect(await listMediaFiles(phone)).toEqual([]);
});

test('a codec that the browser cannot decode is named', async ({phone}) => {
  const video = generateFile('mp4', [
    '-f',
    'lavfi',
    '-i',
    'color=s=64x64:d=0.2',
    '-c:v',
    'mpeg4',
  ]);

  await pickVideos(phone, writeInputFile('old.mp4', video));

  await expect(phone.getByRole('alert')).toContainText(
    'can’t decode MPEG-4 video',
  );
});

test('an import on a full disk says so and keeps the other videos', async ({
  phone,
}) => {
  await importVideo(phone, fixtures.landscape.path);
  const files = await listMediaFiles(phone);
  await setDiskFull(phone, true);

  await pickVideos(phone, fixtures.rotation0.path);

  await expect(phone.getByRole('alert')).toContainText('out of storage');
  expect(await listMediaFiles(phone)).toEqual(files);
});

test('a video can be renamed, but not to nothing', async ({phone}) => {
  await importVideo(phone, fixtures.landscape.path);
  await chooseVideoAction(phone, title, 'Rename');

  await phone.getByRole('textbox', {name: 'Title'}).fill('  ');
  await pressButton(phone, 'Save');
  await expect(phone.getByText('Enter a title.')).toBeVisible();
  await phone.getByRole('textbox', {name: 'Title'}).fill('7 iron, 100% effort');
  await pressButton(phone, 'Save');

  await expect(getVideoCard(phone, '7 iron, 100% effort')).toBeVisible();
});

test('the filters follow a changed category and the source', async ({
  phone,
}) => {
  await importVideo(phone, fixtures.landscape.path);
  await importVideo(phone, fixtures.rotation0.path);
  await chooseVideoAction(phone, title, 'Change category');
  await phone.getByRole('dialog').getByRole('radio', {name: 'Putting'}).click();
  await expect(phone.getByRole('dialog')).toBeHidden();

  await phone.getByRole('radio', {name: 'Putting'}).last().click();
  await expect(getOwnCards(phone)).toHaveText([new RegExp(title)]);

  await pressButton(phone, 'All sources');
  await phone.getByRole('radio', {name: 'Clips'}).click();
  await expect(
    phone.getByRole('heading', {name: 'No videos match'}),
  ).toBeVisible();
});

test('deleting a video removes its files', async ({phone}) => {
  await importVideo(phone, fixtures.landscape.path);

  await chooseVideoAction(phone, title, 'Delete');
  await expect(
    phone.getByRole('heading', {name: `Delete “${title}”?`}),
  ).toBeVisible();
  await pressButton(phone, 'Delete');

  await expect(
    phone.getByRole('heading', {name: 'Your swings live here'}),
  ).toBeVisible();
  await expect.poll(() => listMediaFiles(phone)).toEqual([]);
});

test('a video whose file has gone says so', async ({phone}) => {
  const card = await importVideo(phone, fixtures.landscape.path);
  await getPreviewMediaServices(phone).fileStore.remove('videos');

  await card.click();

  await expect(
    phone.getByText('The file is no longer on this phone.'),
  ).toBeVisible();
});

test('a backed-up video plays on a second phone', async ({
  phone,
  openPhone,
  createAccount,
}) => {
  const account = await createAccount({
    role: 'learner',
    nickname: 'Test Learner',
  });
  await signIn(phone, account);
  await importVideo(phone, fixtures.landscape.path);
  await chooseVideoAction(phone, title, 'Back up');
  await expect(getOwnCards(phone)).toContainText('Backed up');

  const secondPhone = await openPhone();
  await signIn(secondPhone, account);
  await openTab(secondPhone, 'My Videos');
  await expect(secondPhone.getByText('In the cloud')).toBeVisible();
  await getVideoCard(secondPhone, title).click();

  await expectFrame(secondPhone, 0);
});

test('a video with a pending review cannot be deleted, and the menu says why', async ({
  phone,
  createAccount,
}) => {
  const coach = await createAccount({
    role: 'coach',
    nickname: 'Test Coach',
    isPublicProfile: true,
  });
  await signIn(
    phone,
    await createAccount({role: 'learner', nickname: 'Test Learner'}),
  );
  const {videoId} = await importReference(phone, fixtures.landscape.path);
  await navigate(phone, 'SubmitReview', {videoId, coachId: coach.user.id});
  await pressButton(phone, 'Send to coach');
  await openTab(phone, 'My Videos');

  await chooseVideoAction(phone, title, 'Delete');

  await expect(phone.getByTestId('toast')).toContainText(
    'Cancel the review to delete it.',
  );
  await expect(getVideoCard(phone, title)).toBeVisible();
});
