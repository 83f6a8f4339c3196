import type { Access } from '@emberseal/domain/access/model';
import type { Payload } from '@emberseal/domain/commands/registry';
import { resultId, WHOLE_SITE, type Verdict } from '@emberseal/domain/inspections/model';
import { summaryOf } from '@emberseal/domain/inspections/summary';
import { statusOf } from '@emberseal/domain/items/status';
import { atOnce } from '@emberseal/domain/lists/steps';
import { contentOf } from '@emberseal/domain/records/rules';
import { starterWorkflowRequests } from '@emberseal/domain/workflows/starters';

import { field, formWith } from './forms';
import { person, TEAM, World } from './World';

export const manager = person('manager');
export const ann = person('inspector', 'ann');
export const bob = person('inspector', 'bob');

/** An edit time that is earlier than the arrival, as for work done offline. */
type When = { at?: number };

const design = (name: string, check: boolean) => ({
  ...formWith(field('room', 'text')),
  name,
  check,
});

const inRoom = (room: string) => ({
  edits: [{ field: 'room', value: room, seen: null }],
  submit: true,
});

/** A world with recorded seals, and shorthand for inspecting them. Each seal's number is its id. */
export class AuditedSite extends World {
  /** The inspection that was scheduled last, which the other methods work on. */
  inspectionId = '';

  constructor(...itemIds: string[]) {
    super();
    const admin = person('admin');
    for (const { type, payload } of starterWorkflowRequests) this.run(admin, type, payload);
    this.run(admin, 'form.publish', { formId: 'seal', basedOn: 0, design: design('Seal', false) });
    this.run(admin, 'form.publish', { formId: 'door', basedOn: 0, design: design('Door', true) });
    for (const itemId of itemIds) this.record(itemId);
  }

  get inspection() {
    return this.get('inspections', this.inspectionId);
  }

  get summary() {
    return atOnce(
      summaryOf(this.inspection, {
        items: this.all('items'),
        checklists: this.all('checklists'),
        results: this.all('results'),
        buildings: [],
        plans: [],
      }),
    );
  }

  result = (itemId: string) => this.get('results', resultId(this.inspectionId, itemId));

  status = (itemId: string) => statusOf(this.get('items', itemId));

  record(itemId: string, level = '') {
    const item = { itemId, number: itemId, labelCode: null, buildingId: null, level, pin: null };
    const record = { recordId: `${itemId}-record`, templateId: 'seal_1', ...inRoom('Riser') };
    this.run(ann, 'record.create', { ...item, ...record });
  }

  approve(itemId: string) {
    const record = this.get('records', this.get('items', itemId).current?.recordId ?? '');
    const move = { from: record.stage, to: 'approved', seen: contentOf(record), reason: 'Seen' };
    this.run(manager, 'record.stage', { itemId, recordId: record.id, ...move });
  }

  followUp(itemId: string, templateId = 'seal_1') {
    const recordId = this.get('items', itemId).current?.recordId ?? null;
    this.run(ann, 'record.followUp', {
      itemId,
      recordId,
      kind: 'work',
      templateId,
      ...inRoom('Hall'),
    });
  }

  schedule(inspectionId: string, details: Partial<Payload<'inspection.schedule'>> = {}) {
    this.inspectionId = inspectionId;
    const usual = { teamId: TEAM, dueDate: '2027-01-31', extent: WHOLE_SITE, repeatMonths: null };
    this.run(manager, 'inspection.schedule', {
      inspectionId,
      type: 'annual_audit',
      ...usual,
      ...details,
    });
    return this;
  }

  start(itemIds = this.all('items').map(({ id }) => id), who = ann) {
    this.run(who, 'inspection.start', { inspectionId: this.inspectionId, page: 0, itemIds });
    return this;
  }

  give(
    who: Access,
    itemId: string,
    verdict: Verdict,
    { at, ...given }: When & Partial<Payload<'result.give'>> = {},
  ) {
    const usual = {
      inspectionId: this.inspectionId,
      page: 0,
      reason: 'Locked',
      seen: null,
      seenFails: [],
    };
    return this.run(who, 'result.give', { ...usual, itemId, verdict, ...given }, at ? { at } : {});
  }

  undo(who: Access, itemId: string, verdict: Verdict) {
    this.run(who, 'result.undo', { inspectionId: this.inspectionId, itemId, page: 0, verdict });
  }

  finish(when: When = {}, who = ann) {
    this.run(who, 'inspection.finish', { inspectionId: this.inspectionId }, when);
  }

  raise(issueId: string, given: Partial<Payload<'issue.raise'>> = {}) {
    const values = { title: 'Gap', severity: 'high', dueDate: '2027-02-07' } as const;
    return this.run(ann, 'issue.raise', {
      issueId,
      itemId: null,
      inspectionId: null,
      values,
      ...given,
    });
  }

  close(issueId: string, note = 'Resealed', when: When = {}) {
    this.run(manager, 'issue.close', { issueId, note, photos: [] }, when);
  }
}
