import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@wayload/core';
import { isEqual } from 'es-toolkit';
import { create } from 'zustand';
import { tokenVault } from '../device/token-vault';
import { eraseStoredCache } from './stored-cache';

const USER_KEY = 'wayload.user';

export interface Session {
  token: string;
  user: User;
}

interface SessionState {
  session: Session | null;
  /** False until the stored session has been looked for. */
  restored: boolean;
  /** How the last session ended, if one did since the app started. */
  ending?: 'signedOut' | 'expired';
}

export const useSession = create<SessionState>(() => ({ session: null, restored: false }));

/** iOS keeps a token through a reinstall, so a token counts only with its user beside it. */
export async function restoreSession(): Promise<void> {
  try {
    const [token, user] = await Promise.all([tokenVault.read(), AsyncStorage.getItem(USER_KEY)]);
    useSession.setState({
      session: token && user ? { token, user: JSON.parse(user) as User } : null,
    });
  } finally {
    useSession.setState({ restored: true });
  }
}

export async function beginSession(session: Session): Promise<void> {
  await Promise.all([
    tokenVault.keep(session.token),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user)),
  ]);
  useSession.setState({ session, ending: undefined });
}

export async function rememberUser(user: User): Promise<void> {
  const { session } = useSession.getState();
  if (session?.user.id !== user.id || isEqual(session.user, user)) return;

  useSession.setState({ session: { ...session, user } });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Forgets the session and its cached data on this device. A driver's unsent actions stay. */
export async function forgetSession(ending: SessionState['ending']): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;

  useSession.setState({ session: null, ending });
  await Promise.all([
    tokenVault.erase(),
    AsyncStorage.removeItem(USER_KEY),
    eraseStoredCache(session.user.id),
  ]);
}
