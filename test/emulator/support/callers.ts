import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp, setLogLevel } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore/lite';

import type { Backend } from '@emberseal/functions/Backend';

import { seedOrganisation } from '../../../dev/seed/organisation';
import { seedSite } from '../../../dev/seed/site';
import { portOf, testStack } from '../../../dev/stack/address';
import { seedEveryKindOfPerson } from '../../support/callers';

setLogLevel('silent');
afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Every token claims to be an admin's, since the rules must take no notice of claims. */
function firestoreAs(userId: string | null, orgId: string): Firestore {
  const firestore = getFirestore(initializeApp({ projectId: testStack.projectId }, randomUUID()));
  const token = userId ? { mockUserToken: { sub: userId, orgId, role: 'admin' } } : {};
  connectFirestoreEmulator(firestore, testStack.host, portOf(testStack, 'firestore'), token);
  return firestore;
}

/** True if the rules let a request through. Any other failure is thrown. */
export function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** A site, and every kind of person who might ask for its documents, named as "manager: read". */
export async function seedCallers(backend: Backend) {
  const site = await seedSite(await seedOrganisation(backend));
  const { organisation } = site;
  const ids: Record<string, string | null> = { uninvited: backend.newId(), 'signed out': null };
  for (const [name, { id }] of Object.entries(await seedEveryKindOfPerson(site))) ids[name] = id;
  const as = (userId: string | null) => firestoreAs(userId, organisation.orgId);
  const callers = Object.entries(ids).map(([name, id]) => ({ name, id, firestore: as(id) }));

  /** The names of those whose request the rules allow, in order. */
  async function whoCan(request: (firestore: Firestore, userId: string) => Promise<unknown>) {
    const allowed = await Promise.all(
      callers.map(({ firestore, id }) => isAllowed(request(firestore, id ?? 'nobody'))),
    );
    return callers.flatMap(({ name }, index) => (allowed[index] ? name : [])).sort();
  }
  return { ...site, orgId: organisation.orgId, names: Object.keys(ids).sort(), as, whoCan };
}

export type Callers = Awaited<ReturnType<typeof seedCallers>>;
