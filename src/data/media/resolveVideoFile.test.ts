import {cancelReview} from 'data/reviews/reviewThunks';
import {backUpVideo, publishVideo} from 'data/videos/videoThunks';
import {getFrameCount} from 'features/timeline/frameTable';

import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {recordVideo, submitVideo} from '../../../dev/testing/phoneActions';
import {advanceTime, setUpSyncTest} from '../../../dev/testing/setUpSyncTest';
import {selectCachedLibraryVideoIds} from './mediaCacheSlice';
import {resolveVideoFile} from './resolveVideoFile';

const test = setUpSyncTest();

async function countFrames(
  phone: TestPhone,
  reference: Parameters<typeof resolveVideoFile>[0],
) {
  const [video] = await Promise.all([
    phone.dispatch(resolveVideoFile(reference)),
    advanceTime(),
  ]);
  return getFrameCount(video.frameTable);
}

async function publishLibraryVideo() {
  const coach = await test.openCoachPhone();
  const videoId = await recordVideo(coach);
  coach.dispatch(publishVideo(videoId, {title: 'Lag', category: 'swing'}));
  await advanceTime();
  return {kind: 'library', videoId} as const;
}

it('plays a library video offline once it has been opened', async () => {
  const reference = await publishLibraryVideo();
  const visitor = await test.openPhone();
  await countFrames(visitor, reference);

  visitor.setNetworkMode('offline');

  expect(await countFrames(visitor, reference)).toBe(300);
  expect([...selectCachedLibraryVideoIds(visitor.getState())]).toEqual([
    reference.videoId,
  ]);
});

it('downloads a cached video again after the system purged it', async () => {
  const reference = await publishLibraryVideo();
  const visitor = await test.openPhone();
  await countFrames(visitor, reference);

  await visitor.services.fileStore.remove('cache');

  expect(await countFrames(visitor, reference)).toBe(300);
});

it("falls back to the backup when an own video's file is missing", async () => {
  const learner = await test.openLearnerPhone();
  const videoId = await recordVideo(learner);
  learner.dispatch(backUpVideo(videoId));
  await advanceTime();

  await learner.services.fileStore.remove('videos');

  expect(await countFrames(learner, {kind: 'own', videoId})).toBe(300);
});

it("removes the coach's cached copy of a cancelled review", async () => {
  const [learner, coach] = [
    await test.openLearnerPhone(),
    await test.openCoachPhone(),
  ];
  const reviewId = await submitVideo(
    learner,
    await recordVideo(learner),
    coach.user,
  );
  await advanceTime();
  await countFrames(coach, {kind: 'review', reviewId});
  learner.dispatch(cancelReview(reviewId));
  await advanceTime();

  await expect(
    countFrames(coach, {kind: 'review', reviewId}),
  ).rejects.toMatchObject({code: 'not_found'});

  expect(await coach.services.fileStore.list('cache/videos')).toEqual([]);
});
