import { mayDriveAs, nameOrAddressOf, type Colleague } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useApiMutation, useMember } from '../../api';
import { Button, confirm, Sheet, toast } from '../../ui';
import { RoleChoice } from './RoleChoice';

interface MemberSheetProps {
  member: Colleague;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const isSelf = useMember().id === member.id;
  const [role, setRole] = useState(member.role);
  const changeRole = useApiMutation('changeRole');
  const removeMember = useApiMutation('removeMember');
  const params = { id: member.id };
  const name = nameOrAddressOf(member);
  const parting = isSelf ? 'workspace.members.leave' : 'workspace.members.remove';

  const closingWith = (message: string): { onSuccess: () => void } => ({
    onSuccess() {
      onClose();
      toast(message);
    },
  });

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t(`${parting}.title`, { name }),
      message: t(`${parting}.message`),
      confirmLabel: t(`${parting}.action`),
      destructive: true,
    });
    if (confirmed) removeMember.mutate({ params }, closingWith(t(`${parting}.done`, { name })));
  }

  function warning(): string | undefined {
    if (isSelf && role !== 'admin') return t('workspace.members.losesAdmin');
    return mayDriveAs(member.role) && !mayDriveAs(role)
      ? t('workspace.members.losesTrips')
      : undefined;
  }

  return (
    <Sheet
      visible
      title={name}
      subtitle={member.email}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={t(`${parting}.action`)}
            busy={removeMember.isPending}
            onPress={remove}
          />
          <Button
            label={t('common.save')}
            busy={changeRole.isPending}
            onPress={() =>
              changeRole.mutate({ params, input: { role } }, closingWith(t('common.saved')))
            }
          />
        </>
      }
    >
      <FailureBanner error={removeMember.error ?? changeRole.error} />
      <RoleChoice value={role} onChange={setRole} warning={warning()} />
    </Sheet>
  );
}
