import { MAX_PHOTO_MEGAPIXELS, PHOTO_QUALITY, Refusal, shrunkSizeOf } from '@wayload/core';
import sharp from 'sharp';

export interface Renditions {
  image: Buffer;
  thumbnail: Buffer;
}

const THUMBNAIL_EDGE = 320;

// JPEG, PNG and WebP. Checked first, so that sharp's other decoders, SVG among them, never run.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

/** Draws an upload afresh as upright JPEGs. Only its pixels survive: no position, no payload. */
export async function renditionsOf(upload: Buffer): Promise<Renditions> {
  if (!PHOTO_SIGNATURE.test(upload.toString('latin1', 0, 12))) refuseAsNoPhoto();

  const photo = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { autoOrient: upright } = await photo.metadata().catch(refuseAsNoPhoto);
  if (upright.width * upright.height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', {
      reason: { key: 'photos.tooManyPixels', values: { limit: MAX_PHOTO_MEGAPIXELS } },
    });
  }

  const image = await photo
    .resize(shrunkSizeOf(upright))
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_QUALITY * 100 })
    .toBuffer()
    .catch(refuseAsNoPhoto);
  const thumbnail = await sharp(image).resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE).toBuffer();
  return { image, thumbnail };
}

function refuseAsNoPhoto(): never {
  throw new Refusal('unsupported_media', { reason: { key: 'photos.notAPhoto' } });
}
