import { isNotNil } from 'es-toolkit';
import type { Reading } from '../values/reading';

const ZONE = /(\dz|utc|gmt|\+\d\d(:?\d\d)?|^t.*-\d\d:?\d\d)$/;
const LEAD_IN = /^(t|( ?r\.)?,? ?)/;
const RANGE_MARK = / ?(?:[-–—]|to|bis|do) ?/;
const CLOCK = /^(\d\d?)(?:[:.h]?(\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?m\.?|uhr|h)?$/;
/** A time cell that has lost its format: 0.25 is 06:00, not 00:25. */
const SHARE_OF_A_DAY = /^0\.\d+$/;

/** No time, one ("08:00") or a range's two, from folded text such as "8.00-10.30 uhr". */
export function readTimes(text: string): Reading<string[]> {
  if (ZONE.test(text)) return { flaw: { key: 'importing.flaw.zone' } };

  const clocks = text.replace(LEAD_IN, '');
  const parts = clocks ? clocks.split(RANGE_MARK) : [];
  const times = parts.map(timeOf).filter(isNotNil);
  // In "1-3 pm", the first time would be read as one at night.
  const mixesClocks = new Set(parts.map((part) => /m\.?$/.test(part))).size > 1;
  return times.length < parts.length || times.length > 2 || mixesClocks
    ? { flaw: { key: 'importing.flaw.time' } }
    : { value: times };
}

function timeOf(text: string): string | undefined {
  const [, typedHour, minutes = '00', half] = CLOCK.exec(text) ?? [];
  if (!typedHour || SHARE_OF_A_DAY.test(text)) return undefined;
  const hour = half ? (Number(typedHour) % 12) + (half === 'p' ? 12 : 0) : Number(typedHour);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
