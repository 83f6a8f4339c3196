import { COLLECTIONS, SHARED, type Collection } from '@emberseal/domain/commands/collections';
import type { Payload } from '@emberseal/domain/commands/registry';
import type { Values } from '@emberseal/domain/forms/model';
import { starterFormRequests } from '@emberseal/domain/forms/starters';
import { hashOf } from '@emberseal/domain/history/hashing';
import { byId } from '@emberseal/domain/lists/keyBy';
import { BLANK, editsBetween } from '@emberseal/domain/merge/cells';
import type { NewDrawing } from '@emberseal/domain/plans/drawings';
import type { SiteRows } from '@emberseal/reports/source';

import { AuditedSite, manager } from '../AuditedSite';
import { sealedBundle } from '../forms';
import { person, SITE } from '../World';

const installer = (id: string, name: string) => ({ ...person('inspector', id), name });

export const POLISH = installer('polish', 'Test Łukasz Żółć-Więcek');
export const ROMANIAN = installer('romanian', 'Test Ștefan Țărână');
export const BULGARIAN = installer('bulgarian', 'Тест Димитър Щерев');

const TEMPLATE = 'penetration-seal_1';

export const idOf = (number: string) => hashOf(number).slice(0, 32);

type Seal = Partial<Payload<'record.create'>> & { values?: Values; by?: typeof POLISH };

/** A site with one plan, whose seals are on the starter form and go through the real commands. */
export class ReportSite extends AuditedSite {
  constructor(
    drawing: Omit<NewDrawing, 'id' | 'fileName'>,
    private readonly usual: Values = {},
  ) {
    super();
    for (const { type, payload } of starterFormRequests) this.run(person('admin'), type, payload);
    const { systemId, ...named } = sealedBundle.detail;
    const scope = [
      { substrates: [], orientations: [], services: [], insulations: [], maxWidth: 600 },
    ];
    const details = { ...named, evidence: [], drawings: [], scope };
    this.run(manager, 'system.save', { systemId, basedOn: 0, details });
    const block = { buildingId: 'block', order: 0 };
    this.run(manager, 'building.add', { ...block, name: 'Block A', floors: null });
    this.run(manager, 'plan.add', {
      ...block,
      planId: 'plan',
      name: 'Third floor',
      level: 'Level 3',
      drawing: { id: 'drawing', fileName: 'A-103.pdf', ...drawing },
    });
  }

  seal(number: string, { values, by = POLISH, ...given }: Seal = {}): string {
    const itemId = idOf(number);
    this.run(by, 'record.create', {
      itemId,
      recordId: `${itemId}-first`,
      number,
      labelCode: null,
      buildingId: 'block',
      level: '',
      pin: { planId: 'plan', x: 0.35, y: 0.44 },
      ...this.answers(values),
      ...given,
    });
    return itemId;
  }

  repair(number: string, { values, by = POLISH, submit = true }: Seal = {}): void {
    const { itemId, id: recordId } = this.recordOf(number);
    this.run(by, 'record.followUp', {
      itemId,
      recordId,
      kind: 'work',
      ...this.answers(values),
      submit,
    });
  }

  correct(number: string, values: Values): void {
    const record = this.recordOf(number);
    const edits = editsBetween(record, { ...record.values, ...values });
    const names = { itemId: record.itemId, recordId: record.id, templateId: TEMPLATE };
    this.run(manager, 'record.followUp', { ...names, kind: 'correction', edits, submit: true });
  }

  recordOf(number: string) {
    return this.get('records', this.get('items', idOf(number)).current?.recordId ?? '');
  }

  scopeOf = (collection: Collection) => (COLLECTIONS[collection].shared ? SHARED : SITE);

  siteRows(): SiteRows {
    return {
      organisation: this.get('organisation', 'organisation'),
      site: this.get('sites', SITE),
      sites: this.all('sites'),
      buildings: this.all('buildings'),
      plans: this.all('plans'),
      items: this.all('items'),
      issues: this.all('issues'),
      templates: byId(this.all('templates')),
      workflows: this.all('workflows'),
      systems: this.all('systems'),
      atOnce: (scope, work) =>
        work(async (collection, wanted = () => true) =>
          this.all(collection, scope).filter(({ id }) => wanted(id)),
        ),
    };
  }

  private answers(values?: Values) {
    const edits = editsBetween<Values>(BLANK, { ...sealedBundle, ...this.usual, ...values });
    return { templateId: TEMPLATE, edits, submit: true };
  }
}
