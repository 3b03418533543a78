// Draws the icons and the splash image from assets/brand/mark.json.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const BRAND = path.join(import.meta.dirname, '../assets/brand');
const PUBLIC = path.join(import.meta.dirname, '../public');
const mark = JSON.parse(await readFile(path.join(BRAND, 'mark.json'), 'utf8'));
const MARK_CENTRE = 24;

/** `span` is how many of the mark's units the picture is wide: the more, the smaller the mark. */
const PICTURES = {
  icon: { pixels: 1024, span: 56, ground: mark.red },
  // Android masks this one, and only its middle two thirds are sure to show.
  'adaptive-icon': { pixels: 1024, span: 88 },
  'notification-icon': { pixels: 96, span: 38 },
  splash: { pixels: 512, span: 56, corner: 15, ground: 'white', chevrons: mark.red },
  favicon: { pixels: 96, span: 46, corner: 12, ground: mark.red },
  'icon-192': { folder: PUBLIC, pixels: 192, span: 56, corner: 13, ground: mark.red },
  'icon-512': { folder: PUBLIC, pixels: 512, span: 56, corner: 13, ground: mark.red },
  'icon-maskable': { folder: PUBLIC, pixels: 512, span: 64, ground: mark.red },
};

function svgOf({ pixels, span, corner = 0, ground = 'none', chevrons = 'white' }) {
  const edge = MARK_CENTRE - span / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
         viewBox="${edge} ${edge} ${span} ${span}">
      <rect x="${edge}" y="${edge}" width="${span}" height="${span}" rx="${corner}" fill="${ground}"/>
      <path d="${mark.path}" fill="${chevrons}" stroke="${chevrons}" stroke-width="2"
            stroke-linejoin="round"/>
    </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(svgOf(picture)))
    .png({ palette: true })
    .toFile(path.join(picture.folder ?? BRAND, `${name}.png`));
}
