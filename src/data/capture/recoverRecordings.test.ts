import {execFileSync} from 'node:child_process';
import {fixtures} from '../../../dev/fixtures/fixtures';
import {MediaError} from 'features/media/mediaError';
import {
  createCaptureTestStore,
  type CaptureTestStore,
} from '../../../dev/testing/createCaptureTestStore';
import {recoverRecordings} from './recoverRecordings';

let app: CaptureTestStore;

beforeEach(async () => {
  app = await createCaptureTestStore();
});
afterEach(() => app.removeFiles());

it('adds a leftover recording to My Videos, with its source', async () => {
  await app.writeRecording('recordings/camera-1.mp4');

  await app.store.dispatch(recoverRecordings());

  expect(app.listVideos()).toMatchObject([
    {title: 'Recovered recording', source: 'camera', durationMs: 10_000},
  ]);
});

it('recovers the complete fragments of a QuickTime file that a crash left open', async () => {
  const options = '-c copy -movflags frag_keyframe -f mov pipe:1'.split(' ');
  const movie = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    fixtures.landscape.path,
    ...options,
  ]);
  const completeFragments = movie.subarray(0, movie.lastIndexOf('moof') - 4);
  const openFragment = Buffer.from('\0\0\0\0mdat frames without an index');
  await app.fileStore.writeBase64(
    'recordings/phone-1.mov',
    Buffer.concat([completeFragments, openFragment]).toString('base64'),
  );

  await app.store.dispatch(recoverRecordings());

  expect(app.listVideos()).toMatchObject([{durationMs: 9000}]);
});

it('recovers a recording only once', async () => {
  await app.writeRecording('recordings/phone-1.mp4');

  await app.store.dispatch(recoverRecordings());
  await app.store.dispatch(recoverRecordings());

  expect(app.listVideos()).toHaveLength(1);
});

it('deletes a file that has no frame index, and recovers the next', async () => {
  await app.writeRecording('recordings/phone-1.mp4', 32);
  await app.writeRecording('recordings/phone-2.mp4');

  await app.store.dispatch(recoverRecordings());

  expect(app.listVideos()).toHaveLength(1);
  expect(await app.fileStore.list('recordings')).toEqual([]);
});

it('keeps a recording for the next launch when the disk is full', async () => {
  await app.writeRecording('recordings/phone-1.mp4');
  jest
    .spyOn(app.videoEditor, 'createThumbnail')
    .mockRejectedValue(new MediaError('diskFull', 'ENOSPC'));

  await app.store.dispatch(recoverRecordings());

  expect(await app.fileStore.exists('recordings/phone-1.mp4')).toBe(true);
});
