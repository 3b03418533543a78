import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSaver {
  /** Hands a file to the user: the share sheet on a phone, a download in a browser. */
  save(file: { name: string; type: string; bytes: ArrayBuffer }): Promise<void>;
}

export const deviceFileSaver: FileSaver = {
  async save({ name, type, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
  },
};
