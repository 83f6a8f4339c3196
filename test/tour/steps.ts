import type { Page } from '@playwright/test';

import type { Collection } from '@emberseal/domain/commands/collections';

import type { SeededOrganisation } from '../../dev/seed/organisation';
import { pickWith } from '../e2e/steps/controls';

export const chooseRegister = (text: string) => (page: Page) =>
  pickWith(page, 'Choose file', {
    name: 'Old register.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });

/** Takes a collection's rows off the server, and so off every device. */
export async function removeAll(
  organisation: SeededOrganisation,
  scope: string,
  collection: Collection,
): Promise<void> {
  const rows = await organisation.rows(scope, collection);
  await organisation.write(
    scope,
    rows.map(({ id }) => ({ scope, collection, id, row: null })),
  );
}
