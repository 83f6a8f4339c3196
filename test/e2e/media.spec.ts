import { createHash, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { button } from './steps/controls';
import { saveDraft, submitRecord, typeAnswer } from './steps/forms';
import {
  closeViewer,
  draw,
  markupOf,
  savedCopy,
  savePhoto,
  sealPhoto,
  takePhoto,
} from './steps/media';
import { expect, test } from './support/fixtures';
import { seedQuickForm } from './support/records';

const ARROW = [
  [0.3, 0.3],
  [0.1, 0.1],
] as const;

const hashOf = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');
const newRecord = (siteId: string, itemId: string = randomUUID()) =>
  `/sites/${siteId}/new-record/${itemId}?formId=quick-seal`;

/** The size of a picture as stored, and the name of its colour at any fraction of it. */
async function pixelsOf(bytes: Buffer) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  function at(x: number, y: number) {
    const start = (Math.round(y * height) * width + Math.round(x * width)) * channels;
    const [red = 0, green = 0, blue = 0] = data.subarray(start, start + 3);
    if (red > 200 && blue < 80) return green < 90 ? 'red' : 'yellow';
    return red < 60 && green > 150 ? 'green' : 'wall';
  }
  return { size: { width, height }, at };
}

test('acceptance 03: a record with a marked-up photo, made offline, reaches a second device', async ({
  site,
  openDevice,
}) => {
  await seedQuickForm(site);
  const itemId = randomUUID();
  const phone = await openDevice(site.inspector);
  const { page } = phone;
  await phone.goOffline();
  await page.goto(newRecord(site.siteId, itemId));

  const photo = await sealPhoto();
  await typeAnswer(page, 'Room', 'Riser 2');
  await takePhoto(page, 'Photo', photo);
  await draw(page, 'Arrow', ARROW);
  await savePhoto(page);
  await submitRecord(page);

  await page.goto('/sync');
  await expect(page.locator('body')).toContainText(/1\s*pending\schange\s*1\s*pending\supload/);
  await expect(page.getByText('Waiting for signal').last()).toBeVisible();
  await phone.goOnline();
  await phone.waitForSync();
  await expect(page.locator('body')).toContainText(/0\s*pending\schanges\s*0\s*pending\suploads/);

  const desk = await openDevice(site.viewer, { url: `/sites/${site.siteId}/items/${itemId}` });
  await expect(desk.page.getByText('Riser 2').first()).toBeVisible();
  await button(desk.page, 'Open photo 1: Photo').click();
  await expect(desk.page.getByRole('dialog')).toContainText('Test inspector');
  await expect(button(desk.page, 'Mark up')).toBeHidden();
  expect((await pixelsOf(await savedCopy(desk.page))).at(0.2, 0.2)).toBe('red');
  await button(desk.page, 'Original').click();
  expect(hashOf(await savedCopy(desk.page))).toBe(hashOf(photo.buffer));
  const records = await site.organisation.rows(site.siteId, 'records');
  expect(records).toMatchObject([
    { values: { photo: [{ original: { hash: hashOf(photo.buffer) } }] } },
  ]);
});

test('acceptance 04: markup keeps the original, and a flattened copy of the photo’s own size', async ({
  site,
  openDevice,
}) => {
  await seedQuickForm(site);
  const { page } = await openDevice(site.inspector, { url: newRecord(site.siteId), width: 320 });
  const size = { width: 4032, height: 3024 };
  const photo = await sealPhoto({ size });
  await takePhoto(page, 'Photo', photo);
  await draw(page, 'Arrow', ARROW, size);
  await savePhoto(page);
  await button(page, 'Open photo 1: Photo').click();

  async function markAgain(width: number, marking: () => Promise<void>) {
    await page.setViewportSize({ width, height: 800 });
    await button(page, 'Mark up').click();
    await marking();
    await savePhoto(page);
    const flattened = await pixelsOf(await savedCopy(page));
    expect([flattened.size, flattened.at(0.2, 0.2)]).toEqual([size, 'red']);
    return flattened;
  }

  // prettier-ignore
  const [box, line] = [[[0.6, 0.1], [0.9, 0.25]], [[0.1, 0.8], [0.4, 0.8]]] as const;
  const boxed = await markAgain(320, async () => {
    await page.getByRole('radio', { name: 'Draw in yellow' }).click();
    await draw(page, 'Rectangle', box, size);
    await draw(page, 'Pen', line, size);
    await button(page, 'Undo').click();
    await button(page, 'Redo').click();
  });
  expect([boxed.at(0.75, 0.1), boxed.at(0.75, 0.18)]).toEqual(['yellow', 'wall']);
  expect(boxed.at(0.25, 0.8)).toBe('yellow');

  const undone = await markAgain(1400, () => button(page, 'Undo').click());
  expect([undone.at(0.75, 0.1), undone.at(0.25, 0.8)]).toEqual(['yellow', 'wall']);

  const worded = await markAgain(390, async () => {
    await draw(page, 'Text', [[0.25, 0.8]], size);
    await page.getByLabel('Words on the photo').fill('I');
    await button(page, 'Add').click();
  });
  expect(worded.at(0.25, 0.8)).toBe('red');

  await button(page, 'Original').click();
  expect(hashOf(await savedCopy(page))).toBe(hashOf(photo.buffer));
  await closeViewer(page);
  await saveDraft(page);
});

test('an arrow at the top left stays there, on an upright copy, in EXIF orientations 3, 5, 6 and 8', async ({
  site,
  openDevice,
}) => {
  await seedQuickForm(site);
  const { page } = await openDevice(site.inspector, { url: newRecord(site.siteId) });
  const size = { width: 600, height: 400 };
  // Where a patch at the top right of the upright photo lies in the stored pixels.
  const stored = [
    { orientation: 3, width: 600, height: 400, x: 0, y: 300 },
    { orientation: 5, width: 400, height: 600, x: 0, y: 500 },
    { orientation: 6, width: 400, height: 600, x: 0, y: 0 },
    { orientation: 8, width: 400, height: 600, x: 300, y: 500 },
  ];
  for (const [index, { orientation, width, height, x, y }] of stored.entries()) {
    const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="#aaa"/>
      <rect x="${x}" y="${y}" width="100" height="100" fill="#0c0"/></svg>`;
    const buffer = await sharp(Buffer.from(scene)).withMetadata({ orientation }).jpeg().toBuffer();
    await takePhoto(page, 'Photo', { name: 'turned.jpg', mimeType: 'image/jpeg', buffer });
    await draw(page, 'Arrow', ARROW, size);
    await savePhoto(page);
    await button(page, `Open photo ${index + 1}: Photo`).click();
    const copy = await pixelsOf(await savedCopy(page));
    expect([copy.size, copy.at(0.2, 0.2), copy.at(0.93, 0.1)]).toEqual([size, 'red', 'green']);
    await closeViewer(page);
  }
});

test('in Markup a pinch zooms and leaves no mark, and one finger then draws', async ({
  site,
  openDevice,
}) => {
  await seedQuickForm(site);
  const url = newRecord(site.siteId);
  const { page, context } = await openDevice(site.inspector, { url, hasTouch: true });
  await takePhoto(page, 'Photo');
  await button(page, 'Pen').click();
  const screen = await context.newCDPSession(page);
  async function slide(...directions: number[]) {
    for (let step = 0; step < 8; step++) {
      const touchPoints = directions.map((way, id) => ({
        id,
        x: 195 + way * (25 + step * 12),
        y: 370,
      }));
      const type = step ? 'touchMove' : 'touchStart';
      await screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await slide(-1, 1);
  const photo = markupOf(page).locator('img').first();
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(500);
  await expect(button(page, 'Undo')).toBeDisabled();
  await slide(1);
  await expect(button(page, 'Undo')).toBeEnabled();
});
