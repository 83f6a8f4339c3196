import { SHARED } from '@emberseal/domain/commands/collections';
import { writeFormFile } from '@emberseal/domain/forms/design/file';
import type { Values } from '@emberseal/domain/forms/model';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';
import { filesOf } from '@emberseal/domain/media/model';
import { BLANK, editsBetween } from '@emberseal/domain/merge/cells';
import { contentOf } from '@emberseal/domain/records/rules';
import { typingShelf } from '@emberseal/mobile/src/application/record/typing';

import { tiledDrawing } from '../../dev/seed/drawing';
import { sealedBundle } from '../support/forms';
import { memoryBackend } from '../support/memory/memoryBackend';
import { memoryServices } from '../support/memory/memoryServices';
import { memorySite, type MemorySite } from '../support/memory/memorySite';
import { openSession } from '../support/memory/openSession';
import { Studio } from '../support/reports/Studio';
import { newSeal, roomEdit } from '../support/seals';

/** All that a server and one phone hold at one moment, as JSON. */
export interface Specimen {
  now: number;
  siteId: string;
  userId: string;
  server: Record<string, object>;
  /** AsyncStorage, by store and key. */
  storage: Record<string, Record<string, string>>;
  /** The phone's files in base64, by hash. */
  files: Record<string, string>;
}

const BLANK_PLAN = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="90" height="60"/>');

/** A pinned seal that was approved and then failed an audit, and a draft with a conflict. */
async function fillSite({ manager, organisation, siteId, buildingId, teamId }: MemorySite) {
  const tiles = await tiledDrawing(BLANK_PLAN, new Studio().keep);
  const drawing = { id: 'drawing', fileName: 'Ground.png', ...tiles };
  const plan = { planId: 'plan', buildingId, name: 'Ground', level: 'Ground', order: 0, drawing };
  await manager.run('plan.add', siteId, plan);
  await manager.run('record.create', siteId, {
    ...newSeal(siteId, 'approved').payload,
    pin: { planId: 'plan', x: 0.25, y: 0.5 },
    edits: editsBetween<Values>(BLANK, sealedBundle),
    submit: true,
  });

  const seen = contentOf(await organisation.row(siteId, 'records', 'approved-record'));
  const stage = { from: 'recorded', to: 'approved', seen, reason: 'Seen on site' };
  await manager.run('record.stage', siteId, {
    itemId: 'approved',
    recordId: 'approved-record',
    ...stage,
  });

  const audit = { inspectionId: 'audit' };
  const checked = { ...audit, itemId: 'approved' };
  const schedule = { teamId, dueDate: '2027-02-01', extent: WHOLE_SITE, repeatMonths: null };
  await manager.run('inspection.schedule', siteId, { ...audit, type: 'annual_audit', ...schedule });
  await manager.run('inspection.start', siteId, { ...audit, page: 0, itemIds: ['approved'] });
  const unseen = { page: 0, reason: '', seen: null, seenFails: [] };
  await manager.run('result.give', siteId, { ...checked, verdict: 'fail', ...unseen });
  const values = { title: 'New cable', severity: 'high' } as const;
  await manager.run('issue.raise', siteId, { ...checked, issueId: 'issue', values });
  await manager.runAll([newSeal(siteId, 'disputed'), roomEdit(siteId, 'disputed', 'Lobby')]);
}

/** Runs today's code: a phone that has the site, and an unsent seal, photo and form draft. */
export async function makeSpecimen(overhear?: (name: string, reply: unknown) => void) {
  const backend = memoryBackend();
  const site = await memorySite(backend);
  const { siteId, inspector } = site;
  await fillSite(site);

  const services = memoryServices(backend);
  services.server.network = async (name, send) => {
    const reply = await send();
    overhear?.(name, reply);
    return reply;
  };
  const { session, workspace } = await openSession(services, inspector);
  await workspace.runAll([newSeal(siteId, 'sent')]);
  await workspace.scheduler.nudge();
  services.setOnline(false);

  const studio = new Studio();
  const photo = await studio.photo('unsent', '#2E2A27');
  for (const bytes of studio.files.values())
    await workspace.transfers.store(siteId, bytes, 'image/jpeg');
  const { id, kind } = photo;
  await workspace.transfers.hold({
    id,
    kind,
    scope: siteId,
    label: 'Before photo',
    thumbnail: null,
    files: filesOf(photo),
  });
  await workspace.run('record.create', siteId, {
    ...newSeal(siteId, 'unsent').payload,
    number: await workspace.account.nextNumber(),
    edits: editsBetween<Values>(BLANK, { room: 'Basement', beforePhoto: [photo] }),
  });
  await typingShelf(workspace).put({
    id: 'sent',
    siteId,
    kind: 'edit',
    recordId: 'sent-record',
    templateId: 'penetration-seal_1',
    edits: [{ field: 'depth', value: 50, seen: null }],
  });
  await session.stop();

  const entries = <T, U>(map: Map<string, T>, plain: (value: T) => U) =>
    Object.fromEntries([...map].map(([key, value]) => [key, plain(value)]));
  const specimen: Specimen = {
    now: backend.now(),
    siteId,
    userId: inspector.id,
    server: Object.fromEntries(backend.database.everything()),
    storage: entries(services.storage.stores, Object.fromEntries),
    files: entries(studio.files, (bytes) => Buffer.from(bytes).toString('base64')),
  };

  const lists = await site.organisation.rows(SHARED, 'lists');
  const form = writeFormFile(
    await site.organisation.row(SHARED, 'templates', 'penetration-seal_1'),
    (listId) => lists.find((list) => list.id === listId)?.options,
  );
  return { specimen, form };
}
