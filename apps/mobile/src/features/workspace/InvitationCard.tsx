import { useMutation } from '@tanstack/react-query';
import type { Invite } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, rememberUser, useApiMutation } from '../../api';
import { Button, ButtonRow } from '../../ui';
import { RequestCard } from './RequestCard';

interface InvitationCardProps {
  invite: Invite;
  /** Runs before joining, and calls it off by answering false. */
  getReady: () => Promise<boolean>;
}

export function InvitationCard({ invite, getReady }: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const params = { id: invite.id };
  const accept = useApiMutation('acceptInvite');
  const decline = useApiMutation('declineInvite');
  const join = useMutation({
    async mutationFn() {
      if (await getReady()) await rememberUser(await accept.mutateAsync({ params }));
    },
  });

  return (
    <RequestCard
      from={invite.workspace}
      request={t('workspace.invitation.toJoin', { role: t(`common.role.${invite.role}`) })}
    >
      <FailureBanner error={join.error ?? decline.error} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('workspace.decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate({ params })}
        />
        <Button
          label={t('workspace.invitation.join')}
          busy={join.isPending}
          onPress={() => join.mutate()}
        />
      </ButtonRow>
    </RequestCard>
  );
}
