import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {selectVideos} from 'data/videos/videoSelectors';
import type {Video} from 'data/videos/videosSlice';
import type {AppStore} from 'data/store/types';
import {fixtures} from '../fixtures/fixtures';
import {
  createNodeMediaServices,
  type NodeMediaServices,
} from '../node/createNodeMediaServices';
import {createTestStore} from './createTestStore';

export type CaptureTestStore = NodeMediaServices & {
  store: AppStore;
  listVideos(): Video[];
  /** Writes the 10 s, 30 fps fixture, or only its first `sizeBytes`. */
  writeRecording(recordingPath: string, sizeBytes?: number): Promise<void>;
  removeFiles(): Promise<void>;
};

/** A store over real files and the system's FFmpeg. */
export async function createCaptureTestStore(): Promise<CaptureTestStore> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'throughline-'));
  const services = createNodeMediaServices(rootDirectory);
  const {store} = await createTestStore(services);
  return {
    ...services,
    store,
    listVideos: () => selectVideos(store.getState()),
    async writeRecording(recordingPath, sizeBytes) {
      const bytes = await readFile(fixtures.landscape.path);
      await services.fileStore.writeBase64(
        recordingPath,
        bytes.subarray(0, sizeBytes).toString('base64'),
      );
    },
    removeFiles: () => rm(rootDirectory, {recursive: true, force: true}),
  };
}
