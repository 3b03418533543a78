import { SIGNATURE_BOX } from '@wayload/core';
import { compact, sumBy } from 'es-toolkit';
import type { Box, Row } from './form';

type Pdf = PDFKit.PDFDocument;

export const INK = { text: '#111111', form: '#C42424', faint: '#5F6673' };

const PADDING = 5;
const NUMBER_WIDTH = 13;
const ROOM_FOR_A_PEN = 20;
const SIGNATURE_SCALE = 0.2;

interface Paragraph {
  text: string;
  font: 'regular' | 'bold';
  size: number;
  color: string;
  indent: number;
}

export function heightOfRow(pdf: Pdf, row: Row): number {
  const heights = placed(pdf, row).map(({ box, width }) => {
    const written = sumBy(paragraphsOf(box), ({ text, font, size, indent }) =>
      pdf.font(font, size).heightOfString(text, { width: width - 2 * PADDING - indent }),
    );
    return written + roomBelowText(box);
  });
  return Math.max(...heights) + 2 * PADDING;
}

/** Prints from the current line on, and ends below the row. */
export function printRow(pdf: Pdf, row: Row, height: number): void {
  const top = pdf.y;
  const firstPage = lastPageOf(pdf);

  for (const { box, left, width } of placed(pdf, row)) {
    if (box.number) {
      pdf.font('bold', 7.5).fillColor(INK.form);
      pdf.text(String(box.number), left + PADDING, top + PADDING - 1, { lineBreak: false });
    }
    pdf.y = top + PADDING;
    for (const { text, font, size, color, indent } of paragraphsOf(box)) {
      pdf.font(font, size).fillColor(color);
      pdf.text(text, left + PADDING + indent, pdf.y, {
        width: width - 2 * PADDING - indent,
        align: box.align,
      });
    }
    if (box.signature) printSignature(pdf, box.signature, left + PADDING);
  }

  const lastPage = lastPageOf(pdf);
  const bottom = lastPage === firstPage ? top + height : pdf.y + PADDING;
  for (let page = firstPage; page <= lastPage; page++) {
    pdf.switchToPage(page);
    const from = page === firstPage ? top : pdf.page.margins.top - PADDING;
    const to = page === lastPage ? bottom : pdf.page.maxY() + PADDING;
    pdf.lineWidth(0.6).strokeColor(INK.form);
    for (const { left, width } of placed(pdf, row)) pdf.rect(left, from, width, to - from).stroke();
  }
  pdf.y = bottom;
}

function printSignature(pdf: Pdf, path: string, left: number): void {
  pdf.save().translate(left, pdf.y).scale(SIGNATURE_SCALE);
  pdf.rect(0, 0, SIGNATURE_BOX.width, SIGNATURE_BOX.height).clip();
  pdf.lineWidth(5).lineCap('round').lineJoin('round').strokeColor(INK.text);
  pdf.path(path).stroke().restore();
}

function placed({ page }: Pdf, row: Row): { box: Box; left: number; width: number }[] {
  const spanOf = (boxes: Box[]): number => sumBy(boxes, ({ span = 1 }) => span);
  const unit = (page.width - page.margins.left - page.margins.right) / spanOf(row);
  return row.map((box, index) => ({
    box,
    left: page.margins.left + unit * spanOf(row.slice(0, index)),
    width: unit * spanOf([box]),
  }));
}

/** Line breaks within a text are dropped, since a name with 150 of them would outgrow its page. */
function paragraphsOf({ number, label, lead, lines = [] }: Box): Paragraph[] {
  const body = { font: 'regular', size: 8.5, color: INK.text, indent: 0 } as const;
  const paragraphs = compact<Paragraph | '' | false | null | undefined>([
    label && {
      ...body,
      text: label,
      size: 6.5,
      color: INK.form,
      indent: number ? NUMBER_WIDTH : 0,
    },
    lead && { ...body, text: lead, font: 'bold' },
    ...lines.map((text) => text && { ...body, text }),
  ]);
  return paragraphs.map((each) => ({
    ...each,
    text: each.text.replace(/[\t-\r\x85\u2028\u2029]+/g, ' '),
  }));
}

function roomBelowText({ number, lines, signature }: Box): number {
  if (signature !== undefined) return SIGNATURE_BOX.height * SIGNATURE_SCALE;
  const isBlank = number && lines && compact(lines).length === 0;
  return isBlank ? ROOM_FOR_A_PEN : 0;
}

const lastPageOf = (pdf: Pdf): number => pdf.bufferedPageRange().count - 1;
