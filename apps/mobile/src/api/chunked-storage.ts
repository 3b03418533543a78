import AsyncStorage from '@react-native-async-storage/async-storage';
import { compact, difference } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

// Android cannot read back a large value. At three UTF-8 bytes a character, this is under 500 KB.
const CHUNK_LENGTH = 150_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/**
 * Stores `text` of any length. The value at `key` lists the other chunks' keys on its first line,
 * and is written last, so a failed or interrupted write leaves the previous text readable.
 * Calls for one `key` must not overlap.
 */
export async function writeChunkedText(key: string, text: string): Promise<void> {
  const [firstChunk = '', ...otherChunks] = splitIntoChunks(text);
  const chunksByKey = new Map(otherChunks.map((chunk) => [`${key}.${randomUUID()}`, chunk]));
  const chunkKeys = [...chunksByKey.keys()];
  try {
    for (const [chunkKey, chunk] of chunksByKey) await AsyncStorage.setItem(chunkKey, chunk);
    await AsyncStorage.setItem(key, `${chunkKeys.join()}\n${firstChunk}`);
  } catch (error) {
    await removeKeys(chunkKeys);
    throw error;
  }
  await removeKeys(difference(await findChunkKeys(key), chunkKeys));
}

/** Null if `key` or one of its chunks is missing. */
export async function readChunkedText(key: string): Promise<string | null> {
  const value = (await AsyncStorage.getItem(key)) ?? '';
  const lineEnd = value.indexOf('\n');
  if (lineEnd === -1) return null;

  const chunkKeys = compact(value.slice(0, lineEnd).split(','));
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
  return chunks.includes(null) ? null : value.slice(lineEnd + 1) + chunks.join('');
}

export async function removeChunkedText(key: string): Promise<void> {
  await removeKeys([key, ...(await findChunkKeys(key))]);
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    // Native storage would replace each half of a split surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end += 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

async function findChunkKeys(key: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((storedKey) => storedKey.startsWith(`${key}.`));
}

async function removeKeys(keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
