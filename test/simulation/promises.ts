import assert from 'node:assert/strict';

import { dequal } from 'dequal';

import { levelOn } from '@emberseal/domain/access/permissions';
import { COLLECTION_NAMES, COLLECTIONS, SHARED } from '@emberseal/domain/commands/collections';
import type { HistoryEvent } from '@emberseal/domain/history/model';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { byId } from '@emberseal/domain/lists/keyBy';
import { isLocked } from '@emberseal/domain/records/rules';
import { isDue } from '@emberseal/mobile/src/db/Outbox';
import { recount, type Tallies } from '@emberseal/mobile/src/db/projections';

import type { Handset } from './Handset';
import { SITES, type Scene } from './Scene';
import { rowsAreSound } from './soundness';

async function eventsOn({ organisation }: Scene): Promise<HistoryEvent[]> {
  const onSites = SITES.map((site) => organisation.rows(site, 'events'));
  return (await Promise.all([organisation.rows(SHARED, 'activity'), ...onSites])).flat();
}

async function holdsWhatTheServerDoes({ organisation }: Scene, handset: Handset) {
  const { store } = handset.workspace;
  const user = await organisation.row(SHARED, 'users', handset.person.id);
  for (const scope of [SHARED, ...SITES]) {
    const site = scope === SHARED ? null : await organisation.row(scope, 'sites', scope);
    if (site && !levelOn(site.teams, user)) {
      const keys = [...handset.storage.stores.values()].flatMap((kept) => [...kept.keys()]);
      assert(
        !keys.some((key) => key.includes(scope)),
        'A device holds a site that it may not see.',
      );
      continue;
    }
    const tallies: Tallies = {};
    for (const collection of COLLECTION_NAMES) {
      const { shared, readers } = COLLECTIONS[collection];
      if (shared !== (scope === SHARED)) continue;
      const expected = readers.includes(user.role)
        ? await organisation.rows(scope, collection)
        : [];
      const shown = await store.view.rows(scope, collection).load();
      const same = shown.length === expected.length && dequal(byId(shown), byId(expected));
      assert(same, `A device’s ${collection} differ from the server’s.`);
      for (const row of expected) recount(tallies, collection, null, row);
    }
    const totals = store.view.summary(scope).get()?.tallies;
    assert(!site || dequal(totals, tallies), 'A device’s totals differ from its rows.');
  }
}

function nothingIsLost(scene: Scene, events: HistoryEvent[]) {
  const byCommand = groupBy(events, ({ commandId }) => commandId);
  for (const [id, { handset, type, typed }] of scene.saved) {
    const queued = handset.workspace.store.outbox.get().find((entry) => entry.id === id);
    if (queued) {
      assert(!isDue(queued), `A ${type} was never answered.`);
      assert(!byCommand.has(id), `A ${type} took effect but is listed as refused.`);
      continue;
    }
    assert(scene.applied.has(id), `A saved ${type} vanished.`);
    const told = JSON.stringify(byCommand.get(id) ?? []);
    for (const { text } of typed)
      assert(told.includes(text), `What a ${type} held is not in history.`);
  }
}

function nothingIsDoubled(events: HistoryEvent[]) {
  const steps = events.map(({ commandId, subjectId, action }) =>
    [commandId, subjectId, action].join(),
  );
  assert.equal(new Set(steps).size, steps.length, 'A command took effect twice.');
}

function mergesAreFair(scene: Scene, events: HistoryEvent[]) {
  for (const { commandId, action, changes = [], clashes = [] } of events) {
    for (const { field, kept, lost } of clashes) {
      // An imported record is locked, so a second import never replaces its answers.
      const byTime = field !== 'verdict' && kept.value !== null && action !== 'record.importAgain';
      assert(!byTime || kept.at >= lost.at, 'An earlier edit beat a later one.');
    }
    for (const { text, over } of scene.saved.get(commandId)?.typed ?? []) {
      const replaced = changes.find(({ to }) => to === text)?.from ?? over;
      const known = replaced === over || clashes.some(({ lost }) => lost.value === replaced);
      assert(known, 'An edit replaced a value that its author never saw, and nobody was told.');
    }
  }
}

/** Checked after every step. `seen` is what each record held when it was first found locked. */
export async function locksHold({ organisation }: Scene, seen: Map<string, unknown>) {
  for (const site of SITES) {
    for (const record of await organisation.rows(site, 'records')) {
      const { templateId, values, stage, final } = record;
      const content = { templateId, values, stage, final };
      const key = `${site}/${record.id}`;
      assert(dequal(seen.get(key) ?? content, content), 'A locked record changed.');
      if (isLocked(record)) seen.set(key, content);
    }
  }
}

/** Checked after a crash: work is in the outbox or in the copy, and never between the two. */
export async function ownWorkShows(scene: Scene, handset: Handset, queuedBefore: Set<string>) {
  const { store } = handset.workspace;
  for (const { id } of store.outbox.get()) queuedBefore.delete(id);
  for (const site of SITES) {
    const { teams } = await scene.organisation.row(site, 'sites', site);
    const user = await scene.organisation.row(SHARED, 'users', handset.person.id);
    if (!levelOn(teams, user) || !store.view.summary(site).get()) continue;
    const held = byId(await store.view.rows(site, 'events').load());
    for (const { id, commandId } of await scene.organisation.rows(site, 'events')) {
      assert(
        !queuedBefore.has(commandId) || held.has(id),
        'Work left the outbox before its result was stored.',
      );
    }
  }
}

/** Checked once every device has had a clear line to the server. */
export async function promisesHold(scene: Scene): Promise<void> {
  const events = await eventsOn(scene);
  nothingIsDoubled(events);
  nothingIsLost(scene, events);
  mergesAreFair(scene, events);
  await rowsAreSound(scene);
  for (const handset of scene.handsets) {
    await holdsWhatTheServerDoes(scene, handset);
    await handset.launch();
    await holdsWhatTheServerDoes(scene, handset);
  }
}
