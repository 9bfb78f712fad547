/** AsyncStorage's interface over a map. A write fails once the values exceed `capacity` characters. */
export function createMemoryStorage({ capacity = Infinity } = {}) {
  const entries = new Map();
  const getSize = () => [...entries.values()].reduce((sum, value) => sum + value.length, 0);
  return {
    entries,
    getSize,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    async setItem(key, value) {
      if (getSize() + value.length > capacity) throw new Error('storage is full');
      entries.set(key, value);
    },
  };
}
