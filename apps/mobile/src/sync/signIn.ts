import { contactAt } from '@emberseal/domain/sync/clock';
import { WIRE_FORMAT, type CheckInReply, type Denial } from '@emberseal/domain/sync/wire';

import type { Device, DeviceState } from '../db/Device';
import { withKey, withoutCounter } from './Account';
import { SignInRefused } from './Server';
import type { Services } from './Services';

function refusalFor({ denied }: Denial): SignInRefused {
  const known = denied === 'deactivated' || denied === 'updateRequired';
  return new SignInRefused(known ? denied : 'noAccount');
}

/** Proves the password, and fetches the user's access and this device's code. Stores nothing. */
export async function authenticate(
  { server }: Services,
  device: Device,
  email: string,
  password: string,
): Promise<CheckInReply> {
  const userId = await server.signIn(email, password);
  const { visitors, keys } = device.state.get();
  const orgId = (visitors.find(({ id }) => id === userId) ?? visitors.at(-1))?.orgId;
  const key = orgId ? keys[orgId] : Object.values(keys).at(-1);
  const known = key ? withoutCounter(key) : null;
  const reply = await server.call('checkIn', { format: WIRE_FORMAT, userId, device: known });
  if (!('denied' in reply)) return reply;
  await server.signOut();
  throw refusalFor(reply);
}

export function signedIn(
  state: DeviceState,
  { now, access, device }: CheckInReply,
  email: string,
  deviceTime: number,
): Partial<DeviceState> {
  const { id, orgId } = access;
  // Someone unlocking keeps the access that their copy was fetched with, so sync sees any change.
  const before = state.session ?? { access, lastSyncAt: null };
  return {
    session: { ...before, email, contact: contactAt(now, deviceTime) },
    keys: withKey(state, orgId, device),
    visitors: [
      ...state.visitors.filter((visitor) => visitor.id !== id),
      { id, orgId, signedInAt: now, wipe: null },
    ],
  };
}
