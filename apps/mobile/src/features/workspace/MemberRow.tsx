import { nameOrAddressOf, worksIn, type Colleague } from '@wayload/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { Avatar, ListRow, useIsDesk } from '../../ui';
import { joinDetails } from '../../ui/join-details';

interface MemberRowProps {
  member: Colleague;
  onManage: () => void;
}

export function MemberRow({ member, onManage }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const viewer = useMember();
  const isDesk = useIsDesk();
  const name = nameOrAddressOf(member);
  const role = t(`common.role.${member.role}`);
  const contacts = compact([member.email, member.phone]);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={member.id === viewer.id ? t('workspace.members.you', { name }) : name}
      subtitle={isDesk ? joinDetails(...contacts) : [role, ...contacts].join('\n')}
      value={isDesk ? role : undefined}
      onPress={worksIn('admin', viewer) ? onManage : undefined}
    />
  );
}
