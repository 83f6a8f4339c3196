import type { Role, User } from '@emberseal/domain/access/model';
import {
  addressOf,
  SHARED,
  type Collection,
  type Rows,
} from '@emberseal/domain/commands/collections';
import type { Write } from '@emberseal/domain/commands/transaction';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { LAYOUT, type RowDocument } from '@emberseal/domain/sync/layout';
import type { Site } from '@emberseal/domain/sites/model';
import type { Backend } from '@emberseal/functions/Backend';
import { rowPath } from '@emberseal/functions/database/paths';
import { retrying } from '@emberseal/functions/database/retrying';
import {
  createOrganisation,
  type NewOrganisation,
} from '@emberseal/functions/organisations/createOrganisation';
import { Commit, encode } from '@emberseal/functions/rows/Commit';
import { Snapshot } from '@emberseal/functions/rows/Snapshot';

import { SeededPerson } from './person';

const ROWS_A_COMMIT = 500;

export type NewPerson = Partial<User> & { role: Role; password?: string };

/** An organisation to fill from Node, on the emulators or in memory. */
export class SeededOrganisation {
  constructor(
    readonly backend: Backend,
    readonly orgId: string,
  ) {}

  /** Someone who can sign in at once, with no invitation. */
  async addPerson({ password = this.backend.newSecret(), ...given }: NewPerson) {
    const { backend, orgId } = this;
    const id = given.id ?? backend.newId();
    const email = `${given.role}-${id}@emberseal.test`;
    const user = { id, email, name: `Test ${given.role}`, active: true, teamIds: [], ...given };
    await backend.accounts.create({ id, email: user.email, password });
    await backend.accounts.setClaims(id, { orgId, role: user.role });
    await this.put(SHARED, 'users', user);
    return new SeededPerson(backend, orgId, user, password);
  }

  async addTeam(name: string, id = this.backend.newId()): Promise<string> {
    await this.put(SHARED, 'teams', { id, name });
    return id;
  }

  /** Changes a role, teams or `active`, and so the access document. The account is left alone. */
  async changePerson(id: string, change: Partial<User>): Promise<void> {
    await this.put(SHARED, 'users', { ...(await this.row(SHARED, 'users', id)), ...change });
  }

  async setSiteTeams(siteId: string, teams: Site['teams']): Promise<void> {
    await this.put(siteId, 'sites', { ...(await this.row(siteId, 'sites', siteId)), teams });
  }

  async row<C extends Collection>(scope: string, collection: C, id: string): Promise<Rows[C]> {
    const path = rowPath(this.orgId, addressOf(scope, [collection, id]));
    const [stored] = await this.backend.database.read([path]);
    if (!stored?.data.json) throw new Error(`There is no ${id} in ${collection}.`);
    return JSON.parse(stored.data.json);
  }

  async rows<C extends Collection>(scope: string, collection: C): Promise<Rows[C][]> {
    const path = LAYOUT.rows(this.orgId, scope, collection);
    const stored = await this.backend.database.list<RowDocument>(path);
    return [...stored.values()].flatMap(({ json }) => (json ? [JSON.parse(json)] : []));
  }

  /** Stores rows as they are, in one commit that devices hear of, with no checks or history. */
  put<C extends Collection>(scope: string, collection: C, ...rows: Rows[C][]): Promise<void> {
    const writes = rows.map((row) => ({ ...addressOf(scope, [collection, row.id]), row }));
    return this.write(scope, writes);
  }

  async writeMany(scope: string, writes: readonly Write[]): Promise<void> {
    for (const some of inBatches(writes, ROWS_A_COMMIT)) await this.write(scope, some);
  }

  write(scope: string, writes: readonly Write[]): Promise<void> {
    const { backend, orgId } = this;
    return retrying(backend, async () => {
      const commit = new Commit(await Snapshot.open(backend, orgId, [scope]));
      commit.add(scope, writes.map(encode));
      await backend.database.commit(commit.documents());
    });
  }
}

/** A new organisation with the starter forms, workflows and defects, and nobody in it. */
export async function seedOrganisation(backend: Backend, given: Partial<NewOrganisation> = {}) {
  const { orgId = backend.newId(), name = 'Test organisation', timeZone = 'Europe/London' } = given;
  await createOrganisation(backend, { orgId, name, timeZone });
  return new SeededOrganisation(backend, orgId);
}
