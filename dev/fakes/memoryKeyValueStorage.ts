import type {KeyValueStorage} from 'services/key-value-storage/KeyValueStorage';

export function createMemoryKeyValueStorage(
  rows = new Map<string, string>(),
): KeyValueStorage {
  async function setMany(entries: Record<string, string>) {
    Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
  }

  async function removeMany(keys: string[]) {
    keys.forEach(key => rows.delete(key));
  }

  return {
    setMany,
    removeMany,
    getItem: async key => rows.get(key) ?? null,
    setItem: (key, value) => setMany({[key]: value}),
    removeItem: key => removeMany([key]),
    getAllKeys: async () => [...rows.keys()],
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      keys.forEach(key => (values[key] = rows.get(key) ?? null));
      return values;
    },
  };
}
