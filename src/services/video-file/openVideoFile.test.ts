import {readFileSync} from 'node:fs';

import fc from 'fast-check';

import {MediaError} from 'features/media/mediaError';
import {getFrameCount, getTimestampMs} from 'features/timeline/frameTable';

import {createMemoryFileStore} from '../../../dev/fakes/media/memoryFileStore';
import {fixtures} from '../../../dev/fixtures/fixtures';
import {
  generateFile,
  storeVideo,
  trimWithEditList,
} from '../../../dev/testing/media/contractSupport';
import {openVideoFile} from './openVideoFile';

const open = (bytes: Buffer) => storeVideo(createMemoryFileStore(), bytes);
const remux = (fixture: {path: string}, ...args: string[]) =>
  generateFile('mp4', ['-i', fixture.path, '-c', 'copy', ...args]);
const landscapeBytes = readFileSync(fixtures.landscape.path);

it.each(Object.entries(fixtures))(
  'reads the display size, rotation and frame count of %s',
  async (_name, fixture) => {
    const {width, height, rotationDeg, frameCount, hasAudio = false} = fixture;

    const video = await open(readFileSync(fixture.path));

    expect(video).toMatchObject({size: {width, height}, rotationDeg, hasAudio});
    expect(getFrameCount(video.frameTable)).toBe(frameCount);
  },
);

it('reads frame 17,831 at 60 fps on a 1/1000 time base as 297.183 s', async () => {
  const bytes = generateFile('mp4', [
    ...['-f', 'lavfi', '-i', 'color=size=16x16:rate=60', '-frames:v', '17900'],
    ...['-preset', 'ultrafast', '-video_track_timescale', '1000'],
  ]);

  const {frameTable, frameRate} = await open(bytes);

  expect(Math.abs(getTimestampMs(frameTable, 17_831) - 297_183)).toBeLessThan(
    1,
  );
  expect(frameRate).toBeCloseTo(60, 2);
});

it('lists the keyframes in presentation order', async () => {
  const {frameTable} = await open(readFileSync(fixtures.rotation0.path));

  expect(frameTable.keyframeIndexes).toEqual([0, 60, 120, 180]);
});

it('leaves out the frames that an edit list hides at both ends', async () => {
  const video = await open(trimWithEditList(fixtures.portrait));

  expect(getFrameCount(video.frameTable)).toBe(30);
  expect(video.startOffsetMs).toBeCloseTo(23.3, 0);
});

it('reads the same timestamps from a fragmented copy', async () => {
  const fixture = fixtures.variableFrameRate;
  const toRounded = async (bytes: Buffer) =>
    (await open(bytes)).frameTable.timestampsMs.map(time => time.toFixed(3));

  const fragmented = await toRounded(
    remux(fixture, '-movflags', 'frag_keyframe+empty_moov'),
  );

  expect(fragmented).toEqual(await toRounded(readFileSync(fixture.path)));
});

it('reads the index and not the picture data', async () => {
  const fileStore = createMemoryFileStore();
  const bytes = generateFile('mp4', [
    '-f',
    'lavfi',
    '-i',
    'testsrc2=duration=2',
    '-qp',
    '0',
    '-preset',
    'ultrafast',
  ]);
  const {path} = await storeVideo(fileStore, bytes);
  const readBytes = jest.fn(fileStore.readBytes);

  await openVideoFile({...fileStore, readBytes}, path);

  const readByteCount = readBytes.mock.calls.reduce(
    (sum, [, , length]) => sum + length,
    0,
  );
  expect(readByteCount).toBeLessThan(bytes.length / 100);
});

it.each([
  ['an empty file', 'emptyFile', () => Buffer.alloc(0)],
  ['a text file', 'notVideo', () => Buffer.from('Keep the left arm straight.')],
  [
    'a sound file',
    'notVideo',
    () => generateFile('m4a', ['-f', 'lavfi', '-i', 'sine=duration=0.1']),
  ],
  [
    'a file cut inside its pictures',
    'truncatedFile',
    () => landscapeBytes.subarray(0, -100),
  ],
  [
    'a file cut before its index',
    'truncatedFile',
    () => remux(fixtures.landscape).subarray(0, 9000),
  ],
])('refuses %s as %s', async (_description, code, createBytes) => {
  await expect(open(createBytes())).rejects.toMatchObject({code});
});

it('opens or refuses, with a MediaError, a file with any byte of its index changed', async () => {
  const change = fc.tuple(fc.nat(landscapeBytes.indexOf('mdat')), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(change, async ([offset, value]) => {
      const bytes = Buffer.from(landscapeBytes);
      bytes[offset] = value;
      return open(bytes).then(
        video => video.frameTable.durationMs > 0 && video.frameRate > 0,
        error => error instanceof MediaError,
      );
    }),
    {seed: 1, numRuns: 300},
  );
});
