import type { Page } from '@playwright/test';

import { press } from './steps/controls';
import {
  answerBox,
  chooseForm,
  pickAnswer,
  submitRecord,
  tapAnswer,
  typeAnswer,
} from './steps/forms';
import { fail, goToItem, seedInspection, showing, topSheet } from './steps/inspections';
import { addPhoto } from './steps/media';
import { pinOn, planOn, pointIn } from './steps/plans';
import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';
import { seedDoorCheck, seedRecord } from './support/records';

async function findOnPlan(page: Page, x: number, choice: string) {
  const spot = await pointIn(planOn(page), { x, y: 0.5 });
  await page.mouse.move(spot.x, spot.y);
  await page.mouse.down();
  await expect(topSheet(page)).toContainText('What have you found?');
  await page.mouse.up();
  await topSheet(page).getByRole('button', { name: choice }).click();
}

test('with no signal an inspector revisits issues, checks a door, pins a defect and repairs it', async ({
  site,
  openDevice,
}) => {
  const { siteId, organisation, inspector } = site;
  const planId = await seedPlan(site);
  for (const [issueId, x] of [
    ['gap', 0.1],
    ['label', 0.9],
  ] as const) {
    const { itemId } = await seedRecord(site, { pin: { planId, x, y: 0.2 } });
    const values = { title: `Old ${issueId}`, severity: 'high', dueDate: '2026-01-01' } as const;
    await inspector.run('issue.raise', siteId, { issueId, itemId, inspectionId: null, values });
  }
  await seedDoorCheck(site);
  const door = await seedRecord(site, { templateId: 'door_1', values: { Closes: true } });
  const device = await openDevice(inspector, { url: await seedInspection(site) });
  const { page } = device;
  await expect(page.getByText(/Ready offline|Keep offline/).first()).toBeVisible();
  await device.goOffline();
  await press(page, 'Start inspection');

  await fail(page, 'T1-0001');
  await press(topSheet(page), 'Still present');
  await expect(showing(page, 'T1-0002')).toBeVisible();
  await press(page, 'Pass');
  await press(topSheet(page), 'Yes, fixed');

  await press(page, 'Start check');
  await tapAnswer(page, 'Closes', 'No');
  await submitRecord(page);
  await expect(topSheet(page)).toContainText(`${door.number} failed`);
  await press(topSheet(page), 'Raise an issue');
  await expect(answerBox(page, 'Title')).toHaveValue('Trial form, Closes: No');
  await page.goBack();

  await goToItem(page, 'T1-0001');
  await press(page, 'Show the plan');
  await expect(pinOn(page, 'T1-0001, Failed')).toBeInViewport();
  await expect(pinOn(page, 'T1-0002')).not.toBeAttached();
  await press(page, 'Fit to screen');
  await expect(pinOn(page, 'T1-0002, Passed')).toBeInViewport();
  await findOnPlan(page, 0.5, 'Pin a defect');
  await pickAnswer(page, 'Defect', 'Unsealed penetration');
  await addPhoto(page, 'Photos');
  await press(page, 'Save issue');
  await expect(page.getByText('4 of 4 checked')).toBeVisible();
  await findOnPlan(page, 0.25, 'Record an item');
  await typeAnswer(page, 'Room', 'Cupboard');
  await submitRecord(page);
  await expect(page.getByText('4 of 5 checked')).toBeVisible();

  await page.goto('/issues');
  await press(page, 'Select issues');
  await press(page, 'Select all');
  await press(page, 'Assign 3');
  await topSheet(page).getByRole('radio', { name: 'Test inspector' }).click();
  await expect(page.getByText('3 issues assigned to Test inspector')).toBeVisible();
  await page.getByRole('button', { name: 'Unsealed penetration' }).click();
  await press(page, 'Record repair');
  await chooseForm(page, 'Quick seal');
  await typeAnswer(page, 'Room', 'Corridor');
  await submitRecord(page);
  await expect(page.getByRole('heading', { name: 'Work recorded' })).toBeVisible();
  await press(page, 'Mark ready');
  await typeAnswer(page, 'Resolution note', 'Batt and mastic');
  await press(topSheet(page), 'Mark ready');
  await expect(page.getByRole('button', { name: 'Not ready' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Close issue' })).toBeHidden();

  await device.goOnline();
  await device.waitForSync();
  const issues = await organisation.rows(siteId, 'issues');
  const assignee = { id: inspector.id };
  expect(issues.sort((a, b) => a.createdAt - b.createdAt)).toMatchObject([
    {
      id: 'gap',
      ready: false,
      foundAgainIn: [expect.any(String)],
      values: { assignee, dueDate: '2026-01-01' },
    },
    { id: 'label', ready: true, values: { assignee } },
    { status: 'in_progress', ready: true, values: { assignee, photos: [{ kind: 'photo' }] } },
  ]);
  expect(await organisation.row(siteId, 'items', issues[2]?.itemId ?? '')).toMatchObject({
    number: issues[2]?.itemNumber,
    pin: { planId },
    current: { location: 'Corridor' },
  });
});
