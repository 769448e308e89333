import type {Schemas} from 'data/api/types';
import type {Account} from './database';
import {check, requireFound, type RouteRequest} from './routeTypes';

type Version = {mutationId: string; updatedAt: string; revision: number};

export function getAccount({
  db,
  getUser,
}: Pick<RouteRequest, 'db' | 'getUser'>): Account {
  return requireFound(db.accounts.get(getUser().id));
}

export function checkNotDeleted(account: Account, id: string): void {
  check(!account.deletions.has(id), 410, 'record_deleted');
}

/** Applies the last-write-wins rule, and returns the stored record. */
export function writeRecord<StoredRecord extends Version>(
  account: Account,
  table: Map<string, StoredRecord>,
  id: string,
  record: Omit<StoredRecord, 'revision'>,
): StoredRecord {
  checkNotDeleted(account, id);
  const stored = table.get(id);
  const isRepeated = account.mutationIds.has(record.mutationId);
  const updatedAtMs = Math.min(Date.parse(record.updatedAt), Date.now());
  account.mutationIds.add(record.mutationId);
  if (stored && (isRepeated || Date.parse(stored.updatedAt) > updatedAtMs)) {
    return stored;
  }
  const written = {
    ...record,
    updatedAt: new Date(updatedAtMs).toISOString(),
    revision: ++account.revision,
  } as StoredRecord;
  table.set(id, written);
  return written;
}

export function deleteRecord(
  account: Account,
  table: Map<string, unknown>,
  kind: Schemas['RecordKind'],
  id: string,
): void {
  table.delete(id);
  if (!account.deletions.has(id)) {
    account.deletions.set(id, {kind, id, revision: ++account.revision});
  }
}
