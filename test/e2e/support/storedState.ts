import type { Page } from '@playwright/test';

import type { DeviceState } from '@emberseal/mobile/src/db/Device';
import { isDue, type Queued } from '@emberseal/mobile/src/db/Outbox';
import { isPending, type Upload } from '@emberseal/mobile/src/sync/files/uploads';

/** Reads what the app has stored, so that a test can wait on any screen, with no hook in the app. */
function stored<T>(page: Page, storageSuffix: string, keyPrefix: string): Promise<T[]> {
  return page.evaluate(
    async ({ suffix, prefix }) => {
      const values: T[] = [];
      for (const { name } of await indexedDB.databases()) {
        if (!name?.endsWith(suffix)) continue;
        const opening = indexedDB.open(name);
        await new Promise((resolve) => (opening.onsuccess = resolve));
        const entries = opening.result.transaction('entries').objectStore('entries');
        const reading = entries.getAll(IDBKeyRange.bound(prefix, `${prefix}\uffff`));
        await new Promise((resolve) => (reading.onsuccess = resolve));
        opening.result.close();
        for (const text of reading.result) values.push(JSON.parse(text));
      }
      return values;
    },
    { suffix: storageSuffix, prefix: keyPrefix },
  );
}

async function sessionOf(page: Page) {
  const [device] = await stored<DeviceState>(page, '-device', 'device');
  return device?.session;
}

export async function hasDownloaded(page: Page): Promise<boolean> {
  return Boolean((await sessionOf(page))?.lastSyncAt);
}

/** What the signed-in user has saved and the server has not yet answered. */
export async function unsentWork(page: Page): Promise<string[]> {
  const work = `${(await sessionOf(page))?.access.id}-work`;
  // Uploads first: one that ends puts its confirmation in the outbox.
  const uploads = await stored<Upload>(page, work, 'uploads/');
  const outbox = await stored<Queued>(page, work, 'outbox/');
  const saved = uploads.filter(isPending);
  return [
    ...saved.map(({ label }) => label),
    ...outbox.filter(isDue).map(({ command }) => command.type),
  ];
}

/** How many entries a person has in each of their databases, signed in or not. */
export function storedFor(page: Page, { id }: { id: string }): Promise<Record<string, number>> {
  return page.evaluate(async (userId) => {
    const counts: Record<string, number> = {};
    for (const { name } of await indexedDB.databases()) {
      if (!name?.includes(userId)) continue;
      const opening = indexedDB.open(name);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      for (const store of Array.from(opening.result.objectStoreNames)) {
        const counting = opening.result.transaction(store).objectStore(store).count();
        await new Promise((resolve) => (counting.onsuccess = resolve));
        if (counting.result > 0) counts[name.replace(/.*-/, '')] = counting.result;
      }
      opening.result.close();
    }
    return counts;
  }, id);
}
