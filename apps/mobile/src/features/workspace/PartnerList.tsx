import { foldText, worksIn, type Partnership } from '@wayload/core';
import { partition, sortBy, uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useMember } from '../../api';
import { EmptyState, IconTile, ListGroup, ListRow } from '../../ui';
import { InvitedRow } from './InvitedRow';
import { PartnerRow } from './PartnerRow';

export function PartnerList({ partnerships }: { partnerships: Partnership[] }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = worksIn('admin', useMember());
  if (partnerships.length === 0) {
    const message = t(isAdmin ? 'workspace.partners.noneHint' : 'workspace.partners.adminInvites');
    return <EmptyState icon="link" title={t('workspace.partners.none')} message={message} />;
  }

  const [invited, answered] = partition(partnerships, ({ status }) => status === 'pending');
  const activeFirst = sortBy(answered, [
    ({ status }) => status !== 'active',
    ({ partner }) => foldText(partner?.name ?? ''),
  ]);
  const companies = uniqBy(activeFirst, ({ partner }) => partner?.id);

  return (
    <>
      {invited.length > 0 && (
        <ListGroup>
          {invited.map(
            ({ id, email }) => email && <InvitedPartner key={id} id={id} email={email} />,
          )}
        </ListGroup>
      )}
      {companies.length > 0 && (
        <ListGroup>
          {companies.map((partnership) => (
            <PartnerRow key={partnership.id} partnership={partnership} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function InvitedPartner({ id, email }: { id: string; email: string }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = worksIn('admin', useMember());
  const invite = useApiMutation('invitePartner');
  const end = useApiMutation('endPartnership');
  const state = t('workspace.partners.status.pending');

  return isAdmin ? (
    <InvitedRow
      email={email}
      state={state}
      resend={() => invite.mutateAsync({ input: { email } })}
      withdraw={() => end.mutateAsync({ params: { id } })}
    />
  ) : (
    <ListRow
      leading={<IconTile icon="mail" tone="warning" round />}
      title={email}
      subtitle={state}
    />
  );
}
