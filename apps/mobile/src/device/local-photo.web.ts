import { PHOTO_QUALITY, shrunkSizeOf } from '@wayload/core';
import { invariant } from 'es-toolkit';

export function photoExists(uri: string): Promise<boolean> {
  return fetch(uri).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** In a browser, expo-image-manipulator resamples in JavaScript, which freezes the page. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = shrunkSizeOf(original);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  invariant(context, 'The browser cannot draw');

  // What is transparent would turn black in a JPEG.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }),
  );
}
