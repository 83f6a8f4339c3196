import { SHARED } from '@emberseal/domain/commands/collections';
import { atOnce } from '@emberseal/domain/lists/steps';
import { NO_CHOICES } from '@emberseal/reports/register/mapping/model';

import { largeRegister } from '../../../../../../test/support/registers';
import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../../test/support/memory/Phone';
import { openRegister } from '../../../../../../test/support/openRegister';
import { importRows } from '../importRows';

const ROWS = 900;

async function importOn({ view, workspace }: Phone, siteId: string, stopAt = Infinity) {
  const register = await openRegister(largeRegister(ROWS));
  const template = await view.row(SHARED, 'templates', 'penetration-seal_1').load();
  if (!template) throw new Error('The starter form has not downloaded.');
  const buildings = await view.rows(siteId, 'buildings').load();
  const items = await view.rows(siteId, 'items').load();
  const library = { listOptions: () => [], systems: [], levels: [] };
  const preview = atOnce(
    register.preview({ siteId, template, buildings, items, ...library }, NO_CHOICES),
  );
  const stopper = new AbortController();
  await importRows(workspace, siteId, register.payloads(preview), {
    onProgress: (imported) => imported >= stopAt && stopper.abort(),
    signal: stopper.signal,
  });
  return preview;
}

test('an import that is cancelled, taken up after a restart and repeated elsewhere adds each row once', async () => {
  const site = await memorySite();
  const phone = await Phone.signedIn(site, site.manager);
  const desk = await Phone.signedIn(site, site.admin);
  await Promise.all([phone.setOnline(false), desk.setOnline(false)]);

  await importOn(phone, site.siteId, 200);
  await phone.launch();
  const { present, fresh } = await importOn(phone, site.siteId);
  expect([present.length, fresh.length]).toEqual([200, 700]);
  await importOn(desk, site.siteId, 300);

  await desk.setOnline(true);
  await phone.setOnline(true);
  expect([phone.outbox, desk.outbox]).toEqual([[], []]);
  expect(await site.organisation.rows(site.siteId, 'items')).toHaveLength(ROWS);
  expect(await site.organisation.rows(site.siteId, 'buildings')).toHaveLength(4);
  expect(await site.organisation.rows(site.siteId, 'conflicts')).toEqual([]);
});
