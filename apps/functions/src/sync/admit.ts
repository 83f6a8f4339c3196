import type { Access } from '@emberseal/domain/access/model';
import { WIRE_FORMAT, type Denial } from '@emberseal/domain/sync/wire';

import type { Backend } from '../Backend';
import { BadCall, callerOf, requestIn, type Call, type SchemaOf } from '../calls';

/** Checks a device's version, request and user. Another version's request may have any shape. */
export async function admit<Request extends { userId: string }>(
  backend: Backend,
  call: Call,
  schema: SchemaOf<Request>,
): Promise<{ access: Access; request: Request } | Denial> {
  const format = Number(Object(call.data).format);
  if (format < WIRE_FORMAT) return { denied: 'updateRequired' };
  if (format > WIRE_FORMAT) throw new BadCall('unimplemented', 'The server needs updating.');

  const request = requestIn(call, schema);
  // On a shared phone, one person's token must never speak for another's work or account.
  if (call.userId && call.userId !== request.userId) return { denied: 'wrongUser' };
  const access = await callerOf(backend, call);
  return 'denied' in access ? access : { access, request };
}
