import {deleteAccount} from 'data/session/authThunks';
import {recordVideo, submitVideo} from '../../../dev/testing/phoneActions';
import {advanceTime, setUpSyncTest} from '../../../dev/testing/setUpSyncTest';
import {completeReview} from './reviewThunks';
import {reviewedTabSeen, selectSeenReviewedCount} from './seenReviewsSlice';

const test = setUpSyncTest();

it("stops counting a seen review that is deleted with its coach's account", async () => {
  const learner = await test.openLearnerPhone();
  const coach = await test.openCoachPhone();
  const videoId = await recordVideo(learner);
  const reviewId = await submitVideo(learner, videoId, coach.user);
  await advanceTime();
  await coach.dispatch(
    completeReview({reviewId, comment: 'Turn more', annotations: []}),
  );
  await advanceTime();
  learner.dispatch(
    reviewedTabSeen({userId: learner.user.id, reviewedCount: 1}),
  );

  await coach.dispatch(deleteAccount());
  learner.setForeground(true);
  await advanceTime();

  expect(selectSeenReviewedCount(learner.getState())).toBe(0);
});
