import type * as ImagePicker from 'react-native-image-picker';
import type * as VideoTrim from 'react-native-video-trim';

import {type FfmpegContext, runFfmpeg} from 'services/ffmpeg/runFfmpeg';
import type {FileSystemLibrary} from 'services/file-store/FileSystemLibrary';
import {createTemporaryPath, getExtension} from 'services/file-store/paths';
import {toMediaError} from 'services/file-store/toMediaError';
import {buildPhotoArguments} from 'services/video-editor/editArguments';
import type {PhonePlatform} from 'services/video-surface/seekTarget';

import type {PhotoLibrary, PickedFile} from './PhotoLibrary';

export type PhotoLibraries = Pick<typeof ImagePicker, 'launchImageLibrary'> &
  Pick<typeof VideoTrim, 'saveToPhoto'> & {fileSystem: FileSystemLibrary};

const MAX_SELECTION_COUNT = 20;
const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android, the picker copies each file twice and returns only the second copy. */
async function removePickerCopies(fileSystem: FileSystemLibrary) {
  const items = await fileSystem.readDir(fileSystem.CachesDirectoryPath);
  const copies = items.filter(item => item.name.startsWith(PICKER_FILE_PREFIX));
  await Promise.all(copies.map(item => fileSystem.unlink(item.path)));
}

export function createNativePhotoLibrary(
  libraries: PhotoLibraries,
  platform: PhonePlatform,
  context: FfmpegContext,
): PhotoLibrary {
  const {fileStore} = context;

  async function pickFiles(options: ImagePicker.ImageLibraryOptions) {
    const response = await libraries.launchImageLibrary(options);
    if (response.errorCode) {
      throw toMediaError(`${response.errorCode}: ${response.errorMessage}`);
    }
    const files: PickedFile[] = [];
    for (const {uri, fileName} of response.assets ?? []) {
      // The URI is the picker's own temporary copy, never the original.
      if (uri) {
        const path = createTemporaryPath(getExtension(uri) || 'mp4');
        await fileStore.adoptFile(uri, path);
        files.push({path, fileName});
      }
    }
    if (platform === 'android') {
      await removePickerCopies(libraries.fileSystem);
    }
    return files;
  }

  return {
    pickVideos: () =>
      pickFiles({
        mediaType: 'video',
        selectionLimit: MAX_SELECTION_COUNT,
        // Otherwise iOS transcodes HEVC first, which can take minutes.
        assetRepresentationMode: 'current',
      }),

    async pickImage(maxSidePx) {
      const [file] = await pickFiles({
        mediaType: 'photo',
        maxWidth: maxSidePx,
        maxHeight: maxSidePx,
        assetRepresentationMode: 'compatible',
      });
      if (!file) {
        return undefined;
      }
      // The picker keeps the EXIF location of a photo that it does not resize.
      const path = createTemporaryPath('jpg');
      const args = buildPhotoArguments(
        fileStore.getAbsolutePath(file.path),
        fileStore.getAbsolutePath(path),
      );
      await runFfmpeg(context, args, {}).finally(() =>
        fileStore.remove(file.path),
      );
      return {path, fileName: file.fileName};
    },

    async saveFile(path) {
      // iOS parses the argument as a URL, and Android as a path.
      const location =
        platform === 'ios'
          ? fileStore.getUri(path)
          : fileStore.getAbsolutePath(path);
      await libraries
        .saveToPhoto(location)
        .catch(error => Promise.reject(toMediaError(error)));
    },
  };
}
