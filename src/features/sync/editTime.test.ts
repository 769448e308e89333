import {getEditTime} from './editTime';

beforeEach(() => jest.useFakeTimers({now: Date.parse('2026-05-01T10:00:00Z')}));
afterEach(() => jest.useRealTimers());

it('is the current time if the previous version is older', () => {
  expect(getEditTime('2026-05-01T09:00:00Z')).toBe('2026-05-01T10:00:00.000Z');
});

it('is later than the previous version if the clock is behind', () => {
  expect(getEditTime('2026-05-01T12:00:00.123456Z')).toBe(
    '2026-05-01T12:00:00.124Z',
  );
});
