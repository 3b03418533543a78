import { SIGNATURE_BOX } from '@wayload/core';
import { range } from 'es-toolkit';

const MARGIN = 60;
const BASELINE_Y = 175;
const POINTS_PER_LETTER = 12;
const SLANT = 0.3;

/** Returns an SVG path that resembles handwriting, with one slanted loop per letter of `name`. */
export function generateSignature(name: string): string {
  const letters = [...name.replaceAll(' ', '')];
  const letterWidth = (SIGNATURE_BOX.width - 2 * MARGIN) / letters.length;

  const points = letters.flatMap((letter, letterIndex) =>
    range(POINTS_PER_LETTER).map((pointIndex) => {
      const progress = pointIndex / POINTS_PER_LETTER;
      const angle = 2 * Math.PI * progress;
      const height = (getLetterHeight(letter) * (1 - Math.cos(angle))) / 2;
      const x = MARGIN + letterWidth * (letterIndex + progress + Math.sin(angle) / 3);
      return `${Math.round(x + height * SLANT)} ${Math.round(BASELINE_Y - height)}`;
    }),
  );
  return `M${points.join('L')}`;
}

/** Negative for a letter with a descender. */
function getLetterHeight(letter: string): number {
  if (/\p{Lu}/u.test(letter)) return 130;
  if (/[bdfhklt]/.test(letter)) return 85;
  return /[gjpqy]/.test(letter) ? -50 : 32;
}
