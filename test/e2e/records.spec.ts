import type { Page } from '@playwright/test';
import { getFirestore } from 'firebase-admin/firestore';

import { addDays, dayIn } from '@emberseal/domain/calendar/dates';
import { eventId } from '@emberseal/domain/history/model';
import { rowPath } from '@emberseal/functions/database/paths';

import { button } from './steps/controls';
import { editAnswers, openSection, saveChanges, submitRecord, typeAnswer } from './steps/forms';
import { chooseItemAction, seedStage, showAsAt, stageShown, takeStep } from './steps/records';
import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';
import { seedRecord } from './support/records';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

test('acceptance 06: only a manager can approve, and approval locks the record', async ({
  site,
  openDevice,
}) => {
  const { siteId, organisation, inspector } = site;
  const { itemId, recordId } = await seedRecord(site);
  const url = `/sites/${siteId}/items/${itemId}`;
  const [phone, office] = await Promise.all([
    openDevice(inspector, { url }),
    openDevice(site.manager, { url }),
  ]);

  await expect(stageShown(phone.page, 'Recorded')).toBeVisible();
  await expect(button(phone.page, 'Edit answers')).toBeVisible();
  await expect(button(phone.page, 'Approve')).toHaveCount(0);
  await expect(
    seedStage({ ...site, manager: inspector }, recordId, { to: 'approved' }),
  ).rejects.toThrow('your role');

  await office.goOffline();
  await takeStep(office.page, 'Approve');
  await expect(shown(office.page, 'This record is locked.')).toBeVisible();
  await office.goOnline();
  await office.waitForSync();

  await expect(stageShown(phone.page, 'Approved')).toBeVisible();
  await expect(button(phone.page, 'Edit answers')).toHaveCount(0);
  const locked = await organisation.row(siteId, 'records', recordId);
  const edits = [{ field: 'room', value: 'Altered', seen: null }];
  await inspector.run('record.edit', siteId, { itemId, recordId, edits, submit: true });
  expect(await organisation.row(siteId, 'records', recordId)).toEqual(locked);
});

test('a seal is installed, sent back, approved, followed up and approved again', async ({
  site,
  openDevice,
}) => {
  const { siteId, organisation } = site;
  const pin = { planId: await seedPlan(site), x: 0.4, y: 0.6 };
  const installed = Date.parse('2024-03-14T13:00Z');
  const { itemId, recordId, number } = await seedRecord(site, {
    pin,
    values: { room: 'Riser 1' },
    at: installed,
  });
  const [phone, office] = await Promise.all([
    openDevice(site.inspector),
    openDevice(site.manager, { url: '/review', width: 'desk' }),
  ]);

  await takeStep(office.page, 'Send back', 'That is Riser 2');
  await phone.page.getByRole('button', { name: 'Sent back' }).click();
  await phone.page.getByRole('button', { name: number }).click();
  await expect(stageShown(phone.page, 'Sent back')).toBeVisible();
  await expect(shown(phone.page, 'That is Riser 2')).toBeVisible();

  await phone.goOffline();
  await editAnswers(phone.page);
  await openSection(phone.page, 'Seal');
  await typeAnswer(phone.page, 'Room', 'Riser 2');
  await saveChanges(phone.page);
  await takeStep(phone.page, 'Resubmit');
  await phone.goOnline();

  await takeStep(office.page, 'Approve');
  await expect(stageShown(phone.page, 'Approved')).toBeVisible();
  const first = await organisation.row(siteId, 'records', recordId);

  await chooseItemAction(phone.page, 'Correct this record');
  await openSection(phone.page, 'Seal');
  await typeAnswer(phone.page, 'Notes', 'Two coats');
  await submitRecord(phone.page);
  await takeStep(office.page, 'Approve');
  await expect(shown(office.page, 'Nothing waits for you')).toBeVisible();
  await office.waitForSync();

  expect(await organisation.row(siteId, 'records', recordId)).toEqual(first);
  expect(await organisation.rows(siteId, 'items')).toMatchObject([
    { number, pin, recordIds: [recordId, expect.any(String)], current: { state: 'accepted' } },
  ]);

  const { page } = office;
  await office.goOffline();
  await page.goto(`/sites/${siteId}/items/${itemId}/history`);
  await expect(shown(page, 'History verified')).toBeVisible();
  await expect(shown(page, 'Riser 1 → Riser 2')).toBeVisible();
  const version = page.getByRole('region', { name: 'The item as it was' });
  for (const [event, state] of [
    ['Installation sent back', /Stage\s*Sent back.*Riser 1/],
    ['Installation approved', /Stage\s*Approved.*Riser 2(?!.*Two coats)/],
    ['Correction recorded', /Correction\s*Stage\s*Recorded.*Two coats/],
  ] as const) {
    await page.getByRole('button', { name: event }).click();
    await expect(version).toHaveText(state);
  }

  const today = dayIn('Europe/London', Date.now());
  await showAsAt(page, '2024-03-13');
  await expect(shown(page, 'Not on record yet')).toBeVisible();
  await showAsAt(page, addDays(today, -2));
  await expect(version).toHaveText(/Stage\s*Recorded.*Riser 1/);
  await showAsAt(page, today);
  await expect(version).toHaveText(/Correction\s*Stage\s*Approved.*Two coats/);
});

test('a viewer sees each past state, and is told where the database was tampered with', async ({
  site,
  openDevice,
}) => {
  const { siteId, organisation } = site;
  const noon = (day: string) => Date.parse(`${day}T12:00Z`);
  async function life() {
    const { itemId, recordId } = await seedRecord(site, { at: noon('2024-03-14') });
    await seedStage(site, recordId, {
      to: 'sent-back',
      reason: 'Too dark',
      at: noon('2024-03-15'),
    });
    await seedStage(site, recordId, { to: 'recorded', at: noon('2024-03-16') });
    await seedStage(site, recordId, { to: 'approved', at: noon('2024-03-18') });
    const event = (position: number) =>
      organisation.row(siteId, 'events', eventId(itemId, position));
    return { itemId, recordId, second: await event(2), third: await event(3) };
  }
  const [sound, altered, removed, swapped, rewritten] = [
    await life(),
    await life(),
    await life(),
    await life(),
    await life(),
  ];

  await organisation.put(siteId, 'events', { ...altered.second, note: 'All fine' });
  const path = rowPath(organisation.orgId, {
    scope: siteId,
    collection: 'events',
    id: removed.second.id,
  });
  await getFirestore().doc(path).delete();
  const { second, third } = swapped;
  await organisation.put(
    siteId,
    'events',
    { ...third, id: second.id, position: 2 },
    { ...second, id: third.id, position: 3 },
  );
  const record = await organisation.row(siteId, 'records', rewritten.recordId);
  await organisation.put(siteId, 'records', { ...record, values: { room: 'Elsewhere' } });

  const { page } = await openDevice(site.viewer, {
    url: `/sites/${siteId}/items/${sound.itemId}/history`,
    width: 'desk',
  });
  await expect(shown(page, 'History verified')).toBeVisible();
  for (const [day, stage] of Object.entries({
    14: 'Recorded',
    15: 'Sent back',
    17: 'Recorded',
    18: 'Approved',
  })) {
    await showAsAt(page, `2024-03-${day}`);
    await expect(page.getByRole('region', { name: 'The item as it was' })).toContainText(
      `Stage${stage}`,
    );
  }

  for (const [{ itemId }, report] of [
    [altered, 'Event 2, “Installation sent back”, has been altered.'],
    [removed, 'Event 2 is missing.'],
    [swapped, 'Event 2, “Moved to Recorded”, is out of order'],
    [rewritten, '“Room” on the record of 14 Mar 2024 is not what its events add up to.'],
  ] as const) {
    await page.goto(`/sites/${siteId}/items/${itemId}/history`);
    await expect(shown(page, report)).toBeVisible();
    await expect(shown(page, 'History broken')).toBeVisible();
  }
});
