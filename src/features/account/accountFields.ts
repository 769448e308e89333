import {countCharacters} from 'features/text/countCharacters';
import {t} from 'i18n';
import {z} from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_NICKNAME_LENGTH = 20;

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: t('account.emailInvalid'),
    }),
  );

/** Keeps the digits of a typed or pasted code. NFKC turns full-width digits into ASCII. */
export function extractCodeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, SIGN_IN_CODE_LENGTH);
}

export const codeField = z
  .string()
  .length(SIGN_IN_CODE_LENGTH, t('account.codeInvalid'));

/** Anything but spaces, control characters, zero-width characters and fillers. */
const VISIBLE_CHARACTER_PATTERN =
  /[^\p{Z}\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export const nicknameField = z
  .string()
  .trim()
  .regex(VISIBLE_CHARACTER_PATTERN, t('account.nicknameRequired'))
  .refine(
    nickname => countCharacters(nickname) <= MAX_NICKNAME_LENGTH,
    t('common.tooLong', {count: MAX_NICKNAME_LENGTH}),
  );

export const MAX_BIO_LENGTH = 300;
const MAX_YEAR_COUNT = 80;

export const bioField = z
  .string()
  .trim()
  .refine(
    bio => countCharacters(bio) <= MAX_BIO_LENGTH,
    t('common.tooLong', {count: MAX_BIO_LENGTH}),
  );

/** An empty field counts as 0. */
export const yearCountField = z
  .string()
  .transform(text => text.normalize('NFKC').trim())
  .refine(
    text => /^\d*$/.test(text) && Number(text) <= MAX_YEAR_COUNT,
    t('coaching.editProfile.yearsInvalid', {count: MAX_YEAR_COUNT}),
  )
  .transform(Number);

/** Splits an eight-character learner code into two groups, for reading aloud. */
export function formatLearnerCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
