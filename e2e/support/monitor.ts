import {expect, type Locator, type Page} from '@playwright/test';
import {openTab, pressButton} from './app';

/** A 7 iron of 123 mph that carries 171 yd at sea level, and 187 yd at 5,280 ft. */
export const REFERENCE_SHOT = {
  ball: {
    speedMps: 54.99,
    launchAngleDeg: 16.1,
    spinRpm: 7124,
    directionDeg: 0,
    spinAxisDeg: 0,
  },
  club: {speedMps: 41.1},
};

export function getMonitorChip(page: Page, status: string): Locator {
  return page.getByRole('button', {name: `Approach R10 · ${status}`});
}

/** `description` is the tile's name and value, such as `Carry: 171 yd`. */
export function getTile(page: Page, description: string): Locator {
  return page.getByRole('group', {name: description, exact: true});
}

export async function openMonitorSearch(page: Page): Promise<void> {
  await openTab(page, 'Shots');
  await pressButton(page, 'Pair a launch monitor');
}

export async function pairMonitor(page: Page): Promise<void> {
  await openMonitorSearch(page);
  await pressButton(page, 'Pair');
  await expect(getMonitorChip(page, 'Ready')).toBeVisible();
}

export async function hitReferenceShot(page: Page): Promise<void> {
  await page.evaluate(
    shot => window.preview.monitor.device.sendShot(shot),
    REFERENCE_SHOT,
  );
}

export async function hitRandomShots(
  page: Page,
  shotCount: number,
): Promise<void> {
  for (let index = 0; index < shotCount; index += 1) {
    await page.evaluate(() => window.preview.monitor.hitShot());
  }
}

/** Picks an option in an open sheet, and waits until the sheet has applied it. */
export async function chooseOption(page: Page, name: string): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('radio', {name, exact: true})
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function chooseClub(page: Page, name: string): Promise<void> {
  await pressButton(page, /^Club: /);
  await chooseOption(page, name);
  await expect(page.getByRole('button', {name: `Club: ${name}`})).toBeVisible();
}

export function getSessionCards(page: Page): Locator {
  return page.getByRole('button', {name: /Longest/i});
}
