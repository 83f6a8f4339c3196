import { buffer } from 'node:stream/consumers';

import type { Page } from '@playwright/test';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import type { Point } from '@emberseal/domain/plans/model';

import {
  choosePlanAction,
  choosePlanFiles,
  openPlan,
  pinOn,
  planOn,
  pointIn,
  savePlanFiles,
} from './steps/plans';
import { expect, test } from './support/fixtures';
import { realFile } from './support/realFile';
import { seedRecord } from './support/records';

const file = (name: string, content: Buffer) => ({ name, mimeType: '', buffer: content });

/** A black quarter at the bottom right, coded as an office scanner codes it: eight fax lines. */
function drawScan(pdf: PDFKit.PDFDocument) {
  const scan = pdf.ref({
    Subtype: 'Image',
    Width: 8,
    Height: 8,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: 8, Rows: 8 },
    Decode: [1, 0],
  });
  scan.end(Buffer.from('ff001001', 'hex'));
  pdf.page.xobjects.Scan = scan;
  pdf.save().transform(200, 0, 0, 100, 200, 100).addContent('/Scan Do').restore();
}

/** Each page has a coloured quarter at its top left: red on the first, blue on the second. */
function twoPages(options: PDFKit.PDFDocumentOptions = {}): Promise<Buffer> {
  const pdf = new PDFDocument({ size: [400, 200], ...options });
  drawScan(pdf);
  pdf.rect(0, 0, 200, 100).fill('red').addPage().rect(0, 0, 200, 100).fill('blue').end();
  return buffer(pdf);
}

/**
 * The first page, at a size that a touch screen draws in two strips. A green line is centred in the
 * upper and reaches into the lower. A blue flood is clipped to a corner of the upper.
 */
function largeSheet(): Promise<Buffer> {
  const pdf = new PDFDocument({ size: [1200, 600] });
  drawScan(pdf.scale(3));
  pdf.rect(0, 0, 200, 100).fill('red');
  pdf.save().lineWidth(80).moveTo(20, 105).lineTo(60, 105).stroke('lime').restore();
  pdf.save().rect(380, 0, 20, 20).clip().rect(0, 0, 400, 200).fill('blue').restore().end();
  return buffer(pdf);
}

const clearImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 4, background: '#0000' } });

/** The nearest pure colour, such as "f00", at a fraction of the drawing as the screen shows it. */
async function colourAt(page: Page, fraction: Point): Promise<string> {
  const point = await pointIn(planOn(page).locator('img').first(), fraction);
  const pixel = await sharp(await page.screenshot({ clip: { ...point, width: 1, height: 1 } }))
    .removeAlpha()
    .raw()
    .toBuffer();
  return [...pixel].map((level) => (level > 127 ? 'f' : '0')).join('');
}

test('offline, a manager adds a chosen page turned on its side, is told why other files fail, then replaces it under its pin', async ({
  site,
  openDevice,
}) => {
  const device = await openDevice(site.manager, { url: `/sites/${site.siteId}`, hasTouch: true });
  const { page } = device;
  await device.goOffline();
  const vast = await clearImage(16, 16).jpeg().toBuffer();
  vast.writeUInt32BE(0x4e204e20, vast.indexOf('ffc0', 0, 'hex') + 5);
  const whole = await clearImage(900, 900).png({ compressionLevel: 0 }).toBuffer();

  await page.getByRole('button', { name: 'Upload plan' }).click();
  await choosePlanFiles(page, [
    file('empty.pdf', Buffer.alloc(0)),
    file('notes.pdf', Buffer.from('Not a drawing')),
    file('broken.pdf', Buffer.from('%PDF-1.7 and no more')),
    file('half.png', whole.subarray(0, whole.length / 2)),
    file('locked.pdf', await twoPages({ userPassword: 'secret' })),
    file('vast.jpg', vast),
    file('East_L02.pdf', await twoPages()),
  ]);
  await expect(page.getByLabel('Level')).toHaveValue('Level 2');
  for (const cause of [
    '“empty.pdf” is empty',
    '“notes.pdf” is not a PDF',
    '“broken.pdf” is damaged',
    '“half.png” is damaged',
    '“locked.pdf” is protected by a password',
    'up to 200 megapixels',
  ]) {
    await expect(page.getByText(cause)).toBeVisible();
  }
  await page.getByRole('button', { name: 'Next page' }).click();
  await page.getByRole('button', { name: 'Quarter turn' }).click();
  await savePlanFiles(page);
  await openPlan(page, 'East L02');
  await expect.poll(() => colourAt(page, { x: 0.8, y: 0.2 })).toBe('00f');
  expect(await colourAt(page, { x: 0.2, y: 0.2 })).toBe('fff');

  await device.goOnline();
  await device.waitForSync();
  for (const { id: planId } of await site.organisation.rows(site.siteId, 'plans')) {
    await seedRecord(site, { pin: { planId, x: 0.25, y: 0.75 } });
  }
  await choosePlanAction(page, 'Replace drawing');
  await choosePlanFiles(page, file('East rev B.pdf', await largeSheet()));
  await expect(page.getByText('This drawing has a different shape')).toBeVisible();
  await expect(pinOn(page, 'T1-0001')).toBeVisible();
  await savePlanFiles(page);
  await expect.poll(() => colourAt(page, { x: 0.2, y: 0.2 })).toBe('f00');
  await expect.poll(() => colourAt(page, { x: 0.6, y: 0.6 })).toBe('000');
  expect(await colourAt(page, { x: 0.1, y: 0.66 })).toBe('0f0');
  expect(await colourAt(page, { x: 0.1, y: 0.92 })).toBe('fff');
  // pdf.js ran in a Worker, which has ended.
  expect([await page.evaluate(() => 'pdfjsLib' in window), page.workers()]).toEqual([false, []]);
  const spot = await pointIn(planOn(page).locator('img').first(), { x: 0.25, y: 0.75 });
  const pin = await pointIn(pinOn(page, 'T1-0001'));
  expect(Math.hypot(pin.x - spot.x, pin.y - spot.y)).toBeLessThan(2);

  await choosePlanAction(page, 'Revisions');
  await page.getByRole('button', { name: 'Revision 1' }).click();
  await expect.poll(() => colourAt(page, { x: 0.8, y: 0.2 })).toBe('00f');
});

const REAL_PLANS = [
  ['plans/a0-flats-ground.pdf', 8000, 5659],
  ['plans/a0-flats-first.pdf', 8000, 5659],
  ['plans/sports-rotated-rev-a.pdf', 7344, 4752],
  ['plans/sports-rotated-rev-b.pdf', 7344, 4752],
  ['plans/sports-cropbox-offset.pdf', 8000, 3748],
  ['plans/sports-raster-4111px.png', 4111, 2688],
  ['plans/oversize-sign-14354px.jpg', 8000, 4238],
  ['plans/overlay-transparent.png', 1000, 1000],
] as const;

test('every real drawing becomes a plan of the right shape, and shows on a second device', async ({
  site,
  openDevice,
}) => {
  test.slow();
  const files = [...REAL_PLANS.map(([name]) => name), 'documents/password-protected.pdf'].map(
    realFile,
  );
  const url = `/sites/${site.siteId}`;
  const manager = await openDevice(site.manager, { url, width: 'desk' });
  await manager.page.getByRole('button', { name: 'Upload plan' }).click();
  await choosePlanFiles(manager.page, files);
  await expect(manager.page.getByText('is protected by a password')).toBeVisible({
    timeout: 120_000,
  });
  await savePlanFiles(manager.page);
  await manager.waitForSync();

  const plans = await site.organisation.rows(site.siteId, 'plans');
  plans.sort((one, other) => one.order - other.order);
  expect(plans.map(({ width, height }) => [width, height])).toEqual(
    REAL_PLANS.map(([, width, height]) => [width, expect.closeTo(height, -1)]),
  );

  const { page } = await openDevice(site.viewer, { url });
  for (const { name } of plans) {
    await openPlan(page, name);
    const contrast = async () => {
      const picture = await planOn(page).locator('img').first().screenshot();
      return (await sharp(picture).stats()).channels[0]?.stdev;
    };
    await expect.poll(contrast, { message: name }).toBeGreaterThan(5);
    if (name.includes('transparent'))
      expect(await colourAt(page, { x: 0.02, y: 0.02 })).toBe('fff');
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
