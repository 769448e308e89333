import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

import {
  inspectBytes,
  type InspectedMedia,
} from '../../dev/testing/media/inspectMedia';
import {pressButton} from './app';
import {getPreviewMediaServices} from './previewMediaServices';

export async function chooseVideoAction(
  page: Page,
  title: string,
  action: string,
): Promise<void> {
  await pressButton(page, `Options for ${title}`);
  await pressButton(page, new RegExp(`^${action}`));
}

/** Inspects the file that `startSharing` hands to the share sheet. */
export async function inspectSharedFile(
  page: Page,
  startSharing: () => Promise<void>,
): Promise<InspectedMedia> {
  const download = page.waitForEvent('download', {timeout: 90_000});
  await startSharing();
  return inspectBytes(await readFile(await (await download).path()));
}

/** The paths of the media files on the simulated phone. */
export async function listMediaFiles(page: Page): Promise<string[]> {
  const {fileStore} = getPreviewMediaServices(page);
  const directories = ['videos', 'thumbnails', 'images', 'cache/temporary'];
  const entries = await Promise.all(
    directories.map(directory => fileStore.list(directory)),
  );
  return entries.flat().map(entry => entry.path);
}

export async function setDiskFull(
  page: Page,
  isDiskFull: boolean,
): Promise<void> {
  await page.evaluate(
    value => window.preview.media.isDiskFull.set(value),
    isDiskFull,
  );
}

/** Slows the page down, so that a task lasts long enough to be seen and cancelled. */
export async function throttleCpu(page: Page, rate: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {rate});
}
