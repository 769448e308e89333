import {
  loadVideoAnalysis,
  saveVideoAnalysis,
} from 'data/analysis-files/analysisFileThunks';
import {saveDrawing} from 'data/annotations/saveDrawing';
import {reviewsApi} from 'data/api/reviewsApi';
import {videosApi} from 'data/api/videosApi';
import {saveMonitorSettings} from 'data/monitor-settings/monitorSettingsSlice';
import {selectQueue} from 'data/outbox/outboxSelectors';
import {selectPendingReviewCount} from 'data/reviews/reviewSelectors';
import {completeReview} from 'data/reviews/reviewThunks';
import {saveShotSession} from 'data/shot-sessions/shotSessionThunks';
import {pullChanges} from 'data/sync/pullChanges';
import {backUpVideo} from 'data/videos/videoThunks';
import {EMPTY_ANALYSIS} from 'features/analysis/videoAnalysis';
import fs from 'node:fs';
import type {Services} from 'services';
import {fixtures} from '../fixtures/fixtures';
import {withNodeMediaServices} from '../node/createNodeMediaServices';
import {
  createTestPhone,
  passRequest,
  type TestPhone,
} from '../testing/createTestPhone';
import {
  createVideoBytes,
  listShapeIds,
  recordVideo,
  submitVideo,
  takeScreenshot,
} from '../testing/phoneActions';
import {
  COACH,
  createShot,
  createShotSession,
  drawLines,
  LEARNER,
  MONITOR_SETTINGS,
} from '../testing/sampleRecords';
import {readPhoneSnapshot} from '../testing/sync-scenario/snapshots';
import {
  createAccount,
  createClient,
  createEmail,
  waitUntil,
  type GetServer,
} from './contractClient';

const FRESH = {subscribe: false, forceRefetch: true};

async function waitForOutbox(phone: TestPhone) {
  const getQueue = () => selectQueue(phone.getState());
  await waitUntil(() => getQueue().every(entry => entry.status === 'failed'));
  expect(getQueue()).toEqual([]);
}

/** The app's own store, outbox and sync against the server. */
export function defineAppContract(getServer: GetServer): void {
  let phones: TestPhone[] = [];

  afterEach(() => {
    phones.forEach(phone => phone.kill());
    phones = [];
  });

  async function openPhone(
    profile: typeof LEARNER | typeof COACH,
    email = createEmail(),
    overrides?: Partial<Services>,
  ) {
    const phone = await createTestPhone(getServer(), overrides);
    phones.push(phone);
    return {...phone, user: await phone.signIn(email, profile)};
  }

  async function download(url: string | null): Promise<Buffer> {
    const {data} = await createClient(getServer()).send<Uint8Array>({
      url: url ?? '',
      responseType: 'arraybuffer',
    });
    return Buffer.from(data);
  }

  const fetchReview = (phone: TestPhone, id: string) =>
    phone.dispatch(reviewsApi.endpoints.getReview.initiate(id, FRESH)).unwrap();

  it("restores a visitor's drawings on a second phone", async () => {
    const first = await createTestPhone(getServer());
    phones.push(first);
    const videoId = await recordVideo(first);
    first.dispatch(saveDrawing(videoId, drawLines(0, 'a')));
    first.dispatch(saveDrawing(videoId, drawLines(1, 'b')));
    const {email} = await first.signIn(createEmail(), LEARNER);
    await waitForOutbox(first);

    const second = await openPhone(LEARNER, email);
    await second.dispatch(pullChanges());

    expect(listShapeIds(second, videoId)).toEqual(['a', 'b']);
  });

  it('restores each kind of record on a second phone', async () => {
    const first = await openPhone(LEARNER);
    const shotClip = {
      startMs: 0,
      endMs: 3500,
      detectedAt: '2026-05-01T10:05:00.000Z',
    };
    const videoId = await recordVideo(first, {shot: createShot(), shotClip});
    await first.dispatch(saveVideoAnalysis(videoId, EMPTY_ANALYSIS));
    first.dispatch(backUpVideo(videoId));
    first.dispatch(saveDrawing(videoId, drawLines(3, 'a')));
    first.dispatch(saveShotSession(createShotSession()));
    first.dispatch(saveMonitorSettings(MONITOR_SETTINGS));
    const imageId = await takeScreenshot(first);
    await waitForOutbox(first);

    const second = await openPhone(LEARNER, first.user.email);
    await waitUntil(() => second.getState().savedImages[imageId]?.localPath);

    const snapshot = await readPhoneSnapshot(second);
    expect(Object.keys(snapshot)).toHaveLength(6);
    expect(snapshot).toEqual(await readPhoneSnapshot(first));
    expect(await second.dispatch(loadVideoAnalysis(videoId))).toEqual(
      EMPTY_ANALYSIS,
    );
  });

  it("tells the learner's phone of a finished review through the socket", async () => {
    const [learner, coach] = [await openPhone(LEARNER), await openPhone(COACH)];
    const reviewId = await submitVideo(
      learner,
      await recordVideo(learner),
      coach.user,
    );
    await waitForOutbox(learner);

    await coach.dispatch(
      completeReview({
        reviewId,
        comment: 'Good',
        annotations: [drawLines(1, 'a')],
      }),
    );
    await waitUntil(() => selectPendingReviewCount(learner.getState()) === 0);

    expect(await fetchReview(learner, reviewId)).toMatchObject({
      state: 'reviewed',
      coachComment: 'Good',
    });
  });

  it('resumes an upload after a restart and delivers the exact bytes', async () => {
    const learner = await openPhone(LEARNER);
    const coach = await createAccount(getServer(), COACH);
    const bytes = createVideoBytes(4_000_000);
    let isStalled = false;
    learner.intercept((config, send) => {
      isStalled ||=
        Number(config.headers.get('Upload-Offset')) > bytes.length / 2;
      return isStalled ? new Promise(() => {}) : send(config);
    });
    const reviewId = await submitVideo(
      learner,
      await recordVideo(learner, {bytes}),
      coach.user,
    );
    await waitUntil(() => isStalled);

    learner.intercept(passRequest);
    await learner.restart();
    await waitForOutbox(learner);

    const {videoUrl} = await fetchReview(learner, reviewId);
    expect((await download(videoUrl)).equals(bytes)).toBe(true);
  });

  it('receives no location in a backup or in a review', () =>
    withNodeMediaServices(async mediaServices => {
      const learner = await openPhone(LEARNER, createEmail(), mediaServices);
      const coach = await createAccount(getServer(), COACH);
      const bytes = fs.readFileSync(fixtures.audioAndLocation.path);
      const videoId = await recordVideo(learner, {bytes});

      learner.dispatch(backUpVideo(videoId));
      const reviewId = await submitVideo(learner, videoId, coach.user);
      await waitForOutbox(learner);

      const video = await learner
        .dispatch(videosApi.endpoints.getOwnVideo.initiate(videoId, FRESH))
        .unwrap();
      const {videoUrl} = await fetchReview(learner, reviewId);
      const files = [
        bytes,
        await download(video.remoteUrl),
        await download(videoUrl),
      ];
      const hasLocation = (file: Buffer) =>
        /loci|\xA9xyz|ISO6709/.test(file.toString('latin1'));
      expect(files.map(hasLocation)).toEqual([true, false, false]);
    }));
}
