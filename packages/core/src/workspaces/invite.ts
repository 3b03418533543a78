import * as z from 'zod';
import { ROLES } from '../accounts/user';
import { emailField } from '../api/fields';
import { companySchema } from './company';

export const newInviteSchema = z.object({ email: emailField, role: z.enum(ROLES) });

/** An open invitation to join a workspace. It is gone once answered or withdrawn. */
export const inviteSchema = z.object({
  id: z.guid(),
  email: z.string(),
  role: z.enum(ROLES),
  workspaceId: z.guid(),
  workspace: companySchema,
  sentAt: z.iso.datetime(),
});

export type NewInvite = z.output<typeof newInviteSchema>;
export type Invite = z.infer<typeof inviteSchema>;
