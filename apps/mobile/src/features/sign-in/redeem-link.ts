import { useSession, type Api, type Session } from '../../api';

export async function redeemLink(api: Api, token: string): Promise<Session> {
  const session = await api.call('redeemLink', { input: { token } });
  useSession.setState({ redeemedLinkToken: token });
  return session;
}

export function isRedeemedLink(path: string): boolean {
  const { redeemedLinkToken } = useSession.getState();
  return redeemedLinkToken !== undefined && path.includes(redeemedLinkToken);
}
