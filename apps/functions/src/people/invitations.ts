import { InviteRequest, PersonRequest } from '@emberseal/domain/access/calls';
import type { Access, User } from '@emberseal/domain/access/model';
import { INVITATION_DAYS } from '@emberseal/domain/access/passwords';
import {
  addInvitee,
  markUnmailed,
  removeInvitee,
  renewInvitation,
} from '@emberseal/domain/access/people';
import { DAY } from '@emberseal/domain/calendar/dates';
import type { Documents } from '@emberseal/domain/commands/define';
import { hashOf } from '@emberseal/domain/history/hashing';

import type { Backend } from '../Backend';
import { DONE } from '../calls';
import { invitationLetter } from '../mail/letters';
import { changeShared } from '../rows/changeShared';
import { adminCall, changeAsAdmin } from './adminCalls';
import { endLink, mailLink } from './links';
import { alignAccount, memberWithEmail, organisationName } from './members';

/** Derived, so that a second try finds whatever the first one left. */
export const inviteeId = (orgId: string, email: string) => hashOf([orgId, email]).slice(0, 28);

async function sendInvitation(
  backend: Backend,
  admin: Access,
  record: (docs: Documents, expiresAt: number) => User,
) {
  const { accounts } = backend;
  const expiresAt = backend.now() + INVITATION_DAYS * DAY;
  const user = await changeAsAdmin(backend, admin, (docs) => record(docs, expiresAt));
  const { id, email } = user;
  let mailed = false;
  try {
    // An account that already has the address is neither touched nor mentioned. That is settled
    // with whoever opens the link, who has then proved that the address is theirs.
    if (!(await accounts.idOf(email))) await accounts.create({ id, email });
    await alignAccount(backend, id);
    const organisation = await organisationName(backend, admin.orgId);
    mailed = await mailLink(backend, user, expiresAt, (link) =>
      invitationLetter(user, link, admin.name, organisation),
    );
  } finally {
    if (!mailed) await changeShared(backend, admin, (docs) => markUnmailed(docs, id));
  }
  return { mailed };
}

export async function invitePerson(backend: Backend, admin: Access, request: InviteRequest) {
  const known = await memberWithEmail(backend, request.email);
  const id = known?.orgId === admin.orgId ? known.id : inviteeId(admin.orgId, request.email);
  return sendInvitation(backend, admin, (docs, until) => addInvitee(docs, id, request, until));
}

export const invite = adminCall(InviteRequest, invitePerson);

export const resendInvitation = adminCall(PersonRequest, (backend, admin, { userId }) =>
  sendInvitation(backend, admin, (docs, until) => renewInvitation(docs, userId, until)),
);

export const cancelInvitation = adminCall(PersonRequest, async (backend, admin, { userId }) => {
  await changeAsAdmin(backend, admin, (docs) => removeInvitee(docs, userId));
  await Promise.all([endLink(backend, userId), alignAccount(backend, userId)]);
  return DONE;
});
