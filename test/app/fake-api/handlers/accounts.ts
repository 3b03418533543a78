import { randomInt, randomUUID } from 'node:crypto';
import { invalidField } from '@wayload/core';

const newcomer = (email) => ({
  id: randomUUID(),
  email,
  name: '',
  phone: null,
  language: 'en',
  role: null,
  workspaceId: null,
  workspace: null,
  drives: false,
  pushToken: null,
  notifyPrefs: {},
});

export function handlersFor(api) {
  api.mails = [];

  function admit({ email }) {
    if (!api.users.some((user) => user.email === email)) api.users.push(newcomer(email));
    const user = api.users.find((user) => user.email === email);
    return { token: user.id, user };
  }

  return {
    checkHealth: () => ({ status: 'ok' }),
    requestCode: ({ input }) =>
      void api.mails.push({ ...input, code: String(randomInt(1e5, 1e6)), token: randomUUID() }),
    verifyCode({ input }) {
      const mail = api.mails.find(
        ({ email, code }) => email === input.email && code === input.code,
      );
      if (!mail) throw invalidField('code', { key: 'signIn.flaws.wrongCode' });
      return admit(mail);
    },
    redeemLink({ input }) {
      const mail = api.mails.find(({ token }) => token === input.token);
      if (!mail) throw invalidField('token', { key: 'signIn.flaws.deadLink' });
      return admit(mail);
    },
    signOut: () => undefined,
    getMe: ({ viewer }) => viewer,
    updateMe: ({ viewer, input }) =>
      Object.assign(viewer, input, {
        notifyPrefs: { ...viewer.notifyPrefs, ...input.notifyPrefs },
      }),
  };
}
