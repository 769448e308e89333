import {DataError} from 'data/api/apiError';

export function requireRecord<StoredRecord>(
  record: StoredRecord | null | undefined,
  id: string,
): StoredRecord {
  if (!record) {
    throw new DataError('not_found', `Record ${id} is not on this phone`);
  }
  return record;
}
