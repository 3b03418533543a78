import {
  hasRight,
  ISSUE_STEPS,
  getPersonName,
  type IssueReport,
  type IssueStep,
  type Shipment,
} from '@wayload/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { SyncBadge, useUnsent } from '../../outbox';
import { Badge, Card, Text } from '../../ui';
import { STATUS_TONES } from './issue-look';
import { IssueActions } from './IssueActions';
import { IssueCard } from './IssueCard';

interface ReportedIssueProps {
  shipment: Shipment;
  issue: IssueReport;
}

/** An issue that the server has. Its photos may still be on their way. */
export function ReportedIssue({ shipment, issue }: ReportedIssueProps): ReactElement {
  const { t } = useTranslation();
  const mayHandle = hasRight('handleIssues', useMember(), shipment);
  const uploads = useUnsent('uploadPhoto', shipment.id).filter(
    ({ request }) => request.input?.issueId === issue.id,
  );
  const tone = STATUS_TONES[issue.status];

  return (
    <IssueCard
      {...issue}
      reporter={getPersonName(shipment, issue.reporterId, t)}
      photos={[...issue.photoUrls, ...uploads.flatMap(({ photos }) => photos)]}
      badge={<Badge tone={tone} label={t(`issues.status.${issue.status}`)} />}
      tone={issue.status === 'open' ? tone : undefined}
    >
      {uploads[0] && <SyncBadge state={uploads[0].state} />}
      {ISSUE_STEPS.map((step) => (
        <StepTaken key={step} shipment={shipment} issue={issue} step={step} />
      ))}
      {mayHandle && <IssueActions issue={issue} />}
    </IssueCard>
  );
}

function StepTaken({ shipment, issue, step }: ReportedIssueProps & { step: IssueStep }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const taken = issue[step];
  if (!taken) return null;

  const by = t(`issues.${step}.by`, { name: getPersonName(shipment, taken.userId, t) });
  return (
    <Card variant="filled" padding="md" gap="xxs">
      <Text variant="caption" color="secondary">
        {`${by} · ${formats.moment(taken.at, now)}`}
      </Text>
      {taken.note ? (
        <Text variant="small" selectable>
          {taken.note}
        </Text>
      ) : null}
    </Card>
  );
}
