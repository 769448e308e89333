import {getErrorCode, type ErrorCode} from 'data/api/apiError';
import {errors} from './en/errors';
import {t} from './index';

/** The user's text for a thrown error, an RTK Query error or an error code. */
export function getErrorMessage(error: unknown): string {
  const code =
    typeof error === 'string' ? (error as ErrorCode) : getErrorCode(error);
  return code in errors
    ? t(`errors.${code as keyof typeof errors}`)
    : t('errors.unknown');
}
