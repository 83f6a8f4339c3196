import type { Access } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';
import { headOf, type HeadDocument } from '@emberseal/domain/sync/layout';
import { CheckInRequest, type CheckInReply, type Denial } from '@emberseal/domain/sync/wire';

import type { Handler } from '../calls';
import type { Database } from '../database/Database';
import { headPath, headsPath } from '../database/paths';
import { enrol } from '../devices/devices';
import { admit } from './admit';

async function reachableHeads(database: Database, access: Access): Promise<HeadDocument[]> {
  const { orgId, role, teamIds } = access;
  if (role === 'admin') return [...(await database.list(headsPath(orgId))).values()];
  const [[shared], sites] = await Promise.all([
    database.read([headPath(orgId, SHARED)]),
    database.list(headsPath(orgId), { field: 'teamIds', anyOf: teamIds }),
  ]);
  return [...(shared ? [shared.data] : []), ...sites.values()];
}

export const checkIn: Handler<CheckInReply | Denial> = async (backend, call) => {
  const admitted = await admit(backend, call, CheckInRequest);
  if ('denied' in admitted) return admitted;
  const { access, request } = admitted;
  const [device, heads] = await Promise.all([
    enrol(backend, access, request.device),
    reachableHeads(backend.database, access),
  ]);
  return { now: backend.now(), access, device, heads: heads.map(headOf) };
};
