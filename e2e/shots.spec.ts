import type {Page} from '@playwright/test';
import fs from 'node:fs/promises';
import {getDatabaseUrl, queryDatabase} from '../dev/stack/database';
import {e2eDatabaseName} from '../dev/stack/e2eSettings';
import {
  navigate,
  openTab,
  pressButton,
  setDeniedPermissions,
  setNetworkMode,
  signIn,
} from './support/app';
import {
  openCapture,
  rollBallIn,
  turnOnAutoCapture,
  waitForFirstClip,
} from './support/capture';
import {
  chooseClub,
  chooseOption,
  getMonitorChip,
  getSessionCards,
  getTile,
  hitRandomShots,
  hitReferenceShot,
  openMonitorSearch,
  pairMonitor,
} from './support/monitor';
import {createReview, openReview, test} from './support/reviews';
import {expect, restartApp} from './support/test';
import {createShot} from '../dev/testing/sampleRecords';

const databaseUrl = getDatabaseUrl(
  process.env.PREVIEW_URL ? undefined : e2eDatabaseName,
);
const learnerProfile = {role: 'learner', nickname: 'Lee'} as const;

async function expectStoredShotCount(
  ownerId: string,
  expectedCount: number,
): Promise<void> {
  const countShots = async () =>
    (
      await queryDatabase(
        databaseUrl,
        'SELECT id FROM shots WHERE owner_id = $1',
        [ownerId],
      )
    ).length;
  await expect.poll(countShots, {timeout: 30_000}).toBe(expectedCount);
}

async function saveReferenceSession(page: Page): Promise<void> {
  await pairMonitor(page);
  await hitReferenceShot(page);
  await pressButton(page, 'Save session');
  await pressButton(page, 'History');
}

async function deleteFirstSession(page: Page): Promise<void> {
  await getSessionCards(page).first().click();
  await pressButton(page, 'Delete session');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Session deleted')).toBeVisible();
  await expect(page.getByText('No saved sessions yet')).toBeVisible();
}

test('acceptance 11: a shot fills the tiles, and its session is saved and then deleted everywhere', async ({
  phone,
  createAccount,
}) => {
  const account = await createAccount(learnerProfile);
  await signIn(phone, account);
  await pairMonitor(phone);

  await hitReferenceShot(phone);
  for (const description of [
    'Carry: 171 yd',
    'Launch: 16.1°',
    'Spin: 7,124 rpm',
    'Apex: 32 yd',
  ]) {
    await expect(getTile(phone, description)).toContainText(
      description.split(' ')[1],
    );
  }

  await pressButton(phone, 'Save session');
  await pressButton(phone, 'History');
  await expect(getSessionCards(phone)).toContainText('Backed up');
  await expectStoredShotCount(account.user.id, 1);

  await deleteFirstSession(phone);
  await expectStoredShotCount(account.user.id, 0);
});

test('a session that is deleted offline does not come back', async ({
  phone,
  createAccount,
}) => {
  const account = await createAccount(learnerProfile);
  await signIn(phone, account);
  await saveReferenceSession(phone);
  await expectStoredShotCount(account.user.id, 1);

  await setNetworkMode(phone, 'offline');
  await deleteFirstSession(phone);
  await restartApp(phone);
  await setNetworkMode(phone, 'online');

  await expectStoredShotCount(account.user.id, 0);
  await navigate(phone, 'ShotHistory');
  await expect(phone.getByText('No saved sessions yet')).toBeVisible();
});

test("a visitor's session is backed up after sign-in", async ({
  phone,
  createAccount,
}) => {
  const account = await createAccount(learnerProfile);
  await saveReferenceSession(phone);
  await expect(getSessionCards(phone)).toContainText('On this phone');

  await signIn(phone, account);

  await expectStoredShotCount(account.user.id, 1);
});

test('a restart keeps the unsaved session and reconnects the monitor', async ({
  phone,
}) => {
  await pairMonitor(phone);
  await hitReferenceShot(phone);

  await restartApp(phone);
  await openTab(phone, 'Shots');

  await expect(getTile(phone, 'Carry: 171 yd')).toBeVisible();
  await expect(getMonitorChip(phone, 'Ready')).toBeVisible();
});

test('a missing value shows a dash', async ({phone}) => {
  await pairMonitor(phone);

  await phone.evaluate(() => window.preview.monitor.hitPartialShot());

  await expect(phone.getByText('1 shot')).toBeVisible();
  await expect(getTile(phone, 'Spin: not measured')).toContainText('—');
});

test('the altitude and a target with a decimal comma apply to the next shot', async ({
  phone,
}) => {
  await pairMonitor(phone);
  await pressButton(phone, 'Monitor settings');
  await phone.getByLabel('Altitude (ft)').fill('5280');
  await phone.getByLabel('Tee to target (yd)').fill('180,2');
  await pressButton(phone, 'Save');
  await expect(getMonitorChip(phone, 'Ready')).toBeVisible();

  await hitReferenceShot(phone);

  await expect(getTile(phone, 'Carry: 187 yd')).toBeVisible();
  await expect(phone.getByText('7 yd past target')).toBeVisible();
});

test('a shot can be given another club', async ({phone}) => {
  await pairMonitor(phone);
  await hitReferenceShot(phone);

  await pressButton(phone, /^Shot 1 · 7 iron/);
  await pressButton(phone, 'Change club');
  await chooseOption(phone, '6 iron');

  await expect(
    phone.getByRole('button', {name: 'Shot 1 · 6 iron'}),
  ).toBeVisible();
});

test('deleting a mishit shows the shot before it', async ({phone}) => {
  await pairMonitor(phone);
  await hitReferenceShot(phone);
  await phone.evaluate(() => window.preview.monitor.hitPartialShot());

  await pressButton(phone, /^Shot 2 /);
  await pressButton(phone, 'Delete shot');
  await pressButton(phone, 'Delete');

  await expect(getTile(phone, 'Carry: 171 yd')).toBeVisible();
});

test('the export holds the shots that match the club filter', async ({
  phone,
}) => {
  await pairMonitor(phone);
  await hitReferenceShot(phone);
  await chooseClub(phone, 'Driver');
  await hitRandomShots(phone, 2);
  await pressButton(phone, 'Save session');
  await pressButton(phone, 'History');
  await chooseClub(phone, '7 iron');

  const download = phone.waitForEvent('download');
  await pressButton(phone, 'Export as CSV');

  const csv = await fs.readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining('"7 iron",170.98,'),
  ]);
});

test('a denied Bluetooth permission shows the reason and Open Settings', async ({
  phone,
}) => {
  await setDeniedPermissions(phone, ['bluetooth']);

  await openMonitorSearch(phone);

  await expect(phone.getByText('needs Bluetooth')).toBeVisible();
  await expect(
    phone.getByRole('button', {name: 'Open Settings'}),
  ).toBeVisible();
});

test('a lost connection can be reopened', async ({phone}) => {
  await pairMonitor(phone);
  await phone.evaluate(() => window.preview.monitor.isOutOfRange.set(true));
  await expect(phone.getByText('Connection lost')).toBeVisible();

  await phone.evaluate(() => window.preview.monitor.isOutOfRange.set(false));
  await pressButton(phone, 'Reconnect');

  await expect(getMonitorChip(phone, 'Ready')).toBeVisible();
});

test("an auto-captured clip shows its shot's numbers in the Analyser", async ({
  phone,
}) => {
  await pairMonitor(phone);
  await openCapture(phone);
  await turnOnAutoCapture(phone);
  await rollBallIn(phone);

  await phone.evaluate(() => window.preview.capture.hitBall());
  await hitReferenceShot(phone);
  await waitForFirstClip(phone);
  await pressButton(phone, /^Open the latest clip/);

  await expect(
    phone.getByRole('button', {name: '7 iron, Carry: 171 yd'}),
  ).toBeVisible();
});

test("the coach sees the shot's numbers in the review", async ({
  phone,
  pair,
}) => {
  const reviewId = await createReview(pair, {
    shot: createShot({club: '7-iron', carryM: 139}),
  });

  await openReview(phone, pair.coach, reviewId);

  await expect(
    phone.getByRole('button', {name: '7 iron, Carry: 152 yd'}),
  ).toBeVisible();
});
