import * as z from 'zod';
import { NOTIFICATION_TYPES } from './notification-types';

export const notificationSchema = z.object({
  id: z.guid(),
  userId: z.guid(),
  shipmentId: z.guid(),
  type: z.enum(NOTIFICATION_TYPES),
  title: z.string(),
  /** Its first line names the shipment. */
  body: z.string(),
  /** Bad news, such as a cancellation or a new issue. */
  setback: z.boolean(),
  /** The path in the app where this reader learns more. */
  link: z.string(),
  read: z.boolean(),
  at: z.iso.datetime(),
});

export type Notification = z.output<typeof notificationSchema>;
