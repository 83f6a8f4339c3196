import type { Role } from '@emberseal/domain/access/model';
import { DAY } from '@emberseal/domain/calendar/dates';
import { itemNumber } from '@emberseal/domain/items/numbers';
import type { Backend } from '@emberseal/functions/Backend';

import { Files } from './art/Files';
import { takePhotos } from './art/photos';
import { diceFrom } from './dice';
import { Ledger, type Hand } from './Ledger';
import { seedOrganisation, SeededOrganisation } from './organisation';
import type { StoreFor } from './upload';
import { addSystems, writeJudgement } from './work/systems';

const FOUNDED_DAYS_AGO = 1120;

export type Founding = Readonly<{
  storeFor: StoreFor;
  /** For the first person of each role. Without one, a person gets a login of their own. */
  logins?: readonly { role: string; email: string; password: string }[];
}>;

export type Company = Awaited<ReturnType<typeof foundCompany>>;

export const demoPerson = ({ orgId }: SeededOrganisation, job: string) => ({
  name: `Demo ${job}`,
  email: `${job.toLowerCase()}.${orgId.slice(-6)}@emberseal.test`,
});

async function hireStaff(organisation: SeededOrganisation, { logins = [] }: Founding) {
  async function hire(job: string, role: Role) {
    const login = logins.find((given) => given.role === job.toLowerCase());
    const person = await organisation.addPerson({
      ...demoPerson(organisation, job),
      ...login,
      role,
    });
    return Object.assign(person, { code: (await person.device()).code });
  }
  return {
    inspector: await hire('Inspector', 'inspector'),
    installer: await hire('Installer', 'inspector'),
    auditor: await hire('Auditor', 'inspector'),
    manager: await hire('Manager', 'manager'),
    admin: await hire('Admin', 'admin'),
    viewer: await hire('Viewer', 'viewer'),
  };
}

/** A fire stopping contractor with staff, tested systems and `takes` pictures of each subject. */
export async function foundCompany(backend: Backend, takes: number, founding: Founding) {
  const files = new Files();
  const photos = takePhotos(files, takes);
  const longAgo = { ...backend, now: () => backend.now() - (FOUNDED_DAYS_AGO + 1) * DAY };
  const { orgId } = await seedOrganisation(longAgo, { name: 'Demo Fire Stopping' });
  const organisation = new SeededOrganisation(backend, orgId);
  const staff = await hireStaff(organisation, founding);
  const { admin, manager, inspector, installer, auditor, viewer } = staff;
  const store = founding.storeFor(admin);
  const counters = new Map<string, number>();

  const shared = await Ledger.of(organisation, diceFrom('company'));
  shared.daysAgo(FOUNDED_DAYS_AGO);
  function addTeam(name: string, ...members: Hand[]): string {
    const teamId = shared.dice.id();
    shared.run(admin, 'team.create', { teamId, name });
    shared.run(admin, 'team.members', {
      teamId,
      userIds: members.map(({ id }) => id),
      member: true,
    });
    return teamId;
  }
  const teams = {
    installation: addTeam('Installation team', manager, inspector, installer),
    audit: addTeam('Audit team', manager, inspector, auditor),
    client: addTeam('Client estates office', viewer),
  };
  await addSystems(shared, manager, files);

  return {
    organisation,
    ...staff,
    teams,
    shared,
    files,
    takes,
    photo: await photos,
    judgement: await writeJudgement(files),
    nextNumber({ code }: Hand): string {
      const counter = (counters.get(code) ?? 0) + 1;
      counters.set(code, counter);
      return itemNumber(code, counter);
    },
    upload: (ledger: Ledger) => files.upload(store, { orgId, scope: ledger.scope }, ledger.files),
  };
}
