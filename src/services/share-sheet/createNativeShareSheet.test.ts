import {createMemoryFileStore} from '../../../dev/fakes/media/memoryFileStore';
import {
  createNativeShareSheet,
  type ShareLibrary,
} from './createNativeShareSheet';

async function shareImage(title: string) {
  const fileStore = {
    ...createMemoryFileStore(),
    getUri: (path: string) => `file:///${path}`,
  };
  const open = jest.fn<
    ReturnType<ShareLibrary['open']>,
    Parameters<ShareLibrary['open']>
  >();
  await fileStore.writeText('images/1.jpg', 'image');
  await createNativeShareSheet({open}, fileStore).shareFile({
    path: 'images/1.jpg',
    title,
  });
  return open.mock.calls[0][0];
}

it('shares a copy in the cache directory, named after the title', async () => {
  expect(await shareImage('Driver, face-on')).toEqual({
    url: 'file:///cache/shared/Driver, face-on.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

it.each([
  ['../../videos/a', 'videos a.jpg'],
  ['100% #1?', '100 1.jpg'],
  ['...', 'Throughline.jpg'],
])('keeps the title %s from changing the path', async (title, fileName) => {
  expect((await shareImage(title)).url).toBe(
    `file:///cache/shared/${fileName}`,
  );
});
