import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useApi } from '../../api';
import { useUnsentCount } from '../../outbox';
import { confirm, ListGroup, ListRow, Spinner, Stack } from '../../ui';
import { signOutEverywhere, signOutHere } from '../sign-in/sign-out';

export function SignOutRows(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const count = useUnsentCount();
  const everywhere = useMutation({ mutationFn: () => signOutEverywhere(api) });
  const unsentWarning = count > 0 && t('profile.unsent', { count });

  const ask = (title: string, message: string): Promise<boolean> =>
    confirm({ title, message, confirmLabel: t('profile.signOut'), destructive: true });

  async function leaveHere(): Promise<void> {
    if (!unsentWarning || (await ask(t('profile.signOutQuestion'), unsentWarning))) {
      await signOutHere(api);
    }
  }

  async function leaveEverywhere(): Promise<void> {
    const message = compact([t('profile.everywhereMessage'), unsentWarning]).join('\n\n');
    if (await ask(t('profile.everywhereQuestion'), message)) everywhere.mutate();
  }

  return (
    <Stack>
      <FailureBanner error={everywhere.error} />
      <ListGroup title={t('profile.account')}>
        <ListRow icon="log-out" title={t('profile.signOut')} trailing={false} onPress={leaveHere} />
        <ListRow
          icon="smartphone"
          title={t('profile.signOutEverywhere')}
          subtitle={t('profile.everywhereHint')}
          trailing={everywhere.isPending && <Spinner size="small" />}
          onPress={leaveEverywhere}
        />
      </ListGroup>
    </Stack>
  );
}
