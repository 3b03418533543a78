import * as z from 'zod';
import { worksIn } from '../accounts/access';
import { ROLES, userSchema, type Role } from '../accounts/user';

export const colleagueSchema = userSchema
  .pick({ id: true, email: true, name: true, phone: true })
  .extend({ role: z.enum(ROLES), workspaceId: z.guid() });

export const roleChangeSchema = colleagueSchema.pick({ role: true });

export type Colleague = z.infer<typeof colleagueSchema>;

/** Besides drivers, those who dispatch may take a trip themselves. */
export function mayDriveAs(role: Role): boolean {
  return role === 'driver' || worksIn('dispatch', { role });
}
