import type { Author, User } from '../access/model';
import { levelOn } from '../access/permissions';
import { refuse, type Documents } from '../commands/define';
import type { Site } from '../sites/model';
import { siteIn } from '../sites/siteIn';

export function canBeAssigned(user: User, site: Pick<Site, 'teams'>): boolean {
  return user.active && levelOn(site.teams, user) !== null;
}

/** The name comes from the organisation's own row, never from the command. */
export function assigneeIn(docs: Documents, siteId: string, userId: string): Author {
  const user = docs.get('users', userId) ?? refuse('That person is not in this organisation.');
  if (!canBeAssigned(user, siteIn(docs, siteId))) {
    refuse(`${user.name} does not have access to this site.`);
  }
  return { id: user.id, name: user.name };
}
