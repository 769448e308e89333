import {selectDrawingSyncState} from 'data/annotations/annotationSelectors';
import {saveDrawing} from 'data/annotations/saveDrawing';
import {selectVideo} from 'data/videos/videoSelectors';
import {backUpVideo} from 'data/videos/videoThunks';
import {createProblemError} from '../../../dev/fakes/simulatedNetwork';
import {
  passRequest,
  type TestPhone,
} from '../../../dev/testing/createTestPhone';
import {
  listRequests,
  listShapeIds,
  recordVideo,
} from '../../../dev/testing/phoneActions';
import {drawLines} from '../../../dev/testing/sampleRecords';
import {advanceTime, setUpSyncTest} from '../../../dev/testing/setUpSyncTest';
import {selectQueue} from './outboxSelectors';
import {discardItem, retryItem} from './outboxThunks';

const test = setUpSyncTest();
const HOUR_MS = 3_600_000;

let phone: TestPhone;
let videoId: string;

beforeEach(async () => {
  phone = await test.openLearnerPhone();
  videoId = await recordVideo(phone);
});

const draw = (shapeId = 'a', frameIndex = 0) =>
  phone.dispatch(saveDrawing(videoId, drawLines(frameIndex, shapeId)));
const getSyncState = () => selectDrawingSyncState(phone.getState(), videoId);
const getQueue = () => selectQueue(phone.getState());

/** Answers each write of a drawing with `status`. Returns the times of those requests. */
function refuseDrawings(status: number, headers?: Record<string, string>) {
  const timesMs: number[] = [];
  phone.intercept(async (config, send) => {
    if (!config.url?.startsWith('/annotations')) {
      return send(config);
    }
    timesMs.push(Date.now());
    throw createProblemError(config, status, 'record_limit_reached', headers);
  });
  return timesMs;
}

describe('backoff', () => {
  it('doubles from 2 s to 5 min', async () => {
    const timesMs = refuseDrawings(500);

    draw();
    await advanceTime(HOUR_MS);

    const delaysS = timesMs
      .slice(1, 11)
      .map((timeMs, index) => (timeMs - timesMs[index]) / 1000);
    expect(delaysS).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('is reset when the network returns', async () => {
    phone.setNetworkMode('serverError');
    draw();
    await advanceTime(HOUR_MS);
    phone.setNetworkMode('offline');

    phone.setNetworkMode('online');
    await advanceTime();

    expect(getSyncState()).toBe('synced');
  });

  it('is reset when the app returns to the foreground', async () => {
    refuseDrawings(500);
    draw();
    await advanceTime(HOUR_MS);
    phone.setForeground(false);
    phone.intercept(passRequest);

    phone.setForeground(true);
    await advanceTime();

    expect(getSyncState()).toBe('synced');
  });

  it('honours Retry-After, even across a reset', async () => {
    const timesMs = refuseDrawings(429, {'retry-after': '45'});
    draw();
    await advanceTime();

    phone.setForeground(true);
    await advanceTime(50_000);

    expect(timesMs[1] - timesMs[0]).toBe(45_000);
  });

  it('sends nothing while the phone has no network', async () => {
    phone.setNetworkMode('offline');

    draw();
    await advanceTime(HOUR_MS);

    expect(listRequests(phone, /annotations/)).toEqual([]);
    expect(getQueue()).toMatchObject([{status: 'offline'}]);
  });
});

describe('a refused item', () => {
  it.each([401, 429, 500, 503])('is retried after status %i', async status => {
    refuseDrawings(status);

    draw();
    await advanceTime();

    expect(getQueue()).toMatchObject([{status: 'retrying'}]);
  });

  it.each([400, 403, 409, 413])(
    'is not retried after status %i',
    async status => {
      const timesMs = refuseDrawings(status);

      draw();
      await advanceTime(HOUR_MS);

      expect(timesMs).toHaveLength(1);
      expect(getSyncState()).toBe('failed');
    },
  );

  it('keeps its reason across a restart', async () => {
    refuseDrawings(413);
    draw();
    await advanceTime();

    await phone.restart();

    expect(getQueue()).toMatchObject([
      {status: 'failed', errorCode: 'record_limit_reached'},
    ]);
  });

  it('is sent again on Retry', async () => {
    refuseDrawings(413);
    draw();
    await advanceTime();
    phone.intercept(passRequest);

    phone.dispatch(retryItem(getQueue()[0].key));
    await advanceTime();

    expect(getSyncState()).toBe('synced');
  });

  it("gives way to the server's copy when it is discarded", async () => {
    draw('accepted');
    await advanceTime();
    refuseDrawings(413);
    draw('refused');
    await advanceTime();

    phone.dispatch(discardItem(getQueue()[0].key));
    await advanceTime();

    expect(listShapeIds(phone, videoId)).toEqual(['accepted']);
  });

  it('does not delay other items', async () => {
    refuseDrawings(500);
    draw();

    phone.dispatch(backUpVideo(videoId));
    await advanceTime();

    expect(selectVideo(phone.getState(), videoId)?.syncState).toBe('synced');
  });
});

it('retries, and stays signed in, while the keychain is locked', async () => {
  const readTokens = jest
    .spyOn(phone.services.tokenStore, 'readTokens')
    .mockRejectedValue(new Error('errSecInteractionNotAllowed'));
  await advanceTime();
  await phone.restart();
  draw();
  await advanceTime();

  readTokens.mockRestore();
  await advanceTime(2000);

  expect(getSyncState()).toBe('synced');
});

it('sends a drawing while a large upload is in progress', async () => {
  phone.intercept((config, send) =>
    config.method === 'patch' ? new Promise(() => {}) : send(config),
  );
  phone.dispatch(backUpVideo(videoId));
  await advanceTime();

  draw();
  await advanceTime();

  expect(getSyncState()).toBe('synced');
});

it('sends several offline edits of one drawing as one request', async () => {
  phone.setNetworkMode('offline');
  ['a', 'b', 'c'].forEach(shapeId => draw(shapeId));

  phone.setNetworkMode('online');
  await advanceTime();

  expect(listRequests(phone, /annotations/)).toHaveLength(1);
});

it('keeps an edit that is made while the previous one is in flight', async () => {
  phone.setNetworkMode('slow');
  draw('first');
  await advanceTime(1000);

  draw('second');
  await advanceTime(10_000);

  expect(listShapeIds(phone, videoId)).toEqual(['second']);
  expect(getSyncState()).toBe('synced');
});
