import {
  because,
  newFuelStopSchema,
  readNumber,
  type Language,
  type NewFuelStop,
  type NumberUnit,
} from '@wayload/core';
import * as z from 'zod';

type Readings = Pick<NewFuelStop, 'litres' | 'odometerKm'>;

/** Reads what a driver types, and leaves the limits to core. */
export function fuelFormSchema(
  language: Language,
): z.ZodType<Readings, Record<keyof Readings, string>> {
  const typedIn = (unit: NumberUnit) =>
    z.string().transform((text, context): unknown => {
      if (text.trim() === '') return null;
      const reading = readNumber(text, language, { unit });
      if ('value' in reading) return reading.value;
      context.addIssue({ code: 'custom', ...because(reading.flaw) });
      return z.NEVER;
    });

  const { litres, odometerKm } = newFuelStopSchema.shape;
  return z.object({
    litres: typedIn('litres').pipe(litres),
    odometerKm: typedIn('km').pipe(odometerKm),
  });
}
