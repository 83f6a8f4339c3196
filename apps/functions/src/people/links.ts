import type { User } from '@emberseal/domain/access/model';
import { passwordLink } from '@emberseal/domain/access/passwords';
import { refuse } from '@emberseal/domain/commands/define';
import { hashOf } from '@emberseal/domain/history/hashing';
import { Id } from '@emberseal/domain/schema/primitives';
import { fits } from '@emberseal/domain/schema/validator';

import type { Backend } from '../Backend';
import { writing, type Path } from '../database/Database';
import { retrying } from '../database/retrying';
import { MailFailed, type Letter } from '../mail/Mailer';
import { memberWithId } from './members';

interface LinkDocument {
  codeHash: string;
  issuedAt: number;
  expiresAt: number;
}

const DEAD_LINK = 'It has expired, has been used already, or has been replaced by a newer one.';

/** One for each person, so that a new link ends the one before it. */
const linkPath = (userId: string): Path<LinkDocument> => `links/${userId}`;

/** Says whether the mail server took the letter. */
export async function mailLink(
  backend: Backend,
  { id }: User,
  expiresAt: number,
  letterWith: (link: string) => Letter,
): Promise<boolean> {
  const { database, mailer, log } = backend;
  const code = `${id}.${backend.newSecret()}`;
  const link = { codeHash: hashOf(code), issuedAt: backend.now(), expiresAt };
  await database.commit([writing(linkPath(id), link)]);
  try {
    await mailer.send(letterWith(passwordLink(mailer.appUrl, code)));
    return true;
  } catch (error) {
    if (!(error instanceof MailFailed)) throw error;
    log.error('Mail failed', { userId: id, reason: error.message });
    return false;
  }
}

export const endLink = ({ database }: Backend, userId: string) =>
  database.commit([writing(linkPath(userId), null)]);

/** Every kind of bad code gets the same refusal. */
export async function openLink(backend: Backend, code: string) {
  const [userId] = code.split('.');
  if (!fits(Id, userId)) refuse(DEAD_LINK);
  const [link] = await backend.database.read([linkPath(userId)]);
  if (link?.data.codeHash !== hashOf(code) || link.data.expiresAt <= backend.now()) {
    refuse(DEAD_LINK);
  }
  const [member, account] = await Promise.all([
    memberWithId(backend, userId),
    backend.accounts.find(userId),
  ]);
  if (!member?.active) refuse(DEAD_LINK);
  const passwordChanged = !account || account.sessionsValidFrom > link.data.issuedAt;
  if (passwordChanged && !member.invitation) refuse(DEAD_LINK);
  return { member, link };
}

/** Of two uses at once, only one gets past this. */
export function spendLink(backend: Backend, code: string) {
  return retrying(backend, async () => {
    const { member, link } = await openLink(backend, code);
    await backend.database.commit([writing(linkPath(member.id), null, link)]);
    return member;
  });
}
