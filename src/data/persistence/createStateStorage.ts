import {createMutex} from 'features/async/createMutex';
import type {KeyValueStorage} from 'services/key-value-storage/KeyValueStorage';
import {loadState, type LoadResult, type StoredState} from './loadState';
import {MIGRATIONS} from './migrations';
import type {Rows, SliceCodecs} from './sliceCodec';
import {STATE_PREFIX} from './storageKeys';
import {writeRows} from './writeRows';

export type StateStorage = {
  load(): Promise<LoadResult>;
  /**
   * Writes, in one transaction, the rows that differ from the last successful
   * save. So the call after a failure also writes what that failure left out.
   */
  save(state: StoredState): Promise<void>;
};

function encodeChanges(
  previous: StoredState,
  next: StoredState,
  codecs: SliceCodecs,
): Rows {
  const rows: Rows = {};
  for (const [sliceName, codec] of Object.entries(codecs)) {
    if (previous[sliceName] === next[sliceName]) {
      continue;
    }
    const changes = codec.encodeChanges(
      previous[sliceName] ?? {},
      next[sliceName] ?? {},
    );
    for (const [rowKey, text] of Object.entries(changes)) {
      rows[`${STATE_PREFIX}${sliceName}/${rowKey}`] = text;
    }
  }
  return rows;
}

export function createStateStorage(
  storage: KeyValueStorage,
  codecs: SliceCodecs,
): StateStorage {
  const runExclusive = createMutex();
  let savedState: StoredState | null = null;

  return {
    async load() {
      const result = await loadState(storage, codecs, MIGRATIONS);
      savedState = result.state;
      return result;
    },
    save: state =>
      runExclusive(async () => {
        if (!savedState) {
          throw new Error(
            'The stored state was not loaded, so saving could overwrite it',
          );
        }
        await writeRows(storage, encodeChanges(savedState, state, codecs));
        savedState = state;
      }),
  };
}
