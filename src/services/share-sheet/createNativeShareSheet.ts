import type Share from 'react-native-share';

import type {FileStore} from 'services/file-store/FileStore';
import {getExtension, SHARED_DIRECTORY} from 'services/file-store/paths';

import type {ShareSheet} from './ShareSheet';
import {toFileName} from './toFileName';

export type ShareLibrary = Pick<typeof Share, 'open'>;

const MIME_TYPES: Record<string, string> = {
  csv: 'text/csv',
  jpg: 'image/jpeg',
  mp4: 'video/mp4',
};

export function createNativeShareSheet(
  library: ShareLibrary,
  fileStore: FileStore,
): ShareSheet {
  return {
    async shareFile({path, title}) {
      const extension = getExtension(path);
      const sharedPath = `${SHARED_DIRECTORY}/${toFileName(title, extension)}`;
      // Android shares only from the cache directory. The receiving app may read
      // the copy after `open` resolves, so it stays until the next launch.
      await fileStore.copy(path, sharedPath);
      await library.open({
        url: fileStore.getUri(sharedPath),
        type: MIME_TYPES[extension],
        failOnCancel: false,
      });
    },
    async shareText(text) {
      await library.open({message: text, failOnCancel: false});
    },
  };
}
