const MB = 1024 * 1024;

/** By the name of each store, its values. Together they are the device's disk. */
export const stores = {};
export const limits = {valueBytes: 2 * MB, totalBytes: 6 * MB};

const bytesOnDisk = () =>
  Object.values(stores)
    .flatMap((values) => [...values].flat())
    .reduce((sum, text) => sum + Buffer.byteLength(text), 0);

/** AsyncStorage as on Android: a large value cannot be read back, and a write past the total is undone. */
export function createAsyncStorage(name) {
  stores[name] = new Map();
  const read = (key) => {
    const value = stores[name].get(key) ?? null;
    if (value && Buffer.byteLength(value) > limits.valueBytes) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  };
  const setMany = jest.fn(async (entries) => {
    const before = stores[name];
    stores[name] = new Map([...before, ...Object.entries(entries)]);
    if (bytesOnDisk() > limits.totalBytes) {
      stores[name] = before;
      throw new Error('database or disk is full');
    }
  });
  return {
    setMany,
    setItem: (key, value) => setMany({[key]: value}),
    getItem: async (key) => read(key),
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, read(key)])),
    removeItem: async (key) => void stores[name].delete(key),
    clear: async () => stores[name].clear(),
  };
}
