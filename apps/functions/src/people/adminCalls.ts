import type { Access } from '@emberseal/domain/access/model';
import { refuse, type Documents } from '@emberseal/domain/commands/define';

import type { Backend } from '../Backend';
import { callerOf, refusable, requestIn, type SchemaOf } from '../calls';
import { providerIn } from '../organisations/createOrganisation';
import { changeShared } from '../rows/changeShared';

const ADMINS_ONLY = 'Only an active admin can do this.';

export function adminCall<Request, Reply>(
  schema: SchemaOf<Request>,
  work: (backend: Backend, admin: Access, request: Request) => Promise<Reply>,
) {
  return refusable(async (backend, call) => {
    const caller = await callerOf(backend, call);
    if ('denied' in caller) return caller;
    if (caller.role !== 'admin') refuse(ADMINS_ONLY);
    return work(backend, caller, requestIn(call, schema));
  });
}

/** Checks the admin again inside the commit, so that of two who remove each other, one fails. */
export function changeAsAdmin<T>(backend: Backend, admin: Access, change: (docs: Documents) => T) {
  const provider = providerIn(admin.orgId);
  return changeShared(backend, admin, (docs) => {
    const current = admin.id === provider.id ? provider : docs.get('users', admin.id);
    if (!current?.active || current.role !== 'admin') refuse(ADMINS_ONLY);
    return change(docs);
  });
}
