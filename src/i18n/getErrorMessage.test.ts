import {MediaError} from 'features/media/mediaError';
import {media} from './en/media';
import {getErrorMessage} from './getErrorMessage';

it("translates an RTK Query error's problem code", () => {
  const failure = {code: 'invalid_code', status: 400, retryAfterMs: null};

  expect(getErrorMessage(failure)).toBe('That code is wrong or has expired.');
});

it('uses the media catalog for a MediaError', () => {
  expect(getErrorMessage(new MediaError('diskFull', 'ENOSPC'))).toBe(
    media.errors.diskFull,
  );
});

it.each(['code_of_a_newer_server', new TypeError('x is undefined'), undefined])(
  'shows a general message for %p',
  error => {
    expect(getErrorMessage(error)).toBe(
      'Something went wrong. Please try again.',
    );
  },
);
