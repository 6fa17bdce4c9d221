import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export type FakeStorage = KeyValueStorage & {
  items: Map<string, string>;
  unreadableKeys: Set<string>;
  unwritableKeys: Set<string>;
};

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    items: new Map(),
    unreadableKeys: new Set(),
    unwritableKeys: new Set(),
    async getItem(key) {
      if (storage.unreadableKeys.has(key)) throw new Error(`Cannot read key "${key}"`);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.unwritableKeys.has(key)) throw new Error(`Cannot write key "${key}": the disk is full`);
      storage.items.set(key, value);
    },
  };
  return storage;
}
