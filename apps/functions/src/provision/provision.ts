import { oneLine, readInvitees } from '@emberseal/domain/access/invitees';
import { personStatus } from '@emberseal/domain/access/people';
import { refuse } from '@emberseal/domain/commands/define';
import { hashOf } from '@emberseal/domain/history/hashing';

import type { Backend } from '../Backend';
import { createOrganisation, providerIn } from '../organisations/createOrganisation';
import { inviteeId, invitePerson } from '../people/invitations';
import { memberWithEmail, memberWithId, organisationName } from '../people/members';

export interface Order {
  name: string;
  timeZone: string;
  /** An address, or `Name <address>`. */
  admin: string;
  resend?: boolean;
}

function adminIn(typed: string) {
  const { invitees, unreadable } = readInvitees(typed);
  const [admin, ...others] = invitees;
  if (admin && others.length + unreadable.length === 0) return admin;
  refuse('Give one admin, as an e-mail address or as "Name <address>".');
}

/** Does whatever an earlier run left undone, and says what happened. Throws a `Refusal`. */
export async function provision(backend: Backend, order: Order): Promise<string> {
  const admin = adminIn(order.admin);
  const { email } = admin;
  const name = oneLine(order.name);
  // With the address in the id, two customers of one name can never land in one organisation.
  const orgId = hashOf([name.toLowerCase(), email]).slice(0, 20);

  const holder = await memberWithEmail(backend, email);
  if (holder && holder.orgId !== orgId && !holder.invitation) {
    const other = await organisationName(backend, holder.orgId);
    refuse(`${email} already has a login with ${other}. Nothing was changed.`);
  }

  const created = await createOrganisation(backend, { orgId, name, timeZone: order.timeZone });
  const made = `${name} (${orgId}) ${created ? 'was created' : 'already exists'}.`;
  const invited = await memberWithId(backend, inviteeId(orgId, email));
  if (invited && !invited.invitation) return `${made} ${email} has accepted their invitation.`;
  if (invited && personStatus(invited, backend.now()) === 'invited' && !order.resend) {
    return `${made} ${email} has an invitation waiting. Add --resend to replace it.`;
  }

  const request = { ...admin, role: 'admin' as const, teamIds: [] };
  const { mailed } = await invitePerson(backend, providerIn(orgId), request);
  if (!mailed) refuse(`${made} The invitation was not sent. Check SMTP_URL and run this again.`);
  return `${made} An invitation was sent to ${email}.`;
}
