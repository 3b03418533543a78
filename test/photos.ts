import sharp from 'sharp';

export const aPicture = ({ width = 640, height = 480, background = 'peru' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } });

export function asUpload(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/**
 * An A4 form as a phone stores it: 4000 × 3000 on its side, with a tag that says so. Its upper half
 * holds strokes 0.2 mm wide and as far apart, like those of six-point print.
 */
export function aSidewaysForm() {
  const pixels = Buffer.alloc(4000 * 3000, 255);
  for (let row = 0; row < 3000; row++)
    if (row % 6 < 3) pixels.fill(0, row * 4000, row * 4000 + 2000);

  return sharp(pixels, { raw: { width: 4000, height: 3000, channels: 1 } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 52/1 39/1' } })
    .jpeg()
    .toBuffer();
}

/** How many of that form's 500 strokes can be told apart along a line near the top. */
export async function strokesLegibleIn(jpeg) {
  const { width } = await sharp(jpeg).metadata();
  const line = await sharp(jpeg)
    .extract({ left: 0, top: 100, width, height: 1 })
    .greyscale()
    .raw()
    .toBuffer();
  const inked = [...line].filter((grey) => grey < 80 || grey > 175).map((grey) => grey < 80);
  return inked.filter((ink, index) => ink && !inked[index - 1]).length;
}
