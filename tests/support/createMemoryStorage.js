/** The part of AsyncStorage that the upload queue uses. */
export function createMemoryStorage() {
  const valuesByKey = new Map();
  return {
    async getItem(key) {
      return valuesByKey.get(key) ?? null;
    },
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
  };
}
