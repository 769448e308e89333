import {accountDeleted, signedOut} from 'data/session/sessionSlice';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {advanceTime, setUpSyncTest} from '../../../dev/testing/setUpSyncTest';
import {registerReviewAudioListeners} from './reviewAudio';

setUpSyncTest();

const AUDIO_PATH = 'cache/review-audio/review.m4a';

it.each([
  signedOut({userId: 'user', isExpired: false}),
  accountDeleted({userId: 'user'}),
])('removes downloaded voice comments on $type', async action => {
  const {store, extra, startListening} = await createTestStore();
  const {fileStore} = extra.services;
  registerReviewAudioListeners(startListening);
  await fileStore.writeText(AUDIO_PATH, 'voice');

  store.dispatch(action);
  await advanceTime();

  expect(await fileStore.exists(AUDIO_PATH)).toBe(false);
});
