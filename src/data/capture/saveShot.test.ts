import type {Video} from 'data/videos/videosSlice';
import {MediaError} from 'features/media/mediaError';
import {getFullRange} from 'features/timeline/frameTable';
import type {Shot} from 'services/recording/startAutoCapture';
import {openVideoFile} from 'services/video-file/openVideoFile';
import {decodeFrameIndex} from '../../../dev/fixtures/frameIndexPattern';
import {
  createCaptureTestStore,
  type CaptureTestStore,
} from '../../../dev/testing/createCaptureTestStore';
import {saveShot} from './saveShot';

const SEGMENT_PATH = 'recordings/phone-1.mp4';
let app: CaptureTestStore;

beforeEach(async () => {
  app = await createCaptureTestStore();
  await app.writeRecording(SEGMENT_PATH);
});
afterEach(() => app.removeFiles());

function createShot(impactMs: number, captureFps: number | null = null): Shot {
  const file = {
    captureFps,
    retrieve: async () => SEGMENT_PATH,
    discard: jest.fn(async () => {}),
  };
  return {file, impactMs, impactAtMs: Date.UTC(2027, 0, 11, 9, 30)};
}

/** The segment's frame index that each frame of `video` shows. */
async function readSourceFrameIndexes({
  localPath,
}: Video): Promise<(number | null)[]> {
  const video = await openVideoFile(app.fileStore, localPath ?? '');
  const range = getFullRange(video.frameTable);
  const indexes: (number | null)[] = [];
  await app.frameReader.readFrames(
    {video, range, size: {width: 50, height: 50}},
    async ({frames}) => {
      indexes.push(
        ...frames.map(frame => decodeFrameIndex(frame.pixels, frame)),
      );
    },
  );
  return indexes;
}

it('saves the frames from 2 s before the impact to 1.5 s after it', async () => {
  const {video} = await app.store.dispatch(saveShot(createShot(6010), 'phone'));

  const indexes = await readSourceFrameIndexes(video);
  expect([indexes[0], indexes.at(-1), indexes.length]).toEqual([120, 225, 106]);
});

it('stores the ShotClip with the video', async () => {
  await app.store.dispatch(saveShot(createShot(6010), 'phone'));

  expect(app.listVideos()[0].shotClip).toEqual({
    startMs: expect.closeTo(4000, 0),
    endMs: expect.closeTo(7533, 0),
    detectedAt: '2027-01-11T09:30:00.000Z',
  });
});

it('deletes the segment once the clip is saved', async () => {
  const shot = createShot(6010);

  await app.store.dispatch(saveShot(shot, 'camera'));

  expect(await app.fileStore.exists(SEGMENT_PATH)).toBe(false);
  expect(shot.file.discard).toHaveBeenCalledTimes(1);
});

it('marks a clip of a 60 fps capture in a 30 fps file as retimed', async () => {
  await app.store.dispatch(saveShot(createShot(3005, 60), 'camera'));

  expect(app.listVideos()).toMatchObject([
    {isRetimed: true, captureFps: 60, durationMs: 7033},
  ]);
});

it('saves the whole segment when the clip cannot be cut', async () => {
  jest
    .spyOn(app.videoEditor, 'clip')
    .mockRejectedValue(new MediaError('processingFailed', 'no encoder'));

  await app.store.dispatch(saveShot(createShot(6010), 'phone'));

  expect(app.listVideos()).toMatchObject([{durationMs: 10_000}]);
});

it('keeps the segment when nothing can be saved', async () => {
  jest
    .spyOn(app.videoEditor, 'createThumbnail')
    .mockRejectedValue(new MediaError('diskFull', 'ENOSPC'));

  await expect(
    app.store.dispatch(saveShot(createShot(6010), 'phone')),
  ).rejects.toMatchObject({code: 'diskFull'});

  expect(await app.fileStore.exists(SEGMENT_PATH)).toBe(true);
});
