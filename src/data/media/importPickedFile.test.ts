import {readFileSync} from 'node:fs';

import {selectVideos} from 'data/videos/videoSelectors';
import {MediaError} from 'features/media/mediaError';
import type {FileStore} from 'services/file-store/FileStore';

import {fixtures} from '../../../dev/fixtures/fixtures';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {
  type ContractServices,
  generateFile,
} from '../../../dev/testing/media/contractSupport';
import {runOnPhoneCode} from '../../../dev/testing/media/runOnPhoneCode';
import {importPickedFile} from './importPickedFile';

const path = 'cache/temporary/picked.mp4';
const rotatedBytes = readFileSync(fixtures.rotation270.path);

async function importBytes(
  services: ContractServices,
  bytes: Buffer,
  overrides: Partial<FileStore> = {},
) {
  await services.fileStore.appendBytes(path, bytes);
  const {store} = await createTestStore({
    ...services,
    fileStore: {...services.fileStore, ...overrides},
  });
  const error = await store
    .dispatch(importPickedFile({path, fileName: 'Driver.mp4'}))
    .then(
      () => undefined,
      (reason: MediaError) => reason,
    );
  const files = await Promise.all(
    ['videos', 'thumbnails', 'cache/temporary'].map(services.fileStore.list),
  );
  return {
    code: error?.code,
    videos: selectVideos(store.getState()),
    fileCount: files.flat().length,
  };
}

it('adds a rotated 240 fps video with its displayed size and its rate', () =>
  runOnPhoneCode(async services => {
    expect(await importBytes(services, rotatedBytes)).toMatchObject({
      videos: [
        {
          title: 'Driver',
          source: 'phone',
          width: 180,
          height: 320,
          fps: 240,
          durationMs: 1000,
        },
      ],
      fileCount: 2,
    });
  }));

it('refuses a video of over 10 minutes', () =>
  runOnPhoneCode(async services => {
    const bytes = generateFile('mp4', [
      '-f',
      'lavfi',
      '-i',
      'color=size=16x16:rate=1:duration=601',
    ]);

    expect(await importBytes(services, bytes)).toEqual({
      code: 'tooLong',
      videos: [],
      fileCount: 0,
    });
  }));

it('refuses a file of over 2 GB', () =>
  runOnPhoneCode(async services => {
    const result = await importBytes(services, rotatedBytes, {
      getSizeBytes: async () => 2_000_000_001,
    });

    expect(result).toEqual({code: 'tooLarge', videos: [], fileCount: 0});
  }));

it('removes the thumbnail when the disk fills before the video is stored', () =>
  runOnPhoneCode(async services => {
    const move = () => Promise.reject(new MediaError('diskFull', 'no space'));

    expect(await importBytes(services, rotatedBytes, {move})).toEqual({
      code: 'diskFull',
      videos: [],
      fileCount: 0,
    });
  }));
