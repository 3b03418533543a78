import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from './document-picker';

export const deviceDocumentPicker: DocumentPicker = {
  async pick(extensions) {
    const file = (await getDocumentAsync({ type: extensions, base64: false })).assets?.[0]?.file;
    if (!file) return null;

    const form = new FormData();
    // A copy, since a browser won't send a file that was saved again after it was picked.
    form.append('file', new Blob([await file.arrayBuffer()]), file.name);
    return { name: file.name, size: file.size, form };
  },
};
