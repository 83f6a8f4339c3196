import type { Role } from '@emberseal/domain/access/model';

import { exitWith } from '../../scripts/tools';
import accounts from '../accounts.json';
import { emulatedBackend } from '../seed/emulatedBackend';
import { seedOrganisation } from '../seed/organisation';

async function main() {
  const organisation = await seedOrganisation(emulatedBackend(), { name: 'Demo Fire Stopping' });
  const teamIds = [await organisation.addTeam('Demo team')];
  for (const { role, ...login } of accounts) {
    const name = `Demo ${role.charAt(0).toUpperCase()}${role.slice(1)}`;
    await organisation.addPerson({ ...login, role: role as Role, name, teamIds });
  }
}

main().catch(exitWith);
