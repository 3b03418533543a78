export const handlersFor = () => ({
  checkHealth: () => ({ status: 'ok' }),
  getMe: ({ viewer }) => viewer,
  signOut: () => undefined,
});
