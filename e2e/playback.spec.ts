import {fixtures} from '../dev/fixtures/fixtures';
import {
  drag,
  expectFrame,
  getBox,
  getCenter,
  getRuler,
  offsetPoint,
  openFixture,
} from './support/analyser';
import {openTab, pressButton} from './support/app';
import {expect, restartApp, test} from './support/test';
import {
  getImportedTitle,
  getVideoCard,
  importVideo,
  readDisplayedFrameIndex,
} from './support/videos';

test('acceptance 3: each small drag of the ruler moves the picture by one frame', async ({
  phone,
}) => {
  await (await importVideo(phone, fixtures.portrait.path)).click();
  await expectFrame(phone, 0);
  const {x, y} = await getCenter(getRuler(phone));
  await phone.mouse.move(x, y);
  await phone.mouse.down();

  for (const frameIndex of [1, 2, 3, 4, 5, 6, 5, 4]) {
    await phone.mouse.move(x - frameIndex * 8, y, {steps: 2});

    await expect(
      phone.getByText(`frame ${frameIndex}`, {exact: true}),
    ).toBeVisible();
    await expectFrame(phone, frameIndex);
  }
});

for (const [description, fixture, startIndex] of [
  ['at 30 fps', fixtures.portrait, 100],
  // Frame 2400 is a keyframe, so these steps cross into the end of a 5 s group of pictures.
  ['at 240 fps with keyframes 5 s apart', fixtures.sparseKeyframes, 2430],
] as const) {
  test(`60 steps backwards show 60 consecutive frames ${description}`, async ({
    phone,
  }) => {
    await openFixture(phone, fixture.path, startIndex);
    const {x, y} = await getCenter(
      phone.getByRole('button', {name: 'Previous frame'}),
    );

    for (let stepCount = 1; stepCount <= 60; stepCount++) {
      await phone.mouse.click(x, y);

      await expectFrame(phone, startIndex - stepCount);
    }
  });
}

test('stepping through a variable-rate file shows each frame exactly once', async ({
  phone,
}) => {
  const {path, frameCount} = fixtures.variableFrameRate;
  await openFixture(phone, path);
  const {x, y} = await getCenter(
    phone.getByRole('button', {name: 'Next frame'}),
  );

  for (let frameIndex = 1; frameIndex < frameCount; frameIndex++) {
    await phone.mouse.click(x, y);

    await expectFrame(phone, frameIndex);
  }
});

test('holding a step button repeats until it is released', async ({phone}) => {
  await openFixture(phone, fixtures.portrait.path);
  await phone.getByRole('button', {name: 'Next frame'}).hover();

  await phone.mouse.down();
  await expect.poll(() => readDisplayedFrameIndex(phone)).toBeGreaterThan(5);
  await phone.mouse.up();

  const frameIndex = await getRuler(phone).getAttribute('aria-valuenow');
  await phone.waitForTimeout(500);
  await expectFrame(phone, Number(frameIndex));
});

test('the slider reaches the last frame', async ({phone}) => {
  await openFixture(phone, fixtures.portrait.path);
  const slider = phone.getByRole('slider', {name: 'Position in the video'});
  const center = await getCenter(slider);

  await drag(
    phone,
    center,
    offsetPoint(center, (await getBox(slider)).width / 2, 0),
  );

  await expectFrame(phone, 1199);
});

test('after a pause the picture is the frame that the counter names', async ({
  phone,
}) => {
  await openFixture(phone, fixtures.sparseKeyframes.path);
  await pressButton(phone, 'Speed: 1×');
  await phone.getByRole('radio', {name: '0.25×'}).click();
  await pressButton(phone, 'Play');
  await expect.poll(() => readDisplayedFrameIndex(phone)).toBeGreaterThan(30);

  await pressButton(phone, 'Pause');

  await expectFrame(
    phone,
    Number(await getRuler(phone).getAttribute('aria-valuenow')),
  );
});

test('a looping video restarts after its last frame', async ({phone}) => {
  await openFixture(phone, fixtures.portrait.path, 1190);
  await pressButton(phone, 'Speed: 1×');
  await phone.getByRole('switch', {name: 'Loop'}).click();

  await pressButton(phone, 'Play');

  await expect.poll(() => readDisplayedFrameIndex(phone)).toBeLessThan(1000);
});

test('a video reopens after a restart on the frame where it was left', async ({
  phone,
}) => {
  await openFixture(phone, fixtures.portrait.path, 76);
  await pressButton(phone, 'Next frame');
  await pressButton(phone, 'Back');

  await restartApp(phone);
  await openTab(phone, 'My Videos');
  await getVideoCard(phone, getImportedTitle(fixtures.portrait.path)).click();

  await expectFrame(phone, 77);
});
