import type { Access, Role } from '@emberseal/domain/access/model';
import {
  addressKey,
  addressOf,
  SHARED,
  type Collection,
  type Row,
  type Rows,
} from '@emberseal/domain/commands/collections';
import { Refusal } from '@emberseal/domain/commands/define';
import { execute } from '@emberseal/domain/commands/execute';
import { COMMANDS, type CommandType, type Payload } from '@emberseal/domain/commands/registry';
import { WIRE_FORMAT, type Command } from '@emberseal/domain/sync/wire';

export const SITE = 'site';
export const TEAM = 'team';

export function person(role: Role, id: string = role): Access {
  return { id, name: `Test ${id}`, orgId: 'org', role, active: true, teamIds: [TEAM] };
}

interface Circumstances extends Partial<Pick<Command, 'id' | 'scope' | 'at' | 'files'>> {
  device?: string;
  /** Null runs the command as a device does. */
  arrivedAt?: number | null;
}

function frozen<T>(value: T): T {
  return JSON.parse(JSON.stringify(value), (_, part) => Object.freeze(part));
}

/** An organisation with one site that `TEAM` writes to, in a plain map, for testing commands. */
export class World {
  now = Date.UTC(2027, 0, 8, 9);
  private sent = 0;
  private rows = new Map<string, Row>();

  constructor() {
    const timeZone = 'Europe/London';
    this.put('organisation', {
      id: 'organisation',
      name: 'Test',
      timeZone,
      logo: null,
      createdAt: 0,
    });
    this.put('teams', { id: TEAM, name: 'Test team' });
    this.put('sites', {
      id: SITE,
      name: 'Test site',
      reference: 'TS-01',
      nextAuditDate: null,
      lastAudit: null,
      archived: false,
      teams: { [TEAM]: 'write' },
      documents: [],
    });
  }

  /** A copy that goes its own way, as an offline device's does. */
  fork(): World {
    return Object.assign(new World(), this, { rows: new Map(this.rows) });
  }

  put<C extends Collection>(collection: C, row: Rows[C], scope = SITE): void {
    this.rows.set(addressKey(addressOf(scope, [collection, row.id])), frozen(row));
  }

  remove(collection: Collection, id: string, scope = SITE): void {
    this.rows.delete(addressKey(addressOf(scope, [collection, id])));
  }

  find<C extends Collection>(collection: C, id: string, scope = SITE): Rows[C] | null {
    return (this.rows.get(addressKey(addressOf(scope, [collection, id]))) as Rows[C]) ?? null;
  }

  get<C extends Collection>(collection: C, id: string, scope = SITE): Rows[C] {
    const row = this.find(collection, id, scope);
    if (!row) throw new Error(`There is no ${id} in ${collection}.`);
    return row;
  }

  all<C extends Collection>(collection: C, scope = SITE): Rows[C][] {
    const prefix = addressKey(addressOf(scope, [collection, '']));
    return [...this.rows].flatMap(([key, row]) => (key.startsWith(prefix) ? [row as Rows[C]] : []));
  }

  /** Runs a command a minute after the last one, and gives its id. A refusal is thrown. */
  run<T extends CommandType>(
    access: Access,
    type: T,
    payload: Payload<T>,
    { device = access.id, arrivedAt = (this.now += 60_000), ...given }: Circumstances = {},
  ): string {
    const command = frozen({
      id: `command-${++this.sent}`,
      format: WIRE_FORMAT,
      type,
      scope: COMMANDS[type].scope === 'shared' ? SHARED : SITE,
      at: arrivedAt ?? this.now,
      payload,
      files: [],
      ...given,
    });
    const result = execute(
      command,
      { access, device, arrivedAt },
      (address) => this.rows.get(addressKey(address)) ?? null,
    );
    if (result.status === 'refused') throw result.fault ?? new Refusal(result.reason);
    for (const write of result.status === 'applied' ? result.writes : []) {
      if (write.row) this.rows.set(addressKey(write), frozen(write.row));
      else this.rows.delete(addressKey(write));
    }
    return command.id;
  }
}
