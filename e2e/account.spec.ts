import {randomUUID} from 'node:crypto';
import {getDemoVideoPaths} from '../dev/seed/videos/catalog';
import {
  navigate,
  openTab,
  pressButton,
  setNetworkMode,
  signIn,
} from './support/app';
import {enterCode, requestCodeInForm} from './support/signInForm';
import {expect, restartApp, test} from './support/test';

const learnerProfile = {role: 'learner', nickname: 'Test Learner'} as const;

test('a new visitor signs in with a pasted code and returns to the submission', async ({
  phone,
}) => {
  await navigate(phone, 'SubmitReview', {});
  await pressButton(phone, 'Sign in');
  const code = await requestCodeInForm(
    phone,
    ` ${randomUUID()}@Throughline.TEST`,
  );

  await enterCode(phone, `${code.slice(0, 3)} ${code.slice(3)} `);
  await phone.getByRole('textbox', {name: 'Nickname'}).fill('New Golfer');
  await pressButton(phone, 'Get started');

  await expect(
    phone.getByRole('button', {name: 'Send to coach'}),
  ).toBeVisible();
});

test('a wrong code is explained beside the field', async ({phone}) => {
  await navigate(phone, 'SignIn');
  const code = await requestCodeInForm(
    phone,
    `${randomUUID()}@throughline.test`,
  );

  await enterCode(phone, code === '000000' ? '111111' : '000000');

  await expect(phone.getByRole('alert')).toContainText(/code/);
});

test('the session survives a restart', async ({phone, createAccount}) => {
  await signIn(phone, await createAccount(learnerProfile));
  await pressButton(phone, 'Profile');
  await expect(phone.getByText('Test Learner')).toBeVisible();

  await restartApp(phone);

  await pressButton(phone, 'Profile');
  await expect(phone.getByText('Test Learner')).toBeVisible();
});

test('a rejected refresh signs the user out with a notice', async ({
  phone,
  createAccount,
}) => {
  await signIn(phone, await createAccount(learnerProfile));

  await setNetworkMode(phone, 'unauthorized');
  await pressButton(phone, 'Profile');

  await expect(phone.getByTestId('toast')).toContainText('signed out');
});

test('profile edits reach the server', async ({phone, createAccount}) => {
  const account = await createAccount(learnerProfile);
  await signIn(phone, account);
  await navigate(phone, 'EditProfile');

  await phone.getByRole('textbox', {name: 'Nickname'}).fill('高尔夫球手');
  await phone.getByRole('radio', {name: 'Female'}).click();
  await phone.getByRole('textbox', {name: 'Years playing'}).fill('7');
  await pressButton(phone, 'Save');

  await expect(phone.getByTestId('toast')).toHaveText('Profile saved');
  expect((await account.http.get('/me')).data).toMatchObject({
    nickname: '高尔夫球手',
    gender: 'f',
    yearsPlaying: 7,
  });
});

test('leaving an edited profile asks first', async ({phone, createAccount}) => {
  await signIn(phone, await createAccount(learnerProfile));
  await navigate(phone, 'EditProfile');
  await phone.getByRole('textbox', {name: 'Bio'}).fill('Unsaved');

  await pressButton(phone, 'Back');

  await expect(phone.getByText('Leave without saving?')).toBeVisible();
});

test('a chosen photo becomes the avatar', async ({phone, createAccount}) => {
  const account = await createAccount(learnerProfile);
  await signIn(phone, account);
  await navigate(phone, 'EditProfile');
  const fileChooser = phone.waitForEvent('filechooser');

  await pressButton(phone, 'Add a photo');
  await (
    await fileChooser
  ).setFiles(getDemoVideoPaths('driver-face-on').thumbnail);

  await expect(phone.getByRole('button', {name: 'Remove photo'})).toBeVisible();
  expect((await account.http.get('/me')).data.avatarUrl).toMatch(/^http/);
});

test('deleting the account removes it from the server', async ({
  phone,
  createAccount,
}) => {
  const account = await createAccount(learnerProfile);
  await signIn(phone, account);
  await openTab(phone, 'Reviews');
  await pressButton(phone, 'Profile');

  await pressButton(phone, 'Delete account');
  await pressButton(phone, 'Delete everything');

  await expect(phone.getByText('You’re not signed in')).toBeVisible();
  await expect(account.http.get('/me')).rejects.toMatchObject({status: 401});
});
