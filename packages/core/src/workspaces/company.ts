import * as z from 'zod';
import { WORKSPACE_KINDS, workspaceSchema } from '../accounts/user';
import { optionalText, requiredText } from '../api/fields';

/** What outsiders are told of a workspace that approaches them. */
export const companySchema = workspaceSchema.pick({ id: true, name: true, kind: true });

export const companyDetailsSchema = z.object({ name: requiredText, address: optionalText });
export const newWorkspaceSchema = companyDetailsSchema.extend({ kind: z.enum(WORKSPACE_KINDS) });
export const newcomerSchema = z.object({ name: requiredText, company: newWorkspaceSchema });

export type CompanyDetails = z.output<typeof companyDetailsSchema>;
export type NewWorkspace = z.output<typeof newWorkspaceSchema>;
