import * as fileSystem from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import Share from 'react-native-share';
import Video from 'react-native-video';
import * as videoTrim from 'react-native-video-trim';

import {createNativeFileStore} from 'services/file-store/createNativeFileStore';
import {createFfmpegFrameReader} from 'services/frame-reader/createFfmpegFrameReader';
import type {MediaServices} from 'services/mediaServices';
import {createNativePhotoLibrary} from 'services/photo-library/createNativePhotoLibrary';
import {createNativeShareSheet} from 'services/share-sheet/createNativeShareSheet';
import {createNativeVideoEditor} from 'services/video-editor/createNativeVideoEditor';
import {createNativeVideoSurface} from 'services/video-surface/createNativeVideoSurface';

async function decodeImage(absolutePath: string) {
  const image = await Images.loadFromFileAsync(absolutePath);
  try {
    return await image.toRawPixelDataAsync();
  } finally {
    image.dispose();
  }
}

export function createNativeMediaServices(): MediaServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const fileStore = createNativeFileStore(fileSystem);
  const ffmpegContext = {library: videoTrim, fileStore};
  return {
    fileStore,
    videoEditor: createNativeVideoEditor(videoTrim, platform, fileStore),
    frameReader: createFfmpegFrameReader(ffmpegContext, decodeImage),
    photoLibrary: createNativePhotoLibrary(
      {fileSystem, launchImageLibrary, saveToPhoto: videoTrim.saveToPhoto},
      platform,
      ffmpegContext,
    ),
    shareSheet: createNativeShareSheet(Share, fileStore),
    VideoSurface: createNativeVideoSurface(Video, platform, fileStore),
    canTransformVideoSurface: platform === 'ios',
  };
}
