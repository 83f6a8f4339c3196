import { AuditedSite } from '../../../../../test/support/AuditedSite';
import { memorySite } from '../../../../../test/support/memory/memorySite';
import { PAGE_ITEMS } from '../checklist';
import { WHOLE_SITE } from '../model';

const MIB = 1024 * 1024;
const PAGES = 10;
const inspectionId = 'audit';

test('a 10,000-item audit starts and finishes within Firestore’s limits', async () => {
  const { backend, organisation, siteId: scope, teamId, manager, inspector } = await memorySite();
  const { chain: _chain, ...seal } = new AuditedSite('seal').get('items', 'seal');
  const pages = Array.from({ length: PAGES }, (_, page) =>
    Array.from({ length: PAGE_ITEMS }, (_, place) => `${page}-${place}-`.padEnd(36, 'x')),
  );
  for (const ids of pages)
    await organisation.put(scope, 'items', ...ids.map((id) => ({ ...seal, id })));
  await organisation.put(scope, 'census', { id: 'census', auditable: 10_000, holds: {} });
  const schedule = { teamId, dueDate: '2027-01-31', extent: WHOLE_SITE, repeatMonths: null };
  await manager.run('inspection.schedule', scope, {
    inspectionId,
    type: 'annual_audit',
    ...schedule,
  });

  const commit = jest.spyOn(backend.database, 'commit');
  const read = jest.spyOn(backend.database, 'read');
  async function touchedBy(work: Promise<unknown>) {
    await work;
    const commits = commit.mock.calls.splice(0).map(([writes]) => writes);
    for (const writes of commits) {
      const sizes = writes.map(({ data }) => JSON.stringify(data).length);
      expect(Math.max(...sizes)).toBeLessThan(MIB / 10);
      expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MIB);
      expect(writes.length).toBeLessThanOrEqual(500);
    }
    const written = commits.flat().map(({ path }) => path);
    return { written, read: read.mock.calls.splice(0).flatMap(([paths]) => paths) };
  }
  const among = (paths: string[], collection: string) =>
    paths.filter((path) => path.includes(`/${collection}/`));

  const start = await touchedBy(
    inspector.runAll(
      pages.map((itemIds, page) => ({
        type: 'inspection.start',
        scope,
        payload: { inspectionId, page, itemIds },
      })),
    ),
  );
  expect(among(start.written, 'checklists')).toHaveLength(PAGES);
  expect(among([...start.read, ...start.written], 'items')).toEqual([]);

  const pass = { inspectionId, verdict: 'pass' as const, reason: '', seen: null, seenFails: [] };
  const results = await touchedBy(
    inspector.runAll(
      pages.flatMap((ids, page) =>
        ids.map((itemId) => ({ type: 'result.give', scope, payload: { ...pass, itemId, page } })),
      ),
    ),
  );
  expect(among(results.written, 'checklists')).toEqual([]);

  const finish = await touchedBy(inspector.run('inspection.finish', scope, { inspectionId }));
  expect(new Set([...finish.read, ...finish.written]).size).toBeLessThan(15);
  expect((await organisation.row(scope, 'sites', scope)).lastAudit).toMatchObject({
    seen: 10_000,
    total: 10_000,
  });
}, 120_000);
