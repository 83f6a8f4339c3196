import type { Role } from '@emberseal/domain/access/model';

import type { SeededOrganisation } from './organisation';

export type SeededSite = Awaited<ReturnType<typeof seedSite>>;

/** A site with a building, and a team that writes to it, with a person of each role. */
export async function seedSite(organisation: SeededOrganisation, name = 'Test site') {
  const teamId = await organisation.addTeam(`${name} team`);
  const member = (role: Role) => organisation.addPerson({ role, teamIds: [teamId] });
  const people = {
    admin: await member('admin'),
    manager: await member('manager'),
    inspector: await member('inspector'),
    viewer: await member('viewer'),
  };
  const siteId = organisation.backend.newId();
  const buildingId = organisation.backend.newId();
  const building = { buildingId, name: 'Main building', floors: null, order: 0 };
  await people.manager.runAll([
    { type: 'site.create', scope: siteId, payload: { name, reference: 'TS-01', teamId } },
    { type: 'building.add', scope: siteId, payload: building },
  ]);
  return { organisation, name, siteId, buildingId, teamId, ...people };
}
