import {getInitials} from './getInitials';

it('takes the first letters of the first two words', () => {
  expect(getInitials(' demo range coach')).toBe('DR');
});

it('does not split a surrogate pair', () => {
  expect(getInitials('𠮷田')).toBe('𠮷');
});
