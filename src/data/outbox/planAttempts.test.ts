import {saveDrawing} from 'data/annotations/saveDrawing';
import type {Schemas} from 'data/api/types';
import {createProblemError} from '../../../dev/fakes/simulatedNetwork';
import {
  passRequest,
  type TestPhone,
} from '../../../dev/testing/createTestPhone';
import {listRequests, recordVideo} from '../../../dev/testing/phoneActions';
import {drawLines} from '../../../dev/testing/sampleRecords';
import {advanceTime, setUpSyncTest} from '../../../dev/testing/setUpSyncTest';

const test = setUpSyncTest();

let phone: TestPhone;

beforeEach(async () => {
  phone = await test.openLearnerPhone();
});

async function queueDrawings(count: number) {
  const videoId = await recordVideo(phone);
  for (let frameIndex = 0; frameIndex < count; frameIndex++) {
    phone.dispatch(saveDrawing(videoId, drawLines(frameIndex, 'a')));
  }
  await advanceTime();
}

function refuseRequests(status: number, code: Schemas['ProblemCode']) {
  phone.intercept(async config => {
    throw createProblemError(config, status, code);
  });
}

const countRequests = () => listRequests(phone, /^put \/annotations/).length;

describe('during an outage', () => {
  beforeEach(() => refuseRequests(503, 'service_unavailable'));

  it('tries only 10 of 30 items', async () => {
    await queueDrawings(30);

    expect(countRequests()).toBe(10);
  });

  it('retries the same 10 items after their backoff', async () => {
    await queueDrawings(30);

    await advanceTime(2000);

    expect(new Set(listRequests(phone, /^put \/annotations/)).size).toBe(10);
  });

  it('sends every item once the server is back', async () => {
    await queueDrawings(30);

    phone.intercept(passRequest);
    await advanceTime(2000);

    expect(phone.getState().outbox).toEqual({});
  });
});

it('tries every item although earlier ones get a 500, which can be specific to an item', async () => {
  refuseRequests(500, 'internal_error');

  await queueDrawings(30);

  expect(countRequests()).toBe(30);
});
