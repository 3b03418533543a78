import * as z from 'zod';
import { noteField } from '../api/fields';
import { ISSUE_CATEGORIES } from '../issues/issue-report';
import { shipmentSummarySchema } from '../shipments/summary';
import { periodSchema } from './period';

/** Of partners, places and vehicles each. The totals count the rest as well. */
export const MAX_REPORT_ROWS = 100;

/** No truck gets further on one filling, so a longer stretch is a typo or has missed fuel stops. */
export const MAX_KM_BETWEEN_READINGS = 5000;

export const FIGURES = ['loads', 'pickups', 'deliveries', 'waiting', 'issues', 'fuel'] as const;

const punctuality = { loads: z.int(), pickupsOnTime: z.int(), deliveriesOnTime: z.int() };

export const reportSchema = z.object({
  totals: z.object({
    ...punctuality,
    weightKg: z.number(),
    averageWaitMinutes: z.number().nullable(),
    issues: z.int(),
  }),
  /** Each is known by its Monday. */
  weeks: z.array(
    z.object({ key: z.iso.date(), week: z.int(), loads: z.int(), weightKg: z.number() }),
  ),
  partners: z.array(z.object({ key: z.guid(), name: z.string(), ...punctuality })),
  places: z.array(
    z.object({
      key: z.string(),
      name: z.string(),
      town: z.string().nullable(),
      stops: z.int(),
      totalMinutes: z.number(),
      averageMinutes: z.number(),
      longestMinutes: z.number(),
    }),
  ),
  categories: z.array(
    z.object({ key: z.enum(ISSUE_CATEGORIES), issues: z.int(), unresolved: z.int() }),
  ),
  vehicles: z.array(
    z.object({
      key: z.string(),
      plate: z.string(),
      fuelStops: z.int(),
      litres: z.number(),
      consumption: z.object({ litresPer100Km: z.number(), overKm: z.int() }).nullable(),
    }),
  ),
});

/** One number of a report: a row's, named by its `key`, or without a key the total. */
export const figureQuerySchema = periodSchema.safeExtend({
  figure: z.enum(FIGURES),
  key: noteField,
});

/** `amount` is the shipment's part in the figure: kg, minutes late or waited, issues or litres. */
export const countedShipmentSchema = shipmentSummarySchema.extend({ amount: z.number() });

export type Report = z.output<typeof reportSchema>;
export type Figure = (typeof FIGURES)[number];
export type FigureQuery = z.output<typeof figureQuerySchema>;
export type CountedShipment = z.output<typeof countedShipmentSchema>;
