import { QueryClientProvider } from '@tanstack/react-query';
import type { User } from '@wayload/core';
import { useEffect, useState, type ReactElement } from 'react';
import { createQueryClient, isMember, rememberUser, useApiQuery, UserContext } from '../api';
import { cancelConfirmation } from '../ui';
import { MemberNavigator } from './MemberNavigator';
import { getSecondaryScreen } from './screen-loader';
import { StoredDataLoader } from './StoredDataLoader';

const WelcomeScreen = getSecondaryScreen('WelcomeScreen');

/** Everything that belongs to one user in one workspace. For another, it is mounted afresh. */
export function SignedIn({ user }: { user: User }): ReactElement {
  const [client] = useState(createQueryClient);

  // An open confirmation must not outlive the session that asked for it.
  useEffect(() => cancelConfirmation, []);

  return (
    <QueryClientProvider client={client}>
      <UserContext value={user}>
        <StoredDataLoader>
          <UserRefresh />
          {isMember(user) ? <MemberNavigator /> : <WelcomeScreen />}
        </StoredDataLoader>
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
