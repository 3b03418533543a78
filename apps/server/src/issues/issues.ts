import { randomUUID } from 'node:crypto';
import {
  advanceIssue,
  audiencesOf,
  found,
  hasRight,
  maySeeIssue,
  Refusal,
  reportIssue,
  type Involvement,
  type IssueReport,
  type IssueStep,
  type NewIssue,
  type Page,
  type PageQuery,
} from '@wayload/core';
import { notify } from '../notifications/notify';
import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import { asColumns } from '../platform/database';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { involvementIn, loadInvolvement } from './involvement';
import { ISSUE_COLUMNS } from './issue-sql';

type IssueOnShipment = IssueReport & { shipment: Involvement };

const BY_ID = `
  select ${ISSUE_COLUMNS}, ${involvementIn('i.shipment_id')} as shipment from issues i where i.id = $1`;

const OF_SHIPMENT = `
  select i.serial, ${ISSUE_COLUMNS} from issues i
  where i.shipment_id = $1 and i.serial < $2 order by i.serial desc limit $3`;

const INSERT = `
  insert into issues (id, shipment_id, reporter_id, category, description, at, recorded_at)
  select id, shipment_id, reporter_id, category, description, at, recorded_at
  from json_populate_recordset(null::issues, $1)`;

export async function fileIssue(context: MemberContext, report: NewIssue): Promise<IssueReport> {
  const shipment = await loadInvolvement(context.db, report.shipmentId);
  const issue = reportIssue(shipment, { id: randomUUID(), ...report }, context);
  await Promise.all([
    context.db.rows(INSERT, [asColumns([issue])]),
    tellOfIssue(context, shipment, issue),
  ]);
  return issue;
}

export async function handleIssue(
  context: MemberContext,
  id: string,
  step: IssueStep,
  note: string,
): Promise<IssueReport> {
  const { db, viewer, now } = context;
  const [, { shipment, ...before }] = await Promise.all([
    db.rows('select from issues where id = $1 for no key update', [id]),
    loadIssue(context, id),
  ]);
  const issue = advanceIssue(shipment, before, { step, note }, context);
  await Promise.all([
    db.rows(
      `update issues set status = $2, ${step}_by = $3, ${step}_note = $4, ${step}_at = $5 where id = $1`,
      [id, step, viewer.id, note, now],
    ),
    tellOfIssue(context, shipment, issue),
  ]);
  return issue;
}

export async function readIssue(context: MemberContext, id: string): Promise<IssueReport> {
  const { shipment, ...issue } = await loadIssue(context, id);
  if (!maySeeIssue(context.viewer, shipment, issue.reporterId)) throw new Refusal('not_found');
  return issue;
}

export async function listIssues(
  { db, viewer }: MemberContext,
  query: PageQuery & { shipmentId: string },
): Promise<Page<IssueReport>> {
  const shipment = await loadInvolvement(db, query.shipmentId);
  if (!hasRight('see', viewer, shipment)) throw new Refusal('not_found');

  const values = [shipment.id, ...pageBounds(query)];
  return toPage(await db.rows<Numbered<IssueReport>>(OF_SHIPMENT, values), query);
}

async function loadIssue({ db }: MemberContext, id: string): Promise<IssueOnShipment> {
  return found(await db.row<IssueOnShipment>(BY_ID, [id]));
}

async function tellOfIssue(
  context: MemberContext,
  shipment: Involvement,
  { id: issueId, category, status }: IssueReport,
): Promise<void> {
  await Promise.all([
    notify(context, shipment.id, { type: 'issue', issueId, category, status }, context.viewer.id),
    announce(context.db, {
      audiences: audiencesOf(shipment),
      event: { topic: 'shipments', id: shipment.id },
    }),
  ]);
}
