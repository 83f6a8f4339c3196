import { SHARED, type Address } from '@emberseal/domain/commands/collections';

import { memorySite, type MemorySite } from '../../../../../test/support/memory/memorySite';
import { newSeal } from '../../../../../test/support/seals';
import { Snapshot } from '../Snapshot';

const FORM: Address = { scope: SHARED, collection: 'forms', id: 'penetration-seal' };

let site: MemorySite;
beforeEach(async () => {
  site = await memorySite();
});

async function formAsRead() {
  const snapshot = await Snapshot.open(site.backend, site.admin.orgId);
  return snapshot.evaluate(() => snapshot.row(FORM));
}

const retire = (formId: string) => site.admin.run('form.retire', SHARED, { formId, retired: true });

test('a second seal on a form reads none of the organisation’s own rows again', async () => {
  const { inspector, siteId, backend } = site;
  await inspector.runAll([newSeal(siteId, 'first')]);
  const reads = jest.spyOn(backend.database, 'read');

  await inspector.runAll([newSeal(siteId, 'second')]);

  const paths = reads.mock.calls.flatMap(([some]) => some);
  expect(paths).toContainEqual(expect.stringContaining('/items/second'));
  expect(paths.filter((path) => path.includes(`/${SHARED}/`))).toEqual([]);
});

test('a form that changes after it was read is read again', async () => {
  expect(await formAsRead()).toMatchObject({ retired: false });
  await retire(FORM.id);
  expect(await formAsRead()).toMatchObject({ retired: true });
});

test('a form that another call reads at the same moment is never left as absent', async () => {
  const { backend, admin } = site;
  const snapshot = await Snapshot.open(backend, admin.orgId);
  await formAsRead();
  jest.spyOn(backend.sharedRows, 'recall').mockReturnValueOnce(undefined);

  expect(await snapshot.evaluate(() => snapshot.row(FORM))).toMatchObject({ id: FORM.id });
});

test('nothing outlives a restore from backup, though its sequence number comes round again', async () => {
  const { database } = site.backend;
  const backup = database.everything().map(([path, data]) => ({ path, data }));
  await retire(FORM.id);
  expect(await formAsRead()).toMatchObject({ retired: true });

  await database.commit(backup);
  await retire('fire-door');

  expect(await formAsRead()).toMatchObject({ retired: false });
});
