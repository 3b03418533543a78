import * as z from 'zod';
import { emailField } from '../api/fields';
import { companySchema } from './company';

export const partnerInviteSchema = z.object({ email: emailField });

export const partnershipSchema = z.object({
  id: z.guid(),
  /** The company that invited. */
  workspaceA: z.guid(),
  /** The invited company, known only once it has accepted. */
  workspaceB: z.guid().nullable(),
  status: z.enum(['pending', 'active', 'ended']),
  /** The person who was invited, kept only until there is an answer. */
  email: z.string().nullable(),
  /** The company on the other side from the reader's. */
  partner: companySchema.nullable(),
});

export type Partnership = z.infer<typeof partnershipSchema>;

export function awaitsAnswerFrom(workspaceId: string, partnership: Partnership): boolean {
  return partnership.status === 'pending' && partnership.workspaceA !== workspaceId;
}
