import {
  MAX_SHOTS_PER_SESSION,
  selectShotSessions,
} from 'data/shot-sessions/shotSessionsSlice';
import {saveShotSession} from 'data/shot-sessions/shotSessionThunks';
import {storeLoaded} from 'data/store/storeLoaded';
import {addVideo, updateVideo} from 'data/videos/videoThunks';
import type {KeyValueStorage} from 'services/key-value-storage/KeyValueStorage';
import type {PermissionStatus} from 'services/permissions/Permissions';
import {createMemoryKeyValueStorage} from '../../../dev/fakes/memoryKeyValueStorage';
import {FAKE_R10_DEVICE} from '../../../dev/fakes/monitor/createFakeBluetooth';
import {createFakeMonitorLink} from '../../../dev/fakes/monitor/createFakeMonitorLink';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {createShot} from '../../../dev/testing/sampleRecords';
import {
  forgetMonitor,
  pairMonitor,
  updateMonitorParams,
} from './connectionThunks';
import {registerMonitorListeners} from './monitorListeners';
import {selectLiveSession, selectSavedSessions} from './monitorSelectors';
import {selectPairedDevice} from './monitorSlice';
import {
  changeShotClub,
  deleteSession,
  deleteShot,
  endSession,
} from './shotThunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) =>
  jest.advanceTimersByTimeAsync(durationMs);

async function launchApp(
  keyValueStorage: KeyValueStorage = createMemoryKeyValueStorage(),
  permissionStatus: PermissionStatus = 'granted',
) {
  const {monitorLink, monitor, radio} = createFakeMonitorLink();
  const permissions = {
    checkPermission: async () => permissionStatus,
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
  };
  const creation = createTestStore({
    monitorLink,
    keyValueStorage,
    permissions,
    appLifecycle: {subscribe: () => () => {}},
  });
  await advanceTime(100);
  const {store, startListening} = await creation;
  const {dispatch, getState} = store;
  registerMonitorListeners(startListening);
  dispatch(storeLoaded());
  await advanceTime(1000);

  return {
    dispatch,
    getState,
    monitorLink,
    monitor,
    radio,
    async pair() {
      dispatch(pairMonitor(FAKE_R10_DEVICE));
      await advanceTime(1000);
    },
    /** Ends the process without notice, a second after its last action. */
    async restart(nextPermissionStatus?: PermissionStatus) {
      await advanceTime(1000);
      return launchApp(keyValueStorage, nextPermissionStatus);
    },
    getLiveSession() {
      const session = selectLiveSession(getState());
      if (!session) {
        throw new Error('There is no live session');
      }
      return session;
    },
    saveClip(impactAtMs: number) {
      const measurements = {
        durationMs: 3500,
        fps: 60,
        width: 720,
        height: 1280,
        sizeBytes: 1,
      };
      dispatch(
        addVideo({
          ...measurements,
          id: 'clip',
          title: 'Shot',
          source: 'phone',
          localPath: 'a.mp4',
          thumbnailPath: 'a.jpg',
        }),
      );
      dispatch(
        updateVideo('clip', {
          shotClip: {
            startMs: 0,
            endMs: 3500,
            detectedAt: new Date(impactAtMs).toISOString(),
          },
        }),
      );
    },
  };
}

async function launchPairedApp() {
  const app = await launchApp();
  await app.pair();
  return app;
}

describe('the paired monitor', () => {
  it('reconnects at launch', async () => {
    const app = await (await launchPairedApp()).restart();

    expect(app.monitorLink.getStatus().phase).toBe('connected');
  });

  it('is left alone at launch if that could show the permission dialog', async () => {
    const app = await (await launchPairedApp()).restart('undetermined');

    expect(app.monitorLink.getStatus().phase).toBe('idle');
  });

  it('reconnects when Bluetooth is switched on again', async () => {
    const {radio, monitorLink} = await launchPairedApp();
    radio.setAdapterState('off');
    await advanceTime(1000);

    radio.setAdapterState('on');
    await advanceTime(1000);

    expect(monitorLink.getStatus().phase).toBe('connected');
  });

  it('is not remembered if it did not connect', async () => {
    const {radio, pair, getState} = await launchApp();
    radio.setInRange(false);

    await pair();

    expect(selectPairedDevice(getState())).toBeNull();
  });

  it('is disconnected when it is forgotten', async () => {
    const {dispatch, radio} = await launchPairedApp();

    dispatch(forgetMonitor());
    await advanceTime(10_000);

    expect(radio.isConnected()).toBe(false);
  });

  it('receives a changed altitude', async () => {
    const {dispatch, monitor} = await launchPairedApp();

    dispatch(updateMonitorParams({altitudeM: 1609}));
    await advanceTime(100);

    expect(monitor.environments.map(air => air.altitudeM)).toEqual([0, 1609]);
  });
});

describe('the live session', () => {
  it('records each shot with the club of that moment', async () => {
    const {dispatch, monitor, getLiveSession} = await launchPairedApp();

    monitor.hitShot('7-iron');
    dispatch(updateMonitorParams({club: 'driver'}));
    monitor.hitShot('driver');

    expect(getLiveSession().shots.map(shot => shot.club)).toEqual([
      '7-iron',
      'driver',
    ]);
  });

  it('survives a crash', async () => {
    const app = await launchPairedApp();
    app.monitor.hitShot('7-iron');

    const restartedApp = await app.restart();

    expect(restartedApp.getLiveSession()).toEqual(app.getLiveSession());
  });

  it('is saved and replaced after a pause of more than 4 hours', async () => {
    const {monitor, getState} = await launchPairedApp();
    monitor.hitShot('7-iron');

    await advanceTime(5 * 3_600_000);
    monitor.hitShot('7-iron');

    expect(selectShotSessions(getState())).toMatchObject([
      {endedAt: null, shots: [{}]},
      {endedAt: expect.any(String), shots: [{}]},
    ]);
  });

  it('is saved and replaced when it is full', async () => {
    const {dispatch, monitor, getState} = await launchPairedApp();
    const startedAt = new Date().toISOString();
    const shots = Array(MAX_SHOTS_PER_SESSION).fill(
      createShot({recordedAt: startedAt}),
    );
    dispatch(saveShotSession({id: 'full', startedAt, endedAt: null, shots}));

    monitor.hitShot('7-iron');

    expect(
      selectSavedSessions(getState()).map(session => session.shots.length),
    ).toEqual([2000]);
  });

  it('is gone from storage as soon as its deletion resolves', async () => {
    const storage = createMemoryKeyValueStorage();
    const app = await launchApp(storage);
    await app.pair();
    app.monitor.hitShot('7-iron');
    await advanceTime(1000);
    const {id} = app.getLiveSession();

    await app.dispatch(deleteSession(id));

    expect(await storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining(id),
    );
  });

  it('is deleted with its last shot', async () => {
    const {dispatch, monitor, getState, getLiveSession} =
      await launchPairedApp();
    monitor.hitShot('7-iron');
    const {id, shots} = getLiveSession();

    dispatch(deleteShot(id, shots[0].id));

    expect(selectShotSessions(getState())).toEqual([]);
  });
});

describe('an auto-captured clip', () => {
  it('gets a shot that arrives after it', async () => {
    const {monitor, saveClip, getState, getLiveSession} =
      await launchPairedApp();

    saveClip(Date.now() - 3000);
    monitor.hitShot('7-iron');

    expect(getState().videos.clip.shot).toEqual(getLiveSession().shots[0]);
  });

  it('gets a shot that arrived before it, even from a session that was saved since', async () => {
    const {dispatch, monitor, saveClip, getState, getLiveSession} =
      await launchPairedApp();
    const impactAtMs = Date.now() - 2000;
    monitor.hitShot('7-iron');
    const session = getLiveSession();
    dispatch(endSession(session));

    await advanceTime(60_000);
    saveClip(impactAtMs);

    expect(getState().videos.clip.shot).toEqual(session.shots[0]);
  });

  it("follows a change of its shot's club", async () => {
    const {dispatch, monitor, saveClip, getState, getLiveSession} =
      await launchPairedApp();
    saveClip(Date.now());
    monitor.hitShot('7-iron');
    const {id, shots} = getLiveSession();

    dispatch(changeShotClub(id, shots[0].id, '8-iron'));

    expect(getState().videos.clip.shot?.club).toBe('8-iron');
  });
});
