import { WORKSPACE_KINDS, type newcomerSchema } from '@wayload/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { ChoiceGroup, FormTextField } from '../../ui';
import { KIND_ICONS } from '../workspace/kind-icons';

interface NewCompanyFieldsProps {
  control: Control<z.input<typeof newcomerSchema>, unknown, z.output<typeof newcomerSchema>>;
}

export function NewCompanyFields({ control }: NewCompanyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'company.kind' });
  return (
    <>
      <FormTextField
        control={control}
        name="company.name"
        label={t('workspace.company.name')}
        autoComplete="organization"
      />
      <ChoiceGroup
        ref={field.ref}
        label={t('signIn.welcome.kind')}
        options={WORKSPACE_KINDS.map((value) => ({
          value,
          icon: KIND_ICONS[value],
          label: t(`common.workspaceKind.${value}`),
          description: t(`signIn.welcome.kinds.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}
