import type { Formats, Stop, TextKey, Translate } from '@wayload/core';
import type { Box } from './form';

export interface Wording {
  t: Translate;
  /** A paper has no reader's clock, so each time is that of its stop. */
  formatsAt: (stop: Stop) => Formats;
}

type NumberIn<Key> = Key extends `consignmentNote.box.${infer N extends number}` ? N : never;

/** Gives a box its number on the CMR form, and the heading that belongs to that number. */
export function numbered(t: Translate): (number: NumberIn<TextKey>, content?: Box) => Box {
  return (number, content) => ({ ...content, number, label: t(`consignmentNote.box.${number}`) });
}
