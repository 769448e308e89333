import {saveVideoAnalysis} from 'data/analysis-files/analysisFileThunks';
import {saveDrawing} from 'data/annotations/saveDrawing';
import {getErrorCode} from 'data/api/apiError';
import {deleteVideo} from 'data/videos/videoThunks';
import {EMPTY_ANALYSIS} from 'features/analysis/videoAnalysis';
import {passRequest} from '../../../dev/testing/createTestPhone';
import {
  listRequests,
  recordVideo,
  submitVideo,
} from '../../../dev/testing/phoneActions';
import {createShot, drawLines} from '../../../dev/testing/sampleRecords';
import {
  advanceTime,
  setUpSyncTest,
  type SignedInPhone,
} from '../../../dev/testing/setUpSyncTest';
import {createNetworkError} from '../../../dev/fakes/simulatedNetwork';
import {
  selectPendingReviewCount,
  selectQueuedClosures,
  selectQueuedSubmissions,
} from './reviewSelectors';
import {cancelReview, completeReview} from './reviewThunks';

const test = setUpSyncTest();

let learner: SignedInPhone;
let coach: SignedInPhone;
let videoId: string;

beforeEach(async () => {
  learner = await test.openLearnerPhone();
  coach = await test.openCoachPhone();
  videoId = await recordVideo(learner, {shot: createShot({carryM: 155})});
});

const submit = (id = videoId) => submitVideo(learner, id, coach.user);
const listReviews = () => [...test.server.db.reviews.values()];

async function submitAndSend(): Promise<string> {
  const reviewId = await submit();
  await advanceTime();
  return reviewId;
}

async function reconnect(phone: SignedInPhone) {
  phone.intercept(passRequest);
  phone.setNetworkMode('online');
  await advanceTime(5000);
}

function loseResponses(phone: SignedInPhone, urlPattern: RegExp) {
  phone.intercept(async (config, send) => {
    const response = await send(config);
    if (config.method === 'post' && urlPattern.test(config.url ?? '')) {
      throw createNetworkError(config);
    }
    return response;
  });
}

describe('submitReview', () => {
  it('sends the drawings, analysis and shot as they were at submission', async () => {
    learner.setNetworkMode('offline');
    learner.dispatch(saveDrawing(videoId, drawLines(3, 'before')));
    await learner.dispatch(saveVideoAnalysis(videoId, EMPTY_ANALYSIS));
    await submit();
    learner.dispatch(saveDrawing(videoId, drawLines(3, 'after')));

    await reconnect(learner);

    expect(listReviews()).toMatchObject([
      {
        learnerAnnotations: [{frameIndex: 3, shapes: [{id: 'before'}]}],
        analysis: {version: 1},
        shot: {carryM: 155},
      },
    ]);
  });

  it('is stored by the time that it resolves', async () => {
    learner.setNetworkMode('offline');

    await submit();
    await learner.restart();

    expect(selectQueuedSubmissions(learner.getState())).toMatchObject([
      {
        status: 'offline',
        operation: {title: 'Driver', coach: {nickname: 'Cora'}},
      },
    ]);
  });

  it('rejects and queues nothing if it cannot be stored', async () => {
    jest
      .spyOn(learner.services.keyValueStorage, 'setMany')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    expect(await submit().catch(getErrorCode)).toBe('saveFailed');
    expect(selectQueuedSubmissions(learner.getState())).toEqual([]);
  });

  it('creates one review although responses are lost', async () => {
    loseResponses(learner, /^\/reviews$/);
    await submit();
    await advanceTime(3000);

    await reconnect(learner);

    expect(listRequests(learner, /^post \/reviews$/)).toHaveLength(3);
    expect(listReviews()).toHaveLength(1);
  });

  it('refuses a video over 60 s', async () => {
    const longVideoId = await recordVideo(learner, {durationMs: 60_001});

    expect(await submit(longVideoId).catch(getErrorCode)).toBe(
      'video_too_long',
    );
  });

  it('counts sent and queued reviews against the limit, also offline', async () => {
    for (let count = 0; count < 3; count++) {
      await submitAndSend();
    }
    learner.setNetworkMode('offline');
    await submit();
    await submit();

    expect(await submit().catch(getErrorCode)).toBe(
      'pending_review_limit_reached',
    );
  });

  it('waits for the cancellation that makes room for it', async () => {
    for (let count = 0; count < 5; count++) {
      await submitAndSend();
    }
    learner.intercept(async (config, send) => {
      if (config.url?.endsWith('/cancel')) {
        throw createNetworkError(config);
      }
      return send(config);
    });
    learner.dispatch(cancelReview(listReviews()[0].id));
    await submitAndSend();

    await reconnect(learner);

    expect(listReviews()).toHaveLength(6);
  });
});

describe('cancelReview', () => {
  it('withdraws an unsent submission without a request', async () => {
    learner.setNetworkMode('offline');

    learner.dispatch(cancelReview(await submit()));
    await reconnect(learner);

    expect(listRequests(learner, /^post \/(reviews|uploads)/)).toEqual([]);
  });

  it('cancels a submission that arrived although its response was lost', async () => {
    loseResponses(learner, /^\/reviews$/);
    const reviewId = await submitAndSend();

    learner.dispatch(cancelReview(reviewId));
    await reconnect(learner);

    expect(listReviews()).toMatchObject([{state: 'cancelled'}]);
  });

  it('cancels a submission that the server is still processing', async () => {
    learner.intercept((config, send) => {
      if (config.method !== 'post' || config.url !== '/reviews') {
        return send(config);
      }
      // An abort ends the phone's request, but not the server's transaction.
      return new Promise((resolve, reject) => {
        config.signal?.addEventListener?.('abort', reject);
        setTimeout(() => resolve(send({...config, signal: undefined})), 1000);
      });
    });
    const reviewId = await submitAndSend();

    learner.dispatch(cancelReview(reviewId));
    await advanceTime(2000);

    expect(listReviews()).toMatchObject([{state: 'cancelled'}]);
  });

  it('withdraws a submission that the server refused', async () => {
    const reviewId = await submitVideo(learner, videoId, learner.user);
    await advanceTime();

    learner.dispatch(cancelReview(reviewId));
    await advanceTime();

    expect(learner.getState().outbox).toEqual({});
  });

  it("by the coach lowers the learner's pending count at once", async () => {
    coach.dispatch(cancelReview(await submitAndSend()));
    await advanceTime();

    expect(selectPendingReviewCount(learner.getState())).toBe(0);
  });
});

describe('completeReview', () => {
  const feedback = {comment: 'Turn more', annotations: [drawLines(7, 'plane')]};

  it('sends the voice comment although its draft file is removed meanwhile', async () => {
    const reviewId = await submitAndSend();
    coach.setNetworkMode('offline');
    await coach.services.fileStore.writeText('voice.m4a', 'voice');
    const audio = {path: 'voice.m4a', durationMs: 1200.4};
    await coach.dispatch(
      completeReview({reviewId, ...feedback, audio, walkthrough: [{atMs: 0}]}),
    );
    await coach.services.fileStore.remove('voice.m4a');

    await reconnect(coach);

    expect(listReviews()).toMatchObject([
      {
        state: 'reviewed',
        coachComment: 'Turn more',
        coachAnnotations: [{frameIndex: 7}],
        audioUrl: expect.any(String),
        audioDurationMs: 1200,
        walkthrough: [{atMs: 0}],
      },
    ]);
  });

  it('succeeds although its first response is lost', async () => {
    const reviewId = await submitAndSend();
    loseResponses(coach, /complete$/);
    await coach.dispatch(completeReview({reviewId, ...feedback}));
    await advanceTime();

    await reconnect(coach);

    expect(selectQueuedClosures(coach.getState())).toEqual([]);
  });

  it('fails with its reason if the learner cancelled meanwhile', async () => {
    const reviewId = await submitAndSend();
    coach.setNetworkMode('offline');
    await coach.dispatch(completeReview({reviewId, ...feedback}));
    learner.dispatch(cancelReview(reviewId));
    await advanceTime();

    await reconnect(coach);

    expect(selectQueuedClosures(coach.getState())).toMatchObject([
      {status: 'failed', errorCode: 'review_closed'},
    ]);
  });
});

describe('deleting the video of a review', () => {
  const remove = () =>
    learner.dispatch(deleteVideo(videoId)).catch(getErrorCode);

  it('is blocked while the submission is queued', async () => {
    learner.setNetworkMode('offline');
    await submit();

    expect(await remove()).toBe('video_has_pending_review');
  });

  it('is blocked offline after a restart', async () => {
    await submitAndSend();
    learner.setNetworkMode('offline');
    await learner.restart();

    expect(await remove()).toBe('video_has_pending_review');
  });

  it('follows its cancellation when both are queued', async () => {
    const reviewId = await submitAndSend();
    learner.setNetworkMode('offline');
    learner.dispatch(cancelReview(reviewId));
    await remove();

    await reconnect(learner);

    expect(listRequests(learner, /cancel$|^delete/)).toEqual([
      `post /reviews/${reviewId}/cancel`,
      `delete /videos/${videoId}`,
    ]);
  });
});
