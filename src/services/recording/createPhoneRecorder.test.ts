import type {PhoneRecordingRequest} from 'services/phone-camera/PhoneCamera';
import {createMemoryFileStore} from '../../../dev/fakes/media/memoryFileStore';
import {createPhoneRecorder} from './createPhoneRecorder';

const MEGABYTE = 1024 * 1024;

function setUpRecorder(freeBytes = 1000 * MEGABYTE) {
  const fileStore = {
    ...createMemoryFileStore(),
    getFreeSpaceBytes: async () => freeBytes,
  };
  const requests: PhoneRecordingRequest[] = [];
  const recorder = createPhoneRecorder(
    {
      fileExtension: 'mov',
      async startRecording(request) {
        requests.push(request);
        await fileStore.writeText(request.path, 'frames');
        return {
          getDurationMs: () => 0,
          stop() {},
          result: Promise.resolve('stopped'),
        };
      },
    },
    fileStore,
  );
  return {recorder, requests, fileStore};
}

it('writes a manual recording where the next launch looks for leftovers', async () => {
  const {recorder, requests} = setUpRecorder();

  await recorder.start('manual');

  expect(requests[0].path).toMatch(/^recordings\/phone-.+\.mov$/);
});

it('writes a segment to the temporary directory', async () => {
  const {recorder, requests} = setUpRecorder();

  await recorder.start('segment');

  expect(requests[0].path).toMatch(/^cache\/temporary\//);
});

it('moves a retrieved segment to where it survives a crash', async () => {
  const {recorder, fileStore} = setUpRecorder();
  const {file} = await (await recorder.start('segment')).result;

  const path = await file?.retrieve();

  expect(await fileStore.list('recordings')).toMatchObject([{path}]);
});

it('limits the file so that 100 MB stay free', async () => {
  const {recorder, requests} = setUpRecorder(250 * MEGABYTE);

  await recorder.start('manual');

  expect(requests[0].maxSizeBytes).toBe(150 * MEGABYTE);
});

it('refuses to start on a nearly full disk', async () => {
  const {recorder} = setUpRecorder(105 * MEGABYTE);

  await expect(recorder.start('manual')).rejects.toMatchObject({
    code: 'diskFull',
  });
});
