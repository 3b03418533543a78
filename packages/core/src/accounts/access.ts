import { ROLES, type Role } from './user';

const ROLE_GROUPS = {
  member: ROLES,
  office: ['admin', 'booker', 'dispatcher'],
  dispatch: ['admin', 'dispatcher'],
  admin: ['admin'],
} satisfies Record<string, readonly Role[]>;

export type RoleGroup = keyof typeof ROLE_GROUPS;

/** Who may call an endpoint at all. `signedIn` includes people who have no workspace yet. */
export type Access = 'public' | 'signedIn' | RoleGroup;

export function worksIn(group: RoleGroup, { role }: { role: Role | null }): boolean {
  return ROLE_GROUPS[group].some((included) => included === role);
}
