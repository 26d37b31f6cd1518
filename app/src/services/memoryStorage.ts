import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export function createMemoryStorage(): AsyncStorage {
  const values = new Map<string, string>();
  const read = (key: string) => values.get(key) ?? null;
  return {
    getItem: async (key) => read(key),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, read(key)])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}
