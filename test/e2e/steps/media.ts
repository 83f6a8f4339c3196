import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { downloadWith, pickWith, type Files } from './controls';

type Fraction = readonly [x: number, y: number];

const PHOTO_SIZE = { width: 1200, height: 900 };

/** A sealed opening in a block wall. Photos of different `shade` have different bytes. */
export async function sealPhoto({ shade = 0, size = PHOTO_SIZE } = {}) {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 90"
      width="${size.width}" height="${size.height}">
    <rect width="120" height="90" fill="rgb(${184 - shade * 8},179,168)"/>
    <path d="M0 30H120M0 60H120M60 0V30M60 60V90" stroke="#a09b90" stroke-width="0.6"/>
    <rect x="32" y="26" width="56" height="38" fill="#f2efe6"/>
    <circle cx="50" cy="45" r="9" fill="#6b7275"/>
    <circle cx="74" cy="39" r="4" fill="#b8732e"/><circle cx="74" cy="52" r="4" fill="#b8732e"/>
  </svg>`;
  const buffer = await sharp(Buffer.from(scene)).jpeg().toBuffer();
  return { name: 'seal.jpg', mimeType: 'image/jpeg', buffer };
}

export const markupOf = (page: Page) => page.getByRole('dialog', { name: 'Markup' });

/** One tap. The photo is attached, and left open in Markup. */
export async function takePhoto(page: Page, field: string, photo?: Files): Promise<void> {
  await pickWith(page, `Take photo: ${field}`, photo ?? (await sealPhoto()));
  await expect(page.getByRole('group', { name: 'Photo to draw on' })).toBeVisible({
    timeout: 60_000,
  });
}

/** Drags between two fractions of a photo of this size, while the whole of it shows. */
export async function draw(page: Page, tool: string, path: readonly Fraction[], size = PHOTO_SIZE) {
  await markupOf(page).getByRole('button', { name: tool, exact: true }).click();
  const frame = await page.getByRole('group', { name: 'Photo to draw on' }).boundingBox();
  if (!frame) throw new Error('Markup shows no photo.');
  const scale = Math.min(frame.width / size.width, frame.height / size.height);
  for (const [index, [x, y]] of path.entries()) {
    await page.mouse.move(
      frame.x + frame.width / 2 + (x - 0.5) * size.width * scale,
      frame.y + frame.height / 2 + (y - 0.5) * size.height * scale,
      { steps: 4 },
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function savePhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save photo' }).click();
  await expect(markupOf(page)).toBeHidden({ timeout: 60_000 });
}

/** Two taps: a plain photo in the field of this label. `photo` may be a path. */
export async function addPhoto(page: Page, field: string, photo?: Files): Promise<void> {
  await takePhoto(page, field, photo);
  await savePhoto(page);
}

/** Closes the gallery, or whatever else is on top. */
export async function closeViewer(page: Page): Promise<void> {
  await page.getByRole('dialog').last().getByRole('button', { name: 'Close' }).click();
}

/** The bytes of the file that the gallery is showing. */
export async function savedCopy(page: Page): Promise<Buffer> {
  return readFile(await downloadWith(page.getByRole('button', { name: 'Save a copy' })));
}
