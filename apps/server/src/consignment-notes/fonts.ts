import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { invariant, once } from 'es-toolkit';
import { create as createFont, type Font } from 'fontkit';

// PDFKit also accepts a font that fontkit has parsed, which @types/pdfkit omits.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace PDFKit.Mixins {
    interface PDFFont {
      registerFont(name: string, font: Font): this;
    }
  }
}

/**
 * The standard PDF fonts lack the Polish letters. All documents share these instances, because
 * decoding a font's layout tables takes longer than typesetting a page.
 */
export const getFonts = once(() => ({
  regular: loadInterFont('400Regular'),
  bold: loadInterFont('600SemiBold'),
}));

function loadInterFont(weight: string): Font {
  const path = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
  );
  const font = createFont(readFileSync(path));
  invariant(font.type === 'TTF', `Expected a TrueType font at ${path}, got ${font.type}`);
  return font;
}
