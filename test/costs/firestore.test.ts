import { hashOf } from '@emberseal/domain/history/hashing';
import { ITEMS_AN_IMPORT } from '@emberseal/domain/items/importItems';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import type { Command } from '@emberseal/domain/sync/wire';

import { seedDataSet, waitingRecords } from '../../dev/seed/dataSet';
import { nth, times } from '../../dev/seed/dice';
import type { SeededPerson } from '../../dev/seed/person';
import { inspect, schedule, start, type Listed } from '../../dev/seed/work/inspecting';
import { amend, move, record } from '../../dev/seed/work/recording';
import { spotsOn } from '../../dev/seed/work/sites';
import { memoryBackend } from '../support/memory/memoryBackend';
import { MemoryMediaStore } from '../support/memory/MemoryMediaStore';
import { Phone } from '../support/memory/Phone';
import { billFor } from './meter';

/** Two photos, each in three sizes. */
const FILES = times(6, (file) => ({ hash: hashOf(file), type: 'image/jpeg' as const, bytes: 1 }));

const DOCUMENTED = {
  download: { reads: 2058, writes: 3 },
  checkIn: { reads: 4, writes: 0 },
  saveOne: { reads: 10, writes: 5 },
  pushTen: { reads: 30, writes: 32 },
  reconnect: { reads: 35, writes: 0 },
  push500: { reads: 1056, writes: 1510 },
  // Within 50: which rows of awaited files are read depends on the photos' hashes.
  approve500: { reads: expect.closeTo(1123, -2), writes: 1510 },
  newSeal: { reads: 19, writes: 12 },
  itsUploads: { reads: 12, writes: 7 },
  startAudit: { reads: 10, writes: 5 },
  passOne: { reads: 11, writes: 6 },
  pass500: { reads: 1060, writes: 1515 },
  addPlan: { reads: 11, writes: 7 },
  import500: { reads: 2008, writes: 2003 },
};

test('each job reads and writes as many documents as docs/performance.md says', async () => {
  const backend = memoryBackend();
  const dataSet = await seedDataSet(backend, 1, { storeFor: () => new MemoryMediaStore() });
  const { inspector, manager, auditor } = dataSet;
  const site = dataSet.largestSite([[600]]);
  const { ledger } = site;
  await ledger.store();
  const waiting = waitingRecords(site);
  const phone = new Phone({ backend, siteId: ledger.scope });
  await phone.launch();

  function sent(person: SeededPerson, work: () => unknown) {
    const run = jest.spyOn(ledger, 'run');
    work();
    const commands = run.mock.results.map(({ value }): Command => value.command);
    return billFor(() => person.sendAll(commands, ledger.time));
  }
  const edit = (count: number) =>
    waiting
      .slice(0, count)
      .forEach((one) => amend(site, inspector, one, { room: `Loft ${count}` }));
  const spot = nth(spotsOn(site, nth(site.storeys, 0), 1), 0);
  const hashes = FILES.map(({ hash }) => hash);
  let checklist: Listed[] = [];
  const pass = (from: number, to: number) =>
    checklist.slice(from, to).forEach((listed) => inspect(site, auditor, listed, 'pass'));

  const online = {
    download: await billFor(() => phone.signIn(auditor)),
    checkIn: await billFor(() => phone.sync()),
  };
  await phone.setOnline(false);
  const bills = {
    ...online,
    saveOne: await sent(inspector, () => edit(1)),
    pushTen: await sent(inspector, () => edit(10)),
    reconnect: await billFor(() => phone.setOnline(true).then(() => phone.setOnline(false))),
    push500: await sent(inspector, () => edit(500)),
    approve500: await sent(manager, () =>
      waiting.forEach((one) => move(site, manager, one, 'approved')),
    ),
    newSeal: await sent(inspector, () => record(site, inspector, spot, { toCome: FILES })),
    itsUploads: await sent(inspector, () => ledger.run(inspector, 'files.confirm', { hashes })),
  };
  const imported = times(500, (row) => ({
    itemId: `old-${row}`,
    number: `FS-${row}`,
    labelCode: null,
    buildingId: null,
    level: '',
    values: { room: 'Riser' },
    note: '',
  }));
  const importing = { templateId: 'penetration-seal_1', buildings: [] };
  const { buildingId, level } = nth(site.storeys, 0);
  const { tileSize, layers, fileName } = nth(ledger.all('drawings'), 0);
  const drawing = { id: 'roof', tileSize, layers, fileName, thumbnail: nth(FILES, 0) };
  const plan = { planId: 'roof', name: 'Roof', order: 1, buildingId, level, drawing };
  let auditId = '';
  await sent(manager, () => (auditId = schedule(site, 30)));
  const later = {
    startAudit: await sent(auditor, () => (checklist = start(site, auditor, auditId))),
    passOne: await sent(auditor, () => pass(0, 1)),
    pass500: await sent(auditor, () => pass(1, 501)),
    addPlan: await sent(manager, () => ledger.run(manager, 'plan.add', plan)),
    import500: await sent(manager, () =>
      inBatches(imported, ITEMS_AN_IMPORT).map((items) =>
        ledger.run(manager, 'item.import', { ...importing, items }),
      ),
    ),
  };

  expect({ ...bills, ...later }).toEqual(DOCUMENTED);
}, 120_000);
