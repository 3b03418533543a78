import { uniq } from 'es-toolkit';
import * as z from 'zod';
import { dayField, idField, optionalText } from '../api/fields';
import { SHIPMENT_STATUSES, type ShipmentStatus } from '../shipments/shipment';

/** `?status=requested,accepted` and `?status=requested&status=accepted` mean the same. */
const statusesField = z.preprocess(
  (given: ShipmentStatus | readonly ShipmentStatus[]) => uniq(String(given).split(',')),
  z.array(z.enum(SHIPMENT_STATUSES)),
);

export const shipmentFilterSchema = z.object({
  status: statusesField.optional(),
  q: optionalText,
  /** The first pickup's local day is on or after this one. */
  from: dayField.optional(),
  to: dayField.optional(),
  /** The company on the other side; one's own id finds the own fleet's loads. */
  partnerId: idField.optional(),
});

export type ShipmentFilter = z.output<typeof shipmentFilterSchema>;
export type ShipmentFilterInput = z.input<typeof shipmentFilterSchema>;
