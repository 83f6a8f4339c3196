import { needsNoUser } from '@emberseal/domain/access/calls';

import type { Backend } from './Backend';
import { BadCall, type Call } from './calls';
import { HANDLERS } from './handlers';
import { isWithinRate } from './rateLimit';

/** Enough for a whole office to accept their invitations from behind one router. */
const CALLS_A_NETWORK = { most: 100, minutes: 5 };
const TOO_MANY = 'Too many tries from this network. Wait a few minutes, then try again.';

/** Runs a call from a network address. Those that anyone may make are rate-limited. */
export async function answer(
  backend: Backend,
  name: keyof typeof HANDLERS,
  call: Call,
  from: string,
) {
  const fields = { call: name, userId: call.userId };
  if (needsNoUser(name) && !(await isWithinRate(backend, { name, ...CALLS_A_NETWORK }, from))) {
    backend.log.warn('Rate limited', fields);
    // Devices act on every reply about standing, but take an error for a lost connection.
    if (name === 'standing') throw new BadCall('resource-exhausted', TOO_MANY);
    return { refused: TOO_MANY };
  }
  const reply = await HANDLERS[name](backend, call);
  if ('denied' in reply) backend.log.warn('Denied', { ...fields, ...reply });
  // A refusal's sentence may name someone, so it is left out.
  else if ('refused' in reply) backend.log.warn('Refused', fields);
  else if ('done' in reply || 'mailed' in reply) backend.log.info('Done', { ...fields, ...reply });
  return reply;
}
