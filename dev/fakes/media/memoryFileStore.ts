import {type BlobFileStore, createBlobFileStore} from './blobFileStore';

export function createMemoryFileStore(): BlobFileStore {
  return createBlobFileStore();
}
