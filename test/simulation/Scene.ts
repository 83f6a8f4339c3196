import { SHARED } from '@emberseal/domain/commands/collections';
import type { FormDesign } from '@emberseal/domain/forms/model';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';
import { starterWorkflowRequests } from '@emberseal/domain/workflows/starters';
import { Unreachable } from '@emberseal/mobile/src/sync/Server';

import { SeededOrganisation } from '../../dev/seed/organisation';
import { memoryBackend, type MemoryBackend } from '../support/memory/memoryBackend';
import type { Network } from '../support/memory/MemoryServer';
import { Handset } from './Handset';

export const SITES = ['harbour', 'mill'] as const;
export const TEAMS = ['day', 'night'] as const;
export const LIST = 'states';
export const PICTURE = { hash: 'a'.repeat(64), type: 'image/jpeg', bytes: 1 } as const;
export const NOWHERE = { labelCode: null, buildingId: null, level: '', pin: null };

export const drawingCalled = (id: string) => ({
  id,
  fileName: 'Ground.png',
  tileSize: 256,
  layers: [{ width: 100, height: 100, tiles: [PICTURE] }],
  thumbnail: PICTURE,
});

const formOf = (name: string, keys: string[]): FormDesign => ({
  name,
  workflowId: 'installation',
  check: false,
  sections: [
    {
      key: 'all',
      title: name,
      fields: [
        ...keys.map(
          (key) => ({ key, label: key, type: 'text', required: key === 'room' }) as const,
        ),
        { key: 'photos', label: 'Photos', type: 'photo', required: false },
      ],
    },
  ],
});

/** The two forms share one text field, so that an answer can arrive with no field to go to. */
export const TEXT_FIELDS: Record<string, string[]> = {
  seal: ['room', 'notes'],
  repair: ['room', 'method'],
};

export const FAULTS = [
  'lostRequest',
  'lostReply',
  'twice',
  'lateRequest',
  'slowReply',
  'cutShort',
] as const;
export type Fault = (typeof FAULTS)[number] | null;

/** Words that were typed once and nowhere else, so they can be looked for in history. */
export interface Typed {
  text: string;
  /** The value that they were typed over. */
  over: unknown;
}

/** An organisation with two sites, three phones, and a note of all that they were promised. */
export class Scene {
  /** By command id: what the app called saved, and the user has not since thrown away. */
  readonly saved = new Map<string, { handset: Handset; type: string; typed: Typed[] }>();
  /** Ids of the commands that the server has called applied, whether or not anyone heard. */
  readonly applied = new Set<string>();
  /** Requests and replies that are stuck somewhere in the network. */
  readonly delayed: (() => unknown)[] = [];

  private constructor(
    readonly backend: MemoryBackend,
    readonly organisation: SeededOrganisation,
    readonly handsets: Handset[],
  ) {}

  static async set(): Promise<Scene> {
    const backend = memoryBackend();
    // Without the starter forms, which would be most of the bytes that each run moves.
    const organisation = new SeededOrganisation(backend, 'org');
    const details = { name: 'Simulated', timeZone: 'Europe/London', logo: null, createdAt: 0 };
    await organisation.put(SHARED, 'organisation', { id: 'organisation', ...details });
    for (const team of TEAMS) await organisation.addTeam(team, team);
    const admin = await organisation.addPerson({ role: 'admin' });
    const manager = await organisation.addPerson({ role: 'manager', teamIds: ['day'] });
    const inspector = await organisation.addPerson({ role: 'inspector', teamIds: ['night'] });

    await admin.runAll(starterWorkflowRequests);
    const list = { listId: LIST, name: 'States', options: ['Sound', 'Torn'] };
    await admin.run('list.save', SHARED, list);
    for (const [formId, keys] of Object.entries(TEXT_FIELDS)) {
      await admin.run('form.publish', SHARED, { formId, basedOn: 0, design: formOf(formId, keys) });
    }
    for (const site of SITES) {
      await admin.run('site.create', site, { name: site, reference: '', teamId: null });
      await organisation.setSiteTeams(site, { day: 'write', night: 'write' });
      const building = { buildingId: 'block', name: 'Block A', order: 0 };
      const drawing = drawingCalled('drawing');
      await admin.run('building.add', site, { ...building, floors: null });
      await admin.run('plan.add', site, { ...building, planId: 'plan', level: 'Ground', drawing });
      await admin.run('record.create', site, {
        ...NOWHERE,
        itemId: 'first',
        recordId: 'first-record',
        number: 'OLD-1',
        templateId: 'seal_1',
        edits: [{ field: 'room', value: 'Riser', seen: null }],
        submit: true,
      });
      await admin.run('inspection.schedule', site, {
        inspectionId: 'audit',
        type: 'annual_audit',
        teamId: 'day',
        dueDate: '2027-02-01',
        extent: WHOLE_SITE,
        repeatMonths: null,
      });
    }

    const handsets = [];
    for (const person of [inspector, manager, admin]) {
      handsets.push(await Handset.signIn(backend, person));
    }
    return new Scene(backend, organisation, handsets);
  }

  /** The next requests meet these faults in turn, and later ones none. `cutShort` cuts every page. */
  network(faults: readonly Fault[] = []): Network {
    const coming = [...faults];
    return async (_, request) => {
      const send = async () => this.overhear(await request());
      const fault = coming.shift();
      if (fault === 'lateRequest') this.delayed.push(() => send().catch(() => {}));
      if (fault === 'lostRequest' || fault === 'lateRequest') throw new Unreachable();
      const [reply] = await Promise.all([send(), fault === 'twice' && send()]);
      if (fault === 'lostReply') throw new Unreachable();
      if (fault === 'slowReply') await new Promise<void>((arrive) => this.delayed.push(arrive));
      const isCutPage = Array.isArray(reply) && faults.includes('cutShort');
      if (isCutPage) reply.splice(Math.ceil(reply.length / 2));
      return reply;
    };
  }

  private overhear<T>(reply: T): T {
    const { outcomes = [] } = Object(reply);
    for (const { id, status } of outcomes) if (status === 'applied') this.applied.add(id);
    return reply;
  }
}
