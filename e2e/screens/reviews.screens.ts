import {getDemoVideoPaths} from '../../dev/seed/videos/catalog';
import {importReference} from '../support/analyser';
import {
  navigate,
  openTab,
  pressButton,
  setDeniedPermissions,
  setNetworkMode,
  signIn,
} from '../support/app';
import {captureState} from '../support/captureState';
import {
  createReview,
  drawLine,
  getReviewCards,
  markReviewed,
  openReview,
  test,
} from '../support/reviews';
import {expect} from '../support/test';

const note = 'My long irons keep starting left. Is it the top?';
const comment =
  'Good posture. Hinge a little more from the hips and keep the club on the line going back.';

test('review lists and submission', async ({phone, pair}) => {
  await openTab(phone, 'Reviews');
  await captureState(phone, 'reviews-signed-out');
  await signIn(phone, pair.learner);
  await expect(phone.getByText('Nothing waiting')).toBeVisible();
  await captureState(phone, 'reviews-empty');

  await createReview(pair, {
    title: 'Wedge set-up',
    demoVideoName: 'iron-down-the-line',
  });
  await createReview(pair, {
    title: '7 iron, down the line',
    demoVideoName: 'iron-over-the-top',
    note,
  });
  const {videoId} = await importReference(
    phone,
    getDemoVideoPaths('driver-face-on').video,
  );
  await navigate(phone, 'SubmitReview', {videoId});
  await expect(phone.getByRole('radio', {name: /Test Coach/})).toBeChecked();
  await captureState(phone, 'submit-review');
  await pressButton(phone, 'Find a coach');
  await captureState(phone, 'submit-review-coach-search');
  await phone.keyboard.press('Escape');
  await setNetworkMode(phone, 'slow');
  await pressButton(phone, 'Send to coach');
  await expect(getReviewCards(phone)).toHaveCount(3);
  await captureState(phone, 'reviews-pending');
});

test('a review from draft to result', async ({phone, pair}) => {
  const reviewId = await createReview(pair, {
    title: '7 iron, down the line',
    demoVideoName: 'iron-down-the-line',
    note,
  });
  await openReview(phone, pair.coach, reviewId);
  await captureState(phone, 'review-draft', {hasLandscape: true});
  await setDeniedPermissions(phone, ['microphone']);
  await pressButton(phone, 'Record voice');
  await captureState(phone, 'review-microphone-denied');
  await pressButton(phone, 'Cancel');
  await setDeniedPermissions(phone, []);
  await pressButton(phone, 'Record voice');
  await drawLine(phone);
  await captureState(phone, 'review-recording');
  await pressButton(phone, 'Stop recording');
  await captureState(phone, 'review-draft-recorded');
  await pressButton(phone, 'Finish');
  await captureState(phone, 'review-feedback');
  await pressButton(phone, 'Keep editing');
  await markReviewed(phone, comment);
  await pressButton(phone, 'Back');

  await openReview(phone, pair.learner, reviewId);
  await captureState(phone, 'review-result', {hasLandscape: true});
  await pressButton(phone, 'Play walkthrough');
  await captureState(phone, 'review-walkthrough');
});
