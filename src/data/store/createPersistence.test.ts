import {saveDrawing} from 'data/annotations/saveDrawing';
import {retrySave} from 'data/persistence/retrySave';
import {selectStorageProblem} from 'data/persistence/storageStatusSlice';
import {MAX_SHOTS_PER_SESSION} from 'data/shot-sessions/shotSessionsSlice';
import {saveShotSession} from 'data/shot-sessions/shotSessionThunks';
import {selectVideos} from 'data/videos/videoSelectors';
import {backUpVideo, deleteVideo} from 'data/videos/videoThunks';
import {createMemoryKeyValueStorage} from '../../../dev/fakes/memoryKeyValueStorage';
import {listShapeIds, recordVideo} from '../../../dev/testing/phoneActions';
import {
  createShot,
  createShotSession,
  drawLines,
} from '../../../dev/testing/sampleRecords';
import {
  advanceTime,
  setUpSyncTest,
  type SignedInPhone,
} from '../../../dev/testing/setUpSyncTest';

const test = setUpSyncTest();

let rows: Map<string, string>;
let phone: SignedInPhone;
let videoId: string;

beforeEach(async () => {
  rows = new Map();
  phone = await test.openLearnerPhone({
    keyValueStorage: createMemoryKeyValueStorage(rows),
  });
  phone.setNetworkMode('offline');
  videoId = await recordVideo(phone);
  await advanceTime();
});

const spyOnWrites = () => jest.spyOn(phone.services.keyValueStorage, 'setMany');
const failWrites = () =>
  spyOnWrites().mockRejectedValue(new Error('SQLITE_FULL'));
const getProblem = () => selectStorageProblem(phone.getState());

async function draw(frameIndex: number, shapeId: string) {
  phone.dispatch(saveDrawing(videoId, drawLines(frameIndex, shapeId)));
  await advanceTime();
}

it('writes a drawing and its outbox item, and nothing else, in one transaction', async () => {
  await draw(0, 'earlier');
  const setMany = spyOnWrites();

  await draw(1, 'a');

  const sliceNames = setMany.mock.calls.map(([entries]) =>
    Object.keys(entries).map(key => key.split('/')[1]),
  );
  expect(sliceNames).toEqual([['annotations', 'outbox']]);
});

it('writes nothing at a launch that changes nothing', async () => {
  await draw(0, 'a');
  const setMany = spyOnWrites();

  await phone.restart();
  await advanceTime();

  expect(setMany).not.toHaveBeenCalled();
});

it('keeps a deletion and its outbox item together if the app is killed between writes', async () => {
  jest
    .spyOn(phone.services.keyValueStorage, 'removeMany')
    .mockReturnValue(new Promise(() => {}));
  phone.dispatch(deleteVideo(videoId));
  await advanceTime();

  await phone.restart();

  expect(selectVideos(phone.getState())).toEqual([]);
  expect(Object.values(phone.getState().outbox)).toMatchObject([
    {operation: {kind: 'deleteVideo'}},
  ]);
});

it('saves at once when the app enters the background', async () => {
  phone.dispatch(saveDrawing(videoId, drawLines(0, 'a')));

  phone.setForeground(false);
  await new Promise(resolve => process.nextTick(resolve));
  await new Promise(resolve => process.nextTick(resolve));
  await phone.restart();

  expect(listShapeIds(phone, videoId)).toEqual(['a']);
});

it('keeps the row of the largest shot session under 1 MB', async () => {
  const value = 100 / 3;
  const shot = createShot({
    carryM: value,
    totalM: value,
    apexM: value,
    launchAngleDeg: value,
    spinRpm: value,
    ballSpeedMps: value,
    clubSpeedMps: value,
    launchDirectionDeg: value,
    spinAxisDeg: value,
    lateralOffsetM: value,
  });
  const session = {
    ...createShotSession(),
    shots: Array(MAX_SHOTS_PER_SESSION).fill(shot),
  };

  phone.dispatch(saveShotSession(session));
  await advanceTime();

  expect(rows.get(`state/shotSessions/${session.id}`)?.length).toBeLessThan(
    1_000_000,
  );
});

describe('a failed write', () => {
  it('is reported', async () => {
    failWrites();

    await draw(0, 'a');

    expect(getProblem()).toBe('saveFailed');
  });

  it('is made up for by the next write', async () => {
    const setMany = failWrites();
    await draw(0, 'a');
    setMany.mockRestore();

    await draw(1, 'b');
    await phone.restart();

    expect(listShapeIds(phone, videoId)).toEqual(['a', 'b']);
  });

  it('is no longer reported once Retry succeeds', async () => {
    const setMany = failWrites();
    await draw(0, 'a');
    setMany.mockRestore();

    await phone.dispatch(retrySave());

    expect(getProblem()).toBeNull();
  });

  it("keeps a deleted video's file, because the stored state still lists it", async () => {
    failWrites();

    await phone.dispatch(deleteVideo(videoId));

    expect(await phone.services.fileStore.exists(`videos/${videoId}.mp4`)).toBe(
      true,
    );
  });
});

describe('a corrupt record', () => {
  it('is reported', async () => {
    rows.set(`state/videos/${videoId}`, '{"id":');

    await phone.restart();

    expect(getProblem()).toBe('corruptRecords');
  });

  it('is restored if the server has a copy', async () => {
    phone.setNetworkMode('online');
    phone.dispatch(backUpVideo(videoId));
    await advanceTime();
    phone.setForeground(true);
    await advanceTime();
    rows.set(`state/videos/${videoId}`, '{"id":');

    await phone.restart();
    await advanceTime();

    expect(selectVideos(phone.getState())).toMatchObject([{id: videoId}]);
  });
});

it('sends an edit whose outbox row is corrupt', async () => {
  phone.setNetworkMode('online');
  await draw(0, 'sent');
  phone.setNetworkMode('offline');
  await draw(0, 'unsent');
  const [itemKey] = Object.keys(phone.getState().outbox);
  rows.set(`state/outbox/${itemKey}`, '{"key":');

  await phone.restart();
  phone.setNetworkMode('online');
  await advanceTime();

  expect(listShapeIds(await test.openLearnerPhone(), videoId)).toEqual([
    'unsent',
  ]);
});

describe('storage that cannot be loaded', () => {
  beforeEach(async () => {
    rows.set('formatVersion', '999');
    await phone.restart();
  });

  it('is reported', () => {
    expect(getProblem()).toBe('loadFailed');
  });

  it('is not written to', async () => {
    const setMany = spyOnWrites();

    await draw(0, 'a');

    expect(setMany).not.toHaveBeenCalled();
  });
});
