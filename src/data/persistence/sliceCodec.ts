/** Storage rows by key. */
export type Rows = Record<string, string>;

/** The value that marks a row as deleted, so that deletes share a transaction with writes. */
export const DELETED_ROW = '';

export type SliceState = Record<string, unknown>;

/** Converts between a slice's state and its storage rows. Row keys exclude the slice name. */
export type SliceCodec = {
  /** Returns only the rows that differ between `previous` and `next`. */
  encodeChanges(previous: SliceState, next: SliceState): Rows;
  /** Adds one row to `state`. Throws if the row is invalid. */
  decodeRow(state: SliceState, rowKey: string, text: string): void;
};

export type SliceCodecs = Record<string, SliceCodec>;

function listChangedKeys(previous: SliceState, next: SliceState): string[] {
  const changedKeys = Object.keys(next).filter(
    key => next[key] !== previous[key],
  );
  const removedKeys = Object.keys(previous).filter(key => !(key in next));
  return [...changedKeys, ...removedKeys];
}

/** Stores each top-level key of a slice as one JSON row. */
export function createJsonCodec(
  isValid: (value: unknown, rowKey: string) => boolean,
): SliceCodec {
  return {
    encodeChanges(previous, next) {
      const rows: Rows = {};
      for (const key of listChangedKeys(previous, next)) {
        rows[key] = JSON.stringify(next[key]) ?? DELETED_ROW;
      }
      return rows;
    },
    decodeRow(state, rowKey, text) {
      const value: unknown = JSON.parse(text);
      if (!isValid(value, rowKey)) {
        throw new Error(`Row ${rowKey} has a missing or invalid field`);
      }
      // Immer's deep freeze stops at a frozen object, which keeps the first edit fast.
      state[rowKey] = Object.freeze(value);
    },
  };
}

/**
 * For a slice of the form `{[groupKey]: {[id]: text}}`. Stores each text, a JSON
 * object, as the row `groupKey/id`, and does not parse it.
 */
export const groupedTextCodec: SliceCodec = {
  encodeChanges(previous, next) {
    const rows: Rows = {};
    for (const groupKey of listChangedKeys(previous, next)) {
      const previousGroup = (previous[groupKey] ?? {}) as Rows;
      const nextGroup = (next[groupKey] ?? {}) as Rows;
      for (const id of listChangedKeys(previousGroup, nextGroup)) {
        rows[`${groupKey}/${id}`] = nextGroup[id] ?? DELETED_ROW;
      }
    }
    return rows;
  },
  decodeRow(state, rowKey, text) {
    if (!text.startsWith('{') || !text.endsWith('}')) {
      throw new Error(`Row ${rowKey} is not a complete JSON object`);
    }
    const separatorIndex = rowKey.indexOf('/');
    const group = (state[rowKey.slice(0, separatorIndex)] ??= {}) as Rows;
    group[rowKey.slice(separatorIndex + 1)] = text;
  },
};
