import {createNodeFileSystem} from '../../../dev/node/nodeFileSystem';
import {fileStoreContract} from '../../../dev/testing/media/fileStoreContract';
import {runOnPhoneCode} from '../../../dev/testing/media/runOnPhoneCode';
import {createNativeFileStore} from './createNativeFileStore';

it.each(Object.entries(fileStoreContract))('%s', (_title, testBody) =>
  runOnPhoneCode(testBody),
);

it('keeps cache paths out of the documents directory', () => {
  const fileStore = createNativeFileStore(createNodeFileSystem('/app data'));

  expect(fileStore.getUri('cache/a.mp4')).toBe(
    'file:///app%20data/Caches/cache/a.mp4',
  );
  expect(fileStore.getUri('cached/a.mp4')).toBe(
    'file:///app%20data/Documents/cached/a.mp4',
  );
});

it('adopts a file from a percent-encoded URI', () =>
  runOnPhoneCode(async ({fileStore}) => {
    await fileStore.writeText('picker/my swing.mov', 'video');

    await fileStore.adoptFile(
      fileStore.getUri('picker/my swing.mov'),
      'videos/a.mov',
    );

    expect(await fileStore.readText('videos/a.mov')).toBe('video');
  }));

it('keeps the previous content when a write finds the disk full', () =>
  runOnPhoneCode(async ({fileStore}) => {
    await fileStore.writeText('a.txt', 'previous');
    const fullStore = createNativeFileStore({
      ...createNodeFileSystem(fileStore.getAbsolutePath('..')),
      writeFile: () =>
        Promise.reject({code: 'NSCocoaErrorDomain:640', message: 'Kein Platz'}),
    });

    await expect(fullStore.writeText('a.txt', 'next')).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(await fullStore.readText('a.txt')).toBe('previous');
  }));
