/** Keeps each photo's URI in place of its bytes. */
export function fakePhotoStore() {
  const kept = new Map();
  return {
    kept,
    keep: async (name, uri) => void kept.set(name, uri),
    uriOf: async (name) => kept.get(name) ?? null,
    erase: async (name) => void kept.delete(name),
    async formOf(name) {
      if (!kept.has(name)) return null;
      const form = new FormData();
      form.append('file', kept.get(name));
      return form;
    },
  };
}
