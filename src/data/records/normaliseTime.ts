/** Converts the server's RFC 3339 time to the fixed-width UTC form that sorts as text. */
export function normaliseTime(time: string): string {
  return new Date(time).toISOString();
}
