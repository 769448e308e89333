import {test as base, expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import type {} from '../../dev/preview/previewHandle';
import {openApiSession, type ApiSession} from '../../dev/seed/apiSession';
import type {AccountProfile} from '../../dev/seed/demoAccounts';
import {fetchCaughtCodes} from '../../dev/preview/panel/caughtCodes';

/** Chromium logs each non-2xx response and refused connection, which tests cause on purpose. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

type Fixtures = {
  /** Opens the app on a new simulated phone with empty storage. */
  openPhone(): Promise<Page>;
  phone: Page;
  /** Creates an account with a unique email through the public API. */
  createAccount(profile: AccountProfile): Promise<ApiSession>;
};

export async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(() => window.preview !== undefined, null, {
    timeout: 90_000,
  });
}

/** A reload aborts a storage write that is still running, so this stores the state first. */
export async function restartApp(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.saveState());
  await page.reload();
  await waitForApp(page);
}

export const test = base.extend<Fixtures>({
  openPhone: async ({browser}, provide) => {
    const pages: Page[] = [];
    const errorMessages: string[] = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      page.on('pageerror', error =>
        errorMessages.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          errorMessages.push(message.text());
        }
      });
      await page.goto('/app');
      await waitForApp(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(errorMessages, 'console errors').toEqual([]);
  },
  phone: async ({openPhone}, provide) => provide(await openPhone()),
  createAccount: async ({baseURL}, provide) => {
    const {apiUrl} = await (await fetch(`${baseURL}/config.json`)).json();
    const server = {apiUrl, listCodes: () => fetchCaughtCodes(baseURL)};
    await provide(profile =>
      openApiSession(server, {
        email: `${randomUUID()}@throughline.test`,
        profile,
      }),
    );
  },
});

export {expect};
