import type { Access } from '@emberseal/domain/access/model';
import type { CommandType, Payload } from '@emberseal/domain/commands/registry';
import { withoutSignatures } from '@emberseal/domain/forms/filling/carry';
import type { Field, Value, Values } from '@emberseal/domain/forms/model';
import { hashOf } from '@emberseal/domain/history/hashing';
import { historyBreak, type Dossier } from '@emberseal/domain/history/verify';
import { byId } from '@emberseal/domain/lists/keyBy';
import type { Attachment } from '@emberseal/domain/media/model';
import { BLANK, editsBetween, withCells } from '@emberseal/domain/merge/cells';
import type { Stamped } from '@emberseal/domain/merge/model';
import { TILE_SIZE } from '@emberseal/domain/plans/tiles';
import { contentOf } from '@emberseal/domain/records/rules';
import { capitalised } from '@emberseal/domain/text/keyWords';
import { starterWorkflowRequests } from '@emberseal/domain/workflows/starters';

import { field as plainField } from './forms';
import { person, World } from './World';

export const admin = person('admin');
export const manager = person('manager');
export const fitter = person('inspector', 'fitter');
export const mate = person('inspector', 'mate');

export function photo(id: string): Attachment {
  const original = { hash: hashOf(id), type: 'image/jpeg', bytes: 1 } as const;
  return { id, kind: 'photo', name: id, by: { id: fitter.id, name: fitter.name }, at: 1, original };
}

export const PIN = { planId: 'plan', x: 0.25, y: 0.5 };
export const COMPLETE: Values = { room: 'Riser', rating: 'EI 60', after: [photo('first')] };

const field = (key: string, type: Field['type'], more?: Partial<Field>) =>
  plainField(key, type, { label: capitalised(key), ...more });

const room = field('room', 'text', { required: true, mark: 'location' });
const FORMS = {
  seal: {
    workflowId: 'installation',
    fields: [
      room,
      field('rating', 'text'),
      field('notes', 'text'),
      field('system', 'system'),
      field('after', 'photo', { required: true, mark: 'after' }),
      field('signed', 'signature'),
    ],
  },
  joint: { workflowId: 'two-step', fields: [room, field('gap', 'number', { unit: 'mm' })] },
};

type Typing = Record<string, Value | null>;

function typed(showing: Stamped<Values>, typing: Typing) {
  const cells = Object.entries(typing).map(([key, to]) => ({ field: key, to }));
  return editsBetween(showing, withCells(showing.values, cells));
}

type Sent = (server: World) => unknown;

/** One person's view of the item `seal`. Offline, their commands wait for `sync`. */
class Hands {
  private outbox: Sent[] = [];
  private made = 0;

  constructor(
    private readonly server: World,
    private readonly who: Access,
    readonly world = server,
  ) {}

  get item() {
    return this.world.get('items', 'seal');
  }

  get current() {
    return this.world.get('records', this.item.current?.recordId ?? 'none');
  }

  run<T extends CommandType>(type: T, payload: Payload<T>, files: string[] = []): this {
    if (this.world === this.server) {
      this.server.run(this.who, type, payload, { files });
      return this;
    }
    const at = (this.server.now += 60_000);
    const command = { id: `${this.who.id}-${at}-${++this.made}`, at, files };
    this.world.run(this.who, type, payload, { ...command, arrivedAt: null });
    this.outbox.push((server) => server.run(this.who, type, payload, command));
    return this;
  }

  sync(): void {
    for (const send of this.outbox.splice(0)) send(this.server);
  }

  create(given: Partial<Payload<'record.create'>> = {}, values = COMPLETE, files: string[] = []) {
    const { itemId = 'seal' } = given;
    const names = { itemId, recordId: `${itemId}-first`, number: 'K7-0001', labelCode: null };
    const place = { buildingId: null, level: '', pin: PIN };
    const answers = { templateId: 'seal_1', edits: typed(BLANK, values), submit: true };
    return this.run('record.create', { ...names, ...place, ...answers, ...given }, files);
  }

  edit(typing: Typing, submit = false) {
    const edits = typed(this.current, typing);
    return this.run('record.edit', { ...this.onForm(), edits, submit });
  }

  correct(typing: Typing, submit = true) {
    const { templateId, values, stamps } = this.current;
    const unsigned = withoutSignatures(this.world.get('templates', templateId), values);
    const edits = typed({ values: unsigned, stamps }, typing);
    return this.run('record.followUp', { ...this.onForm(), kind: 'correction', edits, submit });
  }

  newWork(typing: Typing, { templateId = 'seal_1', submit = true } = {}) {
    const work = { kind: 'work', templateId, edits: typed(BLANK, typing), submit } as const;
    return this.run('record.followUp', { ...this.names(), ...work });
  }

  move(to: string, reason?: string) {
    const { stage: from } = this.current;
    return this.run('record.stage', {
      ...this.names(),
      from,
      to,
      seen: contentOf(this.current),
      reason,
    });
  }

  delete() {
    return this.run('record.delete', { ...this.names(), reason: 'Recorded twice' });
  }

  restore(recordId = 'seal-first') {
    return this.run('record.restore', { itemId: 'seal', recordId });
  }

  private names() {
    return { itemId: 'seal', recordId: this.current.id };
  }

  private onForm() {
    return { ...this.names(), templateId: this.current.templateId };
  }
}

/** A `World` with the starter workflows, two small forms and two plans. */
export class SealWorld extends World {
  constructor() {
    super();
    for (const { type, payload } of starterWorkflowRequests) this.run(admin, type, payload);
    for (const [formId, { workflowId, fields }] of Object.entries(FORMS)) {
      const sections = [{ key: 'all', title: 'All', fields }];
      const design = { name: `Test ${formId}`, workflowId, check: false, sections };
      this.run(admin, 'form.publish', { formId, basedOn: 0, design });
    }
    this.addPlan('block', 'plan', 'Level 1');
    this.addPlan('annex', 'other-plan', 'Level 2');
  }

  as(who: Access): Hands {
    return new Hands(this, who);
  }

  offline(who: Access): Hands {
    return new Hands(this, who, this.fork());
  }

  get item() {
    return this.as(admin).item;
  }

  get current() {
    return this.as(admin).current;
  }

  /** With the item `seal` recorded and approved. */
  approved(values = COMPLETE): this {
    this.as(fitter).create({}, values);
    this.as(manager).move('approved');
    return this;
  }

  private addPlan(buildingId: string, planId: string, level: string): void {
    const tile = photo(planId).original;
    const layers = [{ width: 100, height: 100, tiles: [tile] }];
    const drawing = {
      id: `${planId}-1`,
      fileName: 'plan.png',
      tileSize: TILE_SIZE,
      layers,
      thumbnail: tile,
    };
    this.run(manager, 'building.add', { buildingId, name: buildingId, floors: null, order: 0 });
    this.run(manager, 'plan.add', { planId, buildingId, name: level, level, order: 0, drawing });
  }
}

export function dossierOf(world: World, itemId = 'seal'): Dossier {
  return {
    item: world.get('items', itemId),
    records: world.all('records').filter((record) => record.itemId === itemId),
    events: world
      .all('events')
      .filter(({ subjectId }) => subjectId === itemId)
      .sort((a, b) => a.position - b.position),
    templates: byId(world.all('templates')),
  };
}

export const breaksIn = (world: World) =>
  world.all('items').flatMap(({ id }) => historyBreak(dossierOf(world, id)) ?? []);
