import type { CommandType, Payload, Request } from '@emberseal/domain/commands/registry';
import { contentOf } from '@emberseal/domain/records/rules';
import type { WorkflowDesign } from '@emberseal/domain/workflows/model';

import installation from '../../data/starters/workflows/installation.json';
import { ADMINS, each, MEMBERS } from '../support/callers';
import { photoNamed } from '../support/forms';
import {
  BUILDING,
  DEFECT,
  DESIGN,
  drawing,
  inspection,
  issue,
  item,
  pass,
  plan,
  record,
  ROOM,
} from './stage';

const MANAGERS = each(['admin', 'manager']);
const SITE_MANAGERS = [...ADMINS, 'manager: write'];
const SITE_WRITERS = [...ADMINS, ...each(['manager', 'inspector'], ['write'])];
const SITE_STAFF = [...ADMINS, ...each(['manager', 'inspector'], ['write', 'read'])];

export type CommandRow<P = unknown> = [
  /** Exactly those for whom it takes effect. */
  allowed: string[],
  payload: P | ((userId: string) => P),
  /** What the same person has to do first. */
  before?: Omit<Request, 'scope'>,
];

const SEAL = { itemId: 'seal', recordId: 'seal' };
const PROOF = { issueId: 'open', note: 'Sealed', photos: [] };
const SEEN = contentOf({ templateId: 'form_1', values: { room: ROOM.value } });
const SYSTEM = {
  maker: 'Maker',
  reference: 'B-1',
  revision: '',
  evidence: [],
  drawings: [],
  scope: [],
};
const WORKFLOW = { ...(installation as WorkflowDesign), id: 'new', name: 'New' };

export const COMMAND_TABLE: { [T in CommandType]: CommandRow<Payload<T>> } = {
  'team.create': [ADMINS, { teamId: 'new', name: 'New' }],
  'team.rename': [ADMINS, { teamId: 'crew', name: 'New' }],
  'team.members': [ADMINS, (id) => ({ teamId: 'crew', userIds: [id], member: true })],
  'team.remove': [ADMINS, { teamId: 'crew', intakes: 2 }],
  'access.set': [ADMINS, { teamId: 'crew', level: 'read' }],
  'organisation.edit': [ADMINS, { name: 'New' }],
  'account.rename': [MEMBERS, (userId) => ({ userId, name: 'New' })],
  'form.publish': [ADMINS, { formId: 'new', basedOn: 0, design: DESIGN }],
  'form.retire': [ADMINS, { formId: 'form', retired: true }],
  'list.save': [ADMINS, { listId: 'new', name: 'New', options: ['One'] }],
  'workflow.publish': [ADMINS, { workflow: WORKFLOW, basedOn: 0 }],
  'system.save': [MANAGERS, { systemId: 'new', basedOn: 0, details: SYSTEM }],
  'defect.save': [MANAGERS, { ...DEFECT, days: 14 }],
  'defect.remove': [MANAGERS, { defectId: 'gap' }],

  'site.create': [SITE_MANAGERS, { name: 'New', reference: '', teamId: 'crew' }],
  'site.edit': [SITE_MANAGERS, { name: 'New' }],
  'site.archive': [SITE_MANAGERS, {}],
  'site.restore': [SITE_MANAGERS, {}],
  'site.setAuditDate': [SITE_MANAGERS, { date: '2027-06-01' }],
  'site.addDocument': [SITE_WRITERS, { document: { ...photoNamed('new'), kind: 'document' } }],
  'site.removeDocument': [SITE_MANAGERS, { documentId: 'manual' }],
  'building.add': [SITE_MANAGERS, { ...BUILDING, buildingId: 'new', name: 'New', order: 3 }],
  'building.edit': [SITE_MANAGERS, { ...BUILDING, name: 'New' }],
  'building.order': [SITE_MANAGERS, { buildingIds: ['empty', 'block'] }],
  'building.remove': [SITE_MANAGERS, { buildingId: 'empty' }],
  'plan.add': [SITE_MANAGERS, plan('new')],
  'plan.replace': [SITE_MANAGERS, { planId: 'floor', drawing: drawing('new') }],
  'plan.edit': [SITE_MANAGERS, { planId: 'floor', name: 'New', level: '' }],
  'plan.order': [SITE_MANAGERS, { planIds: ['floor'] }],
  'plan.remove': [SITE_MANAGERS, { planId: 'floor' }],

  'record.create': [
    SITE_WRITERS,
    { ...record('new'), buildingId: null, pin: { planId: 'floor', x: 0, y: 0 } },
  ],
  'record.edit': [SITE_WRITERS, { ...SEAL, edits: [{ ...ROOM, value: 'Hall' }], submit: false }],
  'record.followUp': [
    SITE_WRITERS,
    {
      itemId: 'defect',
      recordId: null,
      kind: 'work',
      templateId: 'form_1',
      edits: [ROOM],
      submit: true,
    },
  ],
  'record.changeForm': [
    SITE_WRITERS,
    { itemId: 'own', recordId: 'own', templateId: 'penetration-seal_1' },
    { type: 'record.create', payload: record('own', false) },
  ],
  'record.stage': [SITE_MANAGERS, { ...SEAL, from: 'recorded', to: 'approved', seen: SEEN }],
  'record.delete': [SITE_MANAGERS, { ...SEAL, reason: 'Twice' }],
  'record.restore': [SITE_MANAGERS, { itemId: 'deleted', recordId: 'deleted' }],
  'item.place': [SITE_WRITERS, { itemId: 'seal', pin: { planId: 'floor', x: 0, y: 0 } }],
  'item.remove': [SITE_MANAGERS, { itemId: 'seal', removed: true, reason: 'Wall taken down' }],
  'item.locate': [SITE_WRITERS, { itemId: 'seal', buildingId: 'block', level: 'Roof' }],
  'item.undoImport': [SITE_MANAGERS, { items: [{ itemId: 'old', number: 'old' }] }],
  'item.import': [
    SITE_MANAGERS,
    {
      templateId: 'form_1',
      buildings: [],
      items: [
        {
          itemId: 'new',
          number: 'New',
          labelCode: null,
          buildingId: 'block',
          level: '',
          values: {},
          note: '',
        },
      ],
    },
  ],
  'item.label': [SITE_WRITERS, { itemId: 'seal', labelCode: 'L-1' }],

  'inspection.schedule': [SITE_MANAGERS, inspection('new')],
  'inspection.edit': [SITE_MANAGERS, { inspectionId: 'due', dueDate: '2027-03-01' }],
  'inspection.cancel': [SITE_MANAGERS, { inspectionId: 'due' }],
  'inspection.reinstate': [SITE_MANAGERS, { inspectionId: 'cancelled' }],
  'inspection.start': [SITE_WRITERS, { inspectionId: 'due', page: 0, itemIds: ['seal'] }],
  'inspection.add': [SITE_WRITERS, { inspectionId: 'started', itemIds: ['defect'] }],
  'inspection.drop': [SITE_WRITERS, { inspectionId: 'started', itemIds: ['deleted'] }],
  'inspection.finish': [SITE_WRITERS, { inspectionId: 'passed' }],
  'result.give': [SITE_WRITERS, pass('started')],
  'result.undo': [
    SITE_WRITERS,
    { inspectionId: 'started', itemId: 'seal', page: 0, verdict: 'pass' },
    { type: 'result.give', payload: pass('started') },
  ],
  'result.note': [
    SITE_WRITERS,
    { inspectionId: 'passed', itemId: 'seal', edits: [{ ...ROOM, field: 'note' }] },
  ],

  'issue.raise': [SITE_WRITERS, issue('new')],
  'issue.pin': [SITE_WRITERS, { ...issue('new'), ...item('new') }],
  'issue.edit': [SITE_WRITERS, { issueId: 'open', edits: [{ ...ROOM, field: 'description' }] }],
  'issue.note': [SITE_WRITERS, { issueId: 'open', note: 'Seen' }],
  'issue.start': [SITE_WRITERS, { issueId: 'open' }],
  'issue.ready': [SITE_WRITERS, { issueId: 'open', ready: false }],
  'issue.stillPresent': [SITE_WRITERS, { issueId: 'open', inspectionId: 'started' }],
  'issue.evidence': [SITE_WRITERS, PROOF],
  'issue.close': [SITE_MANAGERS, PROOF],
  'issue.reopen': [SITE_MANAGERS, { issueId: 'closed', reason: 'Cracked again' }],

  'files.confirm': [SITE_WRITERS, { hashes: [photoNamed('manual').original.hash] }],
  'conflict.dismiss': [SITE_STAFF, { conflictId: 'conflict' }],
};
