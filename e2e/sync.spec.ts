import type {Page} from '@playwright/test';
import {fixtures} from '../dev/fixtures/fixtures';
import type {ApiSession} from '../dev/seed/apiSession';
import {getStage, openFixture} from './support/analyser';
import {navigate, pressButton, setNetworkMode, signIn} from './support/app';
import {chooseVideoAction} from './support/media';
import {drawLine} from './support/reviews';
import {refuseDrawings, setStorageFull} from './support/sync';
import {expect, restartApp, test} from './support/test';
import {getImportedTitle, getVideoCard} from './support/videos';

const {path} = fixtures.landscape;
const SYNC_LIMIT = {timeout: 30_000};
const MAX_BACKOFF_MS = 300_000;

let learner: ApiSession;

test.beforeEach(async ({phone, createAccount}) => {
  learner = await createAccount({role: 'learner', nickname: 'Test Learner'});
  await signIn(phone, learner);
  await openFixture(phone, path, 12);
});

const getLocalLabel = (page: Page) =>
  page.getByText(/^Saved on this phone · \d+ fps/);
const getSyncedLabel = (page: Page) => page.getByText(/^Drawings saved · /);

async function listServerAnnotations() {
  return (await learner.http.get('/changes')).data.annotations;
}

function getRemainingBackoffMs(page: Page): Promise<number> {
  return page.evaluate(() => {
    const [attempt] = Object.values(window.preview.getState().attempts);
    return (attempt?.backoffEndMs ?? 0) - Date.now();
  });
}

test('acceptance 5: a drawing saved in airplane mode is synced within 30 s of going online', async ({
  phone,
}) => {
  await setNetworkMode(phone, 'offline');
  await drawLine(phone);
  await expect(getLocalLabel(phone)).toBeVisible();
  expect(await listServerAnnotations()).toEqual([]);

  await setNetworkMode(phone, 'online');

  await expect(getSyncedLabel(phone)).toBeVisible(SYNC_LIMIT);
  expect(await listServerAnnotations()).toMatchObject([
    {frameIndex: 12, shapes: [{type: 'line'}]},
  ]);
});

test('acceptance 5: it is also synced within 30 s when the backoff has reached 5 minutes', async ({
  phone,
}) => {
  await setNetworkMode(phone, 'serverError');
  await drawLine(phone);
  await phone.clock.install();
  // 256 s is the longest delay below the maximum.
  await expect(async () => {
    await phone.clock.fastForward(MAX_BACKOFF_MS);
    expect(await getRemainingBackoffMs(phone)).toBeGreaterThan(270_000);
  }).toPass({intervals: [50]});
  await setNetworkMode(phone, 'offline');
  await expect(getLocalLabel(phone)).toBeVisible();

  await setNetworkMode(phone, 'online');

  await expect(getSyncedLabel(phone)).toBeVisible(SYNC_LIMIT);
  expect(await listServerAnnotations()).toHaveLength(1);
});

test('a refused drawing gives its reason in Uploads, and Retry sends it', async ({
  phone,
}) => {
  const acceptDrawings = await refuseDrawings(
    phone,
    413,
    'record_limit_reached',
  );
  await drawLine(phone);
  await navigate(phone, 'SyncQueue');
  await expect(
    phone.getByText(/^Your account can’t hold any more/),
  ).toBeVisible();
  await acceptDrawings();

  await pressButton(phone, 'Retry');

  await expect(phone.getByText('Nothing waiting')).toBeVisible();
  expect(await listServerAnnotations()).toHaveLength(1);
});

test('a backup that is queued offline survives a restart and brings its drawing to a second phone', async ({
  phone,
  openPhone,
}) => {
  const title = getImportedTitle(path);
  await setNetworkMode(phone, 'offline');
  await drawLine(phone);
  await pressButton(phone, 'Back');
  await chooseVideoAction(phone, title, 'Back up');
  await expect(phone.getByText('Waiting to back up')).toBeVisible();
  await restartApp(phone);
  await setNetworkMode(phone, 'online');
  await expect
    .poll(async () => (await learner.http.get('/me/videos')).data.items)
    .toHaveLength(1);

  const secondPhone = await openPhone();
  await signIn(secondPhone, learner);
  await secondPhone.getByRole('tab', {name: 'My Videos'}).click();
  await getVideoCard(secondPhone, title).click();

  await expect(getStage(secondPhone)).toHaveAccessibleName(/line/i);
});

test('a failed save is shown, and Retry stores the drawing', async ({
  phone,
}) => {
  await setNetworkMode(phone, 'offline');
  await setStorageFull(phone, true);
  await drawLine(phone);
  const notice = phone.getByText(/^Your latest changes aren’t saved yet/);
  await expect(notice).toBeVisible();
  await setStorageFull(phone, false);

  await pressButton(phone, 'Retry');
  await expect(notice).toBeHidden();
  await restartApp(phone);

  await navigate(phone, 'SyncQueue');
  await expect(phone.getByText('Drawing', {exact: true})).toBeVisible();
});
