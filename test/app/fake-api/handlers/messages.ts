import { randomUUID } from 'node:crypto';
import { found, hasRight } from '@wayload/core';

export function handlersFor(api) {
  api.messages = [];
  const shipmentFor = (viewer, id) =>
    found(api.shipments.find((each) => each.id === id && hasRight('see', viewer, each)));
  const threadOf = (id) => api.messages.filter(({ shipmentId }) => shipmentId === id);
  const seenBy = (viewer, { readers, ...message }) => ({
    ...message,
    read: readers.has(viewer.id),
  });

  return {
    listMessages: ({ viewer, params }) => ({
      items: threadOf(shipmentFor(viewer, params.id).id).map((each) => seenBy(viewer, each)),
      nextCursor: null,
    }),
    sendMessage({ viewer, params, input, now }) {
      const shipment = shipmentFor(viewer, params.id);
      const owns = viewer.workspaceId === shipment.ownerWorkspaceId;
      api.messages.unshift({
        id: randomUUID(),
        at: now,
        ...input,
        shipmentId: shipment.id,
        senderId: viewer.id,
        senderName: viewer.name,
        companyName: owns ? shipment.ownerName : shipment.carrierName,
        byDriver: shipment.driverId === viewer.id,
        readers: new Set([viewer.id]),
      });
      return seenBy(viewer, api.messages[0]);
    },
    markMessagesRead({ viewer, params }) {
      const thread = threadOf(params.id);
      const from = thread.findIndex(({ id }) => id === params.messageId);
      for (const { readers } of thread.slice(from)) readers.add(viewer.id);
    },
    findUnreadThreads: ({ viewer, input }) => ({
      shipmentIds: input.shipmentIds.filter((id) =>
        threadOf(id).some(({ readers }) => !readers.has(viewer.id)),
      ),
    }),
  };
}
