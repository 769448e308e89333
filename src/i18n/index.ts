import {I18n} from 'i18n-js';
import numberFormats from 'i18n-js/json/en.json';
import {en} from './en';

type PluralForms = {one: string; other: string};

type CatalogKey<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends string | PluralForms
    ? Key
    : `${Key}.${CatalogKey<Catalog[Key]>}`;
}[keyof Catalog & string];

export type TranslationKey = CatalogKey<typeof en>;

export const i18n = new I18n(numberFormats);
i18n.store({en});

/** Returns the catalog text for `key`, with each `%{name}` replaced from `values`. */
export function t(
  key: TranslationKey,
  values?: Record<string, string | number>,
): string {
  return i18n.t(key, values);
}
