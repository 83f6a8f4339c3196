import { expect, type Locator, type Page } from '@playwright/test';

import { button, press } from './controls';

const exactly = (name: string) => ({ name, exact: true });

/** On a new record or new work, where the app asks which form to use. */
export async function chooseForm(page: Page, name: string): Promise<void> {
  await page.getByRole('button').getByText(name, { exact: true }).click();
  await expect(button(page, 'Submit')).toBeVisible();
}

/** A section that is already complete starts collapsed. */
export async function openSection(page: Page, title: string): Promise<void> {
  const header = page.getByRole('button', { name: `${title} section` });
  if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
}

export const answerBox = (within: Page | Locator, label: string) =>
  within.getByRole('textbox', exactly(label));

/** For text, number and date fields. */
export async function typeAnswer(within: Page | Locator, label: string, text: string) {
  await answerBox(within, label).fill(text);
}

/** For a yes/no field, or a select of up to four options. */
export async function tapAnswer(within: Page | Locator, label: string, option: string) {
  await within.getByRole('radiogroup', exactly(label)).getByRole('radio', exactly(option)).click();
}

/** For a select, multi-select or tested system whose options open in a sheet. */
export async function pickAnswer(page: Page, label: string, option: string | string[]) {
  await page
    .getByRole('button', { name: `${label}: ` })
    .last()
    .click();
  const sheet = page.getByRole('dialog');
  if (typeof option === 'string') {
    await sheet.getByRole('radio', { name: option }).first().click();
  } else {
    for (const name of option) await sheet.getByRole('checkbox', exactly(name)).click();
    await press(sheet, 'Done');
  }
  await expect(sheet).toBeHidden();
}

export async function sign(page: Page, label: string): Promise<void> {
  await press(page, `${label}: Tap to sign`);
  const pad = page.getByRole('img', exactly('Signature pad'));
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x = 0, y = 0 } = (await pad.boundingBox()) ?? {};
  await page.mouse.down();
  for (let step = 1; step <= 16; step++) {
    await page.mouse.move(x + 40 + step * 12, y + 90 - 40 * Math.sin(step));
  }
  await page.mouse.up();
  await press(page, 'Use signature');
}

async function finishWith(page: Page, name: string): Promise<void> {
  await press(page, name);
  await expect(button(page, name)).toBeHidden();
}

export const saveDraft = (page: Page) => finishWith(page, 'Save draft');

export const submitRecord = (page: Page) => finishWith(page, 'Submit');

/** A submitted record opens as a document. This turns it into its form. */
export const editAnswers = (page: Page) => press(page, 'Edit answers');

export const saveChanges = (page: Page) => finishWith(page, 'Save changes');
