import assert from 'node:assert/strict';

import type {Contract} from './contractSupport';

export const fileStoreContract: Contract = {
  'replaces a text file in a new directory': async ({fileStore}) => {
    await fileStore.writeText('notes/a.txt', 'first');
    await fileStore.writeText('notes/a.txt', 'zweite Übung 🏌');
    assert.equal(await fileStore.readText('notes/a.txt'), 'zweite Übung 🏌');
  },
  'reads fewer bytes at the end of a file, and none beyond it': async ({
    fileStore,
  }) => {
    await fileStore.appendBytes('a.bin', Uint8Array.of(1, 2, 3));
    assert.deepEqual([...(await fileStore.readBytes('a.bin', 1, 10))], [2, 3]);
    assert.deepEqual([...(await fileStore.readBytes('a.bin', 3, 10))], []);
  },
  'appends one file to another': async ({fileStore}) => {
    await fileStore.writeText('a.txt', 'back');
    await fileStore.writeText('b.txt', 'swing');
    await fileStore.appendFile('b.txt', 'a.txt');
    assert.equal(await fileStore.readText('a.txt'), 'backswing');
  },
  'moves a file over an existing one': async ({fileStore}) => {
    await fileStore.writeText('cache/a.txt', 'new');
    await fileStore.writeText('b.txt', 'old');
    await fileStore.move('cache/a.txt', 'b.txt');
    assert.equal(await fileStore.readText('b.txt'), 'new');
    assert.equal(await fileStore.exists('cache/a.txt'), false);
  },
  'keeps the destination when the source of a move is missing': async ({
    fileStore,
  }) => {
    await fileStore.writeText('b.txt', 'old');
    await assert.rejects(fileStore.move('absent.txt', 'b.txt'));
    assert.equal(await fileStore.readText('b.txt'), 'old');
  },
  'lists only the files directly inside a directory': async ({fileStore}) => {
    await fileStore.writeText('notes/a.txt', 'abc');
    await fileStore.writeText('notes/nested/b.txt', '');
    const entries = await fileStore.list('notes');
    assert.deepEqual(
      entries.map(({path, sizeBytes}) => [path, sizeBytes]),
      [['notes/a.txt', 3]],
    );
  },
  'removes a directory tree, and accepts an absent one': async ({
    fileStore,
  }) => {
    await fileStore.writeText('notes/nested/a.txt', '');
    await fileStore.remove('notes');
    await fileStore.remove('notes');
    assert.equal(await fileStore.exists('notes/nested/a.txt'), false);
  },
  'reports a missing file by its code': async ({fileStore}) => {
    await assert.rejects(fileStore.getSizeBytes('absent.mp4'), {
      code: 'missingFile',
    });
  },
};
