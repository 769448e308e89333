import type {KeyValueStorage} from 'services/key-value-storage/KeyValueStorage';
import {getFormatVersion, migrateRow, type Migration} from './migrations';
import {readRows} from './readRows';
import {
  DELETED_ROW,
  type Rows,
  type SliceCodecs,
  type SliceState,
} from './sliceCodec';
import {FORMAT_VERSION_KEY, RECOVERY_PREFIX, STATE_PREFIX} from './storageKeys';
import {writeRows} from './writeRows';

export type StoredState = Record<string, SliceState>;

export type LoadResult = {state: StoredState; corruptKeys: string[]};

async function readFormatVersion(
  storage: KeyValueStorage,
  currentVersion: number,
): Promise<number> {
  const text = await storage.getItem(FORMAT_VERSION_KEY);
  if (text === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(currentVersion));
    return currentVersion;
  }
  const version = Number(text);
  if (!(version >= 1 && version <= currentVersion)) {
    throw new Error(
      `Stored format version ${text} is outside the supported range 1..${currentVersion}`,
    );
  }
  return version;
}

function decodeRow(
  state: StoredState,
  key: string,
  text: string,
  codecs: SliceCodecs,
): void {
  const separatorIndex = key.indexOf('/', STATE_PREFIX.length);
  const sliceName = key.slice(STATE_PREFIX.length, separatorIndex);
  const rowKey = key.slice(separatorIndex + 1);
  codecs[sliceName]?.decodeRow((state[sliceName] ??= {}), rowKey, text);
}

/**
 * Reads, migrates and decodes the state rows. A row that fails any of these
 * steps is left out and listed in `corruptKeys`; its text stays in storage.
 */
export async function loadState(
  storage: KeyValueStorage,
  codecs: SliceCodecs,
  migrations: Migration[],
): Promise<LoadResult> {
  const currentVersion = getFormatVersion(migrations);
  const storedVersion = await readFormatVersion(storage, currentVersion);
  const pendingMigrations = migrations.slice(storedVersion - 1);
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter(key => key.startsWith(STATE_PREFIX));
  const {rows, unreadableKeys} = await readRows(storage, keys);

  const state: StoredState = {};
  const corruptKeys = [...unreadableKeys];
  const deletedRows: Rows = {};
  const writtenRows: Rows = {};

  const loadRow = (key: string, text: string) => {
    if (pendingMigrations.length === 0) {
      decodeRow(state, key, text, codecs);
      return;
    }
    const migratedRows = migrateRow(key, text, pendingMigrations);
    Object.entries(migratedRows).forEach(entry =>
      decodeRow(state, ...entry, codecs),
    );
    deletedRows[key] = DELETED_ROW;
    Object.assign(writtenRows, migratedRows);
  };

  keys.forEach(key => {
    const text = rows[key];
    try {
      if (text) {
        loadRow(key, text);
      }
    } catch {
      corruptKeys.push(key);
      deletedRows[key] = DELETED_ROW;
      writtenRows[`${RECOVERY_PREFIX}${Date.now()}/${key}`] = text;
    }
  });

  const changedRows = {...deletedRows, ...writtenRows};
  if (pendingMigrations.length > 0) {
    changedRows[FORMAT_VERSION_KEY] = String(currentVersion);
    await writeRows(storage, changedRows);
  } else {
    // If the corrupt rows cannot be moved now, the next launch tries again.
    await writeRows(storage, changedRows).catch(() => undefined);
  }
  return {state, corruptKeys};
}
