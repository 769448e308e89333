import {
  startTestCamera,
  TEST_JPEG,
  type TestCamera,
} from '../../../../dev/fakes/camera/startTestCamera';

let camera: TestCamera;

beforeEach(async () => {
  camera = await startTestCamera();
  await camera.link.join(camera.address);
});
afterEach(() => camera.stop());

const FILE_PATH = '/DCIM/100ZCAME/ZCAM0001.MP4';
const file = {
  frameIndexes: Array(150).fill(0),
  playbackFps: 60,
  createdAtMs: 1_700_000_000_000,
};

it('lists videos newest first', async () => {
  expect(await camera.link.listFiles()).toEqual([
    '/DCIM/100ZCAME/ZCAM0002.MP4',
    FILE_PATH,
  ]);
});

it('ignores photos and names that are unsafe in a URL', async () => {
  camera.device.filesByPath.set('/DCIM/100ZCAME/ZCAM0003.JPG', file);
  camera.device.filesByPath.set('/DCIM/100ZCAME/A?act=rm&.MP4', file);

  expect(await camera.link.listFiles()).toHaveLength(2);
});

it('converts ticks and Unix seconds to milliseconds', async () => {
  camera.device.filesByPath.set(FILE_PATH, file);

  expect(await camera.link.readFileDetails(FILE_PATH)).toEqual({
    width: 1920,
    height: 1080,
    durationMs: 2500,
    createdAtMs: 1_700_000_000_000,
  });
});

it('reads a thumbnail', async () => {
  expect(await camera.link.readThumbnail(FILE_PATH)).toEqual(TEST_JPEG);
});
