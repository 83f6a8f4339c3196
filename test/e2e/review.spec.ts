import type { Page } from '@playwright/test';

import { labelUrl } from '@emberseal/domain/items/labels';

import { APP_URL } from '../stack/appUrl';
import { photo } from '../support/SealWorld';
import { button } from './steps/controls';
import { chooseItemAction, giveReason, holdUpLabel, stageShown } from './steps/records';
import { expect, test } from './support/fixtures';
import { seedRecord } from './support/records';

const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

test('a manager clears Review offline, by key and in bulk, then deletes and restores', async ({
  site,
  openDevice,
}) => {
  const { siteId, organisation } = site;
  const { itemId, recordId } = await seedRecord(site);
  const unsent = photo('unsent');
  const edits = [{ field: 'photo', member: unsent.id, value: unsent, seen: null }];
  const payload = { itemId, recordId, edits, submit: true };
  await site.inspector.runAll([
    { type: 'record.edit', scope: siteId, payload, files: [unsent.original.hash] },
  ]);
  for (let more = 0; more < 4; more++) await seedRecord(site);

  const office = await openDevice(site.manager, { url: '/review', width: 'desk' });
  const { page } = office;
  await office.goOffline();
  await expect(shown(page, '5 records wait for you')).toBeVisible();
  async function decide(number: string, key: string) {
    await expect(page.getByRole('heading', { name: number })).toBeVisible();
    await button(page, 'Approve').click({ trial: true });
    await page.keyboard.press(key);
  }

  await decide('T1-0005', 'a');
  await decide('T1-0004', 's');
  await giveReason(page, 'Send back', 'Seal has a gap');
  await button(page, 'Select all').click();
  await button(page, 'Approve 3 selected').click();
  await expect(shown(page, '2 records approved')).toBeVisible();
  await expect(shown(page, 'Skipped: 1 with files still to come')).toBeVisible();
  await decide('T1-0001', 'a');
  await giveReason(page, 'Approve', 'Seen on site');
  await expect(shown(page, 'Nothing waits for you')).toBeVisible();

  await page.goto(`/sites/${siteId}?tab=records`);
  const rows = page.getByRole('button', { name: /T1-000\d Room/ });
  await expect(rows.filter({ hasText: 'Evidence missing' })).toHaveText([/T1-0001/]);
  await button(page, 'Stage').click();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await expect(rows).toHaveCount(4);
  await page.getByLabel('Search records').fill('room 3');
  await expect(rows).toHaveText([/T1-0003/]);
  await rows.click();
  await expect(stageShown(page, 'Approved')).toBeVisible();
  await chooseItemAction(page, 'Delete record');
  await giveReason(page, 'Delete record', 'Recorded twice');
  await expect(rows).toHaveCount(0);
  await button(page, 'Deleted 1').click();
  await button(page, 'Restore T1-0003').click();
  await expect(button(page, 'Deleted 0')).toBeVisible();

  await office.goOnline();
  await office.waitForSync();
  const titles = (await organisation.rows(siteId, 'events')).map(({ title }) => title);
  expect(titles.filter((title) => title === 'Installation approved')).toHaveLength(4);
  expect(titles).toEqual(expect.arrayContaining(['Record deleted', 'Record restored']));
});

test('with no signal, an inspector scans a label, binds a sticker and types a number', async ({
  site,
  openDevice,
}) => {
  const first = await seedRecord(site);
  const second = await seedRecord(site);
  const phone = await openDevice(site.inspector);
  const { page } = phone;
  await phone.goOffline();
  async function scan(text: string) {
    await page.goto('/');
    await holdUpLabel(page, text);
    await button(page, 'Scan label').click();
  }

  await scan(labelUrl(APP_URL, first.itemId));
  await expect(page.getByRole('heading', { name: first.number })).toBeVisible();

  await scan('ACME-0077');
  await expect(button(page, 'Start a record')).toBeVisible();
  await button(page, 'Bind to an item').click();
  await page.getByRole('button', { name: first.number }).click();
  await expect(page.getByRole('heading', { name: first.number })).toBeVisible();

  await page.goto('/scan');
  await page.getByLabel('Or type its number').fill('t1 2');
  await button(page, 'Find item').click();
  await expect(page.getByRole('heading', { name: second.number })).toBeVisible();

  await holdUpLabel(page, 'ACME-0077');
  await chooseItemAction(page, 'Label and QR code');
  await button(page, 'Bind a sticker').click();
  await expect(shown(page, `already in use on this site, on ${first.number}`)).toBeVisible();
});
