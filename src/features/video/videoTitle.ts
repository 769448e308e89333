import {z} from 'zod';

import {countCharacters} from 'features/text/countCharacters';
import {t} from 'i18n';

/** In Unicode code points, as the server counts them. */
export const MAX_TITLE_LENGTH = 60;

/** Names that a camera or a photo picker generated, such as `IMG_2908` or a UUID. */
const GENERATED_NAME_PATTERN =
  /^(?:(?:img|vid|pxl|mov|dsc|video|trim)[\s._-]*)?[\d\s._-]*$|[0-9a-f]{8}-[0-9a-f]{4}-/i;

export function truncateTitle(
  title: string,
  maxLength = MAX_TITLE_LENGTH,
): string {
  return Array.from(title.trim()).slice(0, maxLength).join('').trim();
}

/** Undefined if no person chose the name. */
export function getTitleFromFileName(fileName = ''): string | undefined {
  const name = fileName.replace(/\.\w+$/, '');
  return GENERATED_NAME_PATTERN.test(name) ? undefined : truncateTitle(name);
}

export const titleField = z
  .string()
  .trim()
  .min(1, t('media.rename.required'))
  .refine(
    title => countCharacters(title) <= MAX_TITLE_LENGTH,
    t('media.rename.tooLong', {count: MAX_TITLE_LENGTH}),
  );

/** Shortens `title` so that the clip's suffix always fits. */
export function getClipTitle(title: string): string {
  const suffixLength = countCharacters(t('media.clipTitle', {title: ''}));
  return t('media.clipTitle', {
    title: truncateTitle(title, MAX_TITLE_LENGTH - suffixLength),
  });
}
