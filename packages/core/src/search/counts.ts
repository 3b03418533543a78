import * as z from 'zod';
import { SHIPMENT_STATUSES } from '../shipments/shipment';

/** Counting stops one past this, so that it costs a large company no more than a small one. */
export function maxExactCount({ q }: { q?: string | null }): number {
  return q ? 99 : 999;
}

export const statusCountsSchema = z.record(z.enum(SHIPMENT_STATUSES), z.int());

export type StatusCounts = z.output<typeof statusCountsSchema>;
