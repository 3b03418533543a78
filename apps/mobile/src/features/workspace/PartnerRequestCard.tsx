import { worksIn, type Partnership } from '@wayload/core';
import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useApiMutation, useMember } from '../../api';
import { Banner, Button, ButtonRow, toast } from '../../ui';
import { RequestCard } from './RequestCard';

interface PartnerRequestCardProps {
  partnership: Partnership;
  onAccepted: () => void;
}

export function PartnerRequestCard({
  partnership: { id, partner, email },
  onAccepted,
}: PartnerRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const isAdmin = worksIn('admin', useMember());
  const accept = useApiMutation('acceptPartnership');
  const decline = useApiMutation('declinePartnership');
  if (!partner) return null;

  // By promise, as a live update may take this card away before the answer arrives.
  const becomePartners = (): Promise<void> =>
    accept.mutateAsync({ params: { id } }).then(() => {
      toast(t('workspace.partners.accepted', { company: partner.name }));
      onAccepted();
    }, noop);

  return (
    <RequestCard from={partner} request={t('workspace.partners.request', { email })}>
      <FailureBanner error={accept.error ?? decline.error} />
      {isAdmin ? (
        <ButtonRow>
          <Button
            variant="outline"
            label={t('workspace.decline')}
            busy={decline.isPending}
            onPress={() => decline.mutate({ params: { id } })}
          />
          <Button label={t('workspace.accept')} busy={accept.isPending} onPress={becomePartners} />
        </ButtonRow>
      ) : (
        <Banner tone="neutral" message={t('workspace.partners.adminAnswers')} />
      )}
    </RequestCard>
  );
}
