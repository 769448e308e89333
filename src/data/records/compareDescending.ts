/** Orders timestamps newest first. Both must come from `Date.toISOString`. */
export function compareDescending(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}
