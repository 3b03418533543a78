import type { Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../api';
import { SyncBadge, useEntries, useUnsent } from '../../outbox';
import { EmptyState, Stack } from '../../ui';
import { SyncBanner } from '../trip/SyncBanner';
import { IssueCard } from './IssueCard';
import { ReportedIssue } from './ReportedIssue';

export function IssueList({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const hasRefusals = useEntries().some(({ state }) => state === 'refused');
  // After a lost reply, the server already has what the queue still holds.
  const unsent = useUnsent('reportIssue', shipment.id).filter(
    ({ request }) => !shipment.issues.some(({ at }) => at === request.input.at),
  );

  if (unsent.length + shipment.issues.length === 0) {
    return (
      <EmptyState icon="check-circle" title={t('issues.none')} message={t('issues.noneHint')} />
    );
  }
  return (
    <Stack>
      {/* Office staff have no trip screen on which to retry or discard. */}
      {hasRefusals && !user.drives && <SyncBanner />}
      {unsent.reverse().map(({ id, request, at, photos, state }) => (
        <IssueCard
          key={id}
          {...request.input}
          reporter={user.name}
          at={at}
          photos={photos}
          badge={<SyncBadge state={state} />}
        />
      ))}
      {[...shipment.issues].reverse().map((issue) => (
        <ReportedIssue key={issue.id} shipment={shipment} issue={issue} />
      ))}
    </Stack>
  );
}
