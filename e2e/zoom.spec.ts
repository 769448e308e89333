import {fixtures} from '../dev/fixtures/fixtures';
import {
  drag,
  expectFrame,
  getBox,
  getPicturePoint,
  getStage,
  openFixture,
  pinch,
  readScreenFrameIndex,
  selectTool,
  simulateAndroidSurface,
} from './support/analyser';
import {pressButton} from './support/app';
import {findDrawnPoints} from './support/screenPixels';
import {expect, test} from './support/test';
import type {Page} from '@playwright/test';

const {path} = fixtures.portrait;

async function zoomIn(page: Page) {
  await pinch(page, await getPicturePoint(page, 0.5, 0.5), 140);
  await expect(page.getByRole('button', {name: 'Reset zoom'})).toBeVisible();
}

async function drawLine(page: Page) {
  await selectTool(page, 'Line');
  await drag(
    page,
    await getPicturePoint(page, 0.42, 0.44),
    await getPicturePoint(page, 0.52, 0.52),
  );
  await pressButton(page, 'Save drawing');
}

async function expectLineAt(page: Page, x: number, y: number) {
  await expect
    .poll(async () =>
      findDrawnPoints(page, [await getPicturePoint(page, x, y)]),
    )
    .toEqual([true]);
}

test('a drawing stays on the picture through a pinch and a pan', async ({
  phone,
}) => {
  await openFixture(phone, path);
  await drawLine(phone);

  await zoomIn(phone);
  const beforePan = await getBox(phone.getByTestId('picture'));
  await drag(phone, {x: 100, y: 450}, {x: 140, y: 500});

  expect((await getBox(phone.getByTestId('picture'))).y).toBeGreaterThan(
    beforePan.y + 30,
  );
  await expectLineAt(phone, 0.47, 0.48);
});

test('a shape that is drawn while zoomed is on the same spot after a reset', async ({
  phone,
}) => {
  await openFixture(phone, path);
  await zoomIn(phone);
  await drawLine(phone);

  await pressButton(phone, 'Reset zoom');

  await expectLineAt(phone, 0.47, 0.48);
});

test('a double tap doubles the size of the picture', async ({phone}) => {
  await openFixture(phone, path);
  const picture = phone.getByTestId('picture');
  const {width} = await getBox(picture);

  await phone.mouse.dblclick(150, 300, {delay: 30});

  await expect
    .poll(async () => (await getBox(picture)).width)
    .toBeCloseTo(width * 2);
});

test('a rotation keeps the zoom and the drawing on its spot', async ({
  phone,
}) => {
  await openFixture(phone, path);
  await drawLine(phone);
  await zoomIn(phone);

  await phone.setViewportSize({width: 844, height: 390});

  await expectLineAt(phone, 0.47, 0.48);
  await expect(phone.getByRole('button', {name: 'Reset zoom'})).toBeVisible();
});

test('a pinch with an active tool draws no shape', async ({phone}) => {
  await openFixture(phone, path);
  await selectTool(phone, 'Circle');

  await zoomIn(phone);

  await expect(getStage(phone)).toHaveAccessibleName(
    'Picture with no drawings',
  );
});

test('the mirror moves a drawing with the picture', async ({phone}) => {
  await openFixture(phone, path);
  await drawLine(phone);

  await pressButton(phone, 'More');
  await pressButton(phone, 'Mirror for a left-hander');

  await expectLineAt(phone, 0.56, 0.456);
});

test('the mirror flips the picture', async ({phone}) => {
  await openFixture(phone, path, 37);

  await pressButton(phone, 'More');
  await pressButton(phone, 'Mirror for a left-hander');

  await expect.poll(() => readScreenFrameIndex(phone, phone, true)).toBe(37);
});

test('on Android’s surface the mirror steps through a flipped copy', async ({
  phone,
}) => {
  await simulateAndroidSurface(phone);
  await openFixture(phone, fixtures.rotation90.path, 37);

  await pressButton(phone, 'More');
  await pressButton(phone, 'Mirror for a left-hander');
  await expect.poll(() => readScreenFrameIndex(phone, phone, true)).toBe(37);
  await expect(phone.getByTestId('frame-still')).toBeHidden({timeout: 60_000});
  await pressButton(phone, 'Next frame');

  await expect.poll(() => readScreenFrameIndex(phone, phone, true)).toBe(38);
});

test('two quick taps far apart do not zoom', async ({phone}) => {
  await openFixture(phone, path);
  const picture = phone.getByTestId('picture');
  const {width} = await getBox(picture);

  await phone.mouse.click(150, 200, {delay: 30});
  await phone.mouse.click(150, 400, {delay: 30});
  await pressButton(phone, 'Next frame');
  await expectFrame(phone, 1);

  expect((await getBox(picture)).width).toBeCloseTo(width);
});
