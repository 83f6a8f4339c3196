import { DAY } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { pastImports } from '@emberseal/domain/items/pastImports';
import { atOnce } from '@emberseal/domain/lists/steps';
import { NO_CHOICES } from '@emberseal/reports/register/mapping/model';

import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../../test/support/memory/Phone';
import { openRegister } from '../../../../../../test/support/openRegister';
import { importRows } from '../importRows';
import { undoRows } from '../undoRows';

const watcher = { onProgress() {}, signal: new AbortController().signal };
const registerOf = (room: string) => `Ref,Label code,Room\n001,QR-1,${room}\n002,QR-2,${room}`;

async function atDesk() {
  const site = await memorySite();
  const { siteId, organisation } = site;
  const desk = await Phone.signedIn(site, site.manager);
  const items = () => desk.view.rows(siteId, 'items').load();
  return {
    ...site,
    desk,
    past: async () => atOnce(pastImports(await items())),
    async bringIn(text: string) {
      const register = await openRegister(text);
      const template = await organisation.row(SHARED, 'templates', 'penetration-seal_1');
      const library = { listOptions: () => [], systems: [], levels: [], buildings: [] };
      const destination = { siteId, template, items: await items(), ...library };
      const preview = atOnce(register.preview(destination, NO_CHOICES));
      await importRows(desk.workspace, siteId, register.payloads(preview), watcher);
    },
    async undoLatest() {
      const [latest] = atOnce(pastImports(await items()));
      return undoRows(desk.workspace, siteId, latest?.items ?? [], watcher);
    },
    async onServer() {
      const standing = (await organisation.rows(siteId, 'items')).filter(({ deleted }) => !deleted);
      return standing
        .map((item) => `${item.number} ${item.labelCode} ${item.current?.location}`)
        .sort();
    },
  };
}

test('a register undone twice with no signal comes in again under its own numbers and labels', async () => {
  const { desk, bringIn, undoLatest, onServer, organisation, siteId } = await atDesk();
  await desk.setOnline(false);
  for (const room of ['Wrong', 'Still wrong']) {
    await bringIn(registerOf(room));
    expect(await undoLatest()).toBe(2);
  }
  await bringIn(registerOf('Riser'));
  await desk.setOnline(true);

  expect(desk.outbox).toEqual([]);
  expect(await onServer()).toEqual(['001 QR-1 Riser', '002 QR-2 Riser']);
  expect(await organisation.rows(siteId, 'conflicts')).toEqual([]);
  const events = await organisation.rows(siteId, 'events');
  expect(events.filter(({ title }) => title === 'Import undone')).toHaveLength(4);
});

test('an undo that would take a colleague’s work is refused, and the next try spares that item', async () => {
  const { desk, bringIn, undoLatest, onServer, past, inspector, siteId } = await atDesk();
  await desk.setOnline(false);
  await bringIn(registerOf('Riser'));
  await desk.setOnline(true);
  await desk.setOnline(false);
  const itemId = (await past())[0]?.items[0]?.id ?? '';
  await inspector.run('item.locate', siteId, { itemId, buildingId: null, level: 'Roof' });
  await undoLatest();
  await desk.setOnline(true);

  expect(JSON.stringify(desk.outbox)).toContain('since it was imported');
  expect(await onServer()).toHaveLength(2);
  expect(await past()).toMatchObject([{ items: { length: 1 }, kept: 1 }]);
});

test('undoing today’s import leaves yesterday’s alone', async () => {
  const { desk, bringIn, undoLatest, onServer, backend } = await atDesk();
  await desk.setOnline(false);
  await bringIn('Ref,Label code,Room\n900,QR-9,Lobby');
  backend.clock.time += DAY;
  await bringIn(registerOf('Wrong'));
  await undoLatest();
  await desk.setOnline(true);
  expect(await onServer()).toEqual(['900 QR-9 Lobby']);
});
