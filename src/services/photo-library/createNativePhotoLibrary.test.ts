import type {ImagePickerResponse} from 'react-native-image-picker';

import {createNativeFileStore} from 'services/file-store/createNativeFileStore';
import type {FileStore} from 'services/file-store/FileStore';
import type {PhonePlatform} from 'services/video-surface/seekTarget';

import {createNodeFileSystem} from '../../../dev/node/nodeFileSystem';
import {createSystemFfmpeg} from '../../../dev/node/systemFfmpeg';
import {
  generateFile,
  inspectStoredFile,
} from '../../../dev/testing/media/contractSupport';
import {runOnPhoneCode} from '../../../dev/testing/media/runOnPhoneCode';
import {createNativePhotoLibrary} from './createNativePhotoLibrary';

function createPhotoLibrary(
  fileStore: FileStore,
  response: ImagePickerResponse,
  platform: PhonePlatform = 'ios',
) {
  return createNativePhotoLibrary(
    {
      fileSystem: createNodeFileSystem(fileStore.getAbsolutePath('..')),
      launchImageLibrary: async () => response,
      saveToPhoto: async () => ({success: true}),
    },
    platform,
    {fileStore, library: createSystemFfmpeg()},
  );
}

/** A 32 x 16 JPEG whose EXIF segment says "rotate by 90 degrees". */
function createRotatedPhoto() {
  const jpeg = generateFile('jpg', [
    '-f',
    'lavfi',
    '-i',
    'color=size=32x16',
    '-frames:v',
    '1',
  ]);
  const exif = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
}

it("moves the picker's copy into the store, with its extension", () =>
  runOnPhoneCode(async ({fileStore}) => {
    await fileStore.writeText('picker/IMG_1.MOV', 'video');
    const assets = [
      {uri: fileStore.getUri('picker/IMG_1.MOV'), fileName: 'IMG_1.MOV'},
    ];

    const files = await createPhotoLibrary(fileStore, {assets}).pickVideos();

    expect(files).toEqual([
      {
        path: expect.stringMatching(/^cache\/temporary\/.+\.mov$/),
        fileName: 'IMG_1.MOV',
      },
    ]);
    expect(await fileStore.list('picker')).toEqual([]);
  }));

it("removes the second copy that Android's picker leaves in the cache", () =>
  runOnPhoneCode(async ({fileStore}) => {
    const returnedPath = '../Caches/rn_image_picker_lib_temp_2.mp4';
    await fileStore.writeText(
      '../Caches/rn_image_picker_lib_temp_1.mp4',
      'video',
    );
    await fileStore.writeText(returnedPath, 'video');
    const assets = [{uri: fileStore.getUri(returnedPath)}];

    await createPhotoLibrary(fileStore, {assets}, 'android').pickVideos();

    expect(await fileStore.list('../Caches')).toEqual([]);
  }));

it('picks nothing when the user cancels', () =>
  runOnPhoneCode(async ({fileStore}) => {
    expect(
      await createPhotoLibrary(fileStore, {didCancel: true}).pickVideos(),
    ).toEqual([]);
  }));

it('reports a full disk from the error that the picker resolves with', () =>
  runOnPhoneCode(async ({fileStore}) => {
    const response = {
      errorCode: 'others',
      errorMessage: 'write failed: ENOSPC',
    } as const;

    await expect(
      createPhotoLibrary(fileStore, response).pickVideos(),
    ).rejects.toMatchObject({code: 'diskFull'});
  }));

it('returns a photo upright and with no EXIF data', () =>
  runOnPhoneCode(async ({fileStore}) => {
    await fileStore.writeBase64(
      'picker/photo.jpg',
      createRotatedPhoto().toString('base64'),
    );
    const assets = [{uri: fileStore.getUri('picker/photo.jpg')}];

    const {path = ''} =
      (await createPhotoLibrary(fileStore, {assets}).pickImage(512)) ?? {};

    expect((await inspectStoredFile(fileStore, path)).size).toEqual({
      width: 16,
      height: 32,
    });
    expect(await fileStore.readText(path)).not.toContain('Exif');
  }));

it.each([
  ['ios', 'file:///app/Documents/images/a.jpg'],
  ['android', '/app/Documents/images/a.jpg'],
] as const)(
  'saves to the photo library on %s as %s',
  async (platform, location) => {
    const saveToPhoto = jest.fn(async () => ({success: true}));
    const fileStore = createNativeFileStore(createNodeFileSystem('/app'));
    const photoLibrary = createNativePhotoLibrary(
      {
        fileSystem: createNodeFileSystem('/app'),
        launchImageLibrary: async () => ({}),
        saveToPhoto,
      },
      platform,
      {fileStore, library: createSystemFfmpeg()},
    );

    await photoLibrary.saveFile('images/a.jpg');

    expect(saveToPhoto).toHaveBeenCalledWith(location);
  },
);
