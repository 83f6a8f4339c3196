import { randomUUID } from 'node:crypto';

import { SHARED } from '@emberseal/domain/commands/collections';
import type { Payload } from '@emberseal/domain/commands/registry';
import { templateId, type FormDesign, type Values } from '@emberseal/domain/forms/model';
import { itemNumber } from '@emberseal/domain/items/numbers';
import { BLANK, editsBetween } from '@emberseal/domain/merge/cells';

import type { SeededSite } from '../../../dev/seed/site';
import { field, formWith } from '../../support/forms';

const FORM_ID = 'quick-seal';
const QUICK_SEAL: FormDesign = {
  name: 'Quick seal',
  workflowId: 'installation',
  check: false,
  sections: [
    {
      key: 'seal',
      title: 'Seal',
      fields: [
        { key: 'room', label: 'Room', type: 'text', required: true, mark: 'location' },
        { key: 'notes', label: 'Notes', type: 'text', required: false, mark: 'summary' },
        { key: 'photo', label: 'Photo', type: 'photo', required: false, mark: 'after' },
      ],
    },
  ],
};

/** Publishes a form that takes one answer to submit. Its fixed id makes a second call harmless. */
export async function seedQuickForm({ admin }: SeededSite): Promise<void> {
  const payload = { formId: FORM_ID, basedOn: 0, design: QUICK_SEAL };
  await admin.runAll([{ id: admin.orgId, type: 'form.publish', scope: SHARED, payload }]);
}

/** Publishes "door", a check form whose one question, Closes, fails on No. */
export async function seedDoorCheck({ admin }: SeededSite): Promise<void> {
  const design = { ...formWith(field('Closes', 'yesNo', { failing: [false] })), check: true };
  await admin.run('form.publish', SHARED, { formId: 'door', basedOn: 0, design });
}

/** Adds "batt", a tested system with no scope, to the library. */
export async function seedSystem({ manager }: SeededSite): Promise<void> {
  const name = { maker: 'Test maker', reference: 'TEST-1', revision: 'A' };
  const details = { ...name, evidence: [], drawings: [], scope: [] };
  await manager.run('system.save', SHARED, { systemId: 'batt', basedOn: 0, details });
}

const counts = new WeakMap<SeededSite, number>();

type NewRecord = Partial<Payload<'record.create'>> & { values?: Values; at?: number };

/** The site's inspector submits a record on the quick form. Numbers run from T1-0001. */
export async function seedRecord(site: SeededSite, { values, at, ...given }: NewRecord = {}) {
  const count = (counts.get(site) ?? 0) + 1;
  counts.set(site, count);
  if (count === 1) await seedQuickForm(site);
  const record = {
    itemId: randomUUID(),
    recordId: randomUUID(),
    number: itemNumber('T1', count),
    templateId: templateId(FORM_ID, 1),
    buildingId: site.buildingId,
    level: 'Ground',
    pin: null,
    labelCode: null,
    edits: editsBetween<Values>(BLANK, values ?? { room: `Room ${count}` }),
    submit: true,
    ...given,
  };
  await site.inspector.run('record.create', site.siteId, record, at);
  return record;
}
