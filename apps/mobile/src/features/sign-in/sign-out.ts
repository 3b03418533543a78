import { noop } from 'es-toolkit';
import { forgetSession, type Api } from '../../api';

/** Works offline too: the device forgets the only copy of its token, whether or not the API hears. */
export function signOutHere(api: Api): Promise<void> {
  api.call('signOut', {}).catch(noop);
  return forgetSession('signedOut');
}

export async function signOutEverywhere(api: Api): Promise<void> {
  await api.call('signOutEverywhere', {});
  await forgetSession('signedOut');
}
