import { useMemo, type ReactElement } from 'react';
import {
  ApiContext,
  createApi,
  forgetSession,
  useConnectionWatch,
  useSession,
  type Api,
  type Backend,
} from '../api';
import { useLanguage } from '../device/locale';
import { SignedIn } from './SignedIn';
import { VisitorNavigator } from './VisitorNavigator';

/** Chooses between signing in and the app proper, and gives either an API of its own. */
export function SessionGate({ backend }: { backend: Backend }): ReactElement {
  const session = useSession((state) => state.session);
  const language = useLanguage();
  const token = session?.token;
  const visitorLanguage = token ? undefined : language;
  const api = useMemo(
    () => apiFor(backend, token, visitorLanguage),
    [backend, token, visitorLanguage],
  );
  useConnectionWatch(api);

  return (
    <ApiContext value={api}>
      {session ? (
        <SignedIn key={`${session.user.id} ${session.user.workspaceId}`} user={session.user} />
      ) : (
        <VisitorNavigator />
      )}
    </ApiContext>
  );
}

function apiFor(backend: Backend, token: string | undefined, visitorLanguage = 'en'): Api {
  if (!token) return createApi(backend, { headers: { 'Accept-Language': visitorLanguage } });

  return createApi(backend, {
    headers: { Authorization: `Bearer ${token}` },
    onUnauthenticated() {
      if (useSession.getState().session?.token === token) void forgetSession('expired');
    },
  });
}
