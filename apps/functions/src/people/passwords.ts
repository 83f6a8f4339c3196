import { LinkRequest, PasswordRequest, ResetRequest } from '@emberseal/domain/access/calls';
import { passwordProblem, RESET_MINUTES } from '@emberseal/domain/access/passwords';
import { acceptInvitation } from '@emberseal/domain/access/people';
import { MINUTE } from '@emberseal/domain/calendar/dates';
import { refuse } from '@emberseal/domain/commands/define';

import type { Backend } from '../Backend';
import { DONE, refusable, requestIn } from '../calls';
import { resetLetter } from '../mail/letters';
import { isWithinRate } from '../rateLimit';
import { changeShared } from '../rows/changeShared';
import { mailLink, openLink, spendLink } from './links';
import { alignAccount, memberWithEmail, organisationName, type Member } from './members';

const RESETS_AN_ADDRESS = { name: 'reset', most: 3, minutes: 15 };
const RESET_REPLY_MS = 4000;

async function mailReset(backend: Backend, email: string): Promise<void> {
  const member = await memberWithEmail(backend, email);
  // Only an admin renews an invitation, or it would never really expire.
  if (!member?.active || member.invitation) return;
  const expiresAt = backend.now() + RESET_MINUTES * MINUTE;
  await mailLink(backend, member, expiresAt, (link) => resetLetter(member, link));
}

export const requestReset = refusable(async (backend, call) => {
  const { email } = requestIn(call, ResetRequest);
  if (!(await isWithinRate(backend, RESETS_AN_ADDRESS, email))) {
    const { minutes } = RESETS_AN_ADDRESS;
    refuse(
      `Too many requests for this address. Use the newest e-mail, or wait ${minutes} minutes.`,
    );
  }
  // The reply waits on the clock and not on the work, whose length would give an account away.
  mailReset(backend, email).catch(({ code }) => backend.log.error('Reset failed', { code }));
  await backend.pause(RESET_REPLY_MS);
  return DONE;
});

async function checkAddressIsFree(backend: Backend, { id, email }: Member): Promise<void> {
  const holder = await memberWithEmail(backend, email);
  if (!holder || holder.id === id || holder.invitation) return;
  refuse(
    'This address already has a login with another organisation, which is unchanged. Ask whoever invited you to use a different address.',
  );
}

/** A self-registered account is replaced, not adopted: its maker may still hold a token for it. */
async function claimAddress(backend: Backend, member: Member): Promise<void> {
  const { accounts } = backend;
  const { id, email } = member;
  const holderId = await accounts.idOf(email);
  if (holderId === id) return;
  await checkAddressIsFree(backend, member);
  if (holderId) await accounts.remove(holderId);
  await accounts.create({ id, email });
  await alignAccount(backend, id);
}

export const readLink = refusable(async (backend, call) => {
  const { member } = await openLink(backend, requestIn(call, LinkRequest).code);
  await checkAddressIsFree(backend, member);
  const { id: userId, email, name, orgId, invitation } = member;
  const organisation = await organisationName(backend, orgId);
  return { userId, email, name, organisation, invited: invitation !== undefined };
});

export const setPassword = refusable(async (backend, call) => {
  const { code, password, name } = requestIn(call, PasswordRequest);
  const problem = passwordProblem(password);
  if (problem) refuse(problem);

  const member = await spendLink(backend, code);
  if (member.invitation) await claimAddress(backend, member);
  await backend.accounts.setPassword(member.id, password);
  if (member.invitation) {
    await changeShared(backend, member, (docs) => acceptInvitation(docs, member.id, name));
  }
  backend.log.info('Password set', { orgId: member.orgId, userId: member.id });
  return DONE;
});
