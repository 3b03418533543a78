import { createStore, del, get, set } from 'idb-keyval';
import type { PhotoStore } from './photo-store';

const photos = createStore('wayload', 'unsent-photos');
const shownUris = new Map<string, string>();

async function read(name: string): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(name, photos);
  return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
}

export const devicePhotoStore: PhotoStore = {
  async keep(name, uri) {
    // Bytes, because Safari's private windows store no Blob.
    await set(name, await (await fetch(uri)).arrayBuffer(), photos);
  },

  async uriOf(name) {
    const photo = await read(name);
    if (photo && !shownUris.has(name)) shownUris.set(name, URL.createObjectURL(photo));
    return shownUris.get(name) ?? null;
  },

  async formOf(name) {
    const photo = await read(name);
    if (!photo) return null;

    const form = new FormData();
    form.append('file', photo, 'photo.jpg');
    return form;
  },

  async erase(name) {
    const uri = shownUris.get(name);
    if (uri) URL.revokeObjectURL(uri);
    shownUris.delete(name);
    await del(name, photos);
  },
};
