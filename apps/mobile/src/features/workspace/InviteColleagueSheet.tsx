import { newInviteSchema, type NewInvite } from '@wayload/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useMember, useSchemaForm } from '../../api';
import { useSubmit } from '../../api/use-submit';
import { EmailField, toast } from '../../ui';
import { SaveSheet } from '../../ui/SaveSheet';
import { RoleChoice } from './RoleChoice';

export function InviteColleagueSheet(sheet: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { kind } = useMember().workspace;
  const invite = useApiMutation('inviteColleague');
  const form = useSchemaForm<NewInvite, NewInvite>(newInviteSchema, {
    defaultValues: { email: '', role: kind === 'carrier' ? 'driver' : 'booker' },
    reValidateMode: 'onBlur',
  });
  const sending = useSubmit(form, async (input) => {
    await invite.mutateAsync({ input });
    form.resetField('email');
    sheet.onClose();
    toast(t('workspace.invitation.sentTo', { email: input.email }));
  });

  return (
    <SaveSheet
      {...sheet}
      {...sending}
      title={t('workspace.members.invite')}
      submitLabel={t('workspace.invitation.send')}
    >
      <EmailField control={form.control} name="email" autoComplete="off" />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
      />
    </SaveSheet>
  );
}
