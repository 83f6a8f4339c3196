import { designOf } from '@emberseal/domain/forms/design/file';
import { templateId, type Field } from '@emberseal/domain/forms/model';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';

import { drawingCalled, LIST, TEAMS } from './Scene';
import type { Deeds, Turn } from './Turn';

const anyBuilding = async (turn: Turn) => (await turn.any('buildings', (row) => !row.removed)).id;
const anyPlan = async (turn: Turn) => (await turn.any('plans', (row) => !row.removed)).id;
const anyTeam = async (turn: Turn) => (await turn.any('teams')).id;
const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

/** What admins and managers change under everybody else's feet. */
export const OFFICE_DEEDS = {
  async 'form.publish'(turn) {
    const { id: formId, version } = await turn.any('forms');
    const design = designOf(
      await turn.any('templates', ({ id }) => id === templateId(formId, version)),
    );
    const field: Field = {
      key: turn.newId(),
      label: turn.type(),
      type: 'select',
      required: false,
      listId: LIST,
      failing: [turn.pick((await turn.any('lists')).options)],
    };
    const sections = design.sections.map((one) => ({ ...one, fields: [...one.fields, field] }));
    return { formId, basedOn: version, design: { ...design, sections } };
  },
  async 'form.retire'(turn) {
    const { id, retired } = await turn.any('forms');
    return { formId: id, retired: !retired };
  },
  async 'list.save'(turn) {
    const { id: listId, name, options: seen } = await turn.any('lists');
    const reworded = turn.pick(seen);
    const options = seen.map((option) => (option === reworded ? turn.type() : option));
    return { listId, name, options, seen };
  },
  async 'workflow.publish'(turn) {
    const { version, ...design } = await turn.any('workflows', ({ id }) => id === 'installation');
    const stage = { key: turn.newId(), label: turn.type(), final: null, retired: false };
    const step = { label: stage.label, roles: ['manager' as const], needsReason: false };
    const transitions = [
      ...design.transitions,
      { ...step, from: 'recorded', to: stage.key },
      { ...step, from: stage.key, to: 'approved' },
    ];
    const workflow = { ...design, stages: [...design.stages, stage], transitions };
    return { workflow, basedOn: version };
  },
  async 'system.save'(turn) {
    const [system] = await turn.rows('systems');
    const names = { maker: 'Maker', reference: 'FS-1', revision: turn.type(system?.revision) };
    const details = { ...names, evidence: [], drawings: [], scope: [] };
    return { systemId: 'batt', basedOn: system?.version ?? 0, details };
  },
  'defect.save': async (turn) => ({
    defectId: turn.pick(['gap', 'crack']),
    name: turn.pick(['Gap', 'Crack']),
    severity: 'high',
    remedy: '',
    days: turn.pick([7, 30]),
  }),
  'defect.remove': async (turn) => ({ defectId: (await turn.any('defects')).id }),

  'organisation.edit': async (turn) => ({ timeZone: turn.pick(['Europe/Dublin', 'Asia/Dubai']) }),
  'account.rename': async (turn) => ({
    userId: turn.handset.person.id,
    name: turn.pick(['Renamed', 'Renamed again']),
  }),
  'team.create': async (turn) => ({ teamId: turn.newId(), name: turn.type() }),
  'team.rename': async (turn) => ({ teamId: await anyTeam(turn), name: turn.type() }),
  'team.members': async (turn) => ({
    teamId: await anyTeam(turn),
    userIds: [(await turn.any('users')).id],
    member: turn.pick([true, true, false]),
  }),
  async 'team.remove'(turn) {
    const manned = (await turn.rows('users')).flatMap(({ teamIds }) => teamIds);
    const { id, intakes = 0 } = await turn.any('teams', (team) => !manned.includes(team.id));
    return { teamId: id, intakes };
  },
  'access.set': async (turn) => ({
    teamId: await anyTeam(turn),
    level: turn.pick(['write', 'write', 'read', null]),
  }),

  'site.edit': async (turn) => ({ reference: turn.pick(['S-1', 'S-2']) }),
  'site.archive': async () => ({}),
  'site.restore': async () => ({}),
  'site.setAuditDate': async (turn) => ({ date: turn.pick(['2027-06-01', null]) }),
  'site.addDocument': async (turn) => ({ document: turn.photo() }),
  'building.add': async (turn) => ({
    buildingId: turn.newId(),
    name: turn.type(),
    floors: null,
    order: 1,
  }),
  'building.edit': async (turn) => ({
    buildingId: await anyBuilding(turn),
    name: 'Block B',
    floors: turn.pick([2, 3]),
  }),
  'building.order': async (turn) => ({ buildingIds: idsOf(await turn.rows('buildings')).sort() }),
  'building.remove': async (turn) => ({ buildingId: await anyBuilding(turn) }),
  'plan.add': async (turn) => ({
    planId: turn.newId(),
    buildingId: await anyBuilding(turn),
    name: turn.type(),
    level: 'Roof',
    order: 1,
    drawing: drawingCalled(turn.newId()),
  }),
  'plan.replace': async (turn) => ({
    planId: await anyPlan(turn),
    drawing: drawingCalled(turn.newId()),
  }),
  'plan.edit': async (turn) => ({ planId: await anyPlan(turn), name: 'Plan', level: 'First' }),
  'plan.order': async (turn) => ({ planIds: idsOf(await turn.rows('plans')).sort() }),
  'plan.remove': async (turn) => ({ planId: await anyPlan(turn) }),
  'inspection.schedule': async (turn) => ({
    inspectionId: turn.newId(),
    teamId: turn.pick(TEAMS),
    dueDate: '2027-05-01',
    extent: WHOLE_SITE,
    ...turn.pick([
      { type: 'annual_audit', repeatMonths: null },
      { type: 'periodic', repeatMonths: 6 },
    ]),
  }),
} satisfies Deeds;
