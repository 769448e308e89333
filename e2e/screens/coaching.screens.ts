import {randomUUID} from 'node:crypto';
import {getDemoVideoPaths} from '../../dev/seed/videos/catalog';
import {importReference} from '../support/analyser';
import {navigate, pressButton, setNetworkMode, signIn} from '../support/app';
import {captureState} from '../support/captureState';
import {
  createReview,
  getReviewCards,
  openReviewTab,
  test,
} from '../support/reviews';
import {enterCode, requestCodeInForm} from '../support/signInForm';
import {expect} from '../support/test';
import {getVideoCard} from '../support/videos';

test('library and coach page', async ({phone}) => {
  await expect(getVideoCard(phone, 'Keep your lag')).toBeVisible();
  await captureState(phone, 'library');
  await setNetworkMode(phone, 'offline');
  await captureState(phone, 'library-offline');
  await setNetworkMode(phone, 'serverError');
  await phone.getByRole('radio', {name: 'Putting'}).click();
  await captureState(phone, 'library-error');
  await setNetworkMode(phone, 'slow');
  await phone.getByRole('radio', {name: 'Equipment'}).click();
  await captureState(phone, 'library-loading');
  await setNetworkMode(phone, 'online');
  await expect(phone.getByText('No videos yet')).toBeVisible();
  await captureState(phone, 'library-empty');
  await pressButton(phone, 'Search');
  await phone.getByLabel('Video title').fill('top');
  await phone.getByRole('link', {name: 'Demo Coach'}).first().waitFor();
  await captureState(phone, 'library-search');
  await phone.getByRole('link', {name: 'Demo Coach'}).first().click();
  await captureState(phone, 'coach-page');
});

test('sign-in and learner profile', async ({phone}) => {
  await pressButton(phone, 'Profile');
  await captureState(phone, 'profile-visitor');
  await pressButton(phone, 'Sign in');
  await captureState(phone, 'sign-in-email');
  const code = await requestCodeInForm(
    phone,
    `${randomUUID().slice(0, 8)}@throughline.test`,
  );
  await captureState(phone, 'sign-in-code');
  await enterCode(phone, code);
  await phone
    .getByRole('textbox', {name: 'Nickname'})
    .fill('WWWWWWWWWW WWWWWWWWW');
  await captureState(phone, 'profile-setup');
  await pressButton(phone, 'Get started');
  await expect(phone.getByText('Learner ID')).toBeVisible();
  await captureState(phone, 'profile-long-name');
  await pressButton(phone, 'My Coach');
  await captureState(phone, 'my-coach-empty');
});

test('coach profile, students and publishing', async ({
  phone,
  pair,
  createAccount,
}) => {
  await pair.coach.http.patch('/me', {isPublicProfile: true});
  const applicant = await createAccount({
    role: 'learner',
    nickname: 'New Student',
  });
  await applicant.http.post('/coach-links', {coachId: pair.coach.user.id});
  await signIn(phone, pair.coach);
  const {videoId} = await importReference(
    phone,
    getDemoVideoPaths('putt-face-on').video,
  );
  await navigate(phone, 'Publish', {videoId});
  await captureState(phone, 'publish');
  await navigate(phone, 'Profile');
  await captureState(phone, 'profile-coach');
  await pressButton(phone, /^My Students/);
  await captureState(phone, 'my-students');
  await navigate(phone, 'EditProfile');
  await captureState(phone, 'edit-profile');
});

test('private coach page', async ({phone, pair}) => {
  await navigate(phone, 'CoachPage', {coachId: pair.coach.user.id});
  await expect(phone.getByText('This page isn’t public')).toBeVisible();
  await captureState(phone, 'coach-page-private');
});

test('queued and overtaken cancellation', async ({phone, pair}) => {
  const reviewId = await createReview(pair);
  await signIn(phone, pair.learner);
  await openReviewTab(phone, 'Pending');
  await getReviewCards(phone).getByRole('button').click();
  await expect(phone.getByTestId('picture')).toBeVisible();
  await setNetworkMode(phone, 'offline');
  await pressButton(phone, 'Cancel review');
  await phone
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel review'})
    .click();
  await expect(getReviewCards(phone)).toContainText('Cancelling');
  await captureState(phone, 'reviews-cancelling');
  await pair.coach.http.post(`/reviews/${reviewId}/complete`, {
    mutationId: randomUUID(),
    comment: 'Good turn.',
  });
  await setNetworkMode(phone, 'online');
  await openReviewTab(phone, 'Reviewed');
  await phone.getByRole('button', {name: 'Dismiss'}).waitFor();
  await captureState(phone, 'reviews-cancellation-refused');
});
