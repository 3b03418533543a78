import * as z from 'zod';
import type { EndpointTable } from '../api/endpoint';
import { idField, listField } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/paging';
import { messageSchema, newMessageSchema } from './message';

export const MAX_THREADS_PER_LOOKUP = 100;

const onThread = { topic: 'messages', access: 'member' } as const;

export const messageEndpoints = {
  listMessages: {
    ...onThread,
    method: 'GET',
    path: '/shipments/:id/messages',
    summary: "List a shipment's messages, newest first",
    input: pageQuerySchema,
    output: pageOf(messageSchema),
  },
  sendMessage: {
    ...onThread,
    method: 'POST',
    path: '/shipments/:id/messages',
    summary: 'Write to both offices and the driver',
    input: newMessageSchema,
    output: messageSchema,
    creates: true,
  },
  markMessagesRead: {
    ...onThread,
    method: 'POST',
    path: '/shipments/:id/messages/:messageId/read',
    summary: 'Mark a message and all before it as read',
  },
  findUnreadThreads: {
    ...onThread,
    method: 'GET',
    path: '/messages/unread',
    summary: 'Find which of up to 100 shipments, separated by commas, have unread messages',
    input: z.object({
      shipmentIds: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(listField(idField, { max: MAX_THREADS_PER_LOOKUP })),
    }),
    output: z.object({ shipmentIds: z.array(z.guid()) }),
  },
} as const satisfies EndpointTable;
