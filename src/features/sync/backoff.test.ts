import {getBackoffDelayMs, parseRetryAfterMs} from './backoff';

const NOW_MS = Date.parse('2026-05-01T10:00:00Z');

it('stays at 5 min after any number of failures', () => {
  expect(getBackoffDelayMs(5000)).toBe(300_000);
});

it.each([
  ['120', 120_000],
  ['Fri, 01 May 2026 10:00:30 GMT', 30_000],
  ['Fri, 01 May 2026 09:00:00 GMT', 0],
  ['99999999999', 86_400_000],
  ['soon', null],
  [undefined, null],
])('reads the Retry-After header %p as %p', (header, expectedMs) => {
  expect(parseRetryAfterMs(header, NOW_MS)).toBe(expectedMs);
});
