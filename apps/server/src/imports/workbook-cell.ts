import { MINUTE_MS, type SheetCell } from '@wayload/core';
import { formatValue } from 'hucre';
import type { CellValue } from 'hucre/xlsx';

/** A time without a date is counted from the first day of the workbook's calendar. */
const LAST_EPOCH_YEAR = 1904;

const TIME_FORMAT = /h\W{1,2}m/i;
/** Shows 4471 as "004471", or 1067 as the postcode "01-067". */
const ZERO_PADDED_FORMAT = /^[^.,#]*00[^.,#]*$/;
/** Shows 24 as "24 t", which must not be read as 24 kg. */
const OTHER_WEIGHT_UNIT_FORMAT = /" ?(t|to|tons?|tonnes?|tonnen|lbs?)\.?"|\\t\b/i;

/** Converts `value` to text where `numberFormat` adds to its meaning. Other numbers stay numbers. */
export function convertCell(value: CellValue, numberFormat = ''): SheetCell {
  if (value instanceof Date) return formatDate(value, numberFormat);
  if (typeof value !== 'number' || !Number.isFinite(value)) return String(value ?? '');

  const isZeroPadded = Number.isInteger(value) && ZERO_PADDED_FORMAT.test(numberFormat);
  return isZeroPadded || OTHER_WEIGHT_UNIT_FORMAT.test(numberFormat)
    ? formatValue(value, numberFormat)
    : value;
}

/** A workbook's dates have no time zone: the UTC fields of `date` are what the cell shows. */
function formatDate(date: Date, numberFormat: string): string {
  const rounded = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS);
  const [day = '', time = ''] = rounded.toISOString().slice(0, 16).split('T');
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' && !TIME_FORMAT.test(numberFormat) ? day : `${day} ${time}`;
}
