import { refuse, type Documents } from '../commands/define';
import { ORGANISATION } from '../organisation/model';
import type { InviteRequest } from './calls';
import { oneLine } from './invitees';
import { ROLE_NAMES, type Role, type User } from './model';
import { noteIntake, teamIn } from './teams';

// What the account functions do to a person's row. Their accounts and mail are the server's part.

export const PERSON_STATUSES = ['active', 'invited', 'expired', 'unmailed', 'deactivated'] as const;
export type PersonStatus = (typeof PERSON_STATUSES)[number];

export function personStatus({ active, invitation }: User, now: number): PersonStatus {
  if (!active) return 'deactivated';
  if (!invitation) return 'active';
  if (!invitation.mailed) return 'unmailed';
  return invitation.expiresAt > now ? 'invited' : 'expired';
}

function userIn(docs: Documents, userId: string): User {
  return docs.get('users', userId) ?? refuse('That person is no longer in the organisation.');
}

function inviteeIn(docs: Documents, userId: string): User {
  const user = userIn(docs, userId);
  return user.invitation ? user : refuse(`${user.name} has already accepted their invitation.`);
}

/** Whoever makes a change is an active admin and stays one, so there is always one left. */
function colleagueIn(docs: Documents, userId: string, adminId: string): User {
  if (userId !== adminId) return userIn(docs, userId);
  refuse('An organisation must keep an active admin, so only another admin can do this to you.');
}

function logOn(docs: Documents, { id, name, email }: User, action: string, what: string): void {
  const happening = { action, title: `${name} ${what}`, note: email, detail: { userId: id } };
  docs.log(ORGANISATION, happening);
}

/** Inviting someone again before they accept brings their invitation up to date. */
export function addInvitee(docs: Documents, id: string, given: InviteRequest, expiresAt: number) {
  const { email, role } = given;
  const before = docs.get('users', id);
  if (before && !before.active) refuse(`${before.name} is deactivated. Reactivate them instead.`);
  if (before && !before.invitation) refuse(`${before.name} is already in the organisation.`);

  const teams = given.teamIds.map((teamId) => teamIn(docs, teamId));
  const teamIds = [...new Set([...(before?.teamIds ?? []), ...given.teamIds])];
  const invitation = { expiresAt, mailed: true };
  const name = oneLine(given.name) || email;
  const user: User = { id, email, name, role, teamIds, active: true, invitation };
  docs.put('users', user);
  logOn(docs, user, 'account.invite', `invited as ${ROLE_NAMES[role]}`);
  for (const team of teams.filter((chosen) => !before?.teamIds.includes(chosen.id))) {
    noteIntake(docs, team);
    logOn(docs, user, 'team.members', `added to “${team.name}”`);
  }
  return user;
}

export function renewInvitation(docs: Documents, userId: string, expiresAt: number): User {
  const user = { ...inviteeIn(docs, userId), invitation: { expiresAt, mailed: true } };
  docs.put('users', user);
  logOn(docs, user, 'account.invite', 'invited again');
  return user;
}

export function markUnmailed(docs: Documents, userId: string): void {
  const user = docs.get('users', userId);
  if (!user?.invitation) return;
  docs.put('users', { ...user, invitation: { ...user.invitation, mailed: false } });
}

export function removeInvitee(docs: Documents, userId: string): void {
  logOn(docs, inviteeIn(docs, userId), 'account.cancel', 'is no longer invited');
  docs.remove('users', userId);
}

export function acceptInvitation(docs: Documents, userId: string, ownName = ''): void {
  const { invitation, ...invited } = inviteeIn(docs, userId);
  const user = { ...invited, name: oneLine(ownName) || invited.name };
  docs.put('users', user);
  logOn(docs, user, 'account.accept', 'accepted their invitation');
}

export function changeRole(docs: Documents, adminId: string, userId: string, role: Role): void {
  const user = colleagueIn(docs, userId, adminId);
  if (user.role === role) return;
  docs.put('users', { ...user, role });
  logOn(docs, user, 'account.role', `changed from ${ROLE_NAMES[user.role]} to ${ROLE_NAMES[role]}`);
}

export function changeActive(docs: Documents, adminId: string, userId: string, active: boolean) {
  const user = colleagueIn(docs, userId, adminId);
  if (user.active === active) return;
  docs.put('users', { ...user, active });
  logOn(docs, user, 'account.active', active ? 'reactivated' : 'deactivated');
}
