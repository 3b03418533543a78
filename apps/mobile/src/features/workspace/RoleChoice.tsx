import { ROLES, type Role } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../ui';

interface RoleChoiceProps {
  value: Role;
  onChange: (role: Role) => void;
  warning?: string;
}

export function RoleChoice(choice: RoleChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceGroup
      {...choice}
      label={t('workspace.members.role')}
      options={ROLES.map((value) => ({
        value,
        label: t(`common.role.${value}`),
        description: t(`workspace.members.duties.${value}`),
      }))}
    />
  );
}
