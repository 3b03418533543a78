import type { Member, User, Workspace } from '@wayload/core';
import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import type { Api } from './client';

export const ApiContext = createContext<Api | null>(null);
export const UserContext = createContext<User | null>(null);

/** The API as whoever is signed in. It stays theirs, so nothing is ever sent as the next user. */
export function useApi(): Api {
  const api = use(ApiContext);
  invariant(api, 'The API is used outside the app');
  return api;
}

export function useUser(): User {
  const user = use(UserContext);
  invariant(user, 'This screen needs someone who is signed in');
  return user;
}

export type SignedInMember = User & Member & { workspace: Workspace };

export function isMember(user: User): user is SignedInMember {
  return user.workspace !== null;
}

export function useMember(): SignedInMember {
  const user = useUser();
  invariant(isMember(user), 'This screen needs someone who has a workspace');
  return user;
}
