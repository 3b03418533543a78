import { confirmationSchema, Refusal, validate } from '@wayload/core';

export function handlersFor({ users }) {
  const erase = (user) => void users.splice(users.indexOf(user), 1);
  const adminsOf = ({ workspaceId }) =>
    users.filter((user) => user.workspaceId === workspaceId && user.role === 'admin');

  return {
    exportMe: ({ viewer, now }) => ({ exportedAt: now, account: viewer }),
    deleteMe({ viewer }) {
      if (viewer.role === 'admin' && adminsOf(viewer).length === 1) throw new Refusal('last_admin');
      erase(viewer);
    },
    closeWorkspace({ viewer, input }) {
      validate(confirmationSchema(viewer.workspace.name), input);
      erase(viewer);
    },
  };
}
