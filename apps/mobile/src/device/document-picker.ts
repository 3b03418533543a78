import { getDocumentAsync } from 'expo-document-picker';
import { createUploadForm } from './upload-form';

export interface PickedDocument {
  name: string;
  /** In bytes, where the system knows. */
  size: number | undefined;
  /** The document as an upload's form, as it was when picked. It can be sent many times. */
  form: FormData;
}

export interface DocumentPicker {
  /** Null if the user cancels. */
  pick(extensions: string[]): Promise<PickedDocument | null>;
}

export const deviceDocumentPicker: DocumentPicker = {
  async pick() {
    // Phones filter by media type, and their storage apps don't agree on a CSV file's.
    const [document] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!document) return null;

    const { uri, name, size } = document;
    const form = createUploadForm({ uri, name, type: 'application/octet-stream' });
    return { name, size, form };
  },
};
