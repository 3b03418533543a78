import * as z from 'zod';

export const ISSUE_CATEGORIES = [
  'delay',
  'damage',
  'shortage',
  'vehicle_breakdown',
  'access_refused',
  'other',
] as const;
export const ISSUE_STATUSES = ['open', 'acknowledged', 'resolved'] as const;

export const issueReportSchema = z.object({
  id: z.guid(),
  shipmentId: z.guid(),
  reporterId: z.guid(),
  category: z.enum(ISSUE_CATEGORIES),
  description: z.string(),
  photoUrls: z.array(z.string()),
  status: z.enum(ISSUE_STATUSES),
  at: z.iso.datetime(),
});

export type IssueReport = z.infer<typeof issueReportSchema>;
