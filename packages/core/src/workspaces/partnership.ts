import * as z from 'zod';
import { workspaceSchema } from '../accounts/user';

export const partnershipSchema = z.object({
  id: z.guid(),
  /** The company that invited. */
  workspaceA: z.guid(),
  /** The invited company, known only once it has accepted. */
  workspaceB: z.guid().nullable(),
  status: z.enum(['pending', 'active', 'ended']),
  /** The company on the other side from the reader's. */
  partner: workspaceSchema.pick({ id: true, name: true, kind: true }).nullable(),
});

export type Partnership = z.infer<typeof partnershipSchema>;
