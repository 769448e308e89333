import {signOut} from 'data/session/authThunks';
import {publishVideo, withdrawVideo} from 'data/videos/videoThunks';
import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {recordVideo, submitVideo} from '../../../dev/testing/phoneActions';
import {
  advanceTime,
  setUpSyncTest,
  type SignedInPhone,
} from '../../../dev/testing/setUpSyncTest';
import {getPageItems} from './api';
import {reviewsApi} from './reviewsApi';
import {videosApi} from './videosApi';

const test = setUpSyncTest();
const FRESH = {subscribe: false, forceRefetch: true};
const {listLibraryVideos, getLibraryVideo} = videosApi.endpoints;

let coach: SignedInPhone;
let learner: SignedInPhone;
let videoId: string;

beforeEach(async () => {
  coach = await test.openCoachPhone();
  learner = await test.openLearnerPhone();
  videoId = await recordVideo(coach);
  coach.dispatch(
    publishVideo(videoId, {title: 'Lag drill', category: 'swing'}),
  );
  await advanceTime();
});

async function restartOffline(phone: TestPhone) {
  await advanceTime();
  phone.setNetworkMode('offline');
  await phone.restart();
}

const fetchLibrary = (category: 'swing' | 'putting') =>
  learner.dispatch(listLibraryVideos.initiate({category}, FRESH));

it('returns a library page offline after a restart', async () => {
  await fetchLibrary('swing');
  await restartOffline(learner);

  const {data} = await fetchLibrary('swing');

  expect(getPageItems(data)).toMatchObject([{title: 'Lag drill'}]);
});

it('reports a page that was never opened as unreachable', async () => {
  await fetchLibrary('swing');
  await restartOffline(learner);

  const {error} = await fetchLibrary('putting');

  expect(error).toMatchObject({code: 'unreachable'});
});

it('forgets a video once the server reports it withdrawn', async () => {
  const fetchVideo = () =>
    learner.dispatch(getLibraryVideo.initiate(videoId, FRESH));
  await fetchVideo();
  coach.dispatch(withdrawVideo(videoId));
  await advanceTime();
  await fetchVideo();

  await restartOffline(learner);

  expect((await fetchVideo()).data).toBeUndefined();
});

describe('an opened review', () => {
  let reviewId: string;
  const fetchReview = () =>
    learner.dispatch(reviewsApi.endpoints.getReview.initiate(reviewId, FRESH));

  beforeEach(async () => {
    reviewId = await submitVideo(
      learner,
      await recordVideo(learner),
      coach.user,
    );
    await advanceTime();
    await fetchReview();
    await restartOffline(learner);
  });

  it('is readable offline', async () => {
    expect((await fetchReview()).data).toMatchObject({note: 'Slicing'});
  });

  it('is removed from the phone at sign-out', async () => {
    await learner.dispatch(signOut());
    await advanceTime();

    const keys = await learner.services.keyValueStorage.getAllKeys();
    expect(keys.filter(key => key.startsWith('responses/'))).toEqual([]);
  });
});
