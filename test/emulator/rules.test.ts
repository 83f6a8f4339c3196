import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import {
  COLLECTION_NAMES,
  COLLECTIONS,
  SHARED,
  type Collection,
} from '@emberseal/domain/commands/collections';
import { LAYOUT } from '@emberseal/domain/sync/layout';

import { emulatedBackend } from '../../dev/seed/emulatedBackend';
import { ADMINS, each, MEMBERS } from '../support/callers';
import { isAllowed, seedCallers, type Callers } from './support/callers';

const STAFF = each(['admin', 'manager', 'inspector']);
const ON_SITE = [...ADMINS, ...each(['manager', 'inspector', 'viewer'], ['write', 'read'])];

const READERS: Record<Collection, string[]> = {
  organisation: MEMBERS,
  workflows: MEMBERS,
  forms: MEMBERS,
  templates: MEMBERS,
  lists: MEMBERS,
  systems: MEMBERS,
  defects: MEMBERS,
  teams: STAFF,
  users: STAFF,
  activity: ADMINS,
  sites: ON_SITE,
  buildings: ON_SITE,
  plans: ON_SITE,
  drawings: ON_SITE,
  census: ON_SITE,
  awaited: ON_SITE,
  items: ON_SITE,
  records: ON_SITE,
  issues: ON_SITE,
  inspections: ON_SITE,
  checklists: ON_SITE,
  results: ON_SITE,
  conflicts: ON_SITE,
  events: ON_SITE,
  codes: [],
};

const backend = emulatedBackend();
let callers: Callers;
beforeAll(async () => {
  callers = await seedCallers(backend);
});

const whoGets = (path: string) => callers.whoCan((firestore) => getDoc(doc(firestore, path)));
const whoLists = (path: string) =>
  callers.whoCan((firestore) => getDocs(query(collection(firestore, path), limit(1))));

async function whoWrites(path: string) {
  const data = { orgId: callers.orgId, siteId: callers.siteId, seq: 9, json: '{}' };
  return [
    ...(await callers.whoCan((firestore) => setDoc(doc(firestore, `${path}-new`), data))),
    ...(await callers.whoCan((firestore) => setDoc(doc(firestore, path), data))),
    ...(await callers.whoCan((firestore) => deleteDoc(doc(firestore, path)))),
  ];
}

test.each(COLLECTION_NAMES)(
  '%s: read by those it is meant for, written by nobody',
  async (name) => {
    const { shared, readers } = COLLECTIONS[name];
    const { orgId } = callers;
    const siteId = shared ? SHARED : callers.siteId;
    const rows = LAYOUT.rows(orgId, siteId, name);
    await backend.database.commit([
      { path: `${rows}/row`, data: { orgId, siteId, seq: 1, json: '{}' } },
    ]);

    expect(await whoGets(`${rows}/row`)).toEqual(READERS[name]);
    expect(await whoLists(rows)).toEqual(READERS[name]);
    expect(await whoWrites(`${rows}/row`)).toEqual([]);
    // Devices ask for just what the rules give them.
    expect(new Set(READERS[name].map((caller) => caller.split(':')[0]))).toEqual(new Set(readers));
  },
);

describe('heads', () => {
  test('each is read by those who reach its scope, and written by nobody', async () => {
    const heads = LAYOUT.heads(callers.orgId);

    expect(await whoGets(`${heads}/${SHARED}`)).toEqual(MEMBERS);
    expect(await whoGets(`${heads}/${callers.siteId}`)).toEqual(ON_SITE);
    expect(await whoWrites(`${heads}/${SHARED}`)).toEqual([]);
    expect(await whoWrites(`${heads}/${callers.siteId}`)).toEqual([]);
  });

  test("only admins list them all; others list their own teams' and no more", async () => {
    const heads = LAYOUT.heads(callers.orgId);
    const whoListsFor = (teamIds: string[]) =>
      callers.whoCan((firestore) =>
        getDocs(
          query(collection(firestore, heads), where('teamIds', 'array-contains-any', teamIds)),
        ),
      );

    expect(await whoLists(heads)).toEqual(ADMINS);
    expect(await whoListsFor(['readers'])).toEqual([
      ...ADMINS,
      ...each(['manager', 'inspector', 'viewer'], ['read']),
    ]);
    expect(await whoListsFor(['readers', callers.teamId])).toEqual(ADMINS);
  });
});

describe('access documents', () => {
  test('each person reads only their own, even when deactivated', async () => {
    const signedIn = callers.names.filter((name) => name !== 'signed out');

    expect(
      await callers.whoCan((firestore, id) => getDoc(doc(firestore, LAYOUT.access, id))),
    ).toEqual(signedIn);
    expect(await whoGets(`${LAYOUT.access}/${callers.viewer.id}`)).toEqual(['viewer: write']);
    expect(await whoLists(LAYOUT.access)).toEqual([]);
  });

  test('nobody can write their own role', async () => {
    const { orgId } = callers;
    for (const path of [LAYOUT.access, LAYOUT.rows(orgId, SHARED, 'users')]) {
      const admin = { orgId, role: 'admin', active: true, teamIds: [] };
      expect(
        await callers.whoCan((firestore, id) => setDoc(doc(firestore, path, id), admin)),
      ).toEqual([]);
    }
  });
});

test("the server's own documents, and anything unforeseen, are closed to all", async () => {
  const { orgId, manager } = callers;
  const organisation = `organisations/${orgId}`;
  const closed = [
    ['organisations', orgId],
    [`${organisation}/devices`, (await manager.device()).code],
    [`${organisation}/people`, manager.id],
    [LAYOUT.personal(manager, 'receipts'), 'receipt'],
    ['links', manager.id],
    ['rates', 'reset-0000'],
    ['entitlements', orgId],
  ] as const;
  for (const [path, id] of closed) {
    const document = `${path}/${id}`;
    expect([await whoLists(path), await whoGets(document), await whoWrites(document)]).toEqual([
      [],
      [],
      [],
    ]);
  }
  expect(
    await callers.whoCan((firestore) => getDocs(collectionGroup(firestore, 'records'))),
  ).toEqual([]);
});

describe("a person's own documents", () => {
  test("a device's status is written by its owner, and read by admins too", async () => {
    const { inspector, manager, orgId } = callers;
    const { code } = await inspector.device();
    const statuses = LAYOUT.personal(inspector, 'deviceStatus');
    const status = {
      orgId,
      code,
      platform: 'ios',
      lastSyncAt: 1,
      changes: 0,
      uploads: 0,
      drafts: 0,
    };
    const own = collection(callers.as(inspector.id), statuses);

    expect(
      await callers.whoCan((firestore) => setDoc(doc(firestore, statuses, code), status)),
    ).toEqual(['inspector: write']);
    expect(await whoLists(statuses)).toEqual([...ADMINS, 'inspector: write']);
    expect(await isAllowed(updateDoc(doc(own, code), { changes: 3 }))).toBe(true);
    const faults = [
      { role: 'admin' },
      { orgId: 'other' },
      { code: 'X9' },
      { changes: -1 },
      { uploads: '2' },
      { platform: 'x'.repeat(41) },
    ];
    for (const fault of faults) {
      expect(await isAllowed(setDoc(doc(own, code), { ...status, ...fault }))).toBe(false);
    }
    const { code: colleagues } = await manager.device();
    expect(await isAllowed(setDoc(doc(own, colleagues), { ...status, code: colleagues }))).toBe(
      false,
    );
    expect(await callers.whoCan((firestore) => deleteDoc(doc(firestore, statuses, code)))).toEqual([
      'inspector: write',
    ]);
  });

  test('a builder draft belongs to the admin who is writing it', async () => {
    const { admin, orgId } = callers;
    const draftOf = (id: string) => `${LAYOUT.personal({ orgId, id }, 'drafts')}/draft`;
    const draft = { orgId, kind: 'form', updatedAt: 1, json: '{}' };
    const path = draftOf(admin.id);

    expect(
      await callers.whoCan((firestore, id) => setDoc(doc(firestore, draftOf(id)), draft)),
    ).toEqual(ADMINS);
    expect(await callers.whoCan((firestore) => setDoc(doc(firestore, path), draft))).toEqual([
      'admin: write',
    ]);
    expect(await whoGets(path)).toEqual(['admin: write']);
    const own = doc(callers.as(admin.id), path);
    for (const fault of [{ published: true }, { kind: 'site' }, { json: 'x'.repeat(1_000_001) }]) {
      expect(await isAllowed(setDoc(own, { ...draft, ...fault }))).toBe(false);
    }
    expect(await callers.whoCan((firestore) => deleteDoc(doc(firestore, path)))).toEqual([
      'admin: write',
    ]);
  });
});
