import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import path from 'node:path';
import {projectDirectory} from '../../dev/stack/paths';

const outputDirectory = path.join(projectDirectory, 'build/screens');
const smallPhone = {width: 320, height: 568};
const regularPhone = {width: 390, height: 844};
const landscapePhone = {width: 844, height: 390};
const LAYOUT_DELAY_MS = 350;

async function expectNoSeriousViolation(
  page: Page,
  stateName: string,
): Promise<void> {
  const {violations} = await new AxeBuilder({page}).analyze();
  const descriptions = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
  expect
    .soft(descriptions, `accessibility violations in ${stateName}`)
    .toEqual([]);
}

/** Saves `build/screens/<stateName>-<width>.png` at each phone size, and checks accessibility. */
export async function captureState(
  page: Page,
  stateName: string,
  {hasLandscape = false} = {},
): Promise<void> {
  const viewports = [
    ...(hasLandscape ? [landscapePhone] : []),
    smallPhone,
    regularPhone,
  ];
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(outputDirectory, `${stateName}-${viewport.width}.png`),
    });
  }
  await expectNoSeriousViolation(page, stateName);
}
