import { partnerInviteSchema, worksIn } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useMember, useSchemaForm } from '../../api';
import { useSubmit } from '../../api/use-submit';
import { EmailField, Sheet, Text, toast } from '../../ui';
import { SaveSheet } from '../../ui/SaveSheet';

export function InvitePartnerSheet(sheet: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = worksIn('admin', useMember());
  const invite = useApiMutation('invitePartner');
  const form = useSchemaForm(partnerInviteSchema, {
    defaultValues: { email: '' },
    reValidateMode: 'onBlur',
  });
  const sending = useSubmit(form, async (input) => {
    await invite.mutateAsync({ input });
    form.resetField('email');
    sheet.onClose();
    toast(t('workspace.invitation.sentTo', input));
  });
  const title = t('workspace.partners.invite');

  if (!isAdmin) {
    return (
      <Sheet {...sheet} title={title}>
        <Text color="secondary">{t('workspace.partners.adminInvites')}</Text>
      </Sheet>
    );
  }
  return (
    <SaveSheet {...sheet} {...sending} title={title} submitLabel={t('workspace.invitation.send')}>
      <Text color="secondary">{t('workspace.partners.howToInvite')}</Text>
      <EmailField
        control={form.control}
        name="email"
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={sending.submit}
      />
    </SaveSheet>
  );
}
