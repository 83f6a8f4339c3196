import { readdirSync, readFileSync } from 'node:fs';

import { SHARED } from '@emberseal/domain/commands/collections';
import { readFormFile } from '@emberseal/domain/forms/design/file';
import { problemsIn } from '@emberseal/domain/forms/validation';
import { historyBreak } from '@emberseal/domain/history/verify';
import { statusOf } from '@emberseal/domain/items/status';
import { typingShelf } from '@emberseal/mobile/src/application/record/typing';
import { verifyZip } from '@emberseal/reports/cli/verifyZip';

import { inRoot } from '../../scripts/root';
import { sealedBundle } from '../support/forms';
import { countingIds, memoryBackend } from '../support/memory/memoryBackend';
import { MemoryMediaStore } from '../support/memory/MemoryMediaStore';
import { memoryServices } from '../support/memory/memoryServices';
import { MemoryStorage } from '../support/memory/MemoryStorage';
import { Phone } from '../support/memory/Phone';
import type { Specimen } from './specimen';

const FIXTURES = 'data/contracts/fixtures';
const LOGIN = { email: 'inspector@emberseal.test', password: 'thawed' };

async function thaw({ now, server, userId, siteId }: Specimen) {
  const backend = { ...memoryBackend(), newId: countingIds('later') };
  backend.clock.time = now + 60_000;
  await backend.database.commit(Object.entries(server).map(([path, data]) => ({ path, data })));
  await backend.accounts.create({ id: userId, ...LOGIN });
  return { backend, siteId };
}

async function statuses(phone: Phone, siteId: string) {
  const templates = new Map(
    (await phone.view.rows(SHARED, 'templates').load()).map((row) => [row.id, row]),
  );
  const all = await phone.view.rows(siteId, 'records').load();
  const found: Record<string, string> = {};
  for (const item of await phone.view.rows(siteId, 'items').load()) {
    const records = all.filter(({ itemId }) => itemId === item.id);
    const events = await phone.view.history(siteId, item.id).load();
    found[item.id] = historyBreak({ item, records, events, templates })?.message ?? statusOf(item);
  }
  return found;
}

describe.each(readdirSync(inRoot(FIXTURES)).filter((name) => /^v\d/.test(name)))(
  'what %s stored',
  (version) => {
    const file = (name: string) => inRoot(FIXTURES, version, name);
    const specimen: Specimen = JSON.parse(readFileSync(file('stores.json'), 'utf8'));
    const { siteId } = specimen;

    it('on the server downloads to a new phone, with every history verified', async () => {
      const phone = await Phone.signedIn(await thaw(specimen), LOGIN);
      expect(await statuses(phone, siteId)).toEqual({
        approved: 'defective',
        disputed: 'draft',
        sent: 'draft',
      });
      expect((await phone.view.row(siteId, 'records', 'approved-record').load())?.values).toEqual(
        sealedBundle,
      );
    });

    it('on a phone opens offline, and its unsent work and files then reach the server', async () => {
      const site = await thaw(specimen);
      const stores = Object.entries(specimen.storage);
      const storage = new MemoryStorage(
        new Map(stores.map(([name, kept]) => [name, new Map(Object.entries(kept))])),
      );
      const mediaStore = new MemoryMediaStore();
      const services = memoryServices(site.backend, { storage, mediaStore });
      for (const [hash, base64] of Object.entries(specimen.files)) {
        const bytes = Buffer.from(base64, 'base64');
        await services
          .openFiles(specimen.userId)
          .save(siteId, { hash, type: 'image/jpeg', bytes: bytes.length }, bytes);
      }
      await services.server.signIn(LOGIN.email, LOGIN.password);
      services.setOnline(false);

      const phone = new Phone(site, services);
      await phone.launch();
      expect(await phone.rooms()).toEqual({
        approved: 'Riser 2',
        disputed: 'Lobby',
        sent: 'Riser',
        unsent: 'Basement',
      });
      expect(phone.workspace.unsent()).toEqual({ changes: 1, uploads: 1, drafts: 1 });
      expect(typingShelf(phone.workspace).find('sent')?.edits).toMatchObject([{ value: 50 }]);
      expect(await phone.workspace.account.nextNumber()).toMatch(/-0002$/);

      await phone.setOnline(true);
      await phone.workspace.transfers.uploader.settled();
      await phone.idle();
      expect(phone.workspace.unsent()).toEqual({ changes: 0, uploads: 0, drafts: 1 });
      expect(await statuses(phone, siteId)).toMatchObject({ unsent: 'draft' });
      const uploaded = [...mediaStore.files.values()].map((bytes) =>
        Buffer.from(bytes).toString('base64'),
      );
      expect(uploaded.sort()).toEqual(Object.values(specimen.files).sort());
    });

    it('as an exported form imports, and takes the same answers', () => {
      const form = readFormFile(readFileSync(file('form.json'), 'utf8'), () => undefined);
      expect(form.name).toBe('Penetration seal');
      expect(problemsIn(form, sealedBundle)).toEqual([]);
    });

    it('as a handover pack verifies', async () => {
      expect(await verifyZip(file('pack.zip'))).toMatchObject({ problems: [], unsynced: 0 });
    });
  },
);
