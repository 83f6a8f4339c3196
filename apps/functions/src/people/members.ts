import type { User } from '@emberseal/domain/access/model';
import { addressOf, SHARED, type Rows } from '@emberseal/domain/commands/collections';
import { ORGANISATION } from '@emberseal/domain/organisation/model';

import type { Backend } from '../Backend';
import { accessPath, rowPath } from '../database/paths';

export type Member = User & { orgId: string };

async function sharedRow<C extends 'users' | 'organisation'>(
  { database }: Backend,
  orgId: string,
  named: readonly [C, string],
): Promise<Rows[C] | null> {
  const [stored] = await database.read([rowPath(orgId, addressOf(SHARED, named))]);
  return JSON.parse(stored?.data.json ?? 'null');
}

export async function organisationName(backend: Backend, orgId: string): Promise<string> {
  return (await sharedRow(backend, orgId, ORGANISATION))?.name ?? '';
}

export async function memberWithId(backend: Backend, userId: string): Promise<Member | null> {
  const [access] = await backend.database.read([accessPath(userId)]);
  if (!access) return null;
  const { orgId } = access.data;
  const user = await sharedRow(backend, orgId, ['users', userId]);
  return user && { ...user, orgId };
}

/** Whoever has the account for an address, in any organisation. Null if nobody invited them. */
export async function memberWithEmail(backend: Backend, email: string): Promise<Member | null> {
  const userId = await backend.accounts.idOf(email);
  return userId ? memberWithId(backend, userId) : null;
}

/** Brings an account into line with its access document, as that stands now. */
export async function alignAccount({ database, accounts }: Backend, userId: string) {
  const [[access], account] = await Promise.all([
    database.read([accessPath(userId)]),
    accounts.find(userId),
  ]);
  if (!account) return;
  if (!access) return accounts.remove(userId);
  const disabled = !access.data.active;
  if (account.disabled !== disabled) await accounts.setDisabled(userId, disabled);
  await accounts.setClaims(userId, access.data);
}
