import {signOut} from 'data/session/authThunks';
import type {Walkthrough} from 'features/walkthrough/walkthrough';
import {recordVideo, submitVideo} from '../../../dev/testing/phoneActions';
import {
  advanceTime,
  COACH_EMAIL,
  OTHER_EMAIL,
  setUpSyncTest,
  type SignedInPhone,
} from '../../../dev/testing/setUpSyncTest';
import {selectDraftContent} from './reviewDraftsSlice';
import {
  deleteDraftRecording,
  getDraftDirectory,
  saveDraftRecording,
  sendDraft,
  updateDraft,
} from './reviewDraftThunks';

const test = setUpSyncTest();

const WALKTHROUGH: Walkthrough = {
  version: 1,
  waveform: [],
  playbackEvents: [{timeMs: 0, frameIndex: 0, isPlaying: false, rate: 1}],
  drawingEvents: [],
};

let coach: SignedInPhone;
let reviewId: string;
let audioPath: string;

beforeEach(async () => {
  const learner = await test.openLearnerPhone();
  coach = await test.openCoachPhone();
  reviewId = await submitVideo(learner, await recordVideo(learner), coach.user);
  audioPath = `${getDraftDirectory(reviewId)}/voice.m4a`;
  await advanceTime();
});

const getDraft = () => selectDraftContent(coach.getState(), reviewId);

async function saveRecording() {
  await coach.services.fileStore.writeText(audioPath, 'voice');
  await coach.dispatch(
    saveDraftRecording(reviewId, {audioPath, durationMs: 1200}, WALKTHROUGH),
  );
}

describe('a recording that the end of the session interrupts', () => {
  async function interruptRecording() {
    await coach.dispatch(signOut());
    await saveRecording();
    await coach.signIn(COACH_EMAIL);
  }

  it('is in the draft after the next sign-in', async () => {
    await interruptRecording();

    expect(getDraft().recording).toMatchObject({durationMs: 1200});
  });

  it('leaves the rest of the draft as it was', async () => {
    coach.dispatch(updateDraft(reviewId, {comment: 'Turn more'}));

    await interruptRecording();

    expect(getDraft().comment).toBe('Turn more');
  });
});

it('hides a draft from another account', async () => {
  coach.dispatch(updateDraft(reviewId, {comment: 'Turn more'}));

  await coach.dispatch(signOut());
  await coach.signIn(OTHER_EMAIL);

  expect(getDraft().comment).toBe('');
});

it('sends the voice comment of a draft whose event file is corrupt', async () => {
  await saveRecording();
  await coach.services.fileStore.writeText(`${audioPath}.json`, '{"vers');

  await coach.dispatch(sendDraft(reviewId));
  await advanceTime();

  expect(test.server.db.reviews.get(reviewId)).toMatchObject({
    state: 'reviewed',
    audioDurationMs: 1200,
  });
});

it("keeps a deleted recording's file while the stored draft still names it", async () => {
  await saveRecording();
  await advanceTime();
  jest
    .spyOn(coach.services.keyValueStorage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await coach.dispatch(deleteDraftRecording(reviewId));

  expect(await coach.services.fileStore.exists(audioPath)).toBe(true);
});
