import {expect, type Page} from '@playwright/test';
import {fetchCaughtCodes, findCode} from '../../dev/preview/panel/caughtCodes';
import {pressButton} from './app';

/** Submits `typedEmail` on the sign-in screen and returns the code that was mailed. */
export async function requestCodeInForm(
  page: Page,
  typedEmail: string,
): Promise<string> {
  await page.getByRole('textbox', {name: 'Email'}).fill(typedEmail);
  await pressButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  const codes = await fetchCaughtCodes(new URL(page.url()).origin);
  return findCode(codes, typedEmail.trim().toLowerCase());
}

export async function enterCode(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Six-digit code'}).fill(text);
}
