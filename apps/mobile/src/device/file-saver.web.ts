import type { FileSaver } from './file-saver';

// Safari reads the address only after it has asked whether to allow the download.
const KEEP_ADDRESS_MS = 60_000;

export const deviceFileSaver: FileSaver = {
  async save({ name, type, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  },
};
