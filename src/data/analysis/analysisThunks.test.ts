import {readFileSync} from 'node:fs';

import {
  loadVideoAnalysis,
  saveVideoAnalysis,
} from 'data/analysis-files/analysisFileThunks';
import {addVideo, deleteVideo} from 'data/videos/videoThunks';
import {EMPTY_ANALYSIS} from 'features/analysis/videoAnalysis';
import type {FrameReader} from 'services/frame-reader/FrameReader';

import {createInlineWorkerRuntime} from '../../../dev/fakes/createInlineWorkerRuntime';
import {createMemoryFileStore} from '../../../dev/fakes/media/memoryFileStore';
import {fixtures} from '../../../dev/fixtures/fixtures';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {createKeyPositions} from '../../../dev/testing/sampleTraces';
import {selectDetectionStatus} from './analysisSlice';
import {ensureAnalysis, registerAnalysisListeners} from './analysisThunks';

const VIDEO_ID = 'video';
const reference = {kind: 'own', videoId: VIDEO_ID} as const;
const corrected = {
  ...EMPTY_ANALYSIS,
  keyPositions: createKeyPositions({address: 1, top: 2, impact: 3, finish: 4}),
};

const addFixtureVideo = () =>
  addVideo({
    id: VIDEO_ID,
    title: 'Swing',
    source: 'phone',
    localPath: 'video.mp4',
    thumbnailPath: 'video.jpg',
    width: 320,
    height: 180,
    fps: 30,
    durationMs: 10_000,
    sizeBytes: 1,
  });

/** A store whose frames are all black. `onRead` runs at the start of each read. */
async function createAnalysisStore() {
  const onRead = jest.fn<unknown, []>();
  const frameReader: FrameReader = {
    async readFrames({range, size, stride = 1}, onBatch) {
      await onRead();
      for (
        let index = range.startFrameIndex;
        index <= range.endFrameIndex;
        index += stride
      ) {
        const pixels = new Uint8Array(size.width * size.height);
        await onBatch({frameIndexes: [index], frames: [{...size, pixels}]});
      }
    },
  };
  const fileStore = createMemoryFileStore();
  await fileStore.appendBytes(
    'video.mp4',
    new Uint8Array(readFileSync(fixtures.landscape.path)),
  );
  const created = await createTestStore({
    fileStore,
    frameReader,
    workerRuntime: createInlineWorkerRuntime(),
  });
  const {dispatch, getState} = created.store;
  return {
    ...created,
    dispatch,
    onRead,
    getStatus: () => selectDetectionStatus(getState(), VIDEO_ID),
    loadAnalysis: () => dispatch(loadVideoAnalysis(VIDEO_ID)),
  };
}

it('starts a detection when a video is added', async () => {
  const {dispatch, startListening, getStatus} = await createAnalysisStore();
  registerAnalysisListeners(startListening);

  dispatch(addFixtureVideo());

  expect(getStatus()).toBe('running');
});

it('stores that a video has no swing', async () => {
  const {dispatch, loadAnalysis} = await createAnalysisStore();
  dispatch(addFixtureVideo());

  await dispatch(ensureAnalysis(reference));

  expect(await loadAnalysis()).toEqual(EMPTY_ANALYSIS);
});

it('decodes nothing for a video that has an analysis', async () => {
  const {dispatch, onRead} = await createAnalysisStore();
  dispatch(addFixtureVideo());
  await dispatch(saveVideoAnalysis(VIDEO_ID, corrected));

  await dispatch(ensureAnalysis(reference));

  expect(onRead).not.toHaveBeenCalled();
});

it('keeps an analysis that arrives during the detection', async () => {
  const {dispatch, onRead, loadAnalysis} = await createAnalysisStore();
  dispatch(addFixtureVideo());
  onRead.mockImplementationOnce(() =>
    dispatch(saveVideoAnalysis(VIDEO_ID, corrected)),
  );

  await dispatch(ensureAnalysis(reference));

  expect(await loadAnalysis()).toEqual(corrected);
});

it('stores nothing for a video that is deleted during the detection', async () => {
  const {dispatch, onRead, loadAnalysis} = await createAnalysisStore();
  dispatch(addFixtureVideo());
  onRead.mockImplementationOnce(() => dispatch(deleteVideo(VIDEO_ID)));

  await dispatch(ensureAnalysis(reference));

  expect(await loadAnalysis()).toBeNull();
});

it('marks the detection as failed when the frames cannot be read', async () => {
  const {dispatch, onRead, getStatus} = await createAnalysisStore();
  dispatch(addFixtureVideo());
  onRead.mockImplementationOnce(() =>
    Promise.reject(new Error('decoder failed')),
  );

  await dispatch(ensureAnalysis(reference));

  expect(getStatus()).toBe('failed');
});
