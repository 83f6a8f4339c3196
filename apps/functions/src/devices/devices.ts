import { hashOf } from '@emberseal/domain/history/hashing';
import type { Owner } from '@emberseal/domain/sync/owned';
import type { DeviceKey } from '@emberseal/domain/sync/wire';

import type { Backend } from '../Backend';
import { writing, type Path, type Stored } from '../database/Database';
import { retrying } from '../database/retrying';
import { deviceCode } from './deviceCode';

interface DeviceDocument {
  orgId: string;
  secretHash: string;
  /** Everyone who has signed in on it. */
  userIds: string[];
}

const counterPath = (orgId: string): Path<{ orgId: string; devices: number }> =>
  `organisations/${orgId}`;

export const devicePath = (orgId: string, code: string): Path<DeviceDocument> =>
  `organisations/${orgId}/devices/${code}`;

const opens = (key: DeviceKey, { data }: Stored<DeviceDocument>) =>
  data.secretHash === hashOf(key.secret);

export function hasSignedInOn(
  device: Stored<DeviceDocument> | null,
  request: { device: DeviceKey; userId: string },
): boolean {
  return !!device && opens(request.device, device) && device.data.userIds.includes(request.userId);
}

async function issueKey(backend: Backend, { orgId, id }: Owner): Promise<DeviceKey> {
  const [counter] = await backend.database.read([counterPath(orgId)]);
  const issued = counter?.data.devices ?? 0;
  const key = { code: deviceCode(issued), secret: backend.newSecret() };
  const device = { orgId, secretHash: hashOf(key.secret), userIds: [id] };
  await backend.database.commit([
    writing(counterPath(orgId), { orgId, devices: issued + 1 }, counter),
    writing(devicePath(orgId, key.code), device, null),
  ]);
  return key;
}

/** Notes that a person uses a device, and gives its key: a new one if that is not recognised. */
export function enrol(backend: Backend, user: Owner, key: DeviceKey | null): Promise<DeviceKey> {
  return retrying(backend, async () => {
    if (!key) return issueKey(backend, user);
    const path = devicePath(user.orgId, key.code);
    const [device] = await backend.database.read([path]);
    if (!device || !opens(key, device)) return issueKey(backend, user);

    if (!device.data.userIds.includes(user.id)) {
      const userIds = [...device.data.userIds, user.id];
      await backend.database.commit([writing(path, { ...device.data, userIds }, device)]);
    }
    return key;
  });
}
