import {loadVideoAnalysis} from 'data/analysis-files/analysisFileThunks';
import {selectDrawings} from 'data/annotations/annotationSelectors';
import {selectCaptureSettings} from 'data/capture/captureSlice';
import {selectCacheEntries} from 'data/media/mediaCacheSlice';
import {selectMonitorSettings} from 'data/monitor-settings/monitorSettingsSlice';
import {selectPairedDevice} from 'data/monitor/monitorSlice';
import {selectUnits} from 'data/preferences/preferencesSlice';
import {loadDraftWalkthrough} from 'data/reviews/reviewDraftThunks';
import {selectPendingReviewCount} from 'data/reviews/reviewSelectors';
import {selectSeenReviewedCount} from 'data/reviews/seenReviewsSlice';
import {selectSavedImages} from 'data/saved-images/savedImagesSlice';
import {selectUser} from 'data/session/sessionSelectors';
import {selectShotSessions} from 'data/shot-sessions/shotSessionsSlice';
import {selectLastFrameIndex} from 'data/videos/playbackPositionsSlice';
import {selectVideos} from 'data/videos/videoSelectors';
import type {Video} from 'data/videos/videosSlice';
import {createMemoryFileStore} from '../../../dev/fakes/media/memoryFileStore';
import {createMemoryKeyValueStorage} from '../../../dev/fakes/memoryKeyValueStorage';
import fixture from '../../../dev/fixtures/stored-state/version1.json';
import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {createVideoBytes, IMAGE_BYTES} from '../../../dev/testing/phoneActions';
import {advanceTime, setUpSyncTest} from '../../../dev/testing/setUpSyncTest';
import {selectStorageProblem} from './storageStatusSlice';

// The fixture is what the first release stored. Never edit it: add a migration.
const test = setUpSyncTest();

let phone: TestPhone;
let video: Video;

beforeEach(async () => {
  // The stand-in numbers its users, so these two get the IDs that the fixture names.
  const {tokenStore} = (await test.openLearnerPhone()).services;
  await test.openCoachPhone();
  const fileStore = createMemoryFileStore();
  for (const [path, text] of Object.entries(fixture.files)) {
    await fileStore.writeText(path, text);
  }
  const keyValueStorage = createMemoryKeyValueStorage(
    new Map(Object.entries(fixture.rows)),
  );
  const services = {keyValueStorage, fileStore, tokenStore};
  phone = await test.openPhone(services, 'offline');
  [video] = selectVideos(phone.getState());
});

it('loads every row', () => {
  expect(selectStorageProblem(phone.getState())).toBeNull();
});

it('keeps the user signed in, with their settings', () => {
  const state = phone.getState();

  expect(selectUser(state)).toMatchObject({nickname: 'Lee', role: 'learner'});
  expect(selectUnits(state)).toBe('metric');
  expect(selectMonitorSettings(state)).toMatchObject({
    altitudeM: 120,
    club: '7i',
  });
});

it('keeps the videos', () => {
  expect(selectVideos(phone.getState())).toMatchObject([
    {title: 'Driver', syncState: 'local', captureFps: 240, shot: {carryM: 140}},
    {title: 'Wedge', syncState: 'synced', isBackedUp: true},
  ]);
});

it("keeps a video's drawings, analysis and last frame", async () => {
  const state = phone.getState();

  expect(selectDrawings(state, video.id)).toMatchObject([
    {frameIndex: 12, shapes: [{id: 'plane'}]},
  ]);
  expect(await phone.dispatch(loadVideoAnalysis(video.id))).toMatchObject({
    keyPositions: {impact: {frameIndex: 26}},
    ball: {landingPoint: {x: 0.95}},
    traces: {clubHead: {points: [{confidence: 1}, {confidence: 0.9}]}},
  });
  expect(selectLastFrameIndex(state, video.id)).toBe(12);
});

it('keeps the shot sessions', () => {
  expect(selectShotSessions(phone.getState())).toMatchObject([
    {shots: [{spinRpm: 6500}]},
  ]);
});

it('keeps the capture settings', () => {
  expect(selectCaptureSettings(phone.getState())).toEqual({
    fps: 120,
    position: 'front',
    countdownSeconds: 5,
    phoneBallCenter: {x: 0.4, y: 0.8},
    cameraBallCenter: {x: 0.6, y: 0.7},
    cameraAddress: {host: '10.98.32.1', port: 80},
  });
});

it('keeps the paired launch monitor', () => {
  expect(selectPairedDevice(phone.getState())?.name).toBe('Approach R10');
});

it('keeps the list of downloaded videos', () => {
  expect(selectCacheEntries(phone.getState())).toMatchObject([
    {kind: 'library', title: 'Gate drill', sizeBytes: 28_942},
  ]);
});

it('keeps the count of seen reviews', () => {
  expect(selectSeenReviewedCount(phone.getState())).toBe(3);
});

it("keeps a coach's draft", () => {
  expect(Object.values(phone.getState().reviewDrafts)).toMatchObject([
    {comment: 'Turn more', drawings: [{shapes: [{angleDeg: 90}]}]},
  ]);
});

it("keeps a draft's walkthrough", async () => {
  const [{recording}] = Object.values(phone.getState().reviewDrafts);

  expect(
    recording && (await phone.dispatch(loadDraftWalkthrough(recording))),
  ).toMatchObject({
    playbackEvents: [{isPlaying: true}, {frameIndex: 7}],
    drawingEvents: [{timeMs: 900}],
  });
});

it('counts the sent review and the queued one as pending', () => {
  expect(selectPendingReviewCount(phone.getState())).toBe(2);
});

it('sends all the queued work', async () => {
  const {fileStore} = phone.services;
  const [image] = selectSavedImages(phone.getState());
  await fileStore.appendBytes(video.localPath ?? '', createVideoBytes(30_000));
  await fileStore.appendBytes(image.localPath ?? '', IMAGE_BYTES);

  phone.setNetworkMode('online');
  await advanceTime();

  expect(phone.getState().outbox).toEqual({});
  expect([...test.server.db.reviews.values()]).toMatchObject([
    {title: 'Driver', note: 'Slicing'},
  ]);
});
