import { join } from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../docs/images');
const MARGIN_PX = 24;
const BACKGROUND = '#E5E7EB';

/** Writes `screenshots`, side by side, to `docs/images/<name>.webp`. */
export async function saveImage(name: string, screenshots: Buffer[]): Promise<void> {
  const path = join(OUTPUT_DIRECTORY, `${name}.webp`);
  const layout = { across: screenshots.length, shim: MARGIN_PX, background: BACKGROUND };
  // sharp joins two or more images only.
  const image =
    screenshots.length > 1 ? sharp(screenshots, { join: layout }) : sharp(screenshots[0]);
  await image
    .extend({
      top: MARGIN_PX,
      right: MARGIN_PX,
      bottom: MARGIN_PX,
      left: MARGIN_PX,
      background: BACKGROUND,
    })
    .webp({ quality: 85, smartSubsample: true })
    .toFile(path);
  console.log(`Wrote ${path}`);
}
