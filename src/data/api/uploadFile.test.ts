import {selectVideoQueueEntry} from 'data/outbox/outboxSelectors';
import {selectVideo} from 'data/videos/videoSelectors';
import {backUpVideo, updateVideo} from 'data/videos/videoThunks';
import {createHash} from 'node:crypto';
import {createProblemError} from '../../../dev/fakes/simulatedNetwork';
import {
  passRequest,
  type TestPhone,
} from '../../../dev/testing/createTestPhone';
import {
  createVideoBytes,
  IMAGE_BYTES,
  listRequests,
  recordVideo,
  submitVideo,
} from '../../../dev/testing/phoneActions';
import {advanceTime, setUpSyncTest} from '../../../dev/testing/setUpSyncTest';
import {MAX_CHUNK_BYTES} from './uploadFile';

const test = setUpSyncTest();
const bytes = createVideoBytes(6_000_000);

let phone: TestPhone;
let videoId: string;

beforeEach(async () => {
  phone = await test.openLearnerPhone();
  videoId = await recordVideo(phone, {bytes});
});

const hash = (data: Uint8Array) =>
  createHash('sha256').update(data).digest('hex');
const getVideo = () => selectVideo(phone.getState(), videoId);

function listChunkSizes(): number[] {
  return phone.requests
    .filter(
      ({method, url}) => method === 'patch' && url?.startsWith('/uploads'),
    )
    .map(request => request.data.byteLength);
}

function countRepeatedBytes(): number {
  const sentBytes = listChunkSizes().reduce((sum, size) => sum + size);
  return sentBytes - bytes.length - IMAGE_BYTES.length;
}

function listAttachedHashes(): string[] {
  return [...test.server.db.uploads.values()]
    .filter(upload => upload.isAttached)
    .map(upload => hash(upload.bytes));
}

/** The first chunk past the middle of the file never reaches the server. */
function stallHalfway() {
  phone.intercept((config, send) =>
    Number(config.headers.get('Upload-Offset')) > bytes.length / 2
      ? new Promise(() => {})
      : send(config),
  );
}

async function restartOnline() {
  phone.intercept(passRequest);
  await phone.restart();
  await advanceTime();
}

describe('a submission that a restart interrupts halfway', () => {
  beforeEach(async () => {
    const coachPhone = await test.openCoachPhone();
    stallHalfway();
    await submitVideo(phone, videoId, coachPhone.user);
    await advanceTime();
    await restartOnline();
  });

  it('sends at most one chunk again', () => {
    expect(countRepeatedBytes()).toBeGreaterThan(0);
    expect(countRepeatedBytes()).toBeLessThanOrEqual(MAX_CHUNK_BYTES);
  });

  it('creates exactly one review', () => {
    expect(test.server.db.reviews.size).toBe(1);
  });

  it('delivers the exact bytes', () => {
    expect(listAttachedHashes()).toContain(hash(bytes));
  });
});

it('reports the progress of an upload', async () => {
  stallHalfway();

  phone.dispatch(backUpVideo(videoId));
  await advanceTime();

  // The chunks so far are 0.25, 0.5, 1, 1 and 1 MiB: 3,932,160 bytes.
  expect(selectVideoQueueEntry(phone.getState(), videoId)).toMatchObject({
    status: 'sending',
    progress: 0.65536,
  });
});

it('uploads nothing again when the registration loses its response', async () => {
  phone.intercept(async (config, send) => {
    const response = await send(config);
    return config.url === '/videos' ? new Promise(() => {}) : response;
  });
  phone.dispatch(backUpVideo(videoId));
  await advanceTime();

  await restartOnline();

  expect(getVideo()?.syncState).toBe('synced');
  expect(countRepeatedBytes()).toBe(0);
});

it('resumes within the same attempt after an offset mismatch', async () => {
  phone.intercept(async (config, send) => {
    if (config.headers.get('Upload-Offset') === '262144') {
      await send(config);
    }
    return send(config);
  });

  phone.dispatch(backUpVideo(videoId));
  await advanceTime();

  expect(listAttachedHashes()).toContain(hash(bytes));
});

it('starts again within the same attempt when the upload has expired', async () => {
  stallHalfway();
  phone.dispatch(backUpVideo(videoId));
  await advanceTime();
  test.server.db.uploads.clear();

  await restartOnline();

  expect(listAttachedHashes()).toContain(hash(bytes));
});

it('starts again when the system has purged the rendition', async () => {
  stallHalfway();
  phone.dispatch(backUpVideo(videoId));
  await advanceTime();
  await phone.services.fileStore.remove('cache');

  await restartOnline();

  expect(listRequests(phone, /^head/)).toEqual([]);
  expect(listAttachedHashes()).toContain(hash(bytes));
});

it('backs off, and does not fail, while the upload stays locked', async () => {
  phone.intercept(async (config, send) => {
    if (config.method === 'patch') {
      throw createProblemError(config, 423, 'upload_offset_mismatch');
    }
    return send(config);
  });

  phone.dispatch(backUpVideo(videoId));
  await advanceTime();

  expect(selectVideoQueueEntry(phone.getState(), videoId)?.status).toBe(
    'retrying',
  );
});

it('shrinks its chunks on a slow link', async () => {
  phone.intercept(async (config, send) => {
    await new Promise(resolve => setTimeout(resolve, 5000));
    return send(config);
  });

  phone.dispatch(backUpVideo(videoId));
  await advanceTime(60_000);

  expect(listChunkSizes().slice(1, 5)).toEqual([
    262_144, 131_072, 65_536, 65_536,
  ]);
});

it('keeps uploading when the video is renamed, and registers the new title', async () => {
  phone.setNetworkMode('slow');
  phone.dispatch(backUpVideo(videoId));
  await advanceTime(15_000);

  phone.dispatch(updateVideo(videoId, {title: 'Renamed'}));
  await advanceTime(60_000);

  expect(getVideo()).toMatchObject({title: 'Renamed', syncState: 'synced'});
  expect(countRepeatedBytes()).toBe(0);
});

it('removes the rendition once the video is backed up', async () => {
  phone.dispatch(backUpVideo(videoId));
  await advanceTime();

  expect(getVideo()?.isBackedUp).toBe(true);
  expect(
    await phone.services.fileStore.list(`cache/outbox/${videoId}`),
  ).toEqual([]);
});
