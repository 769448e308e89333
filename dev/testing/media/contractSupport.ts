import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

import type {VideoFile} from 'features/media/videoFile';
import type {FileStore} from 'services/file-store/FileStore';
import {openVideoFile} from 'services/video-file/openVideoFile';

import type {NodeMediaServices} from '../../node/createNodeMediaServices';
import {
  inspectBytes,
  type InspectedMedia,
  runTool,
  withTemporaryFile,
} from './inspectMedia';

export type ContractServices = NodeMediaServices;

/** Test bodies by title. Jest runs them on the phone's code, and Playwright on the preview's. */
export type Contract = Record<
  string,
  (services: ContractServices) => Promise<void>
>;

export function listIndexes(
  startIndex: number,
  count: number,
  step = 1,
): number[] {
  return Array.from({length: count}, (_, index) => startIndex + index * step);
}

export function assertClose(
  actual: number[],
  expected: number[],
  tolerance: number,
): void {
  assert.equal(actual.length, expected.length);
  actual.forEach((value, index) =>
    assert.ok(
      Math.abs(value - expected[index]) <= tolerance,
      `value ${index} is ${value}, expected ${expected[index]} within ${tolerance}`,
    ),
  );
}

/** The bytes of the file that FFmpeg writes for `args`. */
export function generateFile(extension: string, args: string[]): Buffer {
  return withTemporaryFile(`generated.${extension}`, filePath => {
    runTool('ffmpeg', [...args, filePath]);
    return readFileSync(filePath);
  });
}

export async function storeVideo(
  fileStore: FileStore,
  bytes: Buffer,
): Promise<VideoFile> {
  const path = 'videos/input.mp4';
  await fileStore.writeBase64(path, bytes.toString('base64'));
  return openVideoFile(fileStore, path);
}

export function storeFixture(
  fileStore: FileStore,
  fixture: {path: string},
): Promise<VideoFile> {
  return storeVideo(fileStore, readFileSync(fixture.path));
}

export async function inspectStoredFile(
  fileStore: FileStore,
  path: string,
): Promise<InspectedMedia> {
  return inspectBytes(
    await fileStore.readBytes(path, 0, await fileStore.getSizeBytes(path)),
  );
}

/** Stores a transparent 360 x 640 PNG with a red 40 x 40 square at (`left`, 560). */
export async function storeOverlay(
  fileStore: FileStore,
  left: number,
): Promise<string> {
  const path = `cache/overlay-${left}.png`;
  const source = `color=red:s=40x40,format=rgba,pad=360:640:${left}:560:color=black@0`;
  const png = generateFile('png', [
    '-f',
    'lavfi',
    '-i',
    source,
    '-frames:v',
    '1',
  ]);
  await fileStore.writeBase64(path, png.toString('base64'));
  return path;
}

/** A fixture trimmed as a phone trims: frames 37 to 66 are visible, and the edit starts inside frame 36. */
export function trimWithEditList(fixture: {path: string}): Buffer {
  const bytes = generateFile('mp4', [
    '-ss',
    '1.21',
    '-i',
    fixture.path,
    '-t',
    '2',
    '-c',
    'copy',
    '-movie_timescale',
    '1000',
  ]);
  const segmentDurationOffset = bytes.indexOf('elst') + 12;
  bytes.writeUInt32BE(1000, segmentDurationOffset);
  return bytes;
}
