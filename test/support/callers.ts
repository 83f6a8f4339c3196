import { ROLES } from '@emberseal/domain/access/model';

import { seedOrganisation } from '../../dev/seed/organisation';
import type { SeededPerson } from '../../dev/seed/person';
import type { SeededSite } from '../../dev/seed/site';

export const each = (roles: readonly string[], levels = ['write', 'read', 'no access']) =>
  roles.flatMap((role) => levels.map((level) => `${role}: ${level}`)).sort();

export const ADMINS = each(['admin']);
export const MEMBERS = each(ROLES);

/** A person of each role in each standing towards a site, named as "manager: read". */
export async function seedEveryKindOfPerson(site: SeededSite) {
  const { organisation, siteId, teamId } = site;
  await organisation.setSiteTeams(siteId, { [teamId]: 'write', readers: 'read' });
  const other = await seedOrganisation(organisation.backend);
  const people: Record<string, SeededPerson> = {};
  for (const role of ROLES) {
    const writer = { role, teamIds: [teamId] };
    people[`${role}: write`] = site[role];
    people[`${role}: read`] = await organisation.addPerson({ role, teamIds: ['readers'] });
    people[`${role}: no access`] = await organisation.addPerson({ role, teamIds: ['others'] });
    people[`${role}: deactivated`] = await organisation.addPerson({ ...writer, active: false });
    people[`${role}: another organisation`] = await other.addPerson(writer);
  }
  return people;
}
