import { personalDetailsSchema } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rememberUser, useApiMutation, useSchemaForm, useUser } from '../../api';
import { useSubmit } from '../../api/use-submit';
import { FormTextField, toast } from '../../ui';
import { SaveSheet } from '../../ui/SaveSheet';

export function PersonalDetailsSheet(sheet: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { name, phone } = useUser();
  const update = useApiMutation('updateMe');
  const form = useSchemaForm(personalDetailsSchema, { values: { name, phone } });
  const saving = useSubmit(form, async (input) => {
    await rememberUser(await update.mutateAsync({ input }));
    sheet.onClose();
    toast(t('common.saved'));
  });

  return (
    <SaveSheet {...sheet} {...saving} title={t('profile.edit')}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={saving.submit}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        optional
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={saving.submit}
      />
    </SaveSheet>
  );
}
