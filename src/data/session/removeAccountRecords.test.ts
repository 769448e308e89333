import {saveDrawing} from 'data/annotations/saveDrawing';
import {selectVideos} from 'data/videos/videoSelectors';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {
  listShapeIds,
  recordVideo,
  takeScreenshot,
} from '../../../dev/testing/phoneActions';
import {drawLines} from '../../../dev/testing/sampleRecords';
import {
  LEARNER_EMAIL,
  OTHER_EMAIL,
  setUpSyncTest,
} from '../../../dev/testing/setUpSyncTest';
import {signOut} from './authThunks';
import {removeAccountRecords} from './removeAccountRecords';

const test = setUpSyncTest();
const LIBRARY_VIDEO_ID = '7d1f0a52-3c0e-4f4b-9a57-0c2b1d6e8f90';

/** Each action copies a whole slice, so an action per record would take quadratic time. */
async function countActions(videoCount: number): Promise<number> {
  const phone = await test.openLearnerPhone();
  for (let index = 0; index < videoCount; index++) {
    phone.dispatch(saveDrawing(await recordVideo(phone), drawLines(0, 'a')));
    await takeScreenshot(phone);
  }
  await phone.flushStorage();
  phone.kill();
  const {store} = await createTestStore(phone.services);
  const listener = jest.fn();
  store.subscribe(listener);
  await store.dispatch(removeAccountRecords(phone.user.id));
  return listener.mock.calls.length;
}

it('dispatches as many actions for 20 videos as for one', async () => {
  expect(await countActions(20)).toBe(await countActions(1));
});

it("keeps another account's records", async () => {
  const phone = await test.openLearnerPhone();
  phone.intercept((config, send) =>
    config.url?.startsWith('/auth') ? send(config) : new Promise(() => {}),
  );
  const videoId = await recordVideo(phone);
  phone.dispatch(saveDrawing(LIBRARY_VIDEO_ID, drawLines(0, 'kept')));
  await phone.dispatch(signOut());
  const other = await phone.signIn(OTHER_EMAIL);
  phone.dispatch(saveDrawing(LIBRARY_VIDEO_ID, drawLines(0, 'removed')));

  await phone.dispatch(removeAccountRecords(other.id));
  await phone.signIn(LEARNER_EMAIL);

  expect(selectVideos(phone.getState())).toMatchObject([{id: videoId}]);
  expect(listShapeIds(phone, LIBRARY_VIDEO_ID)).toEqual(['kept']);
});
