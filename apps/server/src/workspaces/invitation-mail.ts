import { DAY_MS, translatorFor, type Language, type Role } from '@wayload/core';
import {
  countDeed,
  requireAllowances,
  secondsUntilAllowed,
  type Allowance,
} from '../accounts/allowances';
import type { MemberContext } from '../platform/context';
import { enqueue, type Job } from '../platform/jobs';
import type { Mail } from '../platform/mail';
import { mailableName } from './mailable-name';

interface Invitation {
  email: string;
  /** Null for an invitation to become partners. */
  role: Role | null;
  companyName: string;
  senderName: string;
  language: Language;
}

const daily = (limit: number, name: string, refusal?: Allowance['refusal']): Allowance => ({
  name,
  limit,
  periodMs: DAY_MS,
  refusal,
});

/** Queues the mail for the invite or pending partnership with this id. */
export async function queueInvitationMail(
  context: MemberContext,
  id: string,
  email: string,
): Promise<void> {
  const { id: senderId, workspaceId } = context.viewer;
  const sending = [
    daily(500, `invitations from ${workspaceId}`, 'workspace.flaws.tooManyInvitations'),
    daily(200, `invitations from ${senderId}`, 'workspace.flaws.tooManyInvitations'),
    {
      ...daily(3, `invitations from ${workspaceId} to ${email}`, 'workspace.flaws.invitedTooOften'),
      email,
    },
  ];
  await requireAllowances(context, sending);
  await countDeed(context, sending);

  // Past this limit the invitation still shows in the app. Refusing it would tell the sender about
  // other companies' invitations, and let them shut each other out.
  const inbox = email.replace(/\+[^@]*/, '');
  const receiving = { ...daily(10, `invitations to ${inbox}`), email };
  if ((await secondsUntilAllowed(context, receiving)) > 0) return;
  await Promise.all([
    countDeed(context, [receiving]),
    enqueue(context.db, mailInvitation, { id, senderId }),
  ]);
}

/** Sends nothing if the invitation has been answered or withdrawn in the meantime. */
export const mailInvitation: Job<{ id: string; senderId: string }> = {
  name: 'mail_invitation',
  async run({ db, mailer, publicUrl }, { id, senderId }) {
    const invitation = await db.row<Invitation>(
      `select i.email, i.role, w.name as "companyName", sender.name as "senderName",
              coalesce(reader.language, sender.language) as language
       from (select email, role, workspace_id from invites where id = $1
             union all
             select email, null, workspace_a from partnerships where id = $1 and status = 'pending') i
       join workspaces w on w.id = i.workspace_id
       join users sender on sender.id = $2
       left join users reader on reader.email = i.email`,
      [id, senderId],
    );
    if (invitation) await mailer.send(mailOf(invitation, publicUrl));
  },
};

function mailOf(
  { email, role, companyName, senderName, language }: Invitation,
  publicUrl: string,
): Mail {
  const t = translatorFor(language);
  const company = mailableName(companyName) ?? t('workspace.mail.aCompany');
  const sender = mailableName(senderName);
  const paragraphs = [
    role
      ? t('workspace.mail.colleague', { company, role: t(`common.role.${role}`), link: publicUrl })
      : t('workspace.mail.partner', { company, link: `${publicUrl}/workspace` }),
    ...(sender ? [t('workspace.mail.sentBy', { sender })] : []),
    t('workspace.mail.ignore'),
  ];
  return {
    to: email,
    subject: t('workspace.mail.subject', { company }),
    text: paragraphs.join('\n\n'),
  };
}
