import { SHARED } from '@emberseal/domain/commands/collections';
import { refuse } from '@emberseal/domain/commands/define';
import { byId } from '@emberseal/domain/lists/keyBy';
import { ORGANISATION } from '@emberseal/domain/organisation/model';
import type { SiteRows } from '@emberseal/reports/source';

import type { View } from '../../db/View';

export async function siteRows(view: View, siteId: string): Promise<SiteRows> {
  const organisation = await view.row(SHARED, ...ORGANISATION).load();
  const site = view.summary(siteId).get()?.site;
  if (!organisation || !site) refuse('This site has not downloaded to this device yet.');
  const templates = await view.rows(SHARED, 'templates').load();
  return {
    organisation,
    site,
    sites: view.sites.get(),
    buildings: await view.rows(siteId, 'buildings').load(),
    plans: await view.rows(siteId, 'plans').load(),
    items: await view.rows(siteId, 'items').load(),
    issues: await view.rows(siteId, 'issues').load(),
    templates: byId(templates),
    workflows: await view.rows(SHARED, 'workflows').load(),
    systems: await view.rows(SHARED, 'systems').load(),
    atOnce: (scope, work) => view.borrowing(scope, work),
  };
}
