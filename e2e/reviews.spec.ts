import {fixtures} from '../dev/fixtures/fixtures';
import type {Schemas} from '../dev/seed/apiSession';
import {expectFrame, getStage, importReference} from './support/analyser';
import {
  navigate,
  openTab,
  pressButton,
  setNetworkMode,
  signIn,
} from './support/app';
import {
  createReview,
  drawLine,
  getReviewCards,
  markReviewed,
  openReview,
  openReviewTab,
  test,
} from './support/reviews';
import {expect, restartApp} from './support/test';

test('acceptance 7: a submitted 40 s video is pending for the learner and the coach', async ({
  phone,
  openPhone,
  pair,
}) => {
  const coachPhone = await openPhone();
  await signIn(coachPhone, pair.coach);
  await openReviewTab(coachPhone, 'Pending');
  await signIn(phone, pair.learner);
  await importReference(phone, fixtures.portrait.path);

  await openTab(phone, 'Reviews');
  await pressButton(phone, 'Send a swing for review');
  await pressButton(phone, 'Choose a swing');
  await pressButton(phone, /^Choose 30fps/);
  await phone
    .getByRole('textbox', {name: 'Note (optional)'})
    .fill('Is it my grip?');
  await pressButton(phone, 'Send to coach');

  await expect(getReviewCards(phone)).toContainText(['Waiting for coach'], {
    timeout: 90_000,
  });
  await expect(getReviewCards(coachPhone)).toContainText(['Is it my grip?']);
  await getReviewCards(coachPhone).getByRole('button').click();
  await expectFrame(coachPhone, 0);
  await pressButton(coachPhone, 'Next frame');
  await expectFrame(coachPhone, 1);
});

test('acceptance 8: a completed review is reviewed and read-only for both users', async ({
  phone,
  openPhone,
  pair,
}) => {
  const reviewId = await createReview(pair);
  await signIn(phone, pair.learner);
  await openReviewTab(phone, 'Reviewed');
  const coachPhone = await openPhone();
  await openReview(coachPhone, pair.coach, reviewId);
  await pressButton(coachPhone, 'Next frame');
  await drawLine(coachPhone);

  await markReviewed(coachPhone, 'Keep the club on this line.');

  await getReviewCards(phone).getByRole('button').click();
  for (const page of [phone, coachPhone]) {
    await expectFrame(page, 1);
    await expect(getStage(page)).toHaveAccessibleName(/line/i);
    await expect(
      page.getByText('Keep the club on this line.', {exact: true}),
    ).toBeVisible();
    await expect(page.getByRole('switch', {name: 'Line'})).toBeHidden();
  }
  await pressButton(coachPhone, 'Back');
  await openReviewTab(coachPhone, 'Reviewed');
  await expect(getReviewCards(coachPhone)).toHaveCount(1);
});

test('acceptance 9: a cancelled review is listed as cancelled and closed to the coach', async ({
  phone,
  openPhone,
  pair,
}) => {
  const reviewId = await createReview(pair);
  await openReview(phone, pair.learner, reviewId);

  await pressButton(phone, 'Cancel review');
  await phone
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel review'})
    .click();

  await openReviewTab(phone, 'Cancelled');
  await expect(getReviewCards(phone)).toContainText(['You cancelled']);
  const coachPhone = await openPhone();
  await signIn(coachPhone, pair.coach);
  await openReviewTab(coachPhone, 'Cancelled');
  await getReviewCards(coachPhone).getByRole('button').click();
  await expect(coachPhone.getByText('This review is closed')).toBeVisible();
  await expect(coachPhone.locator('video')).toHaveCount(0);
});

test('the coach is told when the learner cancels an open review', async ({
  phone,
  pair,
}) => {
  const reviewId = await createReview(pair);
  await openReview(phone, pair.coach, reviewId);

  await pair.learner.http.post(`/reviews/${reviewId}/cancel`);

  await expect(phone.getByText(/Test Learner cancelled it/)).toBeVisible();
});

test('a declined review is closed as declined', async ({phone, pair}) => {
  await openReview(phone, pair.coach, await createReview(pair));

  await pressButton(phone, 'More');
  await pressButton(phone, 'Decline review');
  await expect(phone.getByText('Decline this review?')).toBeVisible();
  await pressButton(phone, 'Decline review');

  await openReviewTab(phone, 'Cancelled');
  await expect(getReviewCards(phone)).toContainText(['You declined']);
});

test('a draft survives a restart', async ({phone, pair}) => {
  const reviewId = await createReview(pair);
  await openReview(phone, pair.coach, reviewId);
  await drawLine(phone);
  await pressButton(phone, 'Finish review');
  await phone.getByRole('textbox', {name: 'Comment'}).fill('Half written');
  await pressButton(phone, 'Keep editing');
  await expect(phone.getByRole('dialog')).toBeHidden();

  await restartApp(phone);
  await navigate(phone, 'Review', {reviewId});

  await expect(getStage(phone)).toHaveAccessibleName(/line/i);
  await pressButton(phone, 'Finish review');
  await expect(phone.getByRole('textbox', {name: 'Comment'})).toHaveValue(
    'Half written',
  );
});

test('the learner’s player replays the coach’s walkthrough', async ({
  phone,
  pair,
}) => {
  const reviewId = await createReview(pair);
  await openReview(phone, pair.coach, reviewId);
  await pressButton(phone, 'Record voice');
  await expect(phone.getByText('0:02', {exact: true})).toBeVisible();
  await pressButton(phone, 'Next frame');
  await pressButton(phone, 'Next frame');
  await drawLine(phone);
  await phone.waitForTimeout(1000);
  await pressButton(phone, 'Stop recording');
  await markReviewed(phone, 'Listen to this.');
  await pressButton(phone, 'Back');
  await openReview(phone, pair.learner, reviewId);

  await pressButton(phone, 'Play walkthrough');

  await expectFrame(phone, 0);
  await expect(getStage(phone)).not.toHaveAccessibleName(/line/i);
  await expectFrame(phone, 2);
  await expect(getStage(phone)).toHaveAccessibleName(/line/i);
});

test('the sixth pending review is explained before any upload', async ({
  phone,
  pair,
}) => {
  await Promise.all(Array.from({length: 5}, () => createReview(pair)));
  await signIn(phone, pair.learner);
  await openTab(phone, 'Reviews');

  await pressButton(phone, 'Send a swing for review');

  await expect(phone.getByText('You have 5 reviews waiting')).toBeVisible();
});

test('a video over 60 s is clipped and returns to the form', async ({
  phone,
  pair,
}) => {
  await signIn(phone, pair.learner);
  const {videoId} = await importReference(phone, fixtures.long.path);
  await navigate(phone, 'SubmitReview', {videoId});

  await pressButton(phone, 'Clip video');
  await pressButton(phone, /^(Save|Use).* clip/i);

  await expect(phone.getByRole('button', {name: 'Send to coach'})).toBeVisible({
    timeout: 90_000,
  });
});

test('the uploaded copy has no location', async ({phone, pair}) => {
  await signIn(phone, pair.learner);
  const {videoId} = await importReference(
    phone,
    fixtures.audioAndLocation.path,
  );
  await navigate(phone, 'SubmitReview', {videoId});
  await expect(phone.getByRole('radio', {name: /Test Coach/})).toBeChecked();

  await pressButton(phone, 'Send to coach');

  await expect(getReviewCards(phone)).toContainText(['Waiting for coach'], {
    timeout: 60_000,
  });
  const list = await pair.coach.http.get<Schemas['ReviewPage']>('/reviews');
  const review = await pair.coach.http.get<Schemas['Review']>(
    `/reviews/${list.data.items[0].id}`,
  );
  const rendition = await (await fetch(review.data.videoUrl ?? '')).text();
  expect(rendition).toContain('moov');
  expect(rendition).not.toMatch(/loci|\+56\.3433/);
});

test('a review submitted offline is sent after a restart', async ({
  phone,
  pair,
}) => {
  await signIn(phone, pair.learner);
  const {videoId} = await importReference(phone, fixtures.landscape.path);
  await navigate(phone, 'SubmitReview', {videoId});
  await expect(phone.getByRole('radio', {name: /Test Coach/})).toBeChecked();
  await setNetworkMode(phone, 'offline');
  await pressButton(phone, 'Send to coach');
  await expect(getReviewCards(phone)).toHaveCount(1);

  await restartApp(phone);
  await setNetworkMode(phone, 'online');

  await openTab(phone, 'Reviews');
  await expect(getReviewCards(phone)).toContainText(['Waiting for coach'], {
    timeout: 60_000,
  });
});
