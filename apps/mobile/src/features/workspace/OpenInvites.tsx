import type { Invite } from '@wayload/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation } from '../../api';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Button, ListGroup } from '../../ui';
import { InvitedRow } from './InvitedRow';

export function OpenInvites(): ReactNode {
  const { t } = useTranslation();
  const invites = useApiList('listInvites', { input: { limit: 10 } });
  if (!invites.data?.length) return null;

  return (
    <>
      <ListGroup>
        {invites.data.map((invite) => (
          <OpenInvite key={invite.id} invite={invite} />
        ))}
      </ListGroup>
      {invites.hasNextPage && (
        <Button
          variant="soft"
          label={t('workspace.showMore')}
          busy={invites.isFetchingNextPage}
          onPress={() => invites.fetchNextPage()}
        />
      )}
    </>
  );
}

function OpenInvite({ invite: { id, email, role, sentAt } }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const age = useFormats().age(sentAt, useNow());
  const resend = useApiMutation('resendInvite');
  const withdraw = useApiMutation('withdrawInvite');
  return (
    <InvitedRow
      email={email}
      state={`${t(`common.role.${role}`)} · ${t('workspace.invitation.invited', { age })}`}
      resend={() => resend.mutateAsync({ params: { id } })}
      withdraw={() => withdraw.mutateAsync({ params: { id } })}
    />
  );
}
