import assert from 'node:assert/strict';

import { dequal } from 'dequal';

import { SHARED } from '@emberseal/domain/commands/collections';
import { designOf } from '@emberseal/domain/forms/design/file';
import { designProblems } from '@emberseal/domain/forms/design/problems';
import { templateId } from '@emberseal/domain/forms/model';
import { chainBreak } from '@emberseal/domain/history/chain';
import { historyBreak } from '@emberseal/domain/history/verify';
import { isStanding } from '@emberseal/domain/items/status';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { byId } from '@emberseal/domain/lists/keyBy';
import { sortedBy } from '@emberseal/domain/lists/sortedBy';
import { ORGANISATION } from '@emberseal/domain/organisation/model';
import { censusDay } from '@emberseal/domain/sites/census';
import { CENSUS } from '@emberseal/domain/sites/model';

import { SITES, type Scene } from './Scene';

const timesEach = (keys: readonly string[]) =>
  Object.fromEntries([...groupBy(keys, (key) => key)].map(([key, { length }]) => [key, length]));

async function itemsAreSound({ organisation }: Scene, site: string) {
  const items = await organisation.rows(site, 'items');
  const numbers = items.map(({ number }) => number);
  assert.equal(new Set(numbers).size, numbers.length, 'A number belongs to two items.');
  const labels = items.flatMap(({ labelCode }) => labelCode ?? []);
  assert.equal(new Set(labels).size, labels.length, 'A label belongs to two items.');

  const templates = byId(await organisation.rows(SHARED, 'templates'));
  const records = groupBy(await organisation.rows(site, 'records'), ({ itemId }) => itemId);
  const events = groupBy(await organisation.rows(site, 'events'), ({ subjectId }) => subjectId);
  for (const item of items) {
    const chain = events.get(item.id)?.sort((a, b) => a.position - b.position) ?? [];
    const fault = historyBreak({
      item,
      templates,
      records: records.get(item.id) ?? [],
      events: chain,
    });
    assert(!fault, `A history does not verify: ${fault?.message}`);
  }
}

/** Commands cannot list rows, so they keep counts and lists of ids. These must not drift. */
async function countsAreTrue({ organisation }: Scene, site: string) {
  const items = await organisation.rows(site, 'items');
  const { auditable, recordedOn, holds } = await organisation.row(site, ...CENSUS);
  const days = items.filter(isStanding).map(({ createdAt }) => String(censusDay(createdAt)));
  assert.equal(auditable, days.length, 'The count of items has drifted.');
  assert(dequal(recordedOn, timesEach(days)), 'The count of each day’s items has drifted.');
  const plans = (await organisation.rows(site, 'plans')).filter(({ removed }) => !removed);
  const holders = [
    ...items.flatMap(({ deleted, buildingId, pin }) => (deleted ? [] : [buildingId, pin?.planId])),
    ...plans.map(({ buildingId }) => buildingId),
  ].flatMap((id) => id ?? []);
  assert(dequal(holds, timesEach(holders)), 'What buildings and plans hold has drifted.');

  const open = (await organisation.rows(site, 'issues')).filter(
    ({ status }) => status !== 'closed',
  );
  assert.deepEqual(
    items.flatMap(({ openIssueIds }) => openIssueIds).sort(),
    open.map(({ id }) => id).sort(),
    'Items disagree with the log about which issues are open.',
  );
}

async function inspectionsAreSound({ organisation }: Scene, site: string) {
  const pages = groupBy(await organisation.rows(site, 'checklists'), (page) => page.inspectionId);
  for (const { id, counts, status } of await organisation.rows(site, 'inspections')) {
    const listed = pages.get(id)?.flatMap(({ itemIds }) => itemIds) ?? [];
    assert.equal(new Set(listed).size, listed.length, 'A checklist has an item twice.');
    assert(status !== 'completed' || counts.pending === 0, 'An audit finished with items pending.');
  }
}

async function organisationIsSound({ organisation }: Scene) {
  const activity = sortedBy(await organisation.rows(SHARED, 'activity'), (one) => one.position);
  const fault = chainBreak(activity, (await organisation.row(SHARED, ...ORGANISATION)).chain);
  assert(!fault, `The organisation’s history does not verify: ${fault?.message}`);

  const lists = byId(await organisation.rows(SHARED, 'lists'));
  for (const { id, version } of await organisation.rows(SHARED, 'forms')) {
    const newest = await organisation.row(SHARED, 'templates', templateId(id, version));
    const [problem] = designProblems(designOf(newest), {
      hasWorkflow: () => true,
      listOptions: (listId) => lists.get(listId)?.options,
    });
    assert(!problem, `A form in use is no longer sound: ${problem?.message}`);
  }

  const teams = byId(await organisation.rows(SHARED, 'teams'));
  const joined = (await organisation.rows(SHARED, 'users')).flatMap(({ teamIds }) => teamIds);
  assert(
    joined.every((id) => teams.has(id)),
    'Someone is in a team that has been removed.',
  );
}

/** What must be true of the server's rows, whichever commands got there. */
export async function rowsAreSound(scene: Scene): Promise<void> {
  await organisationIsSound(scene);
  for (const site of SITES) {
    await itemsAreSound(scene, site);
    await countsAreTrue(scene, site);
    await inspectionsAreSound(scene, site);
  }
}
