import type {Page} from '@playwright/test';
import {getDemoVideoPaths} from '../../dev/seed/videos/catalog';
import {
  drag,
  getPicturePoint,
  getStage,
  importReference,
  pinch,
  selectTool,
} from '../support/analyser';
import {navigate, pressButton} from '../support/app';
import {captureState} from '../support/captureState';
import {expect, test} from '../support/test';

const importDemo = (page: Page, name: string) =>
  importReference(page, getDemoVideoPaths(name).video);

async function draw(page: Page, toolName: string, [x1, y1, x2, y2]: number[]) {
  await selectTool(page, toolName);
  await drag(
    page,
    await getPicturePoint(page, x1, y1),
    await getPicturePoint(page, x2, y2),
  );
}

test('analyser states', async ({phone}) => {
  const video = await importDemo(phone, 'driver-face-on');
  await navigate(phone, 'Analyser', {video, frameIndex: 120});
  await expect(phone.getByRole('radio', {name: 'Top'})).toBeEnabled({
    timeout: 90_000,
  });
  await captureState(phone, 'analyser', {hasLandscape: true});

  await draw(phone, 'Circle', [0.48, 0.45, 0.54, 0.45]);
  await draw(phone, 'Line', [0.36, 0.5, 0.36, 0.8]);
  await draw(phone, 'Dial', [0.25, 0.27, 0.36, 0.17]);
  await draw(phone, 'Protractor', [0.52, 0.62, 0.75, 0.48]);
  await pressButton(phone, 'Colour: Lime');
  await pressButton(phone, 'Speed: 1×');
  await captureState(phone, 'analyser-drawing', {hasLandscape: true});

  await phone.getByRole('radio', {name: 'Red'}).click();
  await phone.getByRole('radio', {name: '0.125×'}).click();
  await pinch(phone, await getPicturePoint(phone, 0.5, 0.5), 110);
  await captureState(phone, 'analyser-zoom');

  await pressButton(phone, 'More');
  await captureState(phone, 'analyser-menu');
});

test('analyser error', async ({phone}) => {
  const video = {kind: 'own', videoId: 'deleted'} as const;
  await navigate(phone, 'Analyser', {video});
  await expect(phone.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureState(phone, 'analyser-error');
});

test('compare states', async ({phone}) => {
  const first = await importDemo(phone, 'iron-sway');
  await importDemo(phone, 'driver-face-on');
  await navigate(phone, 'Compare', {first});
  await captureState(phone, 'compare-picker');

  await phone.getByRole('dialog').getByText('driver-face-on').click();
  await expect(getStage(phone)).toHaveCount(2);
  await expect(phone.getByText('Aligned at impact')).toBeVisible({
    timeout: 90_000,
  });
  await phone.getByRole('radio', {name: 'Top'}).click();
  await captureState(phone, 'compare', {hasLandscape: true});

  await pressButton(phone, /^(Side by side|One above the other)$/);
  await phone.getByRole('switch', {name: 'Sync lock'}).click();
  await selectTool(phone, 'Draw');
  await captureState(phone, 'compare-unlocked', {hasLandscape: true});

  await selectTool(phone, 'Draw');
  await phone.getByRole('switch', {name: 'Sync lock'}).click();
  await selectTool(phone, 'Ghost overlay');
  await captureState(phone, 'compare-ghost', {hasLandscape: true});
});
