import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';

import { WHOLE_SITE } from '@emberseal/domain/inspections/model';
import { verifyZip } from '@emberseal/reports/cli/verifyZip';

import type { SeededSite } from '../../dev/seed/site';
import { scan, textOf } from '../support/reports/readPdf';
import { Studio } from '../support/reports/Studio';
import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';
import { seedRecord } from './support/records';
import { uploadAs } from './support/upload';

const ROOM = 'Łaźnia Ștefan Щерев';

/** A photographed seal that has failed an audit, and a draft. */
async function seedWork(site: SeededSite) {
  const { siteId, teamId, manager, inspector } = site;
  const studio = new Studio();
  const photo = [await studio.photo('after', 'white')];
  for (const bytes of studio.files.values()) await uploadAs(inspector, siteId, bytes, 'image/jpeg');
  const pin = { planId: await seedPlan(site), x: 0.5, y: 0.43 };
  const { itemId } = await seedRecord(site, { pin, values: { room: ROOM, photo } });
  await seedRecord(site, { submit: false });

  const inspectionId = 'audit';
  const schedule = { teamId, dueDate: '2027-01-31', extent: WHOLE_SITE, repeatMonths: null };
  await manager.run('inspection.schedule', siteId, { inspectionId, type: 'periodic', ...schedule });
  await inspector.run('inspection.start', siteId, { inspectionId, page: 0, itemIds: [itemId] });
  const finding = { inspectionId, itemId, page: 0, reason: '', seen: null, seenFails: [] };
  await inspector.run('result.give', siteId, { ...finding, verdict: 'fail' });
  const values = { title: 'Unsealed cable', severity: 'high' } as const;
  await inspector.run('issue.raise', siteId, { issueId: 'cable', itemId, inspectionId, values });
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function download(page: Page): Promise<string> {
  const started = page.waitForEvent('download');
  await button(page, /^Download/).click();
  return (await started).path();
}

test('a viewer makes every report with no signal, and a printed label opens its item', async ({
  site,
  openDevice,
}) => {
  await seedWork(site);
  const device = await openDevice(site.viewer, { width: 'desk', url: `/sites/${site.siteId}` });
  const { page } = device;
  await button(page, 'Keep offline').click();
  await expect(page.getByText('Ready offline')).toBeVisible();
  await button(page, 'Reports').click();
  await expect(page.getByText('Left out: 1 draft.')).toBeVisible();
  await device.goOffline();
  await page.reload();

  async function make(title: string) {
    await button(page, new RegExp(`^${title}`)).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    return download(page);
  }
  const read = async (title: string) => textOf(await readFile(await make(title)));

  expect(await read('Record sheets')).toMatch(new RegExp(`Not approved.*${ROOM}.*Unsealed cable`));
  expect(await read('Numbered plan')).toMatch(
    /^(?!.*lacks).*Ground floor.*Defective \(1\).*T1-0001/,
  );
  expect(await read('Audit report')).toContain('Newly failed 1 T1-0001');
  expect(await read('Issue list')).toContain('Unsealed cable');
  const [, row] = await readSheet(await readFile(await make('Register')));
  expect(row).toEqual(expect.arrayContaining(['T1-0001', 'Failed', ROOM]));
  const labels = await readFile(await make('QR labels'));
  expect((await verifyZip(await make('Handover pack'))).problems).toEqual([
    expect.stringContaining('media/T1-0001/after.jpg is missing'),
  ]);
  await expect(page.getByText(/It lacks 1 file/)).toBeVisible();

  await expect(page.getByText('With no signal')).toBeVisible();
  await device.goOnline();
  await expect(button(page, /^Sync, Synced/)).toBeVisible({ timeout: 45_000 });
  expect((await verifyZip(await download(page))).problems).toEqual([]);

  const link = await scan(labels, { left: 7, top: 15, width: 64, height: 38 });
  await page.goto(new URL(link ?? '').pathname);
  await expect(page.getByRole('heading', { name: /T1-0001/ })).toBeVisible();
  await button(page, 'History').click();
  await button(page, 'Share as a record sheet').click();
  await download(page);
  await expect(page.getByText(/Made “Test site - Record sheet T1-0001/)).toBeVisible();
});

test('a long report shows its progress, and Cancel ends it with nothing downloaded', async ({
  site,
  openDevice,
}) => {
  const { page } = await openDevice(site.inspector, { url: '/reports' });
  const names: string[] = [];
  page.on('download', (file) => names.push(file.suggestedFilename()));
  await button(page, /^QR labels/).click();
  await page.getByRole('radio', { name: 'Blanks' }).click();
  await page.getByLabel('How many').fill('1000');
  await expect(page.getByText('Give a whole number from 1 to 999.')).toBeVisible();

  const browser = await page.context().newCDPSession(page);
  await page.getByLabel('How many').fill('999');
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await button(page, /^Download/).click();
  await expect(page.getByText('Blank labels')).toBeVisible();
  await button(page, 'Cancel').click();
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  await page.getByLabel('How many').fill('2');
  expect((await textOf(await readFile(await download(page)))).match(/-\d{3}\b/g)).toHaveLength(2);
  expect(names).toHaveLength(1);
});
