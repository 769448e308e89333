import {createMemoryFileStore} from '../../../dev/fakes/media/memoryFileStore';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {cacheEntryStored, selectCacheEntries} from './mediaCacheSlice';
import {removeLeftovers} from './mediaListeners';

const entry = {
  kind: 'library',
  id: 'a',
  title: 'Lag',
  sizeBytes: 1,
  lastOpenedAtMs: 0,
} as const;

async function removeLeftoversAmong(paths: string[], launchTimeMs = Infinity) {
  const fileStore = createMemoryFileStore();
  const {store} = await createTestStore({fileStore});
  store.dispatch(cacheEntryStored(entry));
  await Promise.all(paths.map(path => fileStore.writeText(path, '')));
  await store.dispatch(removeLeftovers(launchTimeMs));
  const existence = await Promise.all(paths.map(fileStore.exists));
  return {
    remainingPaths: paths.filter((_, index) => existence[index]),
    entries: selectCacheEntries(store.getState()),
  };
}

it('removes temporary, shared and unlisted cache files, and nothing else', async () => {
  const keptPaths = ['cache/videos/library-a.mp4', 'videos/unknown.mp4'];
  const leftoverPaths = [
    'cache/temporary/1.part',
    'cache/shared/Lag.mp4',
    'cache/videos/library-b.mp4',
  ];

  const {remainingPaths} = await removeLeftoversAmong([
    ...keptPaths,
    ...leftoverPaths,
  ]);

  expect(remainingPaths).toEqual(keptPaths);
});

it('keeps a temporary file that this launch wrote', async () => {
  const {remainingPaths} = await removeLeftoversAmong(
    ['cache/temporary/1.part'],
    0,
  );

  expect(remainingPaths).toEqual(['cache/temporary/1.part']);
});

it('forgets a cached video that the system purged', async () => {
  expect((await removeLeftoversAmong([])).entries).toEqual([]);
});
