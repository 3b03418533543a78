import { randomUUID } from 'node:crypto';

const none = () => ({ items: [], nextCursor: null });

export const handlersFor = ({ users, shipper, carrier }) => ({
  createWorkspace({ viewer, input, now }) {
    const workspace = { ...input, id: randomUUID(), createdAt: now };
    Object.assign(viewer, { workspace, workspaceId: workspace.id, role: 'admin' });
    return workspace;
  },
  listInvites: none,
  listMyInvites: none,
  changeRole: ({ params, input }) =>
    Object.assign(
      users.find(({ id }) => id === params.id),
      input,
    ),
  listMembers: ({ viewer }) => ({
    items: users.filter((user) => user.workspaceId === viewer.workspaceId),
    nextCursor: null,
  }),
  listPartnerships: ({ viewer }) => ({
    items: [
      {
        id: carrier.id,
        workspaceA: shipper.id,
        workspaceB: carrier.id,
        status: 'active',
        email: null,
        partner: (viewer.workspaceId === shipper.id ? carrier : shipper).admin.workspace,
      },
    ],
    nextCursor: null,
  }),
});
