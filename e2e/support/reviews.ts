import {expect, type Locator, type Page} from '@playwright/test';
import {fixtures} from '../../dev/fixtures/fixtures';
import type {ApiSession, Schemas} from '../../dev/seed/apiSession';
import {submitReview, type CoachingPair} from '../../dev/seed/submitReview';
import {getDemoVideoPaths} from '../../dev/seed/videos/catalog';
import {drag, getPicturePoint, selectTool} from './analyser';
import {navigate, openTab, pressButton, signIn} from './app';
import {test as base} from './test';

export const test = base.extend<{pair: CoachingPair}>({
  /** A learner and a coach with an active link. */
  pair: async ({createAccount}, provide) => {
    const learner = await createAccount({
      role: 'learner',
      nickname: 'Test Learner',
    });
    const coach = await createAccount({
      role: 'coach',
      nickname: 'Test Coach',
      yearsCoaching: 9,
    });
    await coach.http.post('/coach-links', {
      learnerCode: learner.user.learnerCode,
    });
    await provide({learner, coach});
  },
});

type SubmissionOptions = Partial<Schemas['ReviewSubmission']> & {
  demoVideoName?: string;
};

/** Creates a pending review through the API, of a frame-index fixture unless a demo video is named. */
export function createReview(
  pair: CoachingPair,
  {demoVideoName, ...fields}: SubmissionOptions = {},
): Promise<string> {
  const demoPaths = getDemoVideoPaths(demoVideoName ?? 'driver-face-on');
  const paths = demoVideoName
    ? demoPaths
    : {...demoPaths, video: fixtures.portrait.path};
  return submitReview(pair, paths, {title: 'Driver, face-on', ...fields});
}

export async function openReview(
  page: Page,
  account: ApiSession,
  reviewId: string,
): Promise<void> {
  await signIn(page, account);
  await navigate(page, 'Review', {reviewId});
  await expect(page.getByTestId('picture')).toBeVisible();
}

export async function openReviewTab(
  page: Page,
  name: 'Pending' | 'Reviewed' | 'Cancelled',
): Promise<void> {
  await openTab(page, 'Reviews');
  await page.getByRole('tab', {name}).click();
}

export function getReviewCards(page: Page): Locator {
  return page.getByTestId('review-card');
}

export async function drawLine(page: Page): Promise<void> {
  await selectTool(page, 'Line');
  await drag(
    page,
    await getPicturePoint(page, 0.2, 0.3),
    await getPicturePoint(page, 0.65, 0.8),
  );
}

export async function markReviewed(page: Page, comment: string): Promise<void> {
  await pressButton(page, /^Finish/);
  await page.getByRole('textbox', {name: 'Comment'}).fill(comment);
  await pressButton(page, 'Mark reviewed');
  await expect(page.getByText('Reviewed · Test Learner')).toBeVisible();
}
