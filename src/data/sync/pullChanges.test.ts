import {
  loadVideoAnalysis,
  saveVideoAnalysis,
} from 'data/analysis-files/analysisFileThunks';
import {saveDrawing} from 'data/annotations/saveDrawing';
import {selectPendingReviewCount} from 'data/reviews/reviewSelectors';
import {selectSavedImages} from 'data/saved-images/savedImagesSlice';
import {signOut} from 'data/session/authThunks';
import {selectShotSessions} from 'data/shot-sessions/shotSessionsSlice';
import {
  deleteShotSession,
  saveShotSession,
} from 'data/shot-sessions/shotSessionThunks';
import {selectVideos} from 'data/videos/videoSelectors';
import {backUpVideo, deleteVideo, updateVideo} from 'data/videos/videoThunks';
import {EMPTY_ANALYSIS} from 'features/analysis/videoAnalysis';
import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {
  listRequests,
  listShapeIds,
  recordVideo,
  submitVideo,
  takeScreenshot,
} from '../../../dev/testing/phoneActions';
import {createShotSession, drawLines} from '../../../dev/testing/sampleRecords';
import {advanceTime, setUpSyncTest} from '../../../dev/testing/setUpSyncTest';
import {pullChanges} from './pullChanges';

const test = setUpSyncTest();

let first: TestPhone;
let videoId: string;

beforeEach(async () => {
  first = await test.openLearnerPhone();
  videoId = await recordVideo(first, {captureFps: 240});
});

async function backUp() {
  first.dispatch(backUpVideo(videoId));
  await advanceTime();
}

/** Reconnects each phone in turn, then lets all of them pull. */
async function syncInOrder(...phones: TestPhone[]) {
  for (const phone of phones) {
    phone.setNetworkMode('online');
    await advanceTime();
  }
  await Promise.all(phones.map(phone => phone.dispatch(pullChanges())));
}

it('sends nothing about a video that is not backed up', async () => {
  first.dispatch(updateVideo(videoId, {title: 'Private'}));
  await first.dispatch(saveVideoAnalysis(videoId, EMPTY_ANALYSIS));

  await advanceTime();

  expect(listRequests(first, /video|uploads/)).toEqual([]);
});

describe('a second phone', () => {
  it('restores a backed-up video, with its thumbnail but not its file', async () => {
    await backUp();

    const second = await test.openLearnerPhone();

    expect(selectVideos(second.getState())).toMatchObject([
      {
        title: 'Driver',
        captureFps: 240,
        durationMs: 10_000,
        localPath: null,
        syncState: 'synced',
      },
    ]);
    expect(
      await second.services.fileStore.exists(`thumbnails/${videoId}.jpg`),
    ).toBe(true);
  });

  it('restores an analysis that was made before the backup', async () => {
    await first.dispatch(saveVideoAnalysis(videoId, EMPTY_ANALYSIS));
    await backUp();

    const second = await test.openLearnerPhone();

    expect(await second.dispatch(loadVideoAnalysis(videoId))).toEqual(
      EMPTY_ANALYSIS,
    );
  });

  it('restores drawings from several pages of changes', async () => {
    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      first.dispatch(
        saveDrawing(videoId, drawLines(frameIndex, `shape ${frameIndex}`)),
      );
    }
    await advanceTime();

    const second = await test.openLearnerPhone();

    expect(listShapeIds(second, videoId)).toHaveLength(20);
  });

  it('restores a saved image with its file', async () => {
    const imageId = await takeScreenshot(first);
    await advanceTime();

    const second = await test.openLearnerPhone();

    expect(selectSavedImages(second.getState())).toMatchObject([
      {localPath: `images/${imageId}.jpg`},
    ]);
  });

  it('knows the pending reviews', async () => {
    await submitVideo(first, videoId, (await test.openCoachPhone()).user);
    await advanceTime();

    const second = await test.openLearnerPhone();

    expect(selectPendingReviewCount(second.getState())).toBe(1);
  });

  it('receives a change within two minutes while it stays open', async () => {
    const second = await test.openLearnerPhone();

    first.dispatch(saveShotSession(createShotSession()));
    await advanceTime(120_000);

    expect(selectShotSessions(second.getState())).toHaveLength(1);
  });

  it('hides a cloud-only video after sign-out', async () => {
    await backUp();
    const second = await test.openLearnerPhone();

    await second.dispatch(signOut());

    expect(selectVideos(second.getState())).toEqual([]);
  });
});

describe('two phones that were offline', () => {
  let second: TestPhone;

  beforeEach(async () => {
    first.dispatch(saveDrawing(videoId, drawLines(0, 'shared')));
    first.dispatch(saveShotSession(createShotSession()));
    await backUp();
    second = await test.openLearnerPhone();
    first.setNetworkMode('offline');
    second.setNetworkMode('offline');
  });

  async function draw(
    phone: TestPhone,
    frameIndex: number,
    ...shapeIds: string[]
  ) {
    phone.dispatch(saveDrawing(videoId, drawLines(frameIndex, ...shapeIds)));
    await advanceTime();
  }

  it('keep the later edit, even if it arrives first', async () => {
    await draw(first, 0, 'earlier');
    await draw(second, 0, 'later');

    await syncInOrder(second, first);

    expect(listShapeIds(first, videoId)).toEqual(['later']);
  });

  it('keep a drawing that was made after the other phone cleared the frame', async () => {
    await draw(first, 0);
    await draw(second, 0, 'later');

    await syncInOrder(first, second);

    expect(listShapeIds(first, videoId)).toEqual(['later']);
  });

  it('keep both drawings if each began one on the same empty frame', async () => {
    await draw(first, 5, 'a');
    await draw(second, 5, 'b');

    await syncInOrder(first, second);

    expect(listShapeIds(first, videoId)).toEqual(['a', 'b', 'shared']);
  });

  it('do not bring back a deleted shot session', async () => {
    const [session] = selectShotSessions(first.getState());
    first.dispatch(deleteShotSession(session.id));
    await advanceTime();
    second.dispatch(saveShotSession(createShotSession(session.id)));

    await syncInOrder(first, second);

    expect(
      [first, second].flatMap(phone => selectShotSessions(phone.getState())),
    ).toEqual([]);
  });

  it('remove the file of a video that the other phone deleted', async () => {
    await second.dispatch(deleteVideo(videoId));

    await syncInOrder(second, first);

    expect(await first.services.fileStore.list('videos')).toEqual([]);
  });
});
