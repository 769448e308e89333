import {expect, type Locator, type Page} from '@playwright/test';
import type {Point, Size} from 'features/geometry/types';
import {decodeFrameIndex} from '../../dev/fixtures/frameIndexPattern';
import {navigate} from './app';
import {readScreenColors} from './screenPixels';
import {restartApp} from './test';
import {getImportedTitle, importVideo, readDisplayedFrameIndex} from './videos';

const SAMPLE_SIDE = 50;

type Box = Point & Size;

export async function getBox(locator: Locator): Promise<Box> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return box;
}

/** Imports a video and returns a reference to it. */
export async function importReference(page: Page, filePath: string) {
  await importVideo(page, filePath);
  const videoId = await page.evaluate(
    title =>
      Object.values(window.preview.getState().videos).find(
        video => video.title === title,
      )?.id ?? '',
    getImportedTitle(filePath),
  );
  return {kind: 'own', videoId} as const;
}

export async function expectFrame(
  page: Page,
  frameIndex: number,
  surfaceIndex = 0,
): Promise<void> {
  await expect
    .poll(() => readDisplayedFrameIndex(page, surfaceIndex), {intervals: [30]})
    .toBe(frameIndex);
}

/** Imports a frame-index fixture and waits until the Analyser shows `frameIndex`. */
export async function openFixture(
  page: Page,
  filePath: string,
  frameIndex = 0,
): Promise<void> {
  const video = await importReference(page, filePath);
  await navigate(page, 'Analyser', {video, frameIndex});
  await expectFrame(page, frameIndex);
}

export function getRuler(page: Page): Locator {
  return page.getByRole('slider', {name: 'Frame ruler'});
}

/** The picture's accessible description, which lists its shapes. */
export function getStage(scope: Page | Locator): Locator {
  return scope.getByRole('img', {name: /^Picture with/});
}

/** The screen position of the normalised point (x, y) of a picture, at its current zoom. */
export async function getPicturePoint(
  scope: Page | Locator,
  x: number,
  y: number,
): Promise<Point> {
  const box = await getBox(scope.getByTestId('picture'));
  return {x: box.x + x * box.width, y: box.y + y * box.height};
}

export async function getCenter(locator: Locator): Promise<Point> {
  const {x, y, width, height} = await getBox(locator);
  return {x: x + width / 2, y: y + height / 2};
}

export function offsetPoint({x, y}: Point, dx: number, dy: number): Point {
  return {x: x + dx, y: y + dy};
}

export async function drag(page: Page, from: Point, to: Point): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 6});
  await page.mouse.up();
}

export async function selectTool(page: Page, name: string): Promise<void> {
  await page.getByRole('switch', {name, exact: true}).click();
}

/** Spreads two fingers around `center`, from 40 points apart to `endDistance`. */
export async function pinch(
  page: Page,
  center: Point,
  endDistance: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', distance: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        ...offsetPoint(center, (side * distance) / 2, 0),
      })),
    });
  await sendTouches('touchStart', 40);
  for (let distance = 44; distance <= endDistance; distance += 8) {
    await sendTouches('touchMove', distance);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** A fixture's frame index from a screenshot. It is null unless the picture is flipped exactly when `isMirrored` is set. */
export async function readScreenFrameIndex(
  page: Page,
  scope: Page | Locator,
  isMirrored = false,
): Promise<number | null> {
  const box = await getBox(scope.getByTestId('picture'));
  const points = Array.from({length: SAMPLE_SIDE ** 2}, (_, index) => {
    const x = ((index % SAMPLE_SIDE) + 0.5) / SAMPLE_SIDE;
    const y = (Math.floor(index / SAMPLE_SIDE) + 0.5) / SAMPLE_SIDE;
    return offsetPoint(
      box,
      (isMirrored ? 1 - x : x) * box.width,
      y * box.height,
    );
  });
  const colors = await readScreenColors(page, points);
  return decodeFrameIndex(colors.flat(), {
    width: SAMPLE_SIDE,
    height: SAMPLE_SIDE,
  });
}

/** Restarts the app on the code paths that Android's SurfaceView needs. */
export async function simulateAndroidSurface(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.media.isAndroidSurface.set(true));
  await restartApp(page);
}
