import {randomUUID} from 'node:crypto';
import {copyFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {useEffect, useEffectEvent, useImperativeHandle, type Ref} from 'react';
import {Platform, View} from 'react-native';
import type * as ImagePicker from 'react-native-image-picker';
import type {Image} from 'react-native-nitro-image';
import type {OnLoadData, ReactVideoProps, VideoRef} from 'react-native-video';
import type {VideoTrimLibrary} from 'services/video-editor/createNativeVideoEditor';
import {fixtures} from '../../fixtures/fixtures';
import {decodeBitmap} from '../../node/decodeBitmap';
import {createNodeFileSystem} from '../../node/nodeFileSystem';
import {createSystemFfmpeg} from '../../node/systemFfmpeg';

/** Holds the app's documents and cache directories. */
export const containerDirectory = path.join(
  tmpdir(),
  `throughline-${randomUUID()}`,
);

/** What the picker returns and the camera records: 240 frames. */
export const sampleVideo = fixtures.rotation90;

export const fileSystem = createNodeFileSystem(containerDirectory);

export const imagePicker: Pick<typeof ImagePicker, 'launchImageLibrary'> = {
  async launchImageLibrary() {
    const copyPath = path.join(containerDirectory, `${randomUUID()}.mp4`);
    await copyFile(sampleVideo.path, copyPath);
    return {
      assets: [{uri: pathToFileURL(copyPath).href, fileName: 'Driver.mp4'}],
    };
  },
};

const ffmpeg = createSystemFfmpeg();

export const videoTrim: VideoTrimLibrary = {
  ...ffmpeg,
  async getFrameAt(uri) {
    const outputPath = path.join(containerDirectory, `${randomUUID()}.jpg`);
    await ffmpeg.executeFfmpeg(randomUUID(), [
      '-i',
      fileURLToPath(uri),
      '-frames:v',
      '1',
      outputPath,
    ]);
    // iOS returns a URL, and Android a plain path.
    return {
      outputPath:
        Platform.OS === 'ios' ? pathToFileURL(outputPath).href : outputPath,
    };
  },
};

export const images = {
  loadFromFileAsync: async (
    filePath: string,
  ): Promise<Pick<Image, 'dispose' | 'toRawPixelDataAsync'>> => ({
    toRawPixelDataAsync: () => decodeBitmap(filePath),
    dispose() {},
  }),
};

export const seekVideo = jest.fn<void, Parameters<VideoRef['seek']>>();

type VideoProps = ReactVideoProps & {
  ref?: Ref<Pick<VideoRef, 'pause' | 'resume' | 'seek'>>;
};

/** Loads at once, and completes each seek at once. */
export function Video({ref, onLoad, onSeek}: VideoProps) {
  useImperativeHandle(ref, () => ({
    pause() {},
    resume() {},
    seek(seekTime, tolerance) {
      seekVideo(seekTime, tolerance);
      onSeek?.({seekTime, currentTime: seekTime});
    },
  }));
  const reportLoad = useEffectEvent(() => onLoad?.({} as OnLoadData));
  useEffect(() => reportLoad(), []);
  return <View testID="native-video" />;
}
