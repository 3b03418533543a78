import * as z from 'zod';
import { SHIPMENT_STATUSES } from '../shipments/shipment';

/** Counting stops one past this, so that it costs a large company no more than a small one. */
export const MAX_EXACT_COUNT = 999;

export const statusCountsSchema = z.record(z.enum(SHIPMENT_STATUSES), z.int());

export type StatusCounts = z.output<typeof statusCountsSchema>;
