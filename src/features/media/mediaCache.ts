import type {VideoReference} from 'features/video/videoReference';

export type CacheEntry = {
  kind: VideoReference['kind'];
  id: string;
  title: string;
  sizeBytes: number;
  lastOpenedAtMs: number;
};

export const MAX_CACHE_BYTES = 500_000_000;
/** Compare has two videos open at once. */
const PROTECTED_ENTRY_COUNT = 2;

export function getReferenceId(reference: VideoReference): string {
  return reference.kind === 'review' ? reference.reviewId : reference.videoId;
}

export function getCacheKey({
  kind,
  id,
}: Pick<CacheEntry, 'kind' | 'id'>): string {
  return `${kind}-${id}`;
}

/** The least recently opened entries that do not fit in `maxBytes`. */
export function findEntriesToEvict(
  entries: readonly CacheEntry[],
  maxBytes = MAX_CACHE_BYTES,
): CacheEntry[] {
  let totalBytes = 0;
  return [...entries]
    .sort((first, second) => second.lastOpenedAtMs - first.lastOpenedAtMs)
    .filter((entry, index) => {
      totalBytes += entry.sizeBytes;
      return index >= PROTECTED_ENTRY_COUNT && totalBytes > maxBytes;
    });
}
