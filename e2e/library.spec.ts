import {pressButton, setNetworkMode, signIn} from './support/app';
import {expect, restartApp, test} from './support/test';
import {getVideoCard} from './support/videos';

test('an empty category says so', async ({phone}) => {
  await phone.getByRole('radio', {name: 'Equipment'}).click();

  await expect(phone.getByText('No videos yet')).toBeVisible();
});

test('a coach’s name opens the coach page', async ({phone}) => {
  await phone.getByRole('link', {name: 'Range Coach'}).first().click();

  await expect(phone.getByRole('heading', {name: 'Range Coach'})).toBeVisible();
});

test('search finds a title in another category', async ({phone}) => {
  await pressButton(phone, 'Search');

  await phone.getByLabel('Video title').fill('  SWAY');

  await expect(getVideoCard(phone, 'Spot a sway off the ball')).toBeVisible();
});

test('an opened video plays offline after a restart', async ({phone}) => {
  await getVideoCard(phone, 'Keep your lag').click();
  await expect(phone.getByTestId('picture')).toBeVisible();
  await setNetworkMode(phone, 'offline');
  await restartApp(phone);

  await getVideoCard(phone, 'Keep your lag').click();

  await expect(phone.locator('video')).toHaveJSProperty('readyState', 4);
});

test('a video that was never opened is unavailable offline', async ({
  phone,
}) => {
  await expect(getVideoCard(phone, 'Keep your lag')).toBeVisible();
  await setNetworkMode(phone, 'offline');

  await getVideoCard(phone, 'Keep your lag').click();

  await expect(phone.getByTestId('toast')).toContainText('isn’t on your phone');
});

test('a failed category loads on Retry', async ({phone}) => {
  await setNetworkMode(phone, 'serverError');
  await phone.getByRole('radio', {name: 'Putting'}).click();
  await expect(phone.getByText('That didn’t load')).toBeVisible();
  await setNetworkMode(phone, 'online');

  await pressButton(phone, 'Retry');

  await expect(
    getVideoCard(phone, 'Rock the shoulders, quiet hands'),
  ).toBeVisible();
});

test('a signed-in user reports a video', async ({phone, createAccount}) => {
  await signIn(
    phone,
    await createAccount({role: 'learner', nickname: 'Test Learner'}),
  );

  await pressButton(phone, 'Options for Keep your lag');
  await pressButton(phone, 'Report');
  await pressButton(phone, 'It’s spam');

  await expect(phone.getByTestId('toast')).toContainText('Thank you');
});
