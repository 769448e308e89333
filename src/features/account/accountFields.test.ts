import {emailField, extractCodeDigits, nicknameField} from './accountFields';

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
