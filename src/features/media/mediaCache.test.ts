import {type CacheEntry, findEntriesToEvict} from './mediaCache';

function createEntry(
  id: string,
  sizeBytes: number,
  lastOpenedAtMs: number,
): CacheEntry {
  return {kind: 'library', id, title: id, sizeBytes, lastOpenedAtMs};
}

it('evicts the least recently opened entries beyond the cap', () => {
  const entries = [
    createEntry('a', 30, 2),
    createEntry('b', 30, 1),
    createEntry('c', 30, 4),
    createEntry('d', 30, 3),
  ];

  expect(findEntriesToEvict(entries, 100).map(entry => entry.id)).toEqual([
    'b',
  ]);
});

it('keeps the two newest entries even if they exceed the cap', () => {
  expect(
    findEntriesToEvict(
      [createEntry('a', 900, 1), createEntry('b', 900, 2)],
      100,
    ),
  ).toEqual([]);
});
