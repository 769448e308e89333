import {reviewsApi} from 'data/api/reviewsApi';
import {selectCacheEntries} from 'data/media/mediaCacheSlice';
import {resolveVideoFile} from 'data/media/resolveVideoFile';
import type {CreatedStore} from 'data/store/createStore';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {recordVideo, submitVideo} from '../../../dev/testing/phoneActions';
import {
  advanceTime,
  setUpSyncTest,
  type SignedInPhone,
} from '../../../dev/testing/setUpSyncTest';
import {registerReviewCacheListeners} from './reviewCacheListeners';
import {cancelReview} from './reviewThunks';

const test = setUpSyncTest();
const {getReview, listReviews} = reviewsApi.endpoints;

let learner: SignedInPhone;
let coachStore: CreatedStore['store'];
let reviewId: string;

beforeEach(async () => {
  learner = await test.openLearnerPhone();
  const coach = await test.openCoachPhone();
  reviewId = await submitVideo(learner, await recordVideo(learner), coach.user);
  await advanceTime();
  await coach.dispatch(resolveVideoFile({kind: 'review', reviewId}));
  await coach.flushStorage();
  coach.kill();
  const {store, startListening} = await createTestStore({
    ...coach.services,
    httpAdapter: test.server.httpAdapter,
  });
  registerReviewCacheListeners(startListening);
  coachStore = store;
});

const listCachedVideos = () => selectCacheEntries(coachStore.getState());

it("keeps the coach's copy of a pending review's video", async () => {
  await coachStore.dispatch(listReviews.initiate({}));

  expect(listCachedVideos()).toHaveLength(1);
});

describe('after the learner cancels', () => {
  beforeEach(async () => {
    learner.dispatch(cancelReview(reviewId));
    await advanceTime();
  });

  it("removes the coach's copy when a list shows the review", async () => {
    await coachStore.dispatch(listReviews.initiate({state: 'cancelled'}));

    expect(listCachedVideos()).toEqual([]);
  });

  it("removes the coach's copy when the review is read", async () => {
    await coachStore.dispatch(getReview.initiate(reviewId));

    expect(listCachedVideos()).toEqual([]);
  });
});
