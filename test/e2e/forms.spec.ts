import { SHARED } from '@emberseal/domain/commands/collections';
import type { Field } from '@emberseal/domain/forms/model';

import { field, formWith } from '../support/forms';
import { button, pickWith } from './steps/controls';
import {
  answerBox,
  chooseForm,
  editAnswers,
  pickAnswer,
  saveChanges,
  saveDraft,
  sign,
  submitRecord,
  tapAnswer,
  typeAnswer,
} from './steps/forms';
import { addPhoto, savePhoto, sealPhoto, takePhoto } from './steps/media';
import { longPressPlan, pinOn, planUrl, tapPlan } from './steps/plans';
import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';

const version = (basedOn: number, ...fields: Field[]) => ({
  formId: 'trial',
  basedOn,
  design: formWith(...fields),
});

test('acceptance 07: a record keeps its v1 fields after v2 adds a required one', async ({
  site,
  openDevice,
}) => {
  const room = field('Room', 'text', { required: true });
  await site.admin.run('form.publish', SHARED, version(0, room));
  const device = await openDevice(site.inspector, { url: `/sites/${site.siteId}/new-record/old` });
  const { page } = device;
  await device.goOffline();
  await chooseForm(page, 'Trial form');
  await typeAnswer(page, 'Room', 'Riser 2');
  await submitRecord(page);

  await site.admin.run(
    'form.publish',
    SHARED,
    version(1, room, field('Batch', 'text', { required: true })),
  );
  await device.goOnline();
  await device.waitForSync();
  await expect(async () => {
    await page.goto(`/sites/${site.siteId}/new-record/${crypto.randomUUID()}`);
    await expect(answerBox(page, 'Batch')).toBeVisible({ timeout: 10_000 });
  }).toPass();

  await page.goto(`/sites/${site.siteId}/items/old`);
  await expect(page.getByText('Recorded on version 1 of Trial form')).toBeVisible();
  await editAnswers(page);
  await typeAnswer(page, 'Room', 'Riser 3');
  await expect(page.getByText('Batch')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await saveChanges(page);
  await device.waitForSync();
  expect(await site.organisation.rows(site.siteId, 'records')).toMatchObject([
    { templateId: 'trial_1', status: 'submitted', values: { Room: 'Riser 3' } },
  ]);
});

test('a seal is finished from My drafts, and the next one like it takes 10 taps or fewer', async ({
  site,
  openDevice,
}) => {
  const scope = [
    { substrates: ['Blockwork'], orientations: [], services: [], insulations: [], maxWidth: 500 },
  ];
  const details = {
    maker: 'Test maker',
    reference: 'TEST-1',
    revision: '',
    evidence: [],
    drawings: [],
    scope,
  };
  await site.manager.run('system.save', SHARED, { systemId: 'batt', basedOn: 0, details });
  const device = await openDevice(site.inspector, {
    url: planUrl(site.siteId, await seedPlan(site)),
  });
  const { page } = device;
  await device.goOffline();

  await longPressPlan(page, { x: 0.3, y: 0.4 });
  await chooseForm(page, 'Penetration seal');
  await button(page, 'Submit').click();
  await expect(answerBox(page, 'Room')).toBeFocused();
  await page.keyboard.type('Riser 2');
  await pickAnswer(page, 'Substrate', 'Blockwork');
  await pickAnswer(page, 'Required rating', 'EI 60');
  await addPhoto(page, 'Before photo');
  await tapAnswer(page, 'Orientation', 'Wall');
  await typeAnswer(page, 'Substrate thickness', '140');
  await tapAnswer(page, 'Shape', 'Rectangular');
  await typeAnswer(page, 'Width', '600');
  await typeAnswer(page, 'Height', '300');
  await tapAnswer(page, 'Contains services', 'Yes');
  await pickAnswer(page, 'Service type', 'Cable bundle');
  await typeAnswer(page, 'Outside size', '50');
  await tapAnswer(page, 'Basis', 'Tested');
  await pickAnswer(page, 'Tested system', 'TEST-1');
  await expect(
    page.getByText('Opening width of 600 mm is over the tested 500 mm.').last(),
  ).toBeVisible();
  // A busy browser hands over the first key before any timer has run.
  await answerBox(page, 'Width').evaluate((box) => {
    box.focus();
    document.execCommand('insertText', false, '4');
    return new Promise((resolve) => setTimeout(resolve));
  });
  await page.keyboard.type('50');
  await expect(answerBox(page, 'Width')).toHaveValue('450');
  await expect(page.getByText('No mismatch found')).toBeVisible();
  await pickAnswer(page, 'Materials', ['Double batt']);
  await typeAnswer(page, 'Depth', '100');
  await tapAnswer(page, 'Faces sealed', 'One');
  await saveDraft(page);

  await expect(page).toHaveURL(/savedItemId/);
  const planAfterSaving = page.url();
  await page.goto('/drafts');
  await button(page, /needs After photo/).click();
  await expect(button(page, 'Take photo: After photo')).toBeInViewport();
  await addPhoto(page, 'After photo');
  await submitRecord(page);
  await expect(page.getByText('No drafts')).toBeVisible();

  await page.goto(planAfterSaving);
  const taps = await page.evaluateHandle(() => {
    const counted = { count: 0 };
    addEventListener('pointerdown', () => (counted.count += 1), { capture: true });
    return counted;
  });
  await button(page, 'Same as last').click();
  await tapPlan(page, { x: 0.7, y: 0.5 });
  await addPhoto(page, 'Before photo', await sealPhoto({ shade: 1 }));
  await answerBox(page, 'Width').click();
  await page.keyboard.type('220');
  await button(page, '150 mm for Height').click();
  await button(page, '40 mm for Outside size').click();
  await addPhoto(page, 'After photo', await sealPhoto({ shade: 2 }));
  await submitRecord(page);
  await expect(pinOn(page, 'In progress')).toHaveCount(2);
  expect((await taps.jsonValue()).count).toBeLessThanOrEqual(10);

  // A third is sealed on both faces, and one photo's Markup leads to the next camera.
  await button(page, 'Same as last').click();
  await tapPlan(page, { x: 0.5, y: 0.6 });
  await button(page, 'Change copied answers: Faces sealed One').click();
  await tapAnswer(page, 'Faces sealed', 'Both');
  await takePhoto(page, 'After photo');
  await pickWith(page, 'Next: Far face photo', await sealPhoto({ shade: 3 }));
  await expect(page.getByLabel('Open photo 1: Far face photo')).toBeAttached();
  await savePhoto(page);
  await expect(button(page, 'After section, 3 of 3 done')).toBeVisible();

  await device.goOnline();
  await device.waitForSync();
  const records = await site.organisation.rows(site.siteId, 'records');
  expect(records.find(({ values }) => values.width === 220)).toMatchObject({
    status: 'submitted',
    values: {
      room: 'Riser 2',
      height: 150,
      services: [{ values: { service: 'Cable bundle', serviceSize: 40, quantity: 1 } }],
    },
  });
});

test('a long list of options keeps two quick ticks, and shows a search from its top', async ({
  site,
  openDevice,
}) => {
  const options = Array.from({ length: 60 }, (_, bay) => `Bay ${bay + 1}`);
  await site.admin.run(
    'form.publish',
    SHARED,
    version(0, field('Bays', 'multiSelect', { options })),
  );
  const url = `/sites/${site.siteId}/new-record/seal?formId=trial`;
  const { page } = await openDevice(site.inspector, { url });
  await button(page, 'Bays: Choose').click();
  const bay = (number: number) =>
    page.getByRole('checkbox', { name: `Bay ${number}`, exact: true });
  await bay(2).hover();
  // The rows are not redrawn between the two.
  await page.getByRole('checkbox').evaluateAll(async (boxes: HTMLElement[]) => {
    for (const box of boxes.slice(0, 2)) await Promise.resolve(box.click());
  });
  await page.mouse.wheel(0, 600);
  await expect(bay(1)).not.toBeInViewport();
  await page.getByLabel('Search options').fill('bay');
  await expect(bay(1)).toBeInViewport();
  await button(page, 'Done').click();
  await expect(button(page, 'Bays: Bay 1, Bay 2')).toBeVisible();
});

test('a form filled in offline survives a closed browser, and reads the same in Auckland', async ({
  site,
  openDevice,
}) => {
  const required = true;
  const unlessTight = [{ field: 'Tight', test: 'is' as const, values: [false] }];
  const design = version(
    0,
    field('Gap', 'number', { required, unit: 'mm' }),
    field('Tight', 'yesNo', { required, failing: [false] }),
    field('Cause', 'text', { required, showIf: unlessTight }),
    field('Faces', 'multiSelect', { options: ['Near', 'Far'] }),
    field('Pipe', 'group', {
      required,
      fields: [field('Slack', 'number', { required, unit: 'mm' })],
    }),
    field('Checked', 'date'),
    field('Sheet', 'document'),
    field('System', 'system'),
    field('Signed', 'signature', { required }),
  );
  await site.admin.run('form.publish', SHARED, design);
  const url = `/sites/${site.siteId}/new-record/seal?formId=trial`;
  const device = await openDevice(site.inspector, { url, persistent: true, locale: 'de-DE' });
  await device.goOffline();
  let { page } = device;
  await typeAnswer(page, 'Gap', '1,5');
  await tapAnswer(page, 'Tight', 'No');
  await typeAnswer(page, 'Cause', 'Shrinkage');
  await page.getByRole('checkbox', { name: 'Far' }).click();
  await typeAnswer(page, 'Slack', '0');
  await button(page, 'Add pipe').click();
  await typeAnswer(page.getByRole('group', { name: 'Pipe 2' }), 'Slack', '12');
  await typeAnswer(page, 'Checked', '2027-08-27');
  await button(page, 'System: Choose').click();
  await button(page, 'Not listed').click();
  await typeAnswer(page, 'Maker', 'Test maker');
  await typeAnswer(page, 'Reference', 'X9');
  await button(page, 'Use this system').click();
  await button(page, 'Submit').click();
  await expect(page.getByText('Signed: Add a signature.')).toBeVisible();

  page = await device.reopen('/');
  await expect(answerBox(page, 'Cause')).toHaveValue('Shrinkage');
  await pickWith(page, 'Add document: Sheet', await sealPhoto());
  await expect(page.getByText('seal.jpg')).toBeVisible();
  await sign(page, 'Signed');
  await button(page, 'Submit').click();
  await button(page, 'Raise issue').click();
  await expect(answerBox(page, 'Title')).toHaveValue('Trial form, Tight: No');
  await device.goOnline();
  await device.waitForSync();

  const viewer = await openDevice(site.viewer, {
    url: `/sites/${site.siteId}/items/seal`,
    timezoneId: 'Pacific/Auckland',
  });
  for (const text of [
    '1.5 mm',
    'No',
    'Shrinkage',
    'Far',
    '0 mm',
    '12 mm',
    '27 Aug 2027',
    'seal.jpg',
    'Test maker X9 (not listed)',
  ]) {
    await expect(viewer.page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(
    viewer.page.getByRole('img', { name: `Signature of ${site.inspector.name}` }),
  ).toBeVisible();
  await expect(viewer.page.getByRole('button', { name: /Edit|Raise|Add/ })).toHaveCount(0);
});
