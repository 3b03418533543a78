import type { IssueStep } from '@wayload/core';
import { photoUrlsOf } from '../photos/photo-sql';

const stepColumn = (step: IssueStep): string => `
  case when i.${step}_by is not null then
    json_build_object('userId', i.${step}_by, 'note', i.${step}_note, 'at', iso(i.${step}_at))
  end as ${step}`;

/** An `IssueReport`, from `issues i`. */
export const ISSUE_COLUMNS = `
  i.id, i.shipment_id as "shipmentId", i.reporter_id as "reporterId", i.category, i.description,
  i.status, iso(i.at) as at, iso(i.recorded_at) as "recordedAt",
  ${photoUrlsOf('i.id')} as "photoUrls", ${stepColumn('acknowledged')}, ${stepColumn('resolved')}`;

/** Everyone whom the issues of `shipments s` name. */
export const PEOPLE_IN_ISSUES = `
  select unnest(array[reporter_id, acknowledged_by, resolved_by]) from issues where shipment_id = s.id`;
