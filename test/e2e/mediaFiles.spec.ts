import { readdir, readFile, truncate, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { attachmentsIn } from '@emberseal/domain/forms/answers';

import type { SeededSite } from '../../dev/seed/site';
import { launchOptions } from '../stack/chromium';
import { evidenceForm } from '../support/evidenceForm';
import { denyCameraOnce } from './steps/camera';
import { pickWith } from './steps/controls';
import { submitRecord } from './steps/forms';
import { addPhoto, closeViewer, savedCopy, sealPhoto } from './steps/media';
import { expect, test } from './support/fixtures';
import { realFile } from './support/realFile';

const { args, ...browser } = launchOptions();
test.use({ launchOptions: { ...browser, args: [...args, '--use-fake-ui-for-media-stream'] } });

const SLOW = { timeout: 90_000 };
const button = (page: Page, name: string) => page.getByRole('button', { name });

async function attachedOn({ organisation, siteId }: SeededSite) {
  return (await organisation.rows(siteId, 'records')).flatMap(({ values }) =>
    attachmentsIn(values),
  );
}

async function expectToPlayWithSound(page: Page, number: number) {
  await button(page, `Open video ${number}: Clip`).click();
  const video = page.locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  for (const count of ['webkitAudioDecodedByteCount', 'webkitDecodedFrameCount']) {
    const decoded = () => video.evaluate((element, name) => Reflect.get(element, name), count);
    await expect.poll(decoded).toBeGreaterThan(0);
  }
  await closeViewer(page);
}

test('every real photo, video and document shows on the device that added it and on a second', async ({
  site,
  openDevice,
}) => {
  test.slow();
  const photos = (await readdir(realFile('photos'))).map((name) => realFile(`photos/${name}`));
  const heic = await readFile(realFile('photos/iphone-12mp.heic'));
  const { blank, saved } = await evidenceForm(site);
  const phone = await openDevice(site.inspector, { url: blank });
  const { page } = phone;
  await phone.goOffline();

  await addPhoto(page, 'Photo', { name: 'renamed.jpg', mimeType: 'image/jpeg', buffer: heic });
  await pickWith(page, 'Choose photo: Photo', photos);
  await expect(button(page, 'Open photo')).toHaveCount(photos.length + 1, SLOW);
  const videos = ['iphone-lake.mov', 'stream.webm'].map((name) => realFile(`videos/${name}`));
  await pickWith(page, 'Choose video: Clip', videos);
  await expect(button(page, 'Open video')).toContainText(['0:01', '0:03'], SLOW);
  const papers = await readdir(realFile('documents'));
  await pickWith(
    page,
    'Add document: Papers',
    papers.map((name) => realFile(`documents/${name}`)),
  );
  await expect(page.getByText(/“password-protected.pdf”.*password/)).toBeVisible(SLOW);

  await button(page, 'permissions-restricted.pdf').click();
  await button(page, 'Next page').click();
  await expect(button(page, 'Page 2 of 30')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Page 2' })).toBeVisible();
  await closeViewer(page);
  await expectToPlayWithSound(page, 2);
  await submitRecord(page);
  await phone.goOnline();
  await phone.waitForSync(SLOW);

  const attached = Object.fromEntries((await attachedOn(site)).map((file) => [file.name, file]));
  const portraitHeic = { width: 3024, height: 4032, original: { type: 'image/heic' } };
  expect(attached).toMatchObject({ 'renamed.jpg': portraitHeic, 'iphone-12mp.heic': portraitHeic });
  for (const turn of [1, 3, 6, 8]) {
    expect(attached[`orientation-${turn}.jpg`]).toMatchObject({ width: 1800, height: 1200 });
  }

  const { page: desk } = await openDevice(site.viewer, { url: saved, width: 'desk' });
  await expect(button(desk, 'Open photo').locator('img')).toHaveCount(photos.length + 1, SLOW);
  await button(desk, 'Open photo 1: Photo').click();
  await expect(desk.getByRole('dialog').locator('img')).toHaveJSProperty('naturalHeight', 1600);
  expect((await savedCopy(desk)).equals(heic)).toBe(true);
  await desk.mouse.move(800, 400);
  await desk.mouse.down();
  await desk.mouse.move(600, 400, { steps: 5 });
  await desk.mouse.up();
  await expect(desk.getByText(`2 of ${photos.length + 1}`)).toBeVisible();
  await closeViewer(desk);
  await expectToPlayWithSound(desk, 1);
  await expectToPlayWithSound(desk, 2);
  await button(desk, 'fire-cladding-detail.pdf').click();
  await expect(desk.getByRole('group', { name: 'Page 1' })).toBeVisible(SLOW);
});

test('bad files and a blocked camera each get their reason, and then a video is filmed', async ({
  site,
  openDevice,
}, testInfo) => {
  const { blank } = await evidenceForm(site);
  const phone = await openDevice(site.inspector, { url: blank });
  const { page } = phone;
  const { buffer: jpeg } = await sealPhoto();
  const refusals = [
    ['Choose photo: Photo', 'empty.jpg', '', 'is empty'],
    ['Choose photo: Photo', 'notes.jpg', 'Riser 2', 'is not a photo'],
    ['Choose photo: Photo', 'cut.jpg', jpeg.subarray(0, jpeg.length / 2), 'is damaged'],
    ['Choose video: Clip', 'still.mp4', jpeg, 'is not a video'],
    ['Choose video: Clip', 'cut.mp4', '\0\0\0\x18ftypmp42', 'is damaged'],
    ['Add document: Papers', 'cut.pdf', '%PDF-1.7\n1 0 obj', 'is damaged'],
  ] as const;
  for (const [way, name, content, cause] of refusals) {
    await pickWith(page, way, { name, mimeType: 'image/jpeg', buffer: Buffer.from(content) });
    await expect(page.getByText(`“${name}” ${cause}`)).toBeVisible(SLOW);
  }
  const huge = testInfo.outputPath('huge.pdf');
  await writeFile(huge, '%PDF-1.7');
  await truncate(huge, 50 * 1024 * 1024 + 1);
  await pickWith(page, 'Add document: Papers', huge);
  await expect(page.getByText('A document can be up to 50 MB')).toBeVisible();

  await denyCameraOnce(page);
  await button(page, 'Record video: Clip').click();
  await expect(
    page.getByRole('heading', { name: 'Allow the camera and microphone' }),
  ).toBeVisible();
  await closeViewer(page);

  await button(page, 'Record video: Clip').click();
  await button(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await button(page, 'Stop and save').click();
  await expectToPlayWithSound(page, 1);
  await submitRecord(page);
  await phone.waitForSync();
  expect(await attachedOn(site)).toMatchObject([{ kind: 'video', width: 1280, height: 720 }]);
});
