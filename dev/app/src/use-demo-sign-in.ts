import type { Person } from '@wayload/dev-server/demo/companies';
import { latestCodeTo } from '@wayload/dev-server/sign-in-code';
import {
  beginSession,
  createApi,
  forgetSession,
  useSession,
  type Backend,
} from '@wayload/mobile/src/api';
import { noop } from 'es-toolkit';
import { useState } from 'react';

export interface DemoSignIn {
  signInAs(person: Person): void;
  /** Whose sign-in is under way. */
  pending?: Person;
  failed: boolean;
}

/** Signs in as anyone does, but reads the mailed code from the dev mailbox. */
async function switchTo({ email }: Person, backend: Backend): Promise<void> {
  const visitor = createApi(backend, { headers: {} });
  await visitor.call('requestCode', { input: { email } });
  const mailbox = await fetch(`${backend.origin}/mailbox.json`);
  const code = latestCodeTo(email, (await mailbox.json()) as { to: string; subject: string }[]);
  const session = await visitor.call('verifyCode', { input: { email, code } });

  const previous = useSession.getState().session;
  if (previous) {
    await forgetSession('signedOut');
    const headers = { Authorization: `Bearer ${previous.token}` };
    await createApi(backend, { headers }).call('signOut', {}).catch(noop);
  }
  await beginSession(session);
}

export function useDemoSignIn(backend: Backend): DemoSignIn {
  const [pending, setPending] = useState<Person>();
  const [failed, setFailed] = useState(false);

  function signInAs(person: Person): void {
    if (pending) return;
    setPending(person);
    setFailed(false);
    void switchTo(person, backend)
      .catch(() => setFailed(true))
      .finally(() => setPending(undefined));
  }
  return { signInAs, pending, failed };
}
