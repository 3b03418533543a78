import { worksIn, type Partnership } from '@wayload/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useApiMutation, useMember } from '../../api';
import { Button, IconTile, ListRow, Sheet, Text, toast } from '../../ui';
import { KIND_ICONS } from './kind-icons';

export function PartnerRow({
  partnership: { id, status, partner },
}: {
  partnership: Partnership;
}): ReactNode {
  const { t } = useTranslation();
  const isActive = status === 'active';
  const mayEnd = worksIn('admin', useMember()) && isActive;
  const [open, setOpen] = useState(false);
  const end = useApiMutation('endPartnership');
  if (!partner) return null;

  const kind = t(`common.workspaceKind.${partner.kind}`);
  const close = (): void => setOpen(false);
  const onSuccess = (): void => {
    close();
    toast(t('workspace.partners.ended'));
  };

  return (
    <>
      <ListRow
        leading={
          <IconTile icon={KIND_ICONS[partner.kind]} tone={isActive ? 'success' : 'neutral'} />
        }
        title={partner.name}
        subtitle={`${kind} · ${t(`workspace.partners.status.${status}`)}`}
        onPress={mayEnd ? () => setOpen(true) : undefined}
      />
      <Sheet
        visible={open}
        title={partner.name}
        subtitle={kind}
        onClose={close}
        footer={
          <>
            <Button variant="outline" label={t('workspace.partners.keep')} onPress={close} />
            <Button
              variant="danger"
              label={t('workspace.partners.end')}
              busy={end.isPending}
              onPress={() => end.mutate({ params: { id } }, { onSuccess })}
            />
          </>
        }
      >
        <FailureBanner error={end.error} />
        <Text color="secondary">{t('workspace.partners.endMessage')}</Text>
      </Sheet>
    </>
  );
}
