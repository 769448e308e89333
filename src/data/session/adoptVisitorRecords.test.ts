import {selectDrawingSyncState} from 'data/annotations/annotationSelectors';
import {saveDrawing} from 'data/annotations/saveDrawing';
import {selectQueue} from 'data/outbox/outboxSelectors';
import {selectShotSessions} from 'data/shot-sessions/shotSessionsSlice';
import {saveShotSession} from 'data/shot-sessions/shotSessionThunks';
import {
  createNetworkError,
  createProblemError,
} from '../../../dev/fakes/simulatedNetwork';
import {
  passRequest,
  type TestPhone,
} from '../../../dev/testing/createTestPhone';
import {listShapeIds, recordVideo} from '../../../dev/testing/phoneActions';
import {
  createShotSession,
  drawLines,
  LEARNER,
} from '../../../dev/testing/sampleRecords';
import {
  advanceTime,
  LEARNER_EMAIL,
  setUpSyncTest,
} from '../../../dev/testing/setUpSyncTest';
import {signOut} from './authThunks';

const test = setUpSyncTest();

it("saves the account's unsaved shot session if the visitor has started a later one", async () => {
  const phone = await test.openLearnerPhone();
  const startSession = (startedAt: string) =>
    phone.dispatch(
      saveShotSession({...createShotSession(), startedAt, endedAt: null}),
    );
  startSession('2026-05-01T10:00:00.000Z');
  await phone.dispatch(signOut());
  startSession('2026-05-01T10:30:00.000Z');

  await phone.signIn(LEARNER_EMAIL);

  expect(selectShotSessions(phone.getState())).toMatchObject([
    {startedAt: '2026-05-01T10:30:00.000Z', endedAt: null},
    {endedAt: '2026-05-01T10:05:00.000Z'},
  ]);
});

describe("a visitor's drawings on one video", () => {
  let phone: TestPhone;
  let videoId: string;

  beforeEach(async () => {
    phone = await test.openPhone();
    videoId = await recordVideo(phone);
    ['a', 'b', 'c'].forEach((shapeId, frameIndex) =>
      phone.dispatch(saveDrawing(videoId, drawLines(frameIndex, shapeId))),
    );
  });

  async function signIn() {
    await phone.signIn(LEARNER_EMAIL, LEARNER);
    await advanceTime();
  }

  function loseResponses() {
    phone.intercept(async (config, send) => {
      const response = await send(config);
      if (config.url?.startsWith('/annotations')) {
        throw createNetworkError(config);
      }
      return response;
    });
  }

  async function reconnect() {
    phone.intercept(passRequest);
    await advanceTime(5000);
  }

  const listRestoredShapeIds = async () =>
    listShapeIds(await test.openLearnerPhone(), videoId);

  it('share one outbox item', async () => {
    loseResponses();

    await signIn();

    expect(selectQueue(phone.getState())).toHaveLength(1);
  });

  it('become synced', async () => {
    await signIn();

    expect(selectDrawingSyncState(phone.getState(), videoId)).toBe('synced');
  });

  it('all arrive after a lost response and a restart', async () => {
    loseResponses();
    await signIn();

    await phone.restart();
    await reconnect();

    expect(await listRestoredShapeIds()).toEqual(['a', 'b', 'c']);
  });

  it('keep an edit that is made while its drawing is being sent', async () => {
    phone.intercept((config, send) => {
      if (String(config.data).includes('"id":"b"')) {
        phone.dispatch(saveDrawing(videoId, drawLines(1, 'edited')));
      }
      return send(config);
    });

    await signIn();

    expect(await listRestoredShapeIds()).toEqual(['a', 'c', 'edited']);
  });

  it('arrive except for one that the server refuses', async () => {
    phone.intercept(async (config, send) => {
      if (String(config.data).includes('"id":"b"')) {
        throw createProblemError(config, 400, 'invalid_request');
      }
      return send(config);
    });

    await signIn();

    expect(await listRestoredShapeIds()).toEqual(['a', 'c']);
  });
});
