export const handlersFor = ({ users, shipper, carrier }) => ({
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
        partner: (viewer.workspaceId === shipper.id ? carrier : shipper).admin.workspace,
      },
    ],
    nextCursor: null,
  }),
});
