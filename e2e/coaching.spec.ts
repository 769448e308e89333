import {randomUUID} from 'node:crypto';
import {fixtures} from '../dev/fixtures/fixtures';
import {expectFrame, importReference} from './support/analyser';
import {navigate, pressButton, setNetworkMode, signIn} from './support/app';
import {
  createReview,
  getReviewCards,
  openReview,
  openReviewTab,
  test,
} from './support/reviews';
import {expect} from './support/test';
import {getVideoCard} from './support/videos';

test('a coach adds a student by a loosely typed learner ID', async ({
  phone,
  createAccount,
}) => {
  const learner = await createAccount({
    role: 'learner',
    nickname: 'New Student',
  });
  await signIn(
    phone,
    await createAccount({role: 'coach', nickname: 'Test Coach'}),
  );
  await navigate(phone, 'MyStudents');
  const typedCode = ` ${learner.user.learnerCode?.toLowerCase().replace(/.{4}/, '$& - ')}`;

  await pressButton(phone, 'Add a student');
  await phone.getByRole('textbox', {name: 'Learner ID'}).fill(typedCode);
  await pressButton(phone, 'Add student');

  await expect(phone.getByRole('button', {name: /^New Student/})).toBeVisible();
});

test('a learner’s request becomes a link when the coach accepts it', async ({
  phone,
  openPhone,
  createAccount,
}) => {
  const nickname = `Coach ${randomUUID().slice(0, 8)}`;
  const coachPhone = await openPhone();
  await signIn(
    coachPhone,
    await createAccount({role: 'coach', nickname, isPublicProfile: true}),
  );
  await navigate(coachPhone, 'MyStudents');
  await signIn(
    phone,
    await createAccount({role: 'learner', nickname: 'New Student'}),
  );
  await navigate(phone, 'MyCoach');
  await pressButton(phone, 'Find a coach');
  await phone.getByLabel('Coach’s name').fill(nickname);
  await pressButton(phone, new RegExp(nickname));
  await pressButton(phone, 'Request coaching');

  await pressButton(coachPhone, 'Accept New Student');

  await expect(phone.getByText('Your coach', {exact: true})).toBeVisible();
});

test('a learner removes a coach', async ({phone, pair}) => {
  await signIn(phone, pair.learner);
  await navigate(phone, 'MyCoach');

  await pressButton(phone, 'Remove coach');
  await phone
    .getByRole('dialog')
    .getByRole('button', {name: 'Remove coach'})
    .click();

  await expect(phone.getByText('No coach yet')).toBeVisible();
});

test('a student’s reviews are listed newest first', async ({phone, pair}) => {
  await createReview(pair, {title: 'First swing'});
  await createReview(pair, {title: 'Second swing'});
  await signIn(phone, pair.coach);
  await navigate(phone, 'MyStudents');

  await pressButton(phone, /^Test Learner/);

  await expect(getReviewCards(phone)).toContainText([
    'Second swing',
    'First swing',
  ]);
});

test('a visitor plays a public review from the coach page', async ({
  phone,
  pair,
}) => {
  await pair.coach.http.patch('/me', {isPublicProfile: true});
  const reviewId = await createReview(pair, {
    title: 'Shared review',
    isPublic: true,
  });
  await pair.coach.http.post(`/reviews/${reviewId}/complete`, {
    mutationId: randomUUID(),
    comment: 'Good turn.',
  });
  await navigate(phone, 'CoachPage', {coachId: pair.coach.user.id});

  await getVideoCard(phone, 'Shared review').click();

  await expectFrame(phone, 0);
  await expect(phone.getByText('Good turn.')).toBeVisible();
});

test('a published video is on the coach page until it is withdrawn', async ({
  phone,
  pair,
}) => {
  const listTitles = async () => {
    const {data} = await pair.learner.http.get(
      `/coaches/${pair.coach.user.id}`,
    );
    return data.items.map((item: {title: string}) => item.title);
  };
  await signIn(phone, pair.coach);
  const {videoId} = await importReference(phone, fixtures.landscape.path);

  await navigate(phone, 'Publish', {videoId});
  await phone.getByRole('textbox', {name: 'Title'}).fill('Gate drill');
  await phone.getByRole('radio', {name: 'Practice Tips'}).last().click();
  await pressButton(phone, 'Publish to Library');
  await expect.poll(listTitles, {timeout: 60_000}).toEqual(['Gate drill']);

  await navigate(phone, 'Publish', {videoId});
  await pressButton(phone, 'Withdraw from Library');
  await phone
    .getByRole('dialog')
    .getByRole('button', {name: 'Withdraw from Library'})
    .click();
  await expect.poll(listTitles).toEqual([]);
});

test('a visitor is told that a coach’s page is private', async ({
  phone,
  pair,
}) => {
  await navigate(phone, 'CoachPage', {coachId: pair.coach.user.id});

  await expect(phone.getByText('This page isn’t public')).toBeVisible();
});

test('a coach reaches a request on the second page', async ({
  phone,
  createAccount,
}) => {
  const coach = await createAccount({
    role: 'coach',
    nickname: 'Test Coach',
    isPublicProfile: true,
  });
  for (let number = 1; number <= 21; number++) {
    const learner = await createAccount({
      role: 'learner',
      nickname: `Learner ${number}`,
    });
    await learner.http.post('/coach-links', {coachId: coach.user.id});
  }
  await signIn(phone, coach);
  await navigate(phone, 'MyStudents');
  await phone.getByText('Learner 21', {exact: true}).hover();

  await expect(async () => {
    await phone.mouse.wheel(0, 2000);
    await expect(phone.getByText('Learner 1', {exact: true})).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
});

test('leaving the publish form with an edited title asks first', async ({
  phone,
  pair,
}) => {
  await signIn(phone, pair.coach);
  const {videoId} = await importReference(phone, fixtures.landscape.path);
  await navigate(phone, 'Publish', {videoId});
  await phone.getByRole('textbox', {name: 'Title'}).fill('Gate drill');

  await pressButton(phone, 'Back');

  await expect(phone.getByText('Leave without saving?')).toBeVisible();
});

test('a cancellation that the coach’s reply overtakes can be dismissed', async ({
  phone,
  pair,
}) => {
  const reviewId = await createReview(pair);
  await openReview(phone, pair.learner, reviewId);
  await setNetworkMode(phone, 'offline');
  await pressButton(phone, 'Cancel review');
  await phone
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel review'})
    .click();
  await pair.coach.http.post(`/reviews/${reviewId}/complete`, {
    mutationId: randomUUID(),
    comment: 'Good turn.',
  });
  await setNetworkMode(phone, 'online');
  await openReviewTab(phone, 'Reviewed');

  await pressButton(phone, 'Dismiss');

  await expect(getReviewCards(phone)).not.toContainText('Couldn’t send');
});
