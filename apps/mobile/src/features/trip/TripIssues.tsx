import type { Shipment } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsent } from '../../outbox';
import { Section } from '../../ui';
import { IssueList } from '../issues/IssueList';

export function TripIssues({ trip }: { trip: Shipment }): ReactNode {
  const { t } = useTranslation();
  const count = useUnsent('reportIssue', trip.id).length + trip.issues.length;
  return (
    count > 0 && (
      <Section title={t('trip.issues')}>
        <IssueList shipment={trip} />
      </Section>
    )
  );
}
