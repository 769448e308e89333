import type {Page} from '@playwright/test';
import {fixtures} from '../dev/fixtures/fixtures';
import {
  drag,
  expectFrame,
  getBox,
  getCenter,
  getPicturePoint,
  getRuler,
  getStage,
  offsetPoint,
  openFixture,
  selectTool,
} from './support/analyser';
import {openTab, pressButton} from './support/app';
import {findDrawnPoints, readScreenColors} from './support/screenPixels';
import {expect, restartApp, test} from './support/test';
import {getImportedTitle, getVideoCard} from './support/videos';

const {path} = fixtures.portrait;

async function reopenVideo(page: Page) {
  await openTab(page, 'My Videos');
  await getVideoCard(page, getImportedTitle(path)).click();
  await expect(getStage(page)).toBeVisible();
}

/** Draws with the active tool from the picture point (0.3, `y`), and returns that point. */
async function drawFrom(page: Page, y: number, dx: number, dy: number) {
  const start = await getPicturePoint(page, 0.3, y);
  await drag(page, start, offsetPoint(start, dx, dy));
  return start;
}

test.beforeEach(({phone}) => openFixture(phone, path, 12));

test('acceptance 4: a protractor with rays at 0° and 90° reads 90.0° and is there after reopening', async ({
  phone,
}) => {
  await selectTool(phone, 'Protractor');
  const vertex = await drawFrom(phone, 0.6, 120, 0);
  await expect(phone.getByText('90.0°')).toBeVisible();

  await pressButton(phone, 'Back');
  await reopenVideo(phone);

  await expect(phone.getByText('90.0°')).toBeVisible();
  await expectFrame(phone, 12);
  const rayPoints = [
    offsetPoint(vertex, 70, 0),
    offsetPoint(vertex, 0, -70),
    offsetPoint(vertex, 50, -50),
  ];
  expect(await findDrawnPoints(phone, rayPoints)).toEqual([true, true, false]);
});

test('rays 45° apart read 45.0° on a portrait video', async ({phone}) => {
  await selectTool(phone, 'Protractor');
  const vertex = await drawFrom(phone, 0.6, 120, 0);

  await drag(
    phone,
    offsetPoint(vertex, 0, -120),
    offsetPoint(vertex, 120, -120),
  );

  await expect(phone.getByText('45.0°')).toBeVisible();
});

test('a circle stays round at every screen size', async ({phone}) => {
  await selectTool(phone, 'Circle');
  const {width} = await getBox(phone.getByTestId('picture'));
  await drawFrom(phone, 0.5, width / 4, 0);
  await pressButton(phone, 'Save drawing');

  for (const viewport of [
    {width: 320, height: 568},
    {width: 844, height: 390},
    {width: 820, height: 1180},
  ]) {
    await phone.setViewportSize(viewport);

    await expect(async () => {
      const center = await getPicturePoint(phone, 0.3, 0.5);
      const radius = (await getBox(phone.getByTestId('picture'))).width / 4;
      const rim = [0, 1, 2, 3, 4, 5, 6, 7].map(octant =>
        offsetPoint(
          center,
          radius * Math.cos((octant * Math.PI) / 4),
          radius * Math.sin((octant * Math.PI) / 4),
        ),
      );
      expect(await findDrawnPoints(phone, rim)).toEqual(Array(8).fill(true));
    }).toPass({timeout: 20_000});
  }
});

test('scrubbing, lifting the finger and scrubbing again draws no shape', async ({
  phone,
}) => {
  await selectTool(phone, 'Line');
  const start = await getCenter(getRuler(phone));

  await drag(phone, start, offsetPoint(start, -40, 0));
  // The second scrub slides off the ruler and ends on the picture.
  await drag(phone, start, offsetPoint(start, -40, -250));

  await expectFrame(phone, 22);
  await expect(getStage(phone)).toHaveAccessibleName(
    'Picture with no drawings',
  );
});

test('deleting the first of three shapes and moving the second survives a restart', async ({
  phone,
}) => {
  await selectTool(phone, 'Line');
  const lineCenters = [];
  for (const y of [0.2, 0.4, 0.7]) {
    lineCenters.push(offsetPoint(await drawFrom(phone, y, 120, 0), 60, 0));
  }
  const [first, second, third] = lineCenters;
  const movedSecond = offsetPoint(second, 0, 50);

  await phone.mouse.click(first.x, first.y);
  await pressButton(phone, 'Delete shape');
  await phone.mouse.click(second.x, second.y);
  await expect(phone.getByRole('button', {name: 'Delete shape'})).toBeVisible();
  await drag(phone, second, movedSecond);
  await expect
    .poll(() => findDrawnPoints(phone, [movedSecond]))
    .toEqual([true]);
  await restartApp(phone);
  await reopenVideo(phone);

  await expect
    .poll(() => findDrawnPoints(phone, [first, second, movedSecond, third]))
    .toEqual([false, false, true, true]);
});

test('a line stays on the next frame, and a dial does not', async ({phone}) => {
  await selectTool(phone, 'Line');
  await drawFrom(phone, 0.2, 100, 20);
  await selectTool(phone, 'Dial');
  await drawFrom(phone, 0.6, 50, -50);
  await expect(getStage(phone)).toHaveAccessibleName(
    'Picture with 2 drawings: Line, Dial 45.0°',
  );

  await pressButton(phone, 'Next frame');

  await expect(getStage(phone)).toHaveAccessibleName(
    'Picture with 1 drawing: Line',
  );
});

test('undo restores the drawings after a clear', async ({phone}) => {
  await selectTool(phone, 'Rectangle');
  await drawFrom(phone, 0.3, 100, 100);
  await pressButton(phone, 'Save drawing');
  await pressButton(phone, 'Clear drawings');
  await phone
    .getByRole('dialog')
    .getByRole('button', {name: 'Clear drawings'})
    .click();
  await expect(getStage(phone)).toHaveAccessibleName(
    'Picture with no drawings',
  );

  await pressButton(phone, 'Undo');

  await expect(getStage(phone)).toHaveAccessibleName(
    'Picture with 1 drawing: Rectangle',
  );
});

test('the magnifier shows the picture under the finger', async ({phone}) => {
  await selectTool(phone, 'Line');
  const start = await getPicturePoint(phone, 0.3, 0.8);
  // Frame 12 has bits 2 and 3 set: the top row of blocks turns from black to white at x = 0.4.
  const blockEdge = await getPicturePoint(phone, 0.4, 0.23);

  await phone.mouse.move(start.x, start.y);
  await phone.mouse.down();
  await phone.mouse.move(blockEdge.x, blockEdge.y, {steps: 6});

  await expect(async () => {
    const center = await getCenter(phone.getByTestId('magnifier'));
    const colors = await readScreenColors(phone, [
      offsetPoint(center, -12, 20),
      offsetPoint(center, 12, 20),
    ]);
    expect(colors.map(([red]) => Math.round(red / 255))).toEqual([0, 1]);
  }).toPass({timeout: 20_000});
});
