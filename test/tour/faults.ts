import type { Page, Route } from '@playwright/test';

import type { Device } from '../e2e/support/Device';
import { control, see, type Step } from './stop';

/** Takes a step while the browser refuses every write to its storage. */
export const onFullDisk = (step: (page: Page) => Promise<unknown>) => async (page: Page) => {
  const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await step(page);
  await put.evaluate((working) => void (IDBObjectStore.prototype.put = working));
};

/** Presses a control while the browser can make no such element, which ends in a crash. */
export const withNo =
  (element: string, words: string): Step<unknown> =>
  async (page, _scene, device) => {
    device.allowConsole(/No such element today/);
    await page.evaluate((lacking) => {
      const create = document.createElement.bind(document);
      document.createElement = (tag: string) => {
        if (tag === lacking) throw new Error('No such element today');
        return create(tag);
      };
    }, element);
    await control(page, words).click();
    await see('could not be shown')(page);
    await page.evaluate(() => Reflect.deleteProperty(document, 'createElement'));
  };

const onReadsNaming = ({ context }: Device, text: string, answer: (route: Route) => unknown) =>
  context.route(/:runQuery/, (route) =>
    route.request().postData()?.includes(text) ? answer(route) : route.fallback(),
  );

/** Leaves requests for a collection unanswered, as a download that has got no further would. */
export const holdUp =
  (collection: string): Step<unknown> =>
  (_page, _scene, device) =>
    onReadsNaming(device, `"${collection}"`, () => {});

export const failReads =
  (naming: string): Step<unknown> =>
  (_page, _scene, device) => {
    device.allowConsole(/ERR_FAILED|RPC 'RunQuery'/);
    return onReadsNaming(device, naming, (route) => route.abort());
  };

declare const window: Window & { diskIsSlow?: boolean };

/** Makes each use of storage wait its turn, and gives none while a progress sheet is up. */
export const slowDisk = (page: Page) =>
  page.evaluate(async () => {
    window.diskIsSlow = true;

    function takeTurns(database: IDBDatabase) {
      if (!window.diskIsSlow) return database.close();
      const [name = ''] = database.objectStoreNames;
      const store = database.transaction(name, 'readwrite').objectStore(name);
      let until: number | undefined;
      const holdOn = () => {
        until ??= performance.now() + 300;
        const sheetIsUp = document.querySelector('[role=dialog] [role=progressbar]');
        const held = window.diskIsSlow && (sheetIsUp || performance.now() < until);
        if (held) store.count('').onsuccess = holdOn;
        else takeTurns(database);
      };
      store.count('').onsuccess = holdOn;
    }

    for (const { name = '' } of await indexedDB.databases()) {
      if (!/-(work|files)$/.test(name)) continue;
      const opening = indexedDB.open(name);
      await new Promise((opened) => (opening.onsuccess = opened));
      takeTurns(opening.result);
    }
  });

export const freeDisk = (page: Page) => page.evaluate(() => void (window.diskIsSlow = false));
