import {formatByteCount, formatDuration, formatRelativeTime} from './format';

it('carries rounded seconds into the minutes', () => {
  expect(formatDuration(59_600)).toBe('1:00');
});

it.each([
  ['2027-03-10T14:59:30', 'just now'],
  ['2027-03-10T14:15:00', '45 min ago'],
  ['2027-03-10T12:30:00', '2 h ago'],
  ['2027-03-09T08:00:00', 'yesterday'],
  ['2027-03-01T08:00:00', '1 Mar 2027'],
])('formats %s as "%s"', (date, expectedText) => {
  expect(formatRelativeTime(date, '2027-03-10T15:00:00')).toBe(expectedText);
});

it('formats a byte count in its largest unit', () => {
  expect(formatByteCount(1_572_864)).toBe('1.5 MB');
});
