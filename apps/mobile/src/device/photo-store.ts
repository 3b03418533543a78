import { Directory, File, Paths } from 'expo-file-system';
import { createUploadForm } from './upload-form';

/** Lasting storage for unsent photos. They go by name, since iOS moves an app's folder on updates. */
export interface PhotoStore {
  keep(name: string, uri: string): Promise<void>;
  uriOf(name: string): Promise<string | null>;
  /** The photo as an upload's form, or null if it is gone. */
  formOf(name: string): Promise<FormData | null>;
  erase(name: string): Promise<void>;
}

const folder = (): Directory => new Directory(Paths.document, 'unsent-photos');
const fileOf = (name: string): File => new File(folder(), `${name}.jpg`);

async function uriOf(name: string): Promise<string | null> {
  const file = fileOf(name);
  return file.exists ? file.uri : null;
}

export const devicePhotoStore: PhotoStore = {
  uriOf,

  async keep(name, uri) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(name));
  },

  async formOf(name) {
    const uri = await uriOf(name);
    return uri ? createUploadForm({ uri, name: 'photo.jpg', type: 'image/jpeg' }) : null;
  },

  async erase(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },
};
