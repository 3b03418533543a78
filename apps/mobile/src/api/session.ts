import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@wayload/core';
import { isEqual } from 'es-toolkit';
import { create } from 'zustand';
import { tokenVault } from '../device/token-vault';
import { problemIn } from './failure';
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
  deletion?: 'underWay' | 'done';
  /** The token of the last sign-in link used since the app started. */
  redeemedLinkToken?: string;
}

export const useSession = create<SessionState>(() => ({ session: null, restored: false }));

/** iOS keeps a token through a reinstall, so a token counts only with its user beside it. */
export async function restoreSession(): Promise<void> {
  try {
    const [token, user] = await Promise.all([tokenVault.read(), AsyncStorage.getItem(USER_KEY)]);
    useSession.setState({
      session: token && user ? { token, user: JSON.parse(user) as User } : null,
      restored: true,
    });
  } catch {
    // Signing in again overwrites the unreadable values.
    useSession.setState({ session: null, restored: true, ending: 'expired' });
  }
}

export async function beginSession(session: Session): Promise<void> {
  await Promise.all([
    tokenVault.keep(session.token),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user)),
  ]);
  useSession.setState({ session, ending: undefined, deletion: undefined });
}

export async function rememberUser(user: User): Promise<void> {
  const { session } = useSession.getState();
  if (session?.user.id !== user.id || isEqual(session.user, user)) return;

  useSession.setState({ session: { ...session, user } });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/**
 * Forgets the session and its cached data on this device. A driver's unsent actions stay, and so
 * do the drafts of someone who didn't choose to go.
 */
export async function forgetSession(ending: SessionState['ending']): Promise<void> {
  const { session, deletion } = useSession.getState();
  // Other calls may be refused before a deletion's own answer arrives.
  if (!session || (ending === 'expired' && deletion === 'underWay')) return;

  useSession.setState({ session: null, ending });
  await Promise.all([
    tokenVault.erase(),
    AsyncStorage.removeItem(USER_KEY),
    eraseStoredCache(session.user.id),
    ending === 'signedOut' && eraseDrafts(session.user.id),
  ]);
}

export async function forgetAccountAfter(deleteIt: () => Promise<void>): Promise<void> {
  useSession.setState({ deletion: 'underWay' });
  try {
    await deleteIt();
  } catch (error) {
    useSession.setState({ deletion: undefined });
    if (problemIn(error)?.code === 'unauthenticated') await forgetSession('expired');
    throw error;
  }
  useSession.setState({ deletion: 'done' });
  await forgetSession('signedOut');
}

async function eraseDrafts(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`wayload.draft.${userId}.`)));
}
