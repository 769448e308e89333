import {createMemoryKeyValueStorage} from '../../../dev/fakes/memoryKeyValueStorage';
import {createResponseCache} from './responseCache';

it('evicts the least recently written of 201 entries', async () => {
  const cache = createResponseCache(createMemoryKeyValueStorage());

  for (let index = 0; index <= 200; index++) {
    await cache.write(`key ${index}`, index);
  }

  expect([await cache.read('key 0'), await cache.read('key 1')]).toEqual([
    undefined,
    1,
  ]);
});

it('drops an entry whose new response is too large for a row', async () => {
  const cache = createResponseCache(createMemoryKeyValueStorage());
  await cache.write('key', 'small');

  await cache.write('key', 'x'.repeat(700_000));

  expect(await cache.read('key')).toBeUndefined();
});

it('treats a corrupt entry as a miss', async () => {
  const storage = createMemoryKeyValueStorage(
    new Map([['responses/key', '{"it']]),
  );

  expect(await createResponseCache(storage).read('key')).toBeUndefined();
});
