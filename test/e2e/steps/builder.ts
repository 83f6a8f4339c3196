import { expect, type Page } from '@playwright/test';

import { press } from './controls';
import { answerBox, typeAnswer } from './forms';

export async function startBuilding(page: Page, kind: 'form' | 'workflow', name: string) {
  await press(page, `New ${kind}`);
  await typeAnswer(page, 'Name', name);
  await press(page, 'Start building');
}

/** Leaves the new field's settings open. */
export async function addField(page: Page, type: string, label: string, parent = 'Details') {
  await press(page, `Add field to ${parent}`);
  await page.getByRole('dialog').getByText(type, { exact: true }).click();
  await expect(answerBox(page, 'Label')).toBeFocused();
  await typeAnswer(page, 'Label', label);
}

export async function dragField(page: Page, label: string, onto: string) {
  const handle = (name: string) => page.getByRole('img', { name: `Drag ${name}`, exact: true });
  await handle(label).hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await handle(onto).boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

export async function publish(page: Page, change: string) {
  await press(page, 'Publish');
  await expect(page.getByRole('dialog').getByText(change)).toBeVisible();
  await press(page, /^Publish version/);
  await expect(page.getByRole('dialog')).toBeHidden();
}
