import { PHOTO_QUALITY, shrunkSizeOf } from '@wayload/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export async function photoExists(uri: string): Promise<boolean> {
  return new File(uri).exists;
}

/** Re-encodes even a small photo, because an iPhone's are HEIC. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Rendered once for its upright size, which the picker doesn't always know.
  const original = await context.renderAsync();
  const shrunk = await context.resize(shrunkSizeOf(original)).renderAsync();
  try {
    return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
  } finally {
    for (const bitmap of [shrunk, original, context]) bitmap.release();
  }
}
