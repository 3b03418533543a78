import { companyDetailsSchema } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useMember, useSchemaForm } from '../../api';
import { useSubmit } from '../../api/use-submit';
import { FormTextField, toast } from '../../ui';
import { SaveSheet } from '../../ui/SaveSheet';

export function CompanySheet(sheet: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, address } = useMember().workspace;
  const update = useApiMutation('updateWorkspace');
  const form = useSchemaForm(companyDetailsSchema, { values: { name, address } });
  const saving = useSubmit(form, async (input) => {
    await update.mutateAsync({ input });
    sheet.onClose();
    toast(t('common.saved'));
  });

  return (
    <SaveSheet {...sheet} {...saving} title={t('workspace.company.edit')}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('workspace.company.name')}
        autoComplete="organization"
        onSubmitEditing={saving.submit}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('workspace.company.address')}
        optional
        autoComplete="street-address"
        onSubmitEditing={saving.submit}
      />
    </SaveSheet>
  );
}
