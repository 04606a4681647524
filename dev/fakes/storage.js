/**
 * Creates an in-memory AsyncStorage. The limits count UTF-8 bytes and fail as
 * Android does: a write past `maxTotalSize`, and a read past `maxValueSize`.
 */
export function createFakeStorage({
  maxValueSize = Infinity,
  maxTotalSize = Infinity,
} = {}) {
  let values = new Map();

  function countBytes(text) {
    return new TextEncoder().encode(text).length;
  }

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (value !== null && countBytes(value) > maxValueSize) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function writeEntries(entries) {
    const nextValues = new Map([...values, ...entries]);
    if (
      Number.isFinite(maxTotalSize) &&
      countBytes([...nextValues.values()].join('')) > maxTotalSize
    ) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    values = nextValues;
  }

  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => writeEntries([[key, value]]),
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, readValue(key)]),
    multiSet: async entries => writeEntries(entries),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
}
