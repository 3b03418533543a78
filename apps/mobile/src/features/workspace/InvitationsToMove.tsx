import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useMember } from '../../api';
import { confirm } from '../../ui';
import { InvitationCard } from './InvitationCard';

/** Invitations to someone who has a workspace already, most often one made by mistake. */
export function InvitationsToMove(): ReactNode {
  const { t } = useTranslation();
  const { workspace } = useMember();
  const { data: invites } = useApiList('listMyInvites', {});

  return invites?.map((invite) => (
    <InvitationCard
      key={invite.id}
      invite={invite}
      getReady={() =>
        confirm({
          title: t('workspace.invitation.moveTitle', { company: invite.workspace.name }),
          message: t('workspace.invitation.moveMessage', { company: workspace.name }),
          confirmLabel: t('workspace.invitation.move'),
        })
      }
    />
  ));
}
