/**
 * The `updatedAt` of an edit. It is later than that of the version it replaces,
 * so that the edit wins even if this phone's clock is behind.
 */
export function getEditTime(previousUpdatedAt?: string): string {
  const earliestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestMs)).toISOString();
}
