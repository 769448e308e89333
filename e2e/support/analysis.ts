import {execFileSync} from 'node:child_process';

import {expect, test, type Page} from '@playwright/test';

import type {Point} from 'features/geometry/types';

import {getDemoVideoPaths} from '../../dev/seed/videos/catalog';
import {getPicturePoint} from './analyser';
import {importVideo} from './videos';

export const ANALYSIS_TIMEOUT = {timeout: 90_000};

/** Imports a video, opens it in the Analyser and waits for its key positions. */
export async function openAnalyzedVideo(
  page: Page,
  filePath: string,
): Promise<void> {
  await (await importVideo(page, filePath)).click();
  await expect(
    page.getByRole('button', {name: /Adjust key positions/}),
  ).toBeVisible(ANALYSIS_TIMEOUT);
}

export function openDemoVideo(page: Page, name: string): Promise<void> {
  return openAnalyzedVideo(page, getDemoVideoPaths(name).video);
}

/** Opens the face-on demo video with a box over the left of the swing, which breaks a trace. */
export function openOccludedVideo(page: Page): Promise<void> {
  const outputPath = test.info().outputPath('occluded.mp4');
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-i', getDemoVideoPaths('driver-face-on').video],
    ...['-vf', 'drawbox=0:ih*0.4:iw*0.32:ih*0.3:darkgreen:fill'],
    ...['-preset', 'ultrafast', outputPath],
  ]);
  return openAnalyzedVideo(page, outputPath);
}

export async function tapPicture(page: Page, point: Point): Promise<void> {
  await page.getByRole('img', {name: 'Video picture'}).hover();
  const {x, y} = await getPicturePoint(page, point.x, point.y);
  await page.mouse.click(x, y);
}

/** The index under the transport controls. */
export async function readFrameReadout(page: Page): Promise<number> {
  const text = await page.getByText(/^frame \d+$/).innerText();
  return Number(text.replace('frame ', ''));
}

/** Places one marker, and declines to repair any break. */
export async function traceFromMarker(
  page: Page,
  marker: Point,
): Promise<void> {
  await tapPicture(page, marker);
  const done = page.getByRole('button', {name: 'Done'});
  const edit = page.getByRole('button', {name: 'Edit trace'});
  await expect(done.or(edit)).toBeVisible(ANALYSIS_TIMEOUT);
  if (await done.isVisible()) {
    await done.click();
  }
}
