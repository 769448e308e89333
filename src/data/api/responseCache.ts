import {removeRows} from 'data/persistence/readRows';
import {DELETED_ROW, type Rows} from 'data/persistence/sliceCodec';
import {writeRows} from 'data/persistence/writeRows';
import {createMutex} from 'features/async/createMutex';
import type {KeyValueStorage} from 'services/key-value-storage/KeyValueStorage';

const PREFIX = 'responses/';
/** Holds the cached keys, least recently written first. */
const INDEX_KEY = `${PREFIX}index`;
const MAX_ENTRY_COUNT = 200;
/** Keeps a row under Android's 2 MB even if each character takes 3 bytes. */
const MAX_ENTRY_LENGTH = 600_000;

/** The last response to each request that must stay readable offline. */
export type ResponseCache = {
  /** Resolves to undefined on a miss. */
  read(key: string): Promise<unknown>;
  /** An undefined `body` removes the entry. */
  write(key: string, body: unknown): Promise<void>;
  clear(): Promise<void>;
};

export function createResponseCache(storage: KeyValueStorage): ResponseCache {
  const runExclusive = createMutex();

  async function readJson(key: string): Promise<unknown> {
    try {
      return JSON.parse((await storage.getItem(key)) ?? '');
    } catch {
      return undefined;
    }
  }

  async function readIndex(): Promise<string[]> {
    const index = await readJson(INDEX_KEY);
    return Array.isArray(index) ? index : [];
  }

  async function writeEntry(key: string, body: unknown): Promise<void> {
    const text = JSON.stringify(body) ?? DELETED_ROW;
    const index = [...(await readIndex()).filter(other => other !== key), key];
    const rows: Rows = {
      [key]: text.length > MAX_ENTRY_LENGTH ? DELETED_ROW : text,
      [INDEX_KEY]: JSON.stringify(index.slice(-MAX_ENTRY_COUNT)),
    };
    for (const evictedKey of index.slice(0, -MAX_ENTRY_COUNT)) {
      rows[evictedKey] = DELETED_ROW;
    }
    await writeRows(storage, rows);
  }

  return {
    read: key => runExclusive(() => readJson(PREFIX + key)),
    write: (key, body) => runExclusive(() => writeEntry(PREFIX + key, body)),
    clear: () =>
      runExclusive(async () => {
        const keys = await storage.getAllKeys();
        await removeRows(
          storage,
          keys.filter(key => key.startsWith(PREFIX)),
        );
      }),
  };
}
