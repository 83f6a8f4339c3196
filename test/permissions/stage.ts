import { SHARED } from '@emberseal/domain/commands/collections';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';
import { TILE_SIZE } from '@emberseal/domain/plans/tiles';

import { seedEveryKindOfPerson } from '../support/callers';
import { field, formWith, photoNamed } from '../support/forms';
import { memorySite } from '../support/memory/memorySite';

export const DESIGN = formWith(field('room', 'text'));
export const ROOM = { field: 'room', value: 'Riser', seen: null };
export const DEFECT = {
  defectId: 'gap',
  name: 'Gap',
  severity: 'low',
  remedy: '',
  days: 7,
} as const;
export const BUILDING = { buildingId: 'block', name: 'Block', floors: null };

const tile = photoNamed('tile').original;

export const drawing = (id: string) => ({
  id,
  fileName: 'floor.jpg',
  tileSize: TILE_SIZE,
  layers: [{ width: 200, height: 200, tiles: [tile] }],
  thumbnail: tile,
});

export const plan = (planId: string) => ({
  planId,
  buildingId: 'block',
  name: planId,
  level: '',
  order: 0,
  drawing: drawing(planId),
});

export const item = (itemId: string) => ({
  itemId,
  number: itemId,
  labelCode: null,
  buildingId: 'block',
  level: '',
  pin: null,
});

export const record = (id: string, submit = true) => ({
  ...item(id),
  recordId: id,
  templateId: 'form_1',
  edits: [ROOM],
  submit,
});

export const issue = (issueId: string) => ({
  issueId,
  itemId: 'seal',
  inspectionId: null,
  values: { title: 'Gap', severity: 'low' as const },
});

export const inspection = (inspectionId: string) => ({
  inspectionId,
  type: 'periodic' as const,
  teamId: 'crew',
  dueDate: '2027-02-01',
  extent: { ...WHOLE_SITE, buildingIds: ['block'] },
  repeatMonths: null,
});

export const pass = (inspectionId: string) => ({
  inspectionId,
  itemId: 'seal',
  page: 0,
  verdict: 'pass' as const,
  reason: '',
  seen: null,
  seenFails: [],
});

export type Stage = Awaited<ReturnType<typeof setStage>>;

/** A site with a row for every command to act on, and an empty one that the same teams write to. */
export async function setStage() {
  const site = await memorySite();
  const { admin, organisation, siteId, teamId } = site;
  const people = await seedEveryKindOfPerson(site);
  await admin.run('site.create', 'next-door', { name: 'Next door', reference: '', teamId });
  await organisation.addTeam('Crew', 'crew');
  const userIds = [site.manager.id, site.inspector.id, site.viewer.id];
  await admin.run('team.members', SHARED, { teamId: 'crew', userIds, member: true });
  for (const scope of [siteId, 'next-door']) {
    await admin.run('access.set', scope, { teamId: 'crew', level: 'write' });
  }
  await admin.run('form.publish', SHARED, { formId: 'form', basedOn: 0, design: DESIGN });
  await admin.run('defect.save', SHARED, DEFECT);
  await admin.run('site.addDocument', siteId, {
    document: { ...photoNamed('manual'), kind: 'document' },
  });
  await admin.run('building.add', siteId, { ...BUILDING, order: 1 });
  await admin.run('building.add', siteId, {
    ...BUILDING,
    buildingId: 'empty',
    name: 'Empty',
    order: 2,
  });
  await admin.run('plan.add', siteId, plan('floor'));
  await admin.run('record.create', siteId, record('seal'));
  await admin.run('record.create', siteId, record('deleted'));
  await admin.run('record.delete', siteId, {
    itemId: 'deleted',
    recordId: 'deleted',
    reason: 'Twice',
  });
  const { pin, ...old } = { ...item('old'), values: {}, note: '' };
  await admin.run('item.import', siteId, { templateId: 'form_1', buildings: [], items: [old] });
  await admin.run('issue.raise', siteId, issue('open'));
  await admin.run('issue.pin', siteId, { ...issue('closed'), ...item('defect') });
  await admin.run('issue.close', siteId, { issueId: 'closed', note: 'Sealed', photos: [] });
  for (const inspectionId of ['due', 'started', 'passed', 'cancelled']) {
    await admin.run('inspection.schedule', siteId, inspection(inspectionId));
  }
  for (const inspectionId of ['started', 'passed']) {
    await admin.run('inspection.start', siteId, { inspectionId, page: 0, itemIds: ['seal'] });
  }
  await admin.run('result.give', siteId, pass('passed'));
  await admin.run('inspection.cancel', siteId, { inspectionId: 'cancelled' });
  await organisation.addPerson({ id: 'colleague', role: 'inspector' });
  return { ...site, people };
}
