import * as z from 'zod';
import { LANGUAGES, type Translate } from '../i18n/translations';
import { NOTIFICATION_TYPES } from '../notifications/notification-types';

export const ROLES = ['admin', 'booker', 'dispatcher', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export const WORKSPACE_KINDS = ['shipper', 'carrier', 'forwarder'] as const;
export type WorkspaceKind = (typeof WORKSPACE_KINDS)[number];

export const workspaceSchema = z.object({
  id: z.guid(),
  name: z.string(),
  kind: z.enum(WORKSPACE_KINDS),
  address: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export type Workspace = z.infer<typeof workspaceSchema>;

export const NOTIFY_TOGGLES = [...NOTIFICATION_TYPES, 'email'] as const;
export type NotifyToggle = (typeof NOTIFY_TOGGLES)[number];

/** A toggle that was never touched is absent, and counts as on. */
export const notifyPrefsSchema = z.partialRecord(z.enum(NOTIFY_TOGGLES), z.boolean());

export const userSchema = z.object({
  id: z.guid(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES),
  role: z.enum(ROLES).nullable(),
  workspaceId: z.guid().nullable(),
  workspace: workspaceSchema.nullable(),
  /** True for drivers, and for office staff who have assigned themselves a trip. */
  drives: z.boolean(),
  pushToken: z.string().nullable(),
  notifyPrefs: notifyPrefsSchema,
});

export type User = z.infer<typeof userSchema>;

/** The app asks every newcomer for a name, but the API lets one join without. */
export function nameOrAddressOf({ name, email }: Pick<User, 'name' | 'email'>): string {
  return name || email;
}

/** `name` is nullish for a deleted account, and empty for a member who joined through the API. */
export function formatMemberName(name: string | null | undefined, t: Translate): string {
  if (name === '') return t('common.unnamedMember');
  return name ?? t('common.formerMember');
}

/** All that the rules need to know of someone who belongs to a workspace. */
export interface Member {
  id: string;
  role: Role;
  workspaceId: string;
}
