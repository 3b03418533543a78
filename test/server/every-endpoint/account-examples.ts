import { randomUUID } from 'node:crypto';
import { ok } from '../../world';

const generateEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export function createAccountExamples({ server, carrier }) {
  const { admin } = carrier;
  const buildAdminRequest = () => ({ user: admin });
  const buildNewMemberRequest = async (input?) => ({ user: await carrier.hire('booker'), input });

  async function buildSignInRequest() {
    const email = generateEmail();
    await ok(server.anonymous.post('/auth/code', { email }));
    const [{ subject, text }] = server.mailsTo(email);
    const [code] = /\d{6}/.exec(subject);
    const [, token] = /sign-in\/(\w+)/.exec(text);
    return { input: { email, code, token } };
  }

  async function createInvite() {
    const invitee = await server.person('Ewa Lis');
    const { id } = await ok(admin.post('/invites', { email: invitee.email, role: 'driver' }));
    return { id, invitee };
  }

  async function createPartnerInvite() {
    const { admin: invitee } = await server.company('Odra Cargo', 'carrier');
    const { id } = await ok(admin.post('/partnerships', { email: invitee.email }));
    return { id, invitee };
  }

  const buildInviterRequest = ({ id }) => ({ user: admin, params: { id } });
  const buildInviteeRequest = ({ id, invitee }) => ({ user: invitee, params: { id } });

  async function buildMembershipRequest(input?) {
    const { id } = await carrier.hire('driver');
    return { user: admin, params: { id }, input };
  }

  return {
    checkHealth: () => ({}),
    describeApi: () => ({}),
    streamEvents: buildAdminRequest,

    requestCode: () => ({ input: { email: generateEmail() } }),
    verifyCode: buildSignInRequest,
    redeemLink: buildSignInRequest,
    signOut: buildNewMemberRequest,
    signOutEverywhere: buildNewMemberRequest,
    getMe: buildAdminRequest,
    updateMe: () => buildNewMemberRequest({ phone: '+48 601 234 567' }),
    exportMe: () => ({ user: carrier.driver }),
    deleteMe: buildNewMemberRequest,

    createWorkspace: async () => ({
      user: await server.person('Ewa Lis'),
      input: { name: 'Lis Transport', kind: 'carrier' },
    }),
    updateWorkspace: () => ({ user: admin, input: { name: 'Lis Transport' } }),
    async closeWorkspace() {
      const company = await server.company('Odra Cargo', 'carrier');
      return { user: company.admin, input: { confirmation: company.name } };
    },
    listMembers: buildAdminRequest,
    changeRole: () => buildMembershipRequest({ role: 'booker' }),
    removeMember: buildMembershipRequest,

    listInvites: () => createInvite().then(buildAdminRequest),
    listMyInvites: async () => ({ user: (await createInvite()).invitee }),
    inviteColleague: () => ({ user: admin, input: { email: generateEmail(), role: 'driver' } }),
    resendInvite: () => createInvite().then(buildInviterRequest),
    withdrawInvite: () => createInvite().then(buildInviterRequest),
    acceptInvite: () => createInvite().then(buildInviteeRequest),
    declineInvite: () => createInvite().then(buildInviteeRequest),

    listPartnerships: buildAdminRequest,
    invitePartner: () => ({ user: admin, input: { email: generateEmail() } }),
    acceptPartnership: () => createPartnerInvite().then(buildInviteeRequest),
    declinePartnership: () => createPartnerInvite().then(buildInviteeRequest),
    endPartnership: () => createPartnerInvite().then(buildInviterRequest),
  };
}
