import {getErrorCode} from 'data/api/apiError';
import {errors} from './en/errors';
import {media} from './en/media';
import {t} from './index';

function hasKey<Catalog extends object>(
  catalog: Catalog,
  key: string,
): key is keyof Catalog & string {
  return key in catalog;
}

/** The user's text for a thrown error, an RTK Query error or an error code. */
export function getErrorMessage(error: unknown): string {
  const code = typeof error === 'string' ? error : getErrorCode(error);
  if (hasKey(media.errors, code)) {
    return t(`media.errors.${code}`);
  }
  // A newer server may send a code that this version does not know.
  return t(hasKey(errors, code) ? `errors.${code}` : 'errors.unknown');
}
