import type { KeyValueStorage } from '@hakobicho/mobile/src/services/offlineQueue/storage';

/** A stand-in for AsyncStorage, for running the offline queue in Node. */
export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    // Like AsyncStorage, it does not return keys in insertion order.
    getAllKeys: async () => [...values.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
