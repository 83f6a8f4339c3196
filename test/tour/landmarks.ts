import { SHARED, type Collection, type Rows } from '@emberseal/domain/commands/collections';
import { statusOf } from '@emberseal/domain/items/status';

import type { Demo } from '../../dev/demo/seedDemo';

export type Landmarks = Awaited<ReturnType<typeof findLandmarks>>;

/** The route params of the things in the demo that the tour stops at. */
export async function findLandmarks({ organisation, siteIds, inspector }: Demo) {
  const { flats, clinic, school } = siteIds;

  async function find<C extends Collection>(
    scope: string,
    collection: C,
    suits: (row: Rows[C]) => unknown,
  ) {
    const row = (await organisation.rows(scope, collection)).find(suits);
    if (!row) throw new Error(`The demo’s ${collection} have none that suits ${suits}.`);
    return row;
  }
  async function item(siteId: string, suits: (row: Rows['items']) => unknown) {
    return { siteId, itemId: (await find(siteId, 'items', suits)).id };
  }
  async function inspection(status: Rows['inspections']['status']) {
    const { id } = await find(
      flats,
      'inspections',
      (row) => row.status === status && (row.counts.fail || !row.startedAt),
    );
    return { siteId: flats, inspectionId: id };
  }

  const plan = await find(flats, 'plans', ({ drawingIds }) => drawingIds.length > 1);
  const issue = await find(clinic, 'issues', (row) => row.status === 'open' && row.values.photos);
  const team = await find(SHARED, 'teams', Boolean);
  const system = await find(SHARED, 'systems', ({ scope }) => scope.length);
  return {
    site: { siteId: flats },
    building: { siteId: flats, buildingId: plan.buildingId },
    plan: { siteId: flats, planId: plan.id },
    approved: await item(
      flats,
      (row) =>
        row.pin?.planId === plan.id &&
        statusOf(row) === 'approved' &&
        row.current?.formId === 'penetration-seal',
    ),
    repaired: await item(flats, ({ number }) => number === 'C2-0002'),
    warned: await item(school, ({ current }) => current?.review?.warnings),
    scheduled: await inspection('scheduled'),
    audit: await inspection('in_progress'),
    finished: await inspection('completed'),
    issue: { siteId: clinic, issueId: issue.id },
    person: { userId: inspector.id },
    team: { teamId: team.id },
    system: { systemId: system.id },
  };
}
