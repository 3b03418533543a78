import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useMember } from '../../api';
import { Button, FormErrorBanner, Sheet, Text } from '../../ui';
import { ConfirmationField } from './ConfirmationField';
import { Points } from './Points';
import { useDeletion } from './use-deletion';

export function CloseWorkspaceSheet(sheet: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { name } = useMember().workspace;
  const deletion = useDeletion(name, (input) => api.call('closeWorkspace', { input }));
  const { submit, busy, failure } = deletion;

  return (
    <Sheet
      {...sheet}
      title={t('privacy.closing.title')}
      subtitle={name}
      footer={
        <Button variant="danger" label={t('privacy.closing.submit')} busy={busy} onPress={submit} />
      }
    >
      <Points
        losses
        icon="alert-triangle"
        title={t('privacy.closing.warning')}
        points={t('privacy.closing.points')}
      />
      <Text color="secondary">{t('privacy.closing.kept')}</Text>
      <ConfirmationField deletion={deletion} />
      <FormErrorBanner message={failure} />
    </Sheet>
  );
}
