/** A key-value store whose reads and writes can be made to fail. */
export function createStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  let isReadFailing = false;
  let isWriteFailing = false;

  return {
    values,
    async getItem(key) {
      if (isReadFailing) throw new Error("Storage read failed");
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (isWriteFailing) throw new Error("Storage is full");
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    failReads: () => (isReadFailing = true),
    allowReads: () => (isReadFailing = false),
    failWrites: () => (isWriteFailing = true),
    allowWrites: () => (isWriteFailing = false),
  };
}
