import type {KeyValueStorage} from 'services/key-value-storage/KeyValueStorage';
import type {Rows} from './sliceCodec';

/** AsyncStorage binds each key as an SQL variable, and SQLite before 3.32 allows 999. */
const MAX_KEYS_PER_QUERY = 900;

export type ReadResult = {rows: Rows; unreadableKeys: string[]};

function splitKeys(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

async function readBatch(
  storage: KeyValueStorage,
  keys: string[],
  result: ReadResult,
): Promise<void> {
  try {
    const values = await storage.getMany(keys);
    keys.forEach(key => {
      result.rows[key] = values[key] ?? '';
    });
  } catch {
    // One unreadable row fails its whole query, so bisect the batch to isolate it.
    if (keys.length === 1) {
      result.unreadableKeys.push(keys[0]);
      return;
    }
    const middleIndex = Math.ceil(keys.length / 2);
    await readBatch(storage, keys.slice(0, middleIndex), result);
    await readBatch(storage, keys.slice(middleIndex), result);
  }
}

export async function readRows(
  storage: KeyValueStorage,
  keys: string[],
): Promise<ReadResult> {
  const result: ReadResult = {rows: {}, unreadableKeys: []};
  await Promise.all(
    splitKeys(keys).map(batch => readBatch(storage, batch, result)),
  );
  return result;
}

export async function removeRows(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  for (const batch of splitKeys(keys)) {
    await storage.removeMany(batch);
  }
}
