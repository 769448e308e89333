import {saveDrawing} from 'data/annotations/saveDrawing';
import {getErrorCode} from 'data/api/apiError';
import {
  saveMonitorSettings,
  selectMonitorSettings,
} from 'data/monitor-settings/monitorSettingsSlice';
import {selectQueue} from 'data/outbox/outboxSelectors';
import {selectSavedImages} from 'data/saved-images/savedImagesSlice';
import {selectShotSessions} from 'data/shot-sessions/shotSessionsSlice';
import {saveShotSession} from 'data/shot-sessions/shotSessionThunks';
import {selectVideos} from 'data/videos/videoSelectors';
import {backUpVideo} from 'data/videos/videoThunks';
import {createMemoryKeyValueStorage} from '../../../dev/fakes/memoryKeyValueStorage';
import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {
  createVideoBytes,
  listRequests,
  listShapeIds,
  recordVideo,
  takeScreenshot,
} from '../../../dev/testing/phoneActions';
import {
  createShotSession,
  drawLines,
  LEARNER,
  MONITOR_SETTINGS,
} from '../../../dev/testing/sampleRecords';
import {
  advanceTime,
  LEARNER_EMAIL,
  OTHER_EMAIL,
  setUpSyncTest,
} from '../../../dev/testing/setUpSyncTest';
import {readServerSnapshot} from '../../../dev/testing/sync-scenario/snapshots';
import {deleteAccount, requestCode, signOut, verifyCode} from './authThunks';
import {selectSessionStatus} from './sessionSelectors';

const test = setUpSyncTest();
const LIBRARY_VIDEO_ID = '7d1f0a52-3c0e-4f4b-9a57-0c2b1d6e8f90';

/** Creates one record of each kind. Returns the video's ID. */
async function createRecords(phone: TestPhone): Promise<string> {
  const videoId = await recordVideo(phone);
  phone.dispatch(saveDrawing(videoId, drawLines(0, 'own')));
  phone.dispatch(saveDrawing(LIBRARY_VIDEO_ID, drawLines(0, 'library')));
  await takeScreenshot(phone);
  phone.dispatch(saveShotSession(createShotSession()));
  phone.dispatch(saveMonitorSettings(MONITOR_SETTINGS));
  return videoId;
}

function listVisibleRecords(phone: TestPhone): unknown[] {
  const state = phone.getState();
  return [
    ...selectVideos(state),
    ...selectSavedImages(state),
    ...selectShotSessions(state),
    ...selectQueue(state),
    ...listShapeIds(phone, LIBRARY_VIDEO_ID),
    ...[selectMonitorSettings(state)].filter(Boolean),
  ];
}

function countServerRecords(userId: string): number {
  const account = test.server.db.accounts.get(userId);
  return account ? Object.keys(readServerSnapshot(account)).length : NaN;
}

async function switchAccount(phone: TestPhone, email: string) {
  await phone.dispatch(signOut());
  phone.setNetworkMode('online');
  const user = await phone.signIn(email, LEARNER);
  await advanceTime(30_000);
  return user;
}

describe('signing in', () => {
  it('asks a new account for its profile', async () => {
    const phone = await test.openPhone();

    await phone.signIn(LEARNER_EMAIL);

    expect(selectSessionStatus(phone.getState())).toBe('needsProfile');
  });

  it('fails with a wrong code', async () => {
    const phone = await test.openPhone();
    await phone.dispatch(requestCode(LEARNER_EMAIL));

    const result = phone.dispatch(verifyCode(LEARNER_EMAIL, '000000'));

    expect(await result.catch(getErrorCode)).toBe('invalid_code');
  });

  it('tags crash reports with the user ID', async () => {
    const setUserId = jest.fn();

    const {user} = await test.openLearnerPhone({
      crashReporter: {setUserId, reportError() {}},
    });

    expect(setUserId).toHaveBeenLastCalledWith(user.id);
  });
});

describe("a visitor's records", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await test.openPhone();
    await createRecords(phone);
    await advanceTime();
  });

  it('cause no request', () => {
    expect(phone.requests).toEqual([]);
  });

  it('are backed up for the first account, except for the video', async () => {
    const user = await switchAccount(phone, LEARNER_EMAIL);

    expect(countServerRecords(user.id)).toBe(5);
    expect(selectVideos(phone.getState())).toMatchObject([
      {ownerId: user.id, syncState: 'local'},
    ]);
  });

  it('are not adopted again by a second account', async () => {
    await switchAccount(phone, LEARNER_EMAIL);

    await switchAccount(phone, OTHER_EMAIL);

    expect(listVisibleRecords(phone)).toEqual([]);
  });
});

describe("an account's queued work", () => {
  let phone: TestPhone;
  let userId: string;
  let videoId: string;

  beforeEach(async () => {
    ({
      user: {id: userId},
      ...phone
    } = await test.openLearnerPhone());
    phone.setNetworkMode('offline');
    videoId = await createRecords(phone);
    phone.dispatch(backUpVideo(videoId));
  });

  it('is not sent under another account', async () => {
    await switchAccount(phone, OTHER_EMAIL);

    expect(listRequests(phone, /^put|uploads/)).toEqual([]);
  });

  it('is not shown under another account', async () => {
    await switchAccount(phone, OTHER_EMAIL);

    expect(listVisibleRecords(phone)).toEqual([]);
  });

  it('is sent when that account signs in again', async () => {
    await switchAccount(phone, OTHER_EMAIL);

    await switchAccount(phone, LEARNER_EMAIL);

    expect(countServerRecords(userId)).toBe(6);
  });

  it("is not sent with another account's tokens that are left in the keychain", async () => {
    const otherPhone = await test.openPhone();
    await otherPhone.signIn(OTHER_EMAIL, LEARNER);
    const otherTokens = await otherPhone.services.tokenStore.readTokens();
    phone.services.tokenStore.readTokens = async () => otherTokens;
    await advanceTime();
    await phone.restart();

    phone.setNetworkMode('online');
    await advanceTime();

    expect(listRequests(phone, /^put|uploads/)).toEqual([]);
    expect(selectSessionStatus(phone.getState())).toBe('signedOut');
  });

  it('stays with that account if it is edited while signed out', async () => {
    await phone.dispatch(signOut());
    phone.dispatch(saveDrawing(videoId, drawLines(9, 'signed out')));

    const other = await switchAccount(phone, OTHER_EMAIL);

    expect(countServerRecords(other.id)).toBe(0);
  });
});

describe('signing out', () => {
  it('keeps local videos and their drawings visible', async () => {
    const phone = await test.openLearnerPhone();
    const videoId = await createRecords(phone);

    await phone.dispatch(signOut());

    expect(selectVideos(phone.getState())).toMatchObject([{id: videoId}]);
    expect(listShapeIds(phone, videoId)).toEqual(['own']);
  });

  it('stops an upload in progress', async () => {
    const phone = await test.openLearnerPhone();
    phone.setNetworkMode('slow');
    phone.dispatch(
      backUpVideo(
        await recordVideo(phone, {bytes: createVideoBytes(6_000_000)}),
      ),
    );
    await advanceTime(11_000);
    const chunkCount = listRequests(phone, /^patch \/uploads/).length;

    await switchAccount(phone, OTHER_EMAIL);

    expect(listRequests(phone, /^patch \/uploads/)).toHaveLength(chunkCount);
  });

  it('revokes the refresh token', async () => {
    const phone = await test.openLearnerPhone();

    await phone.dispatch(signOut());
    await advanceTime();

    expect(test.server.db.refreshTokens.size).toBe(0);
  });
});

describe('deleting the account', () => {
  it('leaves no stored row that names it', async () => {
    const rows = new Map<string, string>();
    const phone = await test.openLearnerPhone({
      keyValueStorage: createMemoryKeyValueStorage(rows),
    });
    await createRecords(phone);
    await advanceTime();

    await phone.dispatch(deleteAccount());
    await advanceTime();

    expect([...rows].filter(row => row.join().includes(phone.user.id))).toEqual(
      [],
    );
  });

  it('removes its files', async () => {
    const phone = await test.openLearnerPhone();
    await createRecords(phone);

    await phone.dispatch(deleteAccount());

    const {list} = phone.services.fileStore;
    expect(
      await Promise.all(['videos', 'thumbnails', 'images'].map(list)),
    ).toEqual([[], [], []]);
  });

  it('keeps everything if the server cannot be reached', async () => {
    const phone = await test.openLearnerPhone();
    await recordVideo(phone);
    phone.setNetworkMode('offline');

    await expect(phone.dispatch(deleteAccount())).rejects.toThrow();

    expect(selectVideos(phone.getState())).toHaveLength(1);
  });
});
