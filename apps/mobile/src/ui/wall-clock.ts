import type { FieldProps } from './Field';

export type WallClockMode = 'date' | 'datetime';

/** Values are wall-clock text in no zone: '2027-01-11T08:00', '2027-01-11', or '' for blank. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  /** Called on Enter in a browser. */
  onSubmitEditing?: () => void;
  /** Where a phone's picker opens while the field is blank. The present hour unless given. */
  startAt?: string;
  testID?: string;
}

export interface WallClockFieldProps extends DateFieldProps {
  mode: WallClockMode;
}

/** Pickers run in UTC, which skips no hour, so the device's own clock changes hide no time. */
export const PICKER_ZONE = 'UTC';

export function toPickerDate(wallClock: string): Date {
  return new Date(wallClock.includes('T') ? `${wallClock}:00Z` : `${wallClock}T12:00:00Z`);
}

export function fromPickerDate(date: Date, mode: WallClockMode): string {
  const pattern = mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDThh:mm';
  return date.toISOString().slice(0, pattern.length);
}

export function presentHour(now: Date): Date {
  return new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate(), now.getHours()));
}
