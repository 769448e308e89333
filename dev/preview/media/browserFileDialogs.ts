import {MediaError} from 'features/media/mediaError';
import {fitLongSide} from 'features/media/outputFormat';
import {
  createTemporaryPath,
  getExtension,
  getFileName,
} from 'services/file-store/paths';
import type {PhotoLibrary} from 'services/photo-library/PhotoLibrary';
import type {ShareSheet} from 'services/share-sheet/ShareSheet';
import {toFileName} from 'services/share-sheet/toFileName';

import type {BlobFileStore} from '../../fakes/media/blobFileStore';
import {createContext, drawStretched, encodeJpeg} from './canvas';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept, multiple, hidden: true});
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

function downloadFile(url: string, fileName: string) {
  const link = document.createElement('a');
  Object.assign(link, {href: url, download: fileName});
  link.click();
}

/** The browser's file chooser stands in for the picker, and a download for saving. */
export function createBrowserPhotoLibrary(
  fileStore: BlobFileStore,
): PhotoLibrary {
  return {
    async pickVideos() {
      const files = await chooseFiles('video/*', true);
      return Promise.all(
        files.map(async file => {
          const path = createTemporaryPath(getExtension(file.name) || 'mp4');
          // A File only refers to the original, which may be moved later.
          await fileStore.writeBlob(path, new Blob([await file.arrayBuffer()]));
          return {path, fileName: file.name};
        }),
      );
    },
    async pickImage(maxSidePx) {
      const [file] = await chooseFiles('image/*', false);
      if (!file) {
        return undefined;
      }
      const image = await createImageBitmap(file).catch(error => {
        throw new MediaError('processingFailed', `${file.name}: ${error}`);
      });
      const context = createContext(fitLongSide(image, maxSidePx));
      drawStretched(context, image);
      const path = createTemporaryPath('jpg');
      await fileStore.writeBlob(path, await encodeJpeg(context));
      return {path, fileName: file.name};
    },
    saveFile: async path =>
      downloadFile(fileStore.getUri(path), getFileName(path)),
  };
}

/** Shares a file as a download, and text through `onText`. */
export function createBrowserShareSheet(
  fileStore: BlobFileStore,
  onText: (text: string) => void,
): ShareSheet {
  return {
    shareFile: async ({path, title}) =>
      downloadFile(
        fileStore.getUri(path),
        toFileName(title, getExtension(path)),
      ),
    shareText: async text => onText(text),
  };
}
