import { expect, type Page } from '@playwright/test';
import { encode } from 'uqr';

import { contentOf } from '@emberseal/domain/records/rules';

import type { SeededSite } from '../../../dev/seed/site';
import { button } from './controls';

export const stageShown = (page: Page, label: string) =>
  page.getByRole('img', { name: `Stage: ${label}`, exact: true });

/** Answers the dialog that asks why. */
export async function giveReason(page: Page, deed: string, reason: string): Promise<void> {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await dialog.getByRole('button', { name: deed, exact: true }).click();
  await expect(dialog).toBeHidden();
}

/** Presses a transition's button on an open record. */
export async function takeStep(page: Page, label: string, reason?: string): Promise<void> {
  await button(page, label).click();
  if (reason) await giveReason(page, label, reason);
}

export async function chooseItemAction(page: Page, label: string): Promise<void> {
  await button(page, 'More actions').last().click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

/** On the History screen. */
export async function showAsAt(page: Page, day: string): Promise<void> {
  await page.getByRole('button', { name: 'As at' }).click();
  await page.getByLabel('At the end of').fill(day);
  await button(page, 'Show').click();
}

/** The site's manager changes a record's stage on the server, as of `at`. */
export async function seedStage(
  { organisation, siteId, manager }: SeededSite,
  recordId: string,
  { at, ...change }: { to: string; reason?: string; at?: number },
): Promise<void> {
  const record = await organisation.row(siteId, 'records', recordId);
  const seen = { itemId: record.itemId, recordId, from: record.stage, seen: contentOf(record) };
  await manager.run('record.stage', siteId, { ...seen, ...change }, at);
}

/** Until the page is reloaded, its camera sees a QR code of this text. */
export async function holdUpLabel(page: Page, text: string): Promise<void> {
  await page.evaluate(
    (rows) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
      const side = Math.floor(canvas.width / rows.length);
      const paper = canvas.getContext('2d')!;
      // A canvas gives a frame only when it is drawn on.
      setInterval(() => {
        for (const [y, row] of rows.entries()) {
          for (const [x, dark] of row.entries()) {
            paper.fillStyle = dark ? 'black' : 'white';
            paper.fillRect(x * side, y * side, side, side);
          }
        }
      }, 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    encode(text, { border: 4 }).data,
  );
}
