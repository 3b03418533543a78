import * as z from 'zod';
import { ROLES, userSchema } from '../accounts/user';

export const colleagueSchema = userSchema
  .pick({ id: true, email: true, name: true, phone: true })
  .extend({ role: z.enum(ROLES), workspaceId: z.guid() });

export type Colleague = z.infer<typeof colleagueSchema>;
