import { memorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal } from '../../../../../test/support/seals';

test('a page that is cut short with no error is fetched again, not skipped', async () => {
  const site = await memorySite();
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  await site.manager.runAll([newSeal(site.siteId, 'seal')]);

  const cutShort = jest.spyOn(phone.services.server, 'readRows').mockResolvedValue([]);
  await phone.setOnline(true);
  cutShort.mockRestore();
  await phone.sync();

  expect(await phone.view.rows(site.siteId, 'items').load()).toMatchObject([{ id: 'seal' }]);
});
