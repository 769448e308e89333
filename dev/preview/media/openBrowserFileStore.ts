import {createStore, del, entries, set} from 'idb-keyval';

import {MediaError} from 'features/media/mediaError';

import {
  type BlobFileStore,
  createBlobFileStore,
  type StoredFile,
} from '../../fakes/media/blobFileStore';
import type {PreviewContext} from '../previewContext';

/** One IndexedDB database per simulated phone. Its Blobs are read only on demand. */
export async function openBrowserFileStore(
  {deviceId, networkMode}: PreviewContext,
  isDiskFull: () => boolean,
): Promise<BlobFileStore> {
  const database = createStore(`throughline-files-${deviceId}`, 'files');
  return createBlobFileStore({
    files: new Map(await entries<string, StoredFile>(database)),
    persist: (path, file) =>
      file ? set(path, file, database) : del(path, database),
    isDiskFull,
    beforeDownload: async url => {
      if (networkMode.get() === 'offline' && url.startsWith('http')) {
        throw new MediaError('downloadFailed', 'networkMode is offline');
      }
    },
  });
}
