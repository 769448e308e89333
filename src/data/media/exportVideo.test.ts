import {createMemoryFileStore} from '../../../dev/fakes/media/memoryFileStore';
import {createFakeVideoFile} from '../../../dev/fakes/media/frameTables';
import {createTestStore} from '../../../dev/testing/createTestStore';
import type {VideoEditor} from 'services/video-editor/VideoEditor';
import {exportVideo, type OverlaySource} from './exportVideo';

async function runExport(
  rasterize: OverlaySource['rasterize'],
  signal?: AbortSignal,
) {
  const fileStore = createMemoryFileStore();
  const videoEditor: Partial<VideoEditor> = {renderOverlays: async () => {}};
  const {store} = await createTestStore({
    fileStore,
    videoEditor: videoEditor as VideoEditor,
  });
  const overlay = {
    getKey: (frameIndex: number) => (frameIndex === 40 ? 'line,dial' : 'line'),
    rasterize,
  };
  const error = await store
    .dispatch(exportVideo(createFakeVideoFile(), overlay, 'out.mp4', {signal}))
    .catch(reason => reason);
  return {error, temporaryFiles: await fileStore.list('cache/temporary')};
}

it('rasterises each distinct overlay once', async () => {
  const frameIndexes: number[] = [];

  await runExport(async frameIndex => {
    frameIndexes.push(frameIndex);
    return '';
  });

  expect(frameIndexes).toEqual([0, 40]);
});

it('removes the overlay images of a cancelled export', async () => {
  const controller = new AbortController();

  const result = await runExport(async () => {
    controller.abort();
    return '';
  }, controller.signal);

  expect(result).toMatchObject({
    error: {code: 'cancelled'},
    temporaryFiles: [],
  });
});
