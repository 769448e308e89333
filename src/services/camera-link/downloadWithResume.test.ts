import {
  startTestCamera,
  TEST_VIDEO,
  type TestCamera,
} from '../../../dev/fakes/camera/startTestCamera';

let camera: TestCamera;

beforeEach(async () => {
  camera = await startTestCamera();
  await camera.link.join(camera.address);
});
afterEach(() => camera.stop());

const FILE_PATH = '/DCIM/100ZCAME/ZCAM0001.MP4';

async function isCompleteVideo(path: string): Promise<boolean> {
  return TEST_VIDEO.equals(
    await camera.fileStore.readBytes(path, 0, 2 * TEST_VIDEO.length),
  );
}

function listRequestedRanges(): string[] {
  return camera.exchanges.flatMap(({request}) => request.headers.range ?? []);
}

async function downloadFirstChunk(): Promise<void> {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(
    camera.link.downloadFile(FILE_PATH, options),
  ).rejects.toMatchObject({code: 'cancelled'});
  camera.exchanges.length = 0;
}

it('assembles the file from its ranges', async () => {
  expect(await isCompleteVideo(await camera.link.downloadFile(FILE_PATH))).toBe(
    true,
  );
});

it('reports progress after each range', async () => {
  const fractions: number[] = [];

  await camera.link.downloadFile(FILE_PATH, {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual([0.4, 0.8, 1]);
});

it('resumes where an interrupted download ended', async () => {
  await downloadFirstChunk();

  const path = await camera.link.downloadFile(FILE_PATH);

  expect(listRequestedRanges()).toEqual([
    'bytes=4194304-8388607',
    'bytes=8388608-12582911',
  ]);
  expect(await isCompleteVideo(path)).toBe(true);
});

it('restarts when the camera ignores the range', async () => {
  await downloadFirstChunk();
  camera.device.faults.ignoresRangeHeader = true;

  expect(await isCompleteVideo(await camera.link.downloadFile(FILE_PATH))).toBe(
    true,
  );
});

it('does not resume into a newer file of the same name', async () => {
  await downloadFirstChunk();
  camera.device.filesByPath.set(FILE_PATH, {
    frameIndexes: [0],
    playbackFps: 30,
    createdAtMs: 5000,
  });

  await camera.link.downloadFile(FILE_PATH);

  expect(listRequestedRanges()[0]).toBe('bytes=0-4194303');
});
