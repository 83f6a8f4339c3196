import { dayIn } from '@emberseal/domain/calendar/dates';
import { COLLECTION_NAMES, SHARED, type Collection } from '@emberseal/domain/commands/collections';
import { STARTER_FORMS } from '@emberseal/domain/forms/starters';
import { chainBreak } from '@emberseal/domain/history/chain';
import { historyBreak } from '@emberseal/domain/history/verify';
import { SEVERITIES } from '@emberseal/domain/issues/model';
import { STATUSES, statusOf } from '@emberseal/domain/items/status';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { byId } from '@emberseal/domain/lists/keyBy';
import { awaitedMark } from '@emberseal/domain/media/awaited';
import { fileKey } from '@emberseal/domain/media/model';

import { memoryBackend } from '../../../test/support/memory/memoryBackend';
import { MemoryMediaStore } from '../../../test/support/memory/MemoryMediaStore';
import { seedDemo, type Demo } from '../seedDemo';

const backend = memoryBackend();
const store = new MemoryMediaStore();
let demo: Demo;

beforeAll(async () => {
  demo = await seedDemo(backend, { storeFor: () => store });
}, 180_000);

async function everywhere<C extends Collection>(collection: C) {
  const scopes = [SHARED, ...Object.values(demo.siteIds)];
  const found = await Promise.all(scopes.map((scope) => demo.organisation.rows(scope, collection)));
  return found.flatMap((rows) => rows);
}

test('every history in the demo verifies, runs forwards and lies in the past', async () => {
  const events = [...(await everywhere('events')), ...(await everywhere('activity'))];
  const chains = groupBy(
    events.sort((a, b) => a.position - b.position),
    ({ subjectId }) => subjectId,
  );
  const records = await everywhere('records');
  const templates = byId(await everywhere('templates'));
  const items = await everywhere('items');
  expect(items.length).toBeGreaterThan(300);
  for (const item of items) {
    expect(
      historyBreak({ item, records, templates, events: chains.get(item.id) ?? [] }),
    ).toBeNull();
  }
  for (const collection of ['organisation', 'sites', 'inspections', 'issues'] as const) {
    for (const { id, chain } of await everywhere(collection)) {
      expect(chainBreak(chains.get(id) ?? [], chain)).toBeNull();
    }
  }
  for (const chain of chains.values()) {
    const times = [...chain.map(({ editedAt }) => editedAt), backend.now()];
    expect(times).toEqual(times.toSorted((a, b) => a - b));
  }
});

test('the demo has every form, status and severity', async () => {
  const items = await everywhere('items');
  const issues = await everywhere('issues');
  expect(new Set(items.map(statusOf))).toEqual(new Set(STATUSES));
  expect(new Set(items.flatMap(({ current }) => current?.formId ?? []))).toEqual(
    new Set(Object.keys(STARTER_FORMS)),
  );
  expect(new Set(issues.map(({ values }) => values.severity))).toEqual(new Set(SEVERITIES));
  expect(new Set(issues.map(({ status }) => status))).toEqual(
    new Set(['open', 'in_progress', 'closed']),
  );
});

test('work waits for the inspector and the manager, and the viewer reaches two sites of three', async () => {
  const digests = (await everywhere('items')).flatMap(({ current }) => current ?? []);
  const mine = digests.filter(({ by }) => by.id === demo.inspector.id);
  expect(mine.filter(({ state, after }) => state === 'draft' && !after)).toHaveLength(3);
  expect(mine.filter(({ sentBack }) => sentBack)).toHaveLength(1);
  expect(await everywhere('conflicts')).toMatchObject([
    { userIds: expect.arrayContaining([demo.inspector.id]) },
  ]);
  expect(digests.filter(({ review }) => review?.warnings)).toHaveLength(1);

  const today = dayIn('Europe/London', backend.now());
  const open = (await everywhere('inspections')).filter(({ completedAt }) => !completedAt);
  expect(open.filter(({ dueDate }) => dueDate < today)).toMatchObject([{ repeatMonths: 3 }]);
  expect(open.filter(({ startedAt }) => startedAt)).toMatchObject([{ type: 'annual_audit' }]);
  expect((await everywhere('results')).flatMap(({ addenda }) => addenda)).toHaveLength(1);

  const { teamIds } = await demo.organisation.row(SHARED, 'users', demo.viewer.id);
  const sites = await everywhere('sites');
  expect(sites.filter(({ teams }) => teamIds.some((id) => teams[id]))).toHaveLength(2);
});

test('every file that a row names is uploaded, but for those that are still to come', async () => {
  const { organisation } = demo;
  for (const scope of [SHARED, ...Object.values(demo.siteIds)]) {
    const rows = await Promise.all(COLLECTION_NAMES.map((name) => organisation.rows(scope, name)));
    const named = new Set(JSON.stringify(rows).match(/[0-9a-f]{64}(?=","type")/g));
    const absent = [...named].filter(
      (hash) => !store.files.has(fileKey(organisation.orgId, scope, { hash })),
    );
    const awaited = (await organisation.rows(scope, 'awaited')).flatMap(({ marks }) => marks);
    expect(absent.map(awaitedMark).sort()).toEqual(awaited.sort());
    expect(awaited).toHaveLength(scope === demo.siteIds.school ? 2 : 0);
  }
});
