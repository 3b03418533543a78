import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { getFonts } from './fonts';
import type { Form, FormPart } from './form';
import { heightOfRow, INK, printRow } from './print-row';

const MARGINS = { top: 66, right: 32, bottom: 44, left: 32 };
/** A text that runs on begins on a page only if a few of its lines fit there. */
const FIRST_LINES_HEIGHT = 60;

export async function printForm(form: Form): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    bufferPages: true,
    lang: form.language,
    info: { Title: `${form.title} ${form.reference}`, Creator: 'Wayload' },
  });
  const fonts = getFonts();
  pdf.registerFont('regular', fonts.regular).registerFont('bold', fonts.bold).lineGap(1);

  for (const part of form.parts) await printPart(pdf, part);
  const pages = pdf.bufferedPageRange().count;
  for (let page = 0; page < pages; page++) {
    pdf.switchToPage(page);
    printMargins(pdf, form, form.footer(page + 1, pages));
  }
  pdf.end();
  return buffer(pdf);
}

async function printPart(pdf: PDFKit.PDFDocument, { heading, rows }: FormPart): Promise<void> {
  const headingHeight = heading ? heightOfRow(pdf, heading) : 0;

  for (const row of rows) {
    const isFirst = row === rows[0];
    const height = heightOfRow(pdf, row);
    const unbroken = row.length > 1 ? height : Math.min(height, FIRST_LINES_HEIGHT);
    const turnsPage = pdf.y + (isFirst ? headingHeight : 0) + unbroken > pdf.page.maxY();

    if (turnsPage) pdf.addPage();
    if (heading && (isFirst || turnsPage)) printRow(pdf, heading, headingHeight);
    printRow(pdf, row, height);
    // Typesetting dozens of pages in one go would hold up every other request.
    await setImmediate();
  }
}

function printMargins(
  pdf: PDFKit.PDFDocument,
  { title, reference, status }: Form,
  footer: string,
): void {
  const { left, right, bottom } = MARGINS;
  // With a height of its own, text in the bottom margin doesn't start a new page.
  const line = { width: pdf.page.width - left - right, height: bottom };
  pdf.font('bold', 17).fillColor(INK.text).text(title, left, 30, line);
  pdf.font('bold', 12).text(reference, left, 28, { ...line, align: 'right' });
  pdf.font('regular', 8.5).text(status, left, 44, { ...line, align: 'right' });
  pdf.font('regular', 7).fillColor(INK.faint);
  pdf.text(footer, left, pdf.page.maxY() + 12, { ...line, align: 'center' });
}
