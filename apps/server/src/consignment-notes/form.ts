import type { Language } from '@wayload/core';

export type Line = string | false | null | undefined;

export interface Box {
  number?: number;
  label?: string;
  /** The first line, in bold. */
  lead?: Line;
  lines?: Line[];
  /** A path within `SIGNATURE_BOX`. Null leaves room for a pen. */
  signature?: string | null;
  /** Its share of the row's width, 1 unless given. */
  span?: number;
  align?: 'right';
}

/** A row of several boxes stays on one page. A box that is alone in its row may run on for pages. */
export type Row = Box[];

export interface FormPart {
  /** Stands above the rows on each page that they reach. */
  heading?: Row;
  rows: Row[];
}

/** A paper form, worded and ready to print. */
export interface Form {
  language: Language;
  title: string;
  reference: string;
  status: string;
  parts: FormPart[];
  footer: (page: number, pages: number) => string;
}
