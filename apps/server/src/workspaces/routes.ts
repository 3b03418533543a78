import type { workspaceEndpoints } from '@wayload/core';
import { readUser } from '../accounts/users';
import type { Routes } from '../platform/call';
import { atomically } from '../platform/idempotency';
import { inviteColleague, listInvites, readInvite, resendInvite, withdrawInvite } from './invites';
import { acceptInvite, declineInvite, listMyInvites } from './joining';
import { changeRole, leaveWorkspace, listMembers, readMember } from './members';
import {
  acceptPartnership,
  declinePartnership,
  endPartnership,
  invitePartner,
  listPartnerships,
  readPartnership,
} from './partnerships';
import { createWorkspace, readWorkspace, updateWorkspace } from './workspaces';

export const workspaceRoutes: Routes<typeof workspaceEndpoints> = {
  createWorkspace: atomically((call) => createWorkspace(call, call.input), readWorkspace),
  updateWorkspace: atomically((call) => updateWorkspace(call, call.input), readWorkspace),

  listMembers: (call) => listMembers(call, call.input),
  changeRole: atomically((call) => changeRole(call, call.params.id, call.input.role), readMember),
  removeMember: atomically((call) => leaveWorkspace(call, call.params.id)),

  listInvites: (call) => listInvites(call, call.input),
  inviteColleague: atomically((call) => inviteColleague(call, call.input), readInvite),
  resendInvite: atomically((call) => resendInvite(call, call.params.id), readInvite),
  withdrawInvite: atomically((call) => withdrawInvite(call, call.params.id)),

  listMyInvites: (call) => listMyInvites(call, call.input),
  acceptInvite: atomically(
    (call) => acceptInvite(call, call.params.id),
    ({ db }, id) => readUser(db, id),
  ),
  declineInvite: atomically((call) => declineInvite(call, call.params.id)),

  listPartnerships: (call) => listPartnerships(call, call.input),
  invitePartner: atomically((call) => invitePartner(call, call.input.email), readPartnership),
  acceptPartnership: atomically((call) => acceptPartnership(call, call.params.id), readPartnership),
  declinePartnership: atomically((call) => declinePartnership(call, call.params.id)),
  endPartnership: atomically((call) => endPartnership(call, call.params.id), readPartnership),
};
