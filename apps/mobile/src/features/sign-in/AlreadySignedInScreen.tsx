import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { beginSession, FailureBanner, useApi, useMember } from '../../api';
import { useUnsentCount } from '../../outbox';
import { Banner, Button, Screen, Text } from '../../ui';
import { redeemLink } from './redeem-link';
import { signOutHere } from './sign-out';

/** A sign-in link opened during a session. The link may belong to another account. */
export function AlreadySignedInScreen({ route, navigation }: ScreenOf<'SignInLink'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { id: userId, email } = useMember();
  const unsentCount = useUnsentCount();
  const goHome = (): void => navigation.popToTop();

  const accountSwitch = useMutation({
    async mutationFn() {
      // Redeemed first, so that an expired link leaves the current session intact.
      const session = await redeemLink(api, route.params.token);
      const isSameUser = session.user.id === userId;
      if (!isSameUser) await signOutHere(api);
      await beginSession(session);
      if (!isSameUser) return;
      // `api` still holds the replaced token.
      api.call('signOut', {}).catch(noop);
      goHome();
    },
  });

  return (
    <Screen
      width="narrow"
      title={t('signIn.already.title')}
      onBack={goHome}
      footer={
        <>
          <Button
            variant="outline"
            label={t('signIn.already.useLink')}
            busy={accountSwitch.isPending}
            onPress={accountSwitch.mutate}
          />
          <Button label={t('signIn.already.stay')} onPress={goHome} />
        </>
      }
    >
      <Text color="secondary">{t('signIn.already.lead', { email })}</Text>
      {unsentCount > 0 && (
        <Banner tone="warning" message={t('profile.unsent', { count: unsentCount })} />
      )}
      <FailureBanner error={accountSwitch.error} />
    </Screen>
  );
}
