import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { beginSession, FailureBanner, useApi } from '../../api';
import { Button } from '../../ui';
import { Entrance } from './Entrance';
import { redeemLink } from './redeem-link';

/** Mail scanners open links, so it takes a press to use this one up. */
export function SignInLinkScreen({ route, navigation }: ScreenOf<'SignInLink'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [busy, start] = useTransition();
  const [failure, setFailure] = useState<Error | null>(null);
  const signIn = (): Promise<void> =>
    redeemLink(api, route.params.token).then(beginSession).catch(setFailure);

  return (
    <Entrance title={t('signIn.linkTitle')} lead={t('signIn.linkLead')}>
      <FailureBanner error={failure} />
      <Button label={t('signIn.submit')} busy={busy} onPress={() => start(signIn)} />
      <Button
        variant="outline"
        label={t('signIn.codeInstead')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </Entrance>
  );
}
