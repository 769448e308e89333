import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';

import type {Page} from '@playwright/test';
import {buildSync} from 'esbuild';
import {format} from 'prettier';

import {launchChromium} from './browser';
import {type Framing, FRAMINGS} from './camera';
import {createLabels} from './labels';
import {type Take, TAKES} from './takes';
import {createTimeline} from './timeline';

const OUTPUT_DIRECTORY = 'dev/seed/videos';

async function renderFrames(
  page: Page,
  take: Take,
  framing: Framing,
  frameIndexes: number[],
): Promise<Buffer> {
  await page.evaluate(scene => window.loadTake(scene.take, scene.framing), {
    take,
    framing,
  });
  const {getFrame} = createTimeline(take);
  // Frames in which nothing has moved are rendered once.
  const jpegsByState = new Map<string, string>();
  const jpegs = [];
  for (const frameIndex of frameIndexes) {
    const state = JSON.stringify(getFrame(frameIndex));
    const base64 =
      jpegsByState.get(state) ??
      (await page.evaluate(index => window.renderFrame(index), frameIndex));
    jpegsByState.set(state, base64);
    jpegs.push(Buffer.from(base64, 'base64'));
  }
  return Buffer.concat(jpegs);
}

function encodeJpegs(input: Buffer, fps: number, outputArguments: string[]) {
  const inputArguments = [
    '-f',
    'mjpeg',
    '-framerate',
    `${fps}`,
    '-i',
    'pipe:0',
  ];
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-y', ...inputArguments, ...outputArguments],
    {input},
  );
}

async function renderTake(page: Page, take: Take): Promise<void> {
  const basePath = `${OUTPUT_DIRECTORY}/${take.name}`;
  const {frameCount, getFrameIndex} = createTimeline(take);

  const frames = await renderFrames(page, take, FRAMINGS[take.framing], [
    ...Array(frameCount).keys(),
  ]);
  encodeJpegs(
    frames,
    take.fps,
    [
      ['-vf', 'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p'],
      ['-colorspace', 'bt709', '-color_primaries', 'bt709'],
      ['-color_trc', 'bt709', '-color_range', 'tv'],
      // A constant quantiser keeps the background steady across keyframes.
      ['-c:v', 'libx264', '-qp', '22', '-g', `${take.fps}`, '-threads', '2'],
      ['-movflags', '+faststart', `${basePath}.mp4`],
    ].flat(),
  );

  const thumbnail = await renderFrames(page, take, FRAMINGS.thumbnail, [
    getFrameIndex(take.thumbnailTimeS),
  ]);
  encodeJpegs(thumbnail, 1, ['-q:v', '4', `${basePath}.jpg`]);

  const json = JSON.stringify(createLabels(take));
  writeFileSync(
    `${basePath}.json`,
    await format(json, {parser: 'json', bracketSpacing: false}),
  );
}

function findTake(name: string): Take {
  const take = TAKES.find(candidate => candidate.name === name);
  if (!take) {
    const knownNames = TAKES.map(candidate => candidate.name).join(', ');
    throw new Error(
      `unknown take name "${name}"; expected one of ${knownNames}`,
    );
  }
  return take;
}

/** Renders the takes in `names`, or every take if `names` is empty. */
async function renderVideos(names: string[]): Promise<void> {
  const takes = names.length > 0 ? names.map(findTake) : TAKES;
  const {outputFiles} = buildSync({
    entryPoints: ['dev/render/scene/page.ts'],
    bundle: true,
    write: false,
  });
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.addScriptTag({content: outputFiles[0].text});
    for (const take of takes) {
      await renderTake(page, take);
      console.log(`Rendered ${take.name}`);
    }
  } finally {
    await browser.close();
  }
}

renderVideos(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
