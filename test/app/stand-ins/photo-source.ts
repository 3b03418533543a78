/** Yields whatever a test puts in `next`, and in `pending` for an app that Android has ended. */
export function fakePhotoSource() {
  const source = {
    next: ['file:///camera/photo.heic'],
    pending: [],
    pick: async () => source.next,
    recover: async () => source.pending.splice(0),
    exists: async () => true,
    async shrink(uri) {
      if (!uri.endsWith('.heic')) throw new Error('Not a photo');
      return uri.replace('.heic', '.jpg');
    },
  };
  return source;
}
