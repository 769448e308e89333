import path from 'node:path';

import {expect, type Locator, type Page} from '@playwright/test';

import {decodeFrameIndex} from '../../dev/fixtures/frameIndexPattern';

const SAMPLE_SIZE = {width: 50, height: 50};

/** The title that an import gives to the file at `filePath`. */
export function getImportedTitle(filePath: string): string {
  return path.parse(filePath).name;
}

export function getVideoCard(page: Page, title: string): Locator {
  return page.getByRole('button', {name: `Play ${title}`, exact: true});
}

/** Opens My Videos from any tab, and picks `filePaths` in the photo library. */
export async function pickVideos(
  page: Page,
  ...filePaths: string[]
): Promise<void> {
  await page.getByRole('tab', {name: 'My Videos'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Import videos'}).click();
  await (await fileChooser).setFiles(filePaths);
}

/** Imports a video and returns its card, which opens the Analyser when clicked. */
export async function importVideo(
  page: Page,
  filePath: string,
): Promise<Locator> {
  await pickVideos(page, filePath);
  const card = getVideoCard(page, getImportedTitle(filePath)).first();
  await expect(card).toBeVisible({timeout: 30_000});
  await expect(
    page.getByRole('progressbar', {name: /^Importing/}),
  ).toBeHidden();
  return card;
}

/** Reads a fixture's frame index from the pixels of a `video` or `img` element. */
export async function readFrameIndex(picture: Locator): Promise<number | null> {
  const pixels = await picture.evaluate(
    (element: HTMLVideoElement | HTMLImageElement, {width, height}) => {
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context?.drawImage(element, 0, 0, width, height);
      return [...(context?.getImageData(0, 0, width, height).data ?? [])];
    },
    SAMPLE_SIZE,
  );
  return decodeFrameIndex(pixels, SAMPLE_SIZE);
}

/** The frame index in the picture of the nth visible video. Use it with `expect.poll`. */
export function readDisplayedFrameIndex(
  page: Page,
  surfaceIndex = 0,
): Promise<number | null> {
  return readFrameIndex(page.locator('video:visible').nth(surfaceIndex));
}
