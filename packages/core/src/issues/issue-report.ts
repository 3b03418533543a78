import * as z from 'zod';
import { idField, instantField, noteField } from '../api/fields';
import { because } from '../api/validation';

export const ISSUE_CATEGORIES = [
  'delay',
  'damage',
  'shortage',
  'vehicle_breakdown',
  'access_refused',
  'other',
] as const;
export const ISSUE_STEPS = ['acknowledged', 'resolved'] as const;
export const ISSUE_STATUSES = ['open', ...ISSUE_STEPS] as const;

export const newIssueSchema = z
  .object({
    shipmentId: idField,
    category: z.enum(ISSUE_CATEGORIES),
    description: noteField,
    at: instantField.nullish(),
  })
  .refine(({ category, description }) => category !== 'other' || description !== '', {
    ...because({ key: 'issues.needsWords' }),
    path: ['description'],
  });

export const issueNoteSchema = z.object({ note: noteField });

const issueStepSchema = z.object({ userId: z.guid(), note: z.string(), at: z.iso.datetime() });

export const issueReportSchema = z.object({
  id: z.guid(),
  shipmentId: z.guid(),
  reporterId: z.guid(),
  category: z.enum(ISSUE_CATEGORIES),
  description: z.string(),
  photoUrls: z.array(z.string()),
  status: z.enum(ISSUE_STATUSES),
  at: z.iso.datetime(),
  /** When the server heard of it, which is later than `at` for a driver without signal. */
  recordedAt: z.iso.datetime(),
  acknowledged: issueStepSchema.nullable(),
  resolved: issueStepSchema.nullable(),
});

export type IssueCategory = (typeof ISSUE_CATEGORIES)[number];
export type IssueStep = (typeof ISSUE_STEPS)[number];
export type IssueStatus = (typeof ISSUE_STATUSES)[number];
export type NewIssue = z.output<typeof newIssueSchema>;
export type IssueReport = z.output<typeof issueReportSchema>;
