/** An in-memory key-value store that can be told to reject its next read or write. */
export function createMemoryStore(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  let failingReadKey: string | null = null;
  let isNextWriteFailing = false;

  return {
    entries,
    failNextRead(key: string) {
      failingReadKey = key;
    },
    failNextWrite() {
      isNextWriteFailing = true;
    },
    async getItem(key: string) {
      if (key === failingReadKey) {
        failingReadKey = null;
        throw new Error(`injected read failure for key "${key}"`);
      }
      return entries.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (isNextWriteFailing) {
        isNextWriteFailing = false;
        throw new Error(`injected write failure for key "${key}"`);
      }
      entries.set(key, value);
    },
  };
}
