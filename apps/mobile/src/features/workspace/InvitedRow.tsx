import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../api';
import { Button, IconTile, ListRow, Sheet, Text, toast } from '../../ui';

interface InvitedRowProps {
  email: string;
  state: string;
  resend: () => Promise<unknown>;
  withdraw: () => Promise<unknown>;
}

/** A colleague or partner who hasn't answered yet. */
export function InvitedRow({ email, state, resend, withdraw }: InvitedRowProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function closeWith(message: string): void {
    setOpen(false);
    toast(message);
  }
  const resending = useMutation({
    mutationFn: resend,
    onSuccess: () => closeWith(t('workspace.invitation.sentTo', { email })),
  });
  const withdrawing = useMutation({
    mutationFn: withdraw,
    onSuccess: () => closeWith(t('workspace.invitation.withdrawn')),
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="mail" tone="warning" round />}
        title={email}
        subtitle={state}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('workspace.invitation.title')}
        subtitle={state}
        onClose={() => setOpen(false)}
        footer={
          <>
            <Button
              variant="danger"
              label={t('workspace.invitation.withdraw')}
              busy={withdrawing.isPending}
              onPress={() => withdrawing.mutate()}
            />
            <Button
              label={t('workspace.invitation.resend')}
              busy={resending.isPending}
              onPress={() => resending.mutate()}
            />
          </>
        }
      >
        <FailureBanner error={withdrawing.error ?? resending.error} />
        <Text color="secondary">{t('workspace.invitation.waitsFor', { email })}</Text>
      </Sheet>
    </>
  );
}
