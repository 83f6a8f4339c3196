import { fingerprintText } from '@emberseal/domain/history/hashing';
import { codeIn, isItemId, itemsWithCode } from '@emberseal/domain/items/labels';
import { atOnce } from '@emberseal/domain/lists/steps';
import type { Area } from '@emberseal/domain/plans/model';
import { contentOf } from '@emberseal/domain/records/rules';

import { ann, manager } from '../../../../test/support/AuditedSite';
import { callsBetweenTurns } from '../../../../test/support/callsBetweenTurns';
import { pagesOf, scan, textOf } from '../../../../test/support/reports/readPdf';
import { BULGARIAN, idOf, POLISH, ROMANIAN } from '../../../../test/support/reports/ReportSite';
import type { ReportSite } from '../../../../test/support/reports/ReportSite';
import { Studio } from '../../../../test/support/reports/Studio';
import { Pen } from '../pdf/Pen';
import { WINDOW } from '../plan/planPage';
import { planSheets } from '../plan/planSheets';

let studio: Studio;
let site: ReportSite;

beforeEach(async () => {
  studio = new Studio();
  site = await studio.site();
});

const sheetOf = (number: string) =>
  ({ kind: 'sheets', filters: { itemId: idOf(number) } }) as const;

describe('record sheets', () => {
  test('an approved seal fits one page, with its answers, approval and fingerprint', async () => {
    site.approve(site.seal('K7-0001'));
    const [page, ...more] = await pagesOf(await studio.make(site, sheetOf('K7-0001')));
    expect(more).toEqual([]);
    for (const words of [
      'K7-0001 · Penetration seal',
      'Block A · Level 3 · Riser 2',
      'Width 450 mm',
      'Test maker TEST-1, revision A',
      'Approved by Test manager',
      'Drawing revision 1',
      'After photo 7 Jan 2027',
      'Made by Test viewer',
      'Page 1 of 1',
      fingerprintText(site.get('items', idOf('K7-0001')).chain?.hash ?? 'none'),
    ]) {
      expect(page).toContain(words);
    }
    expect(page).not.toMatch(/Not approved|certificate|unsynced|lacks/i);
  });

  test('Polish, Romanian and Bulgarian names, and every word of a long note, read back', async () => {
    const notes = Array.from({ length: 1200 }, (_, count) => `w${count}`).join(' ');
    const people = [POLISH, ROMANIAN, BULGARIAN];
    people.forEach((by, count) => site.seal(`K7-${count}`, { by, values: count ? {} : { notes } }));
    const text = await textOf(await studio.make(site, { kind: 'sheets', filters: {} }));
    for (const { name } of people) expect(text).toContain(name);
    expect(text.match(/\bw\d+/g)?.join(' ')).toBe(notes);
  });

  test('drafts, void and deleted records are counted out, but never an open defect', async () => {
    site.seal('WAITING', { values: { width: 1400 } });
    site.seal('DRAFTED', { submit: false });
    site.raise('gap', { itemId: site.seal('FAULTY', { submit: false }) });
    const named = (number: string) => ({
      itemId: site.seal(number),
      recordId: site.recordOf(number).id,
    });
    site.run(manager, 'record.delete', { ...named('ERASED'), reason: 'Recorded twice' });
    const voiding = { ...named('VOIDED'), from: 'recorded', to: 'void', reason: 'Not ours' };
    site.run(manager, 'record.stage', { ...voiding, seen: contentOf(site.recordOf('VOIDED')) });

    const pages = await pagesOf(await studio.make(site, { kind: 'sheets', filters: {} }));
    expect(pages).toEqual([
      expect.stringContaining('Left out 1 draft, 1 void record, 1 deleted record'),
      expect.stringMatching(/FAULTY.*Open defect: Gap/),
      expect.stringMatching(/WAITING.*Not approved.*1,400 mm is over the tested 600 mm/),
    ]);

    const all = await studio.make(site, { kind: 'sheets', filters: { everything: true } });
    expect(await pagesOf(all)).toHaveLength(6);
    const some = await studio.make(site, { kind: 'sheets', filters: { status: 'inProgress' } });
    expect(await textOf(some)).toContain('Open defects elsewhere FAULTY');
  });

  test('a draft repair does not hide the approved installation', async () => {
    site.approve(site.seal('K7-0001'));
    site.repair('K7-0001', { submit: false, values: { width: 333 } });
    const text = await textOf(await studio.make(site, sheetOf('K7-0001')));
    expect(text).toMatch(/A later draft on this item is left out.*Width 450 mm/);
  });

  test('a sheet says that it has unsynced work, and which files it lacks', async () => {
    const itemId = site.seal('K7-0001');
    site.run(ann, 'item.label', { itemId, labelCode: 'STICKER' }, { arrivedAt: null });
    studio.files.clear();
    const sync = { unsentChanges: 1, filesToCome: 0, behind: false };
    const text = await textOf(await studio.make(site, sheetOf('K7-0001'), { sync }));
    expect(text).toContain('This sheet includes work that has not synced yet');
    expect(text).toContain('Includes unsynced work');
    expect(text).toMatch(/drawing is not on this device.*Photo not on this device.*lacks \d files/);
    expect(text).not.toContain('does not agree');
  });

  test('a record that was altered behind its history is called out', async () => {
    site.seal('K7-0001');
    const record = site.recordOf('K7-0001');
    site.put('records', { ...record, values: { ...record.values, rating: 'EI 120' } });
    const text = await textOf(await studio.make(site, sheetOf('K7-0001')));
    expect(text).toContain('does not agree with its history. “Required rating”');
  });
});

describe('the numbered plan', () => {
  const pins = Array.from({ length: 300 }, (_, count) =>
    count < 30
      ? { x: 1, y: 1 }
      : { x: (count * 0.618) % 1, y: count % 2 ? 0.44 : (count * 0.37) % 1 },
  );

  test('300 pins, 30 of them on one spot, are each drawn once, with no tag over another', () => {
    const item = site.get('items', site.seal('K7-0001'));
    const pinned = pins.map((pin) => ({ item, pin, tagSize: { width: 33, height: 9 } }));
    const sheets = atOnce(planSheets(site.get('plans', 'plan'), WINDOW, pinned));
    const overlap = (a: Area, b: Area) =>
      Math.abs(a.left - b.left) < a.width && Math.abs(a.top - b.top) < a.height;
    expect(sheets.flatMap((sheet) => sheet.pins)).toHaveLength(300);
    for (const sheet of sheets) {
      const tags = sheet.pins.flatMap(({ tag }) => tag ?? []);
      expect(tags.filter((a) => tags.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    }
  });

  test('it has its revision, a key, and every number on the drawing and in the schedule', async () => {
    pins
      .slice(-40)
      .forEach((pin, count) => site.seal(`N${count}`, { pin: { planId: 'plan', ...pin } }));
    site.raise('gap', { itemId: idOf('N7') });
    const { pace, counts } = callsBetweenTurns({ lines: [Pen.prototype, 'write'] });
    const [drawing, schedule] = await pagesOf(
      await studio.make(site, { kind: 'plan', filters: {} }, { progress: pace }),
    );
    expect(counts.lines.most).toBeLessThan(40);
    expect([drawing, schedule].map((page) => page?.match(/Page \d of \d/)?.[0])).toEqual([
      'Page 1 of 2',
      'Page 2 of 2',
    ]);
    expect(drawing).toMatch(/Drawing revision 1 · A-103.pdf.*Defective \(1\) In progress \(39\)/);
    for (const page of [drawing, schedule]) expect(new Set(page?.match(/N\d+/g)).size).toBe(40);
  });
});

describe('after an audit', () => {
  beforeEach(() => {
    for (const number of ['SOUND', 'HOLED', 'LOCKED']) site.seal(number);
    site.schedule('audit').start();
    site.give(ann, idOf('SOUND'), 'pass');
    site.give(ann, idOf('HOLED'), 'fail');
    site.give(ann, idOf('LOCKED'), 'not_accessible');
    site.raise('gap', { itemId: idOf('HOLED'), inspectionId: 'audit' });
    site.finish();
  });

  test('the audit report never counts an unreached item as passed', async () => {
    const text = await textOf(await studio.make(site, { kind: 'audit', inspectionId: 'audit' }));
    expect(text).toContain('2 of 3 seen');
    expect(text).toContain('Block A · Level 3 1 1 1 0 3');
    expect(text).toMatch(/Inspected by Test ann.*Next annual audit 8 Jan 2028/);
    expect(text).toMatch(/Newly failed 1 HOLED.*Locked 1.*Issues raised or found again.*Gap/);
    expect(text.slice(text.indexOf('Items that passed'))).not.toContain('LOCKED');
  });

  test('the issue list puts overdue defects first, and owns up to those that it filters out', async () => {
    const values = {
      title: 'No label',
      severity: 'low',
      remedy: 'Relabel',
      dueDate: '2027-01-01',
    } as const;
    site.raise('late', { values });
    site.raise('done');
    site.close('done', 'Resealed both faces');
    const text = await textOf(await studio.make(site, { kind: 'issueList', filters: {} }));
    expect(text).toMatch(/No label Remedy: Relabel.*HOLED.*Evidence: Resealed both faces/);
    const low = await studio.make(site, { kind: 'issueList', filters: { severity: 'low' } });
    expect(await textOf(low)).toContain('1 open issue outside these filters');
  });
});

describe('label sheets', () => {
  test.each([
    ['L7160', 20, { left: 139.3, top: 243.75, width: 63.5, height: 38.1 }],
    ['L7163', 1, { left: 106.25, top: 15.15, width: 99.1, height: 38.1 }],
    ['L7165', 2, { left: 4.65, top: 80.8, width: 99.1, height: 67.7 }],
  ] as const)('a label peeled from %s opens its item', async (stock, used, label) => {
    site.seal('K7-0001');
    site.seal('K7-0002');
    site.seal('K7-0003', { submit: false });
    const layout = { stock, used, contact: '020 7946 0000' };
    const sheet = await studio.make(site, { kind: 'labels', filters: {}, layout });
    const found = itemsWithCode(site.all('items'), codeIn((await scan(sheet, label)) ?? ''));
    expect(found.map(({ number }) => number)).toEqual(['K7-0001']);
    expect(await textOf(sheet)).toContain(
      'Fire seal: do not disturb K7-0001 Rating: EI 60 Date: 8 Jan 2027 Test 020 7946 0000',
    );
    expect(await textOf(sheet)).toContain('Left out: 1 draft');
  });

  test('blanks are numbered in turn, and can be bound', async () => {
    const layout = { stock: 'L7160', used: 0, contact: '' } as const;
    const sheet = await studio.make(site, {
      kind: 'blanks',
      count: 22,
      batchId: '3fa91c77',
      layout,
    });
    const code = codeIn((await scan(sheet, { left: 7, top: 15, width: 64, height: 38 })) ?? '');
    expect([code, isItemId(code)]).toEqual(['L3FA91C-001', false]);
    expect((await pagesOf(sheet))[1]).toContain('L3FA91C-022');
  });
});

test('a report of nothing is refused in a sentence', async () => {
  await expect(studio.make(site, { kind: 'sheets', filters: {} })).rejects.toThrow(
    'No items match',
  );
});
