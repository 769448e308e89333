import {MediaError, UnsupportedCodecError} from 'features/media/mediaError';
import {t} from 'i18n';

import {getErrorMessage} from './getErrorMessage';

const CODEC_NAMES: Record<string, string> = {avc: 'H.264', mp4v: 'MPEG-4'};

/** The user's text for a failure of media work, which may also be an API failure. */
export function describeMediaError(error: unknown): string {
  if (error instanceof UnsupportedCodecError) {
    const codec = CODEC_NAMES[error.codec] ?? error.codec.toUpperCase();
    return t('media.unsupportedCodec', {codec});
  }
  return error instanceof MediaError
    ? t(`media.errors.${error.code}`)
    : getErrorMessage(error);
}
