import { QueryClientProvider } from '@tanstack/react-query';
import type { User } from '@wayload/core';
import { useEffect, useState, type ReactElement } from 'react';
import {
  createQueryClient,
  isMember,
  openStoredCache,
  rememberUser,
  useApiQuery,
  UserContext,
} from '../api';
import { cancelConfirmation, Splash } from '../ui';
import { MemberNavigator } from './MemberNavigator';
import { getSecondaryScreen } from './screen-loader';

const WelcomeScreen = getSecondaryScreen('WelcomeScreen');

/** Everything that belongs to one user in one workspace. For another, it is mounted afresh. */
export function SignedIn({ user }: { user: User }): ReactElement {
  const [client] = useState(createQueryClient);
  const [cacheOpen, setCacheOpen] = useState(false);
  const { id, workspaceId } = user;

  useEffect(() => {
    const saver = new AbortController();
    void openStoredCache(client, { id, workspaceId }, saver).finally(() => setCacheOpen(true));
    return () => saver.abort();
  }, [client, id, workspaceId]);

  // An open confirmation must not outlive the session that asked for it.
  useEffect(() => cancelConfirmation, []);

  if (!cacheOpen) return <Splash />;
  return (
    <QueryClientProvider client={client}>
      <UserContext value={user}>
        <UserRefresh />
        {isMember(user) ? <MemberNavigator /> : <WelcomeScreen />}
      </UserContext>
    </QueryClientProvider>
  );
}

/** Keeps the stored user current, since a role or a language may change elsewhere. */
function UserRefresh(): null {
  const { data: user } = useApiQuery('getMe', {}, { meta: { offline: 'never' } });
  useEffect(() => {
    if (user) void rememberUser(user);
  }, [user]);
  return null;
}
