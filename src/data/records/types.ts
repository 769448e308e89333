/** `local` also covers an edit that is queued. `uploading` covers a queued file. */
export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

export type OwnedRecord = {
  id: string;
  /** Null for a visitor's record, until an account adopts it. */
  ownerId: string | null;
  updatedAt: string;
  syncState: SyncState;
};
