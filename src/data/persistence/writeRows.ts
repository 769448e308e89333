import type {KeyValueStorage} from 'services/key-value-storage/KeyValueStorage';
import {removeRows} from './readRows';
import {DELETED_ROW, type Rows} from './sliceCodec';

/** Writes and deletes `rows` in one transaction. */
export async function writeRows(
  storage: KeyValueStorage,
  rows: Rows,
): Promise<void> {
  const keys = Object.keys(rows);
  if (keys.length === 0) {
    return;
  }
  await storage.setMany(rows);
  // The transaction is complete. A marker that this cleanup leaves is ignored on load.
  const deletedKeys = keys.filter(key => rows[key] === DELETED_ROW);
  await removeRows(storage, deletedKeys).catch(() => undefined);
}
