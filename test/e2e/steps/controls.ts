import type { FileChooser, Locator, Page } from '@playwright/test';

export type Files = Parameters<FileChooser['setFiles']>[0];

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const press = (within: Page | Locator, name: string | RegExp) =>
  button(within, name).click();

/** Presses a button such as "Add document: Attachment", and answers the file picker that opens. */
export async function pickWith(
  page: Page,
  name: string | RegExp,
  files: Files,
  pressing?: { delay: number },
): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await button(page, name).click(pressing);
  await (await choosing).setFiles(files);
}

/** Gives the path of the file that pressing a control downloads. */
export async function downloadWith(control: Locator): Promise<string> {
  const downloading = control.page().waitForEvent('download');
  await control.click();
  return (await downloading).path();
}
