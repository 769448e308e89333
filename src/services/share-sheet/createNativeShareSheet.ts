import type Share from 'react-native-share';

import type {FileStore} from 'services/file-store/FileStore';
import {getExtension, TEMPORARY_DIRECTORY} from 'services/file-store/paths';

import type {ShareSheet} from './ShareSheet';
import {toFileName} from './toFileName';

export type ShareLibrary = Pick<typeof Share, 'open'>;

/** Android's file provider exposes only the cache directory. */
const SHARED_DIRECTORY = `${TEMPORARY_DIRECTORY}/shared`;

export function createNativeShareSheet(
  library: ShareLibrary,
  fileStore: FileStore,
): ShareSheet {
  return {
    async shareFile({path, title}) {
      const extension = getExtension(path);
      const sharedPath = `${SHARED_DIRECTORY}/${toFileName(title, extension)}`;
      // The receiving app may read the copy after `open` resolves, so it stays until the next launch.
      await fileStore.copy(path, sharedPath);
      await library.open({
        url: fileStore.getUri(sharedPath),
        type: extension === 'jpg' ? 'image/jpeg' : 'video/mp4',
        failOnCancel: false,
      });
    },
    async shareText(text) {
      await library.open({message: text, failOnCancel: false});
    },
  };
}
