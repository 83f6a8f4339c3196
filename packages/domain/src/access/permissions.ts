import type { Access, Level, Role } from './model';

/** All that a permission depends on. The level is null outside a site, or with no access to it. */
export interface Rights {
  role: Role;
  level: Level | null;
}

export type Permission = (rights: Rights) => boolean;

/** Admins write everywhere; for others, the higher of their teams' levels wins. */
export function levelOn(
  teams: Record<string, Level>,
  person: Pick<Access, 'role' | 'teamIds'>,
): Level | null {
  if (person.role === 'admin') return 'write';
  const levels = person.teamIds.map((id) => teams[id]);
  if (levels.includes('write')) return person.role === 'viewer' ? 'read' : 'write';
  return levels.includes('read') ? 'read' : null;
}

export const admins: Permission = ({ role }) => role === 'admin';
export const managers: Permission = ({ role }) => role === 'admin' || role === 'manager';
export const siteWriters: Permission = ({ level }) => level === 'write';
export const siteManagers: Permission = (rights) => siteWriters(rights) && managers(rights);

/** Who may add files and other content to a scope: a site's writers, or managers outside one. */
export const contributors: Permission = (rights) =>
  rights.level ? siteWriters(rights) : managers(rights);
