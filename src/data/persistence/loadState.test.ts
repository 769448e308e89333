import {createFieldGuard, isString} from 'features/validation/guards';
import {createMemoryKeyValueStorage} from '../../../dev/fakes/memoryKeyValueStorage';
import {loadState} from './loadState';
import type {Migration} from './migrations';
import {createJsonCodec, groupedTextCodec} from './sliceCodec';

const CODECS = {
  notes: createJsonCodec(createFieldGuard({text: isString})),
  groups: groupedTextCodec,
};

function createStorage(initialRows: Record<string, string>) {
  const rows = new Map(Object.entries({formatVersion: '1', ...initialRows}));
  return {rows, storage: createMemoryKeyValueStorage(rows)};
}

const appendToText =
  (suffix: string): Migration =>
  (key, row) => ({
    [key]: JSON.stringify({text: JSON.parse(row).text + suffix}),
  });

it('marks empty storage with the current format version', async () => {
  const storage = createMemoryKeyValueStorage();

  await loadState(storage, CODECS, [appendToText('2')]);

  expect(await storage.getItem('formatVersion')).toBe('2');
});

it('ignores a deletion marker that a crash left behind', async () => {
  const {storage} = createStorage({'state/notes/a': ''});

  expect(await loadState(storage, CODECS, [])).toEqual({
    state: {},
    corruptKeys: [],
  });
});

it('reads no more keys at once than SQLite allows', async () => {
  const keys = Array.from({length: 2500}, (_, index) => `state/notes/${index}`);
  const {storage} = createStorage(
    Object.fromEntries(keys.map(key => [key, '{"text":""}'])),
  );
  const getMany = jest.spyOn(storage, 'getMany');

  await loadState(storage, CODECS, []);

  expect(getMany.mock.calls.map(([batch]) => batch.length)).toEqual([
    900, 900, 700,
  ]);
});

describe('a corrupt row', () => {
  it.each([
    ['state/notes/bad', '{"text":"trunc'],
    ['state/notes/bad', '{"text":7}'],
    ['state/notes/bad', 'null'],
    ['state/groups/g/bad', '{"shapes":[{"x'],
  ])('%s = %s is left out, and the others load', async (key, text) => {
    const {storage} = createStorage({
      [key]: text,
      'state/notes/a': '{"text":"ok"}',
    });

    const {state, corruptKeys} = await loadState(storage, CODECS, []);

    expect(state.notes).toEqual({a: {text: 'ok'}});
    expect(corruptKeys).toEqual([key]);
  });

  it('is moved to a recovery key', async () => {
    const {rows, storage} = createStorage({'state/notes/bad': '{"te'});

    await loadState(storage, CODECS, []);

    expect([...rows]).toEqual([
      ['formatVersion', '1'],
      [expect.stringMatching(/^recovery\/\d+\/state\/notes\/bad$/), '{"te'],
    ]);
  });

  it('does not stop the load if storage is too full to move it', async () => {
    const {storage} = createStorage({
      'state/notes/bad': '{',
      'state/notes/a': '{"text":"ok"}',
    });
    storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

    const {state} = await loadState(storage, CODECS, []);

    expect(state.notes).toEqual({a: {text: 'ok'}});
  });

  it('that fails its whole query is isolated from the others', async () => {
    const {storage} = createStorage({
      'state/notes/a': '{"text":"a"}',
      'state/notes/huge': '{"text":"huge"}',
      'state/notes/b': '{"text":"b"}',
    });
    const {getMany} = storage;
    storage.getMany = keys =>
      keys.includes('state/notes/huge')
        ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
        : getMany(keys);

    const {state} = await loadState(storage, CODECS, []);

    expect(Object.keys(state.notes)).toEqual(['a', 'b']);
  });
});

describe('migrations', () => {
  const migrations = [appendToText('2'), appendToText('3'), appendToText('4')];

  it('run in order, from the stored version', async () => {
    const {storage} = createStorage({
      formatVersion: '2',
      'state/notes/a': '{"text":"v"}',
    });

    const {state} = await loadState(storage, CODECS, migrations);

    expect(state.notes).toEqual({a: {text: 'v34'}});
  });

  it('run only once', async () => {
    const {storage} = createStorage({'state/notes/a': '{"text":"v"}'});
    await loadState(storage, CODECS, migrations);

    const {state} = await loadState(storage, CODECS, migrations);

    expect(state.notes).toEqual({a: {text: 'v234'}});
  });

  it('can move a row to another key', async () => {
    const {rows, storage} = createStorage({'state/memos/a': '{"text":"v"}'});

    await loadState(storage, CODECS, [
      (key, text) => ({[key.replace('memos', 'notes')]: text}),
    ]);

    expect(Object.fromEntries(rows)).toEqual({
      formatVersion: '2',
      'state/notes/a': '{"text":"v"}',
    });
  });

  it('continue past a row that makes one throw', async () => {
    const {storage} = createStorage({
      'state/notes/bad': '{',
      'state/notes/a': '{"text":"v"}',
    });

    expect(await loadState(storage, CODECS, migrations)).toEqual({
      state: {notes: {a: {text: 'v234'}}},
      corruptKeys: ['state/notes/bad'],
    });
  });

  it('fail the load if their result cannot be stored', async () => {
    const {storage} = createStorage({'state/notes/a': '{"text":"v"}'});
    storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

    await expect(loadState(storage, CODECS, migrations)).rejects.toThrow(
      'SQLITE_FULL',
    );
  });

  it('refuse the format of a newer app', async () => {
    const {storage} = createStorage({formatVersion: '2'});

    await expect(loadState(storage, CODECS, [])).rejects.toThrow(
      'format version 2',
    );
  });
});
