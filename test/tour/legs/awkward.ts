import { editsBetween } from '@emberseal/domain/merge/cells';

import type { SeededOrganisation } from '../../../dev/seed/organisation';
import { seedSite } from '../../../dev/seed/site';
import { seedInspection } from '../../e2e/steps/inspections';
import { seedPlan } from '../../e2e/support/plan';
import { seedRecord } from '../../e2e/support/records';
import { onPhone, stopsIn, type Step } from '../stop';

const LONG = 'Llanfairpwllgwyngyllgogerychwyrndrobwll Community Hospital, east wing, phase two';

/** A site where every name has 80 characters, and two people have changed the same answer. */
export async function seedAwkwardSite(organisation: SeededOrganisation) {
  const site = await seedSite(organisation, LONG);
  const { siteId, buildingId, manager, inspector } = site;
  for (const { id } of [manager, inspector]) await organisation.changePerson(id, { name: LONG });
  await manager.run('building.edit', siteId, { buildingId, name: LONG, floors: null });
  const planId = await seedPlan(site, { name: LONG, level: LONG });
  const pin = { planId, x: 0.5, y: 0.5 };
  const { itemId, recordId } = await seedRecord(site, { pin, level: LONG });
  const record = await organisation.row(siteId, 'records', recordId);
  for (const [person, room] of [[inspector, 'Riser 2'] as const, [manager, LONG] as const]) {
    const edits = editsBetween(record, { room });
    await person.run('record.edit', siteId, { itemId, recordId, edits, submit: true });
  }
  const [issueId, inspectionId] = ['gap', 'audit'];
  const values = { title: LONG, severity: 'critical', dueDate: '2026-01-01' } as const;
  await inspector.run('issue.raise', siteId, { issueId, itemId, inspectionId: null, values });
  await seedInspection(site, { inspectionId });
  return {
    ...site,
    site: { siteId },
    plan: { siteId, planId },
    item: { siteId, itemId },
    issue: { siteId, issueId },
    audit: { siteId, inspectionId },
  };
}

type Awkward = Awaited<ReturnType<typeof seedAwkwardSite>>;

const stop = stopsIn<Awkward>();

const startAudit: Step<Awkward> = async (page) => {
  const start = page.getByRole('button', { name: 'Start inspection' });
  const pass = page.getByRole('button', { name: 'Pass', exact: true });
  await start.or(pass).waitFor();
  if (await start.isVisible()) await start.click();
  await pass.waitFor();
};

export const longNameStops = [
  stop('long-portfolio', 'Portfolio'),
  stop('long-site', 'Site', (at) => at.site),
  stop('long-records', 'Site', (at) => ({ ...at.site, tab: 'records' })),
  stop('long-plan', 'Plan', (at) => ({ ...at.plan, savedItemId: at.item.itemId })),
  stop('long-plan-menu', 'Plan', (at) => at.plan, 'Plan actions'),
  stop('long-record', 'Record', (at) => at.item),
  stop('long-form', 'Record', (at) => at.item, 'Edit answers'),
  stop('long-history', 'History', (at) => at.item),
  stop('long-review', 'Review'),
  stop('long-review-record', 'Review', null, onPhone(/T1-0001 /)),
  stop('long-issues', 'Issues', (at) => at.site),
  stop('long-issue', 'Issue', (at) => at.issue),
  stop('long-inspections', 'Inspections'),
  stop('long-audit', 'Inspection', (at) => at.audit, startAudit),
  stop('long-summary', 'InspectionSummary', (at) => at.audit),
  stop('long-reports', 'Reports'),
  stop('long-conflict', 'Sync'),
  stop('long-storage', 'Storage'),
  stop('long-settings', 'Settings'),
];
