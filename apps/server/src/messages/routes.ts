import type { messageEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { atomically } from '../platform/idempotency';
import { findUnreadThreads, markMessagesRead } from './reading';
import { findMessage, listMessages, sendMessage } from './thread';

export const messageRoutes: Routes<typeof messageEndpoints> = {
  listMessages: (call) => listMessages(call, call.params.id, call.input),
  sendMessage: atomically(
    (call) => sendMessage(call, call.params.id, call.input),
    (call, id) => findMessage(call, call.params.id, id),
  ),
  markMessagesRead: atomically((call) =>
    markMessagesRead(call, call.params.id, call.params.messageId),
  ),
  findUnreadThreads: (call) => findUnreadThreads(call, call.input.shipmentIds),
};
