import type {Page} from '@playwright/test';

import {fixtures} from '../dev/fixtures/fixtures';
import {readLabels} from '../dev/seed/videos/readLabels';
import {findRedBounds} from '../dev/testing/media/inspectMedia';
import {
  drag,
  getCenter,
  getPicturePoint,
  offsetPoint,
} from './support/analyser';
import {
  ANALYSIS_TIMEOUT,
  openAnalyzedVideo,
  openDemoVideo,
  openOccludedVideo,
  readFrameReadout,
  tapPicture,
  traceFromMarker,
} from './support/analysis';
import {navigate, pressButton} from './support/app';
import {inspectSharedFile} from './support/media';
import {expect, restartApp, test} from './support/test';
import {getVideoCard} from './support/videos';

const FACE_ON = 'driver-face-on';
const DOWN_THE_LINE = 'driver-down-the-line';

const getLine = (page: Page, name: string) =>
  page.getByTestId(`trace-${name}`).first();

async function openTracedVideo(page: Page) {
  await openDemoVideo(page, FACE_ON);
  await page.getByRole('switch', {name: 'Trace'}).click();
  await traceFromMarker(page, readLabels(FACE_ON).clubHead[0]);
}

test('the Impact chip goes to the frame of impact', async ({phone}) => {
  await openDemoVideo(phone, FACE_ON);

  await phone.getByRole('radio', {name: 'Impact'}).click();

  const {impact} = readLabels(FACE_ON).events;
  expect(
    Math.abs((await readFrameReadout(phone)) - impact),
  ).toBeLessThanOrEqual(1);
});

test('a corrected key position replaces the detected one', async ({phone}) => {
  await openDemoVideo(phone, FACE_ON);
  await phone.getByRole('radio', {name: 'Top'}).click();
  const detectedFrameIndex = await readFrameReadout(phone);
  await pressButton(phone, 'Next frame');

  await phone.getByRole('button', {name: /Adjust key positions/}).click();
  await phone.getByRole('button', {name: /^Set Top to this frame/}).click();

  await phone.getByRole('radio', {name: 'Address'}).click();
  await phone.getByRole('radio', {name: 'Top'}).click();
  expect(await readFrameReadout(phone)).toBe(detectedFrameIndex + 1);
});

test('a video with no swing says so and disables the ball toggles', async ({
  phone,
}) => {
  await openAnalyzedVideo(phone, fixtures.landscape.path);

  await expect(phone.getByText('No swing found')).toBeVisible();
  await expect(phone.getByText(/^No ball found/)).toBeVisible();
  await expect(phone.getByRole('switch', {name: 'Ball flight'})).toBeDisabled();
  await expect(phone.getByRole('switch', {name: 'Power point'})).toBeDisabled();
});

test('the trace grows with the swing', async ({phone}) => {
  await openTracedVideo(phone);
  await expect(getLine(phone, 'clubHead-downswing')).toBeVisible();

  await phone.getByRole('radio', {name: 'Top'}).click();

  await expect(getLine(phone, 'clubHead-backswing')).toBeVisible();
  await expect(getLine(phone, 'clubHead-downswing')).toBeHidden();
});

test('a dragged trace point is kept after a restart', async ({phone}) => {
  await openTracedVideo(phone);
  const line = getLine(phone, 'clubHead-backswing');
  const tracedPath = await line.getAttribute('d');
  await pressButton(phone, 'Edit trace');
  const {x, y} = readLabels(FACE_ON).clubHead[25];
  const from = await getPicturePoint(phone, x, y);
  await drag(phone, from, offsetPoint(from, 30, 0));
  await pressButton(phone, 'Done');
  const draggedPath = await line.getAttribute('d');
  expect(draggedPath).not.toBe(tracedPath);

  await restartApp(phone);
  await phone.getByRole('tab', {name: 'My Videos'}).click();
  await getVideoCard(phone, FACE_ON).click();
  await phone.getByRole('radio', {name: 'Finish'}).click();

  await expect(line).toHaveAttribute('d', draggedPath ?? '');
});

test('a screenshot shows the downswing where the club head went', async ({
  phone,
}) => {
  await openTracedVideo(phone);
  await pressButton(phone, 'Screenshot');
  await expect(phone.getByTestId('toast')).toContainText('Saved');
  await navigate(phone, 'SavedImages');
  await pressButton(phone, new RegExp(`^${FACE_ON}, frame`));

  const image = await inspectSharedFile(phone, () =>
    pressButton(phone, 'Share'),
  );

  const highestY = Math.min(...readLabels(FACE_ON).clubHead.map(({y}) => y));
  expect((findRedBounds(image, 0)?.top ?? 0) / image.size.height).toBeCloseTo(
    highestY,
    1,
  );
});

test('a cancelled trace draws nothing', async ({phone}) => {
  await openDemoVideo(phone, FACE_ON);
  await phone.getByRole('switch', {name: 'Trace'}).click();
  await tapPicture(phone, readLabels(FACE_ON).clubHead[0]);

  await phone.getByRole('dialog').getByRole('button', {name: 'Cancel'}).click();

  await expect(phone.getByRole('switch', {name: 'Trace'})).not.toBeChecked();
});

test('a break asks for a new marker, and the trace continues from it', async ({
  phone,
}) => {
  const {clubHead} = readLabels(FACE_ON);
  await openOccludedVideo(phone);
  await phone.getByRole('switch', {name: 'Trace'}).click();
  await tapPicture(phone, clubHead[0]);
  await expect(phone.getByText(/^Lost the club head/)).toBeVisible(
    ANALYSIS_TIMEOUT,
  );
  const breakFrameIndex = await readFrameReadout(phone);

  await tapPicture(phone, clubHead[breakFrameIndex - clubHead[0].frameIndex]);

  await expect
    .poll(() => readFrameReadout(phone), ANALYSIS_TIMEOUT)
    .toBeGreaterThan(breakFrameIndex);
});

test('the landing handle moves the end of the ball flight', async ({phone}) => {
  await openDemoVideo(phone, DOWN_THE_LINE);
  await phone.getByRole('switch', {name: 'Ball flight'}).click();
  const handle = phone.getByRole('img', {name: 'Landing point'});
  const from = await getCenter(handle);
  const to = offsetPoint(from, -60, 10);

  await drag(phone, from, to);

  await expect
    .poll(async () => (await getCenter(handle)).x)
    .toBeCloseTo(to.x, 0);
});

test('pointing to the ball and to its landing shows the flight', async ({
  phone,
}) => {
  await openDemoVideo(phone, FACE_ON);
  await phone.getByRole('button', {name: /Adjust key positions/}).click();
  await phone.getByRole('button', {name: /^Point to the ball/}).click();

  await tapPicture(phone, readLabels(FACE_ON).ball ?? {x: 0, y: 0});
  await expect(phone.getByText(/Tap where the ball landed/)).toBeVisible(
    ANALYSIS_TIMEOUT,
  );
  await tapPicture(phone, {x: 0.7, y: 0.6});

  await expect(phone.getByTestId('ball-flight')).toBeVisible();
});
