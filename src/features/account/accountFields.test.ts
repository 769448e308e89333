import {
  emailField,
  extractCodeDigits,
  nicknameField,
  yearCountField,
} from './accountFields';

it('normalises a capitalised email with outer spaces', () => {
  expect(emailField.parse(' Golfer@Example.COM ')).toBe('golfer@example.com');
});

it('rejects an email without a domain', () => {
  expect(emailField.safeParse('golfer').success).toBe(false);
});

it.each([' 123 456\n', '123-456', '１２３４５６', 'Your code: 123456'])(
  'extracts the code from %j',
  text => {
    expect(extractCodeDigits(text)).toBe('123456');
  },
);

it('accepts a nickname of 20 supplementary-plane characters', () => {
  expect(nicknameField.safeParse('𠮷'.repeat(20)).success).toBe(true);
});

it.each(['   ', 'a'.repeat(21)])('rejects the nickname %j', nickname => {
  expect(nicknameField.safeParse(nickname).success).toBe(false);
});

it.each([
  [' 12 ', 12],
  ['', 0],
  ['８０', 80],
])('reads the year count %j as %d', (text, expectedCount) => {
  expect(yearCountField.parse(text)).toBe(expectedCount);
});

it.each(['81', '-1', '2.5', '1e1'])('rejects the year count %j', text => {
  expect(yearCountField.safeParse(text).success).toBe(false);
});

it.each(['\u200B', '\u3164 \u2060', '\0'])(
  'refuses the invisible nickname %j',
  nickname => {
    expect(nicknameField.safeParse(nickname).success).toBe(false);
  },
);
