import { DAY, dayIn } from '@emberseal/domain/calendar/dates';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  SHARED,
  type Collection,
  type Row,
  type Rows,
} from '@emberseal/domain/commands/collections';
import { Refusal } from '@emberseal/domain/commands/define';
import { execute } from '@emberseal/domain/commands/execute';
import type { CommandType, Payload } from '@emberseal/domain/commands/registry';
import type { Write } from '@emberseal/domain/commands/transaction';
import { filesOf, type Attachment, type FileRef } from '@emberseal/domain/media/model';
import { ORGANISATION } from '@emberseal/domain/organisation/model';
import { WIRE_FORMAT } from '@emberseal/domain/sync/wire';

import type { Exhibit } from './art/Files';
import type { Dice } from './dice';
import type { SeededOrganisation } from './organisation';

const BETWEEN_COMMANDS_MS = 150_000;

/** Someone at work, on the device with this code. */
export type Hand = Readonly<{ id: string; name: string; code: string }>;

/**
 * The rows of one site, or of the organisation, made by running the app's commands in memory on a
 * clock that starts in the past. Storing only the outcome saves a round trip for every command.
 */
export class Ledger {
  /** The hashes of the files that belong in the media store. */
  readonly files = new Set<string>();
  time = 0;
  private readonly tables = new Map<Collection, Map<string, Row>>();

  private constructor(
    readonly organisation: SeededOrganisation,
    readonly dice: Dice,
    readonly scope: string,
    private readonly shared?: Ledger,
  ) {}

  static async of(organisation: SeededOrganisation, dice: Dice): Promise<Ledger> {
    const ledger = new Ledger(organisation, dice, SHARED);
    const reading = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].shared).map(
      async (name) => {
        for (const row of await organisation.rows(SHARED, name)) ledger.put(name, row);
      },
    );
    await Promise.all(reading);
    return ledger;
  }

  forNewSite(dice: Dice): Ledger {
    return new Ledger(this.organisation, dice, dice.id(), this);
  }

  /** Moves the clock on to the morning of that day. It never goes back. */
  daysAgo(days: number): void {
    const midnight = (Math.floor(this.organisation.backend.now() / DAY) - days) * DAY;
    this.time = Math.max(this.time, midnight + DAY / 3);
  }

  get day(): string {
    return dayIn(this.get(...ORGANISATION).timeZone, this.time);
  }

  /** A refusal is thrown. `toCome` are files that never leave their author's device. */
  run<T extends CommandType>(hand: Hand, type: T, payload: Payload<T>, toCome: FileRef[] = []) {
    const { scope, dice, organisation } = this;
    const at = (this.time += BETWEEN_COMMANDS_MS);
    const files = toCome.map(({ hash }) => hash);
    const command = { id: dice.id(), format: WIRE_FORMAT, type, scope, at, payload, files };
    const access = { ...this.get('users', hand.id), orgId: organisation.orgId };
    const result = execute(
      command,
      { access, device: hand.code, arrivedAt: at },
      ({ collection, id }) => this.table(collection).get(id) ?? null,
    );
    if (result.status === 'needs') throw new Error('A ledger answers every lookup.');
    if (result.status === 'refused') throw result.fault ?? new Refusal(`${type}: ${result.reason}`);
    for (const { collection, id, row } of result.writes) {
      if (row) this.put(collection, row);
      else this.table(collection).delete(id);
    }
    for (const hash of files) this.files.delete(hash);
    return { command, writes: result.writes };
  }

  attach({ id, name }: Hand, exhibit: Exhibit): Attachment {
    const attachment = { ...exhibit, id: this.dice.id(), by: { id, name }, at: this.time };
    for (const { hash } of filesOf(attachment)) this.files.add(hash);
    return attachment;
  }

  get<C extends Collection>(collection: C, id: string): Rows[C] {
    const row = this.table(collection).get(id);
    if (!row) throw new Error(`There is no ${id} in ${collection}.`);
    return row;
  }

  /** With no checks or history. */
  put<C extends Collection>(collection: C, row: Rows[C]): void {
    this.table(collection).set(row.id, row);
  }

  all<C extends Collection>(collection: C): Rows[C][] {
    return [...this.table(collection).values()];
  }

  /** The collections that it has rows of, in the order that devices fetch them. */
  collections(): Collection[] {
    return COLLECTION_NAMES.filter((name) => this.tables.get(name)?.size);
  }

  writes(collections = this.collections()): Write[] {
    return collections.flatMap((collection) =>
      this.all(collection).map((row) => ({ scope: this.scope, collection, id: row.id, row })),
    );
  }

  store(collections?: Collection[]): Promise<void> {
    return this.organisation.writeMany(this.scope, this.writes(collections));
  }

  private table<C extends Collection>(collection: C): Map<string, Rows[C]> {
    if (this.shared && COLLECTIONS[collection].shared) return this.shared.table(collection);
    if (!this.tables.has(collection)) this.tables.set(collection, new Map());
    return this.tables.get(collection) as Map<string, Rows[C]>;
  }
}
