import type { Access } from '@emberseal/domain/access/model';
import { addressOf, SHARED } from '@emberseal/domain/commands/collections';
import { refuse } from '@emberseal/domain/commands/define';
import { starterFormRequests } from '@emberseal/domain/forms/starters';
import { starterDefectRequests } from '@emberseal/domain/issues/starters';
import { ORGANISATION } from '@emberseal/domain/organisation/model';
import { WIRE_FORMAT, type Command } from '@emberseal/domain/sync/wire';
import { starterWorkflowRequests } from '@emberseal/domain/workflows/starters';

import type { Backend } from '../Backend';
import { retrying } from '../database/retrying';
import { SERVER_DEVICE } from '../rows/changeShared';
import { Commit, encode } from '../rows/Commit';
import { Snapshot } from '../rows/Snapshot';
import { Batch } from '../sync/Batch';

export interface NewOrganisation {
  orgId: string;
  name: string;
  timeZone: string;
}

/** Who the activity log names for what is done before an organisation has an admin. */
export function providerIn(orgId: string): Access {
  return { orgId, id: 'provider', name: 'Emberseal', role: 'admin', active: true, teamIds: [] };
}

function firstCommands(backend: Backend, { name, timeZone }: NewOrganisation): Command[] {
  const requests = [
    { type: 'organisation.edit', scope: SHARED, payload: { name, timeZone } },
    ...starterWorkflowRequests,
    ...starterFormRequests,
    ...starterDefectRequests,
  ];
  const envelope = { format: WIRE_FORMAT, at: backend.now(), files: [] };
  return requests.map((request) => ({ ...request, ...envelope, id: backend.newId() }));
}

/** Makes an organisation and its starters in one commit. False if it was there already. */
export function createOrganisation(backend: Backend, details: NewOrganisation): Promise<boolean> {
  return retrying(backend, async () => {
    const snapshot = await Snapshot.open(backend, details.orgId);
    if (snapshot.head(SHARED)) return false;

    const commands = firstCommands(backend, details);
    const createdAt = backend.now();
    const address = addressOf(SHARED, ORGANISATION);
    const blank = { id: address.id, name: '', timeZone: '', logo: null, createdAt };
    const commit = new Commit(snapshot);
    commit.add(SHARED, [encode({ ...address, row: blank })]);

    // With no head there are no rows, so there is nothing to fetch.
    const sender = {
      access: providerIn(details.orgId),
      device: SERVER_DEVICE,
      arrivedAt: createdAt,
    };
    const { outcomes } = new Batch(commit, sender, new Map()).judge(commands);
    for (const outcome of outcomes) if (outcome.status === 'refused') refuse(outcome.reason);
    await backend.database.commit(commit.documents());
    return true;
  });
}
