import { SHARED } from '@emberseal/domain/commands/collections';

import { launchOptions } from '../stack/chromium';
import { field, formWith } from '../support/forms';
import { addField, dragField, publish, startBuilding } from './steps/builder';
import { pickWith, press } from './steps/controls';
import {
  answerBox,
  chooseForm,
  pickAnswer,
  sign,
  submitRecord,
  tapAnswer,
  typeAnswer,
} from './steps/forms';
import { addPhoto, sealPhoto } from './steps/media';
import { expect, test } from './support/fixtures';

const { args, ...browser } = launchOptions();
test.use({ launchOptions: { ...browser, args: [...args, '--use-fake-ui-for-media-stream'] } });

test('a form with every type of field is built, published, filled in offline and read elsewhere', async ({
  site,
  openDevice,
}) => {
  test.slow();
  const device = await openDevice(site.admin, {
    width: 'desk',
    url: '/forms',
    permissions: ['camera', 'microphone'],
  });
  const { page } = device;
  await startBuilding(page, 'form', 'Riser survey');
  await addField(page, 'Text', 'Cause');
  await page.getByRole('switch', { name: 'Required' }).click();
  await addField(page, 'Yes or no', 'Tight');
  await dragField(page, 'Tight', 'Cause');
  await press(page, /^Cause Text/);
  await expect(page.getByRole('heading', { name: 'Field 2 of 2' })).toBeVisible();
  await press(page, 'Add a condition');
  await page.getByRole('dialog').getByRole('radio', { name: 'Tight' }).click();
  await page.getByRole('checkbox', { name: 'No', exact: true }).click();

  const preview = page.getByRole('region', { name: 'Preview' });
  await expect(answerBox(preview, 'Cause')).toBeHidden();
  await tapAnswer(preview, 'Tight', 'No');
  await expect(answerBox(preview, 'Cause')).toBeVisible();

  await addField(page, 'Select', 'Side');
  await addField(page, 'Multi-select', 'Seals');
  await typeAnswer(page, 'Options', 'Batt\nMastic\n\nBatt\n');
  for (const type of ['Date', 'Signature', 'Photo', 'Video', 'Document', 'Tested system']) {
    await addField(page, type, `Its ${type.toLowerCase()}`);
  }
  await addField(page, 'Repeating group', 'Pipe');
  await addField(page, 'Number', 'Bore', 'Pipe');
  await typeAnswer(page, 'Unit', 'mm');
  await press(page, 'Remove');
  await press(page, 'Undo');

  await press(page, 'Publish');
  await press(page, '“Side” has no options.');
  await expect(answerBox(page, 'Label')).toHaveValue('Side');
  await typeAnswer(page, 'Options', 'Near, Far');
  await press(page, 'Make it 2');
  await expect(preview.getByRole('radio', { name: 'Far' })).toBeVisible();
  await page.reload();
  await publish(page, 'A new form, with 12 fields in 1 section');
  await device.waitForSync();

  await page.goto(`/sites/${site.siteId}/new-record/seal`);
  await chooseForm(page, 'Riser survey');
  await device.goOffline();
  await tapAnswer(page, 'Tight', 'No');
  await typeAnswer(page, 'Cause', 'Shrinkage');
  await tapAnswer(page, 'Side', 'Far');
  await page.getByRole('checkbox', { name: 'Mastic' }).click();
  await typeAnswer(page, 'Its date', '2027-08-27');
  await sign(page, 'Its signature');
  await addPhoto(page, 'Its photo');
  await press(page, 'Record video: Its video');
  await press(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await press(page, 'Stop and save');
  await expect(page.getByRole('button', { name: 'video 1: Its video' })).toBeVisible();
  await pickWith(page, 'Add document: Its document', await sealPhoto({ shade: 1 }));
  await expect(page.getByText('seal.jpg')).toBeVisible();
  await press(page, 'Its tested system: Choose');
  await press(page, 'Not listed');
  await typeAnswer(page, 'Maker', 'Test maker');
  await typeAnswer(page, 'Reference', 'X9');
  await press(page, 'Use this system');
  for (const [index, bore] of ['22', '110'].entries()) {
    await press(page, 'Add pipe');
    await typeAnswer(page.getByRole('group', { name: `Pipe ${index + 1}` }), 'Bore', bore);
  }
  await submitRecord(page);
  await device.goOnline();
  await device.waitForSync();

  const reader = await openDevice(site.viewer, { url: `/sites/${site.siteId}/items/seal` });
  for (const text of [
    'Shrinkage',
    'Far',
    'Mastic',
    '27 Aug 2027',
    'seal.jpg',
    'Test maker X9 (not listed)',
    '22 mm',
    '110 mm',
  ]) {
    await expect(reader.page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(reader.page.getByRole('img', { name: /^Signature of/ })).toBeVisible();
  for (const name of ['photo 1: Its photo', 'video 1: Its video']) {
    await expect(reader.page.getByRole('button', { name })).toBeVisible();
  }
});

test('a workflow begun at a desk is mended and published from a phone', async ({
  site,
  openDevice,
}) => {
  const desk = (await openDevice(site.admin, { width: 'desk', url: '/workflows' })).page;
  await startBuilding(desk, 'workflow', 'Snagging');
  await press(desk, 'Add stage');
  const mirrored = desk.waitForResponse((reply) =>
    Boolean(reply.request().postData()?.includes('On hold')),
  );
  await typeAnswer(desk, 'Stage name', 'On hold');
  await mirrored;

  const device = await openDevice(site.admin, { url: '/workflows' });
  const { page } = device;
  await press(page, /^Snagging/);
  await press(page, 'Publish');
  await expect(page.getByText('“On hold” cannot be reached')).toBeVisible();
  await press(page, /is a dead end/);
  await press(page, 'Add transition');
  await page.getByRole('radio', { name: 'Approved' }).click();
  await press(page, 'Done');

  await page.getByRole('tab', { name: 'Diagram' }).click();
  await press(page, /^Recorded/);
  await press(page, 'Add transition');
  await page.getByRole('radio', { name: 'On hold' }).click();
  const hold = page.getByRole('group', { name: 'To On hold' });
  await typeAnswer(hold, 'Button label', 'Hold');
  await hold.getByRole('checkbox', { name: 'Admin' }).click();
  await hold.getByRole('switch', { name: 'Needs a reason' }).click();
  await press(page, 'Done');
  await publish(page, 'Added “Hold”, from Recorded to On hold (Manager · with a reason)');
  await device.waitForSync();

  const workflows = await site.organisation.rows(SHARED, 'workflows');
  expect(workflows.find(({ name }) => name === 'Snagging')?.transitions).toContainEqual(
    expect.objectContaining({ label: 'Hold', roles: ['manager'], needsReason: true }),
  );
});

test('a manager’s tested system can be read by an inspector, and warns on their form', async ({
  site,
  openDevice,
}) => {
  const design = formWith(
    field('Width', 'number', { unit: 'mm', meaning: 'width' }),
    field('System', 'system'),
  );
  await site.admin.run('form.publish', SHARED, { formId: 'trial', basedOn: 0, design });
  const office = await openDevice(site.manager, { width: 'desk', url: '/systems' });
  await press(office.page, 'Add system');
  await typeAnswer(office.page, 'Maker', 'Test maker');
  await typeAnswer(office.page, 'Reference', 'TEST-1');
  await pickWith(office.page, 'Add document: Evidence', await sealPhoto());
  await expect(office.page.getByText('seal.jpg')).toBeVisible();
  await press(office.page, 'Add scope row');
  await typeAnswer(office.page, 'Largest opening width', '500');
  await press(office.page, 'Save system');
  await expect(office.page.getByText('500 mm')).toBeVisible();
  await office.waitForSync();

  const device = await openDevice(site.inspector, { url: '/systems' });
  const { page } = device;
  await press(page, /^TEST-1/);
  await expect(page.getByText('seal.jpg')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|New revision|Add)/ })).toHaveCount(0);

  await page.goto(`/sites/${site.siteId}/new-record/seal?formId=trial`);
  await typeAnswer(page, 'Width', '600');
  await device.goOffline();
  await pickAnswer(page, 'System', 'TEST-1');
  await expect(
    page.getByText('Opening width of 600 mm is over the tested 500 mm.').last(),
  ).toBeVisible();
});
