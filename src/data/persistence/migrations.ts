import type {Rows} from './sliceCodec';

/**
 * Converts one row to the next format version. It returns the rows that replace
 * it: none to drop the row, or another key to move it.
 */
export type Migration = (key: string, text: string) => Rows;

/** `MIGRATIONS[n - 1]` converts format version n to n + 1. Only append to this list. */
export const MIGRATIONS: Migration[] = [];

export function getFormatVersion(migrations: Migration[]): number {
  return migrations.length + 1;
}

/** Applies `migrations` in order to one row. Throws if one of them does. */
export function migrateRow(
  key: string,
  text: string,
  migrations: Migration[],
): Rows {
  return migrations.reduce<Rows>(
    (rows, migrate) =>
      Object.assign(
        {},
        ...Object.entries(rows).map(entry => migrate(...entry)),
      ),
    {[key]: text},
  );
}
