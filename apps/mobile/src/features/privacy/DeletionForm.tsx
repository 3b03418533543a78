import { useQueryClient } from '@tanstack/react-query';
import { DELETION_WORD } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { problemIn, refreshTopic, useApi, useUser } from '../../api';
import { Button, FormErrorBanner, ListGroup, Screen, Text } from '../../ui';
import { ConfirmationField } from './ConfirmationField';
import { Consequences } from './Consequences';
import { DownloadRow } from './DownloadRow';
import { useDeletion } from './use-deletion';

/** Needs neither a workspace nor a navigator, so a newcomer gets it too. */
export function DeletionForm({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const client = useQueryClient();
  const { email, drives } = useUser();
  const deletion = useDeletion(DELETION_WORD, () =>
    api.call('deleteMe', {}).catch((error: unknown) => {
      if (problemIn(error)?.code === 'last_admin')
        void refreshTopic(client, { topic: 'workspace' });
      throw error;
    }),
  );
  const { submit, busy, failure } = deletion;

  return (
    <Screen
      width="narrow"
      title={t('privacy.deletion.title')}
      onBack={onBack}
      dock={<FormErrorBanner message={failure} />}
      footer={
        <Button
          variant="danger"
          label={t('privacy.deletion.submit')}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Text>{t('privacy.deletion.lead', { email })}</Text>
      {drives && <Text>{t('privacy.deletion.trips')}</Text>}
      <Consequences />
      <ListGroup>
        <DownloadRow />
      </ListGroup>
      <ConfirmationField deletion={deletion} />
    </Screen>
  );
}
