import type { Member } from '../accounts/user';
import { happenedAt } from '../api/device-clock';
import { Refusal } from '../api/problems';
import type { Act } from '../shipments/act';
import { hasRight } from '../shipments/permissions';
import { isInvolved, wasAssigned, type Involvement } from './involvement';
import type { IssueReport, IssueStatus, IssueStep, NewIssue } from './issue-report';

export const NEXT_ISSUE_STEPS: Record<IssueStatus, IssueStep[]> = {
  open: ['acknowledged', 'resolved'],
  acknowledged: ['resolved'],
  resolved: [],
};

export function maySeeIssue(member: Member, shipment: Involvement, reporterId: string): boolean {
  return (
    hasRight('see', member, shipment) || (member.id === reporterId && wasAssigned(member, shipment))
  );
}

export function reportIssue(
  shipment: Involvement,
  { at, ...report }: NewIssue & { id: string },
  act: Act,
): IssueReport {
  if (!isInvolved(act.viewer, shipment)) throw new Refusal('not_found');
  return {
    ...report,
    reporterId: act.viewer.id,
    photoUrls: [],
    status: 'open',
    at: happenedAt(at, act),
    recordedAt: act.now,
    acknowledged: null,
    resolved: null,
  };
}

export function advanceIssue(
  shipment: Involvement,
  issue: IssueReport,
  { step, note }: { step: IssueStep; note: string },
  { viewer, now }: Act,
): IssueReport {
  if (!maySeeIssue(viewer, shipment, issue.reporterId)) throw new Refusal('not_found');
  if (!hasRight('handleIssues', viewer, shipment)) throw new Refusal('forbidden');
  if (!NEXT_ISSUE_STEPS[issue.status].includes(step)) {
    const key = `issues.already.${issue.status === 'resolved' ? 'resolved' : step}` as const;
    throw new Refusal('illegal_transition', { reason: { key } });
  }
  return { ...issue, status: step, [step]: { userId: viewer.id, note, at: now } };
}
