import { dequal } from 'dequal';

import type { Address, Collection, Row } from '@emberseal/domain/commands/collections';
import { execute, type Execution, type Sender } from '@emberseal/domain/commands/execute';
import { addressesIn } from '@emberseal/domain/commands/ordering';
import { keyOf, type Lookup } from '@emberseal/domain/commands/transaction';
import { INDEXES, type IndexName } from '@emberseal/domain/indexes/registry';
import { CodedMap } from '@emberseal/domain/lists/CodedMap';
import type { IdMap } from '@emberseal/domain/lists/IdMap';
import type { Command } from '@emberseal/domain/sync/wire';

import type { Copy } from './Copy';
import { idMap } from './idMap';
import { entriesOf, entryOf, recount, type Indexed, type Tallies } from './projections';
import { eachInSlices, giveWay } from './slices';

interface Read extends Address {
  row: Row | null | undefined;
}

/** One run of a command, with what it read. While that stays the same, so does its result. */
export interface Run {
  command: Command;
  sender: Sender;
  reads: Read[];
  result: Exclude<Execution, { status: 'needs' }>;
}

/** How many rows a backlog writes before other work on the store is given a turn. */
const WRITES_A_STRETCH = 80;
/** With more unsent rows than this in a collection, its indexes have to be fetched. */
const ROWS_INDEXED_AT_ONCE = 100;

const writesOf = ({ result }: Run) => (result.status === 'applied' ? result.writes : []);

/** The rows of one scope that unsent commands have changed. */
export class Overlay {
  readonly rows = new Map<Collection, IdMap<Row | null>>();
  /** What those changes add to the copy's tallies. */
  readonly tallies: Tallies = {};
  readonly runs = new Map<string, Run>();
  private readonly indexes = new Map<IndexName, IdMap<Indexed>>();

  constructor(
    readonly scope: string,
    private readonly beneath: Lookup,
  ) {}

  readonly peek: Lookup = (address) => {
    const changed = address.scope === this.scope ? this.rows.get(address.collection) : undefined;
    const row = changed?.get(address.id);
    return row === undefined ? this.beneath(address) : row;
  };

  peekIndex(name: IndexName): Iterable<Indexed> | undefined {
    const rows = this.rows.get(INDEXES[name].collection);
    if (rows && rows.size > ROWS_INDEXED_AT_ONCE) return this.indexes.get(name)?.values();
    return entriesOf(name, this.scope, rows?.values() ?? []);
  }

  async fetchIndex(name: IndexName): Promise<void> {
    if (this.peekIndex(name)) return;
    const entries = idMap<Indexed>();
    await eachInSlices(this.rows.get(INDEXES[name].collection)?.values() ?? [], (row) => {
      const entry = entryOf(name, this.scope, row);
      if (entry) entries.set(entry.id, entry);
    });
    this.indexes.set(name, entries);
  }

  /** What it has written, but for the runs that it shares with another overlay. */
  addresses(except?: Overlay): Address[] {
    const addresses: Address[] = [];
    for (const run of this.runs.values()) {
      if (except?.runs.get(run.command.id) === run) continue;
      for (const write of writesOf(run)) if (write.scope === this.scope) addresses.push(write);
    }
    return addresses;
  }

  take(run: Run): void {
    this.runs.set(run.command.id, run);
    for (const write of writesOf(run)) {
      const { scope, collection, id, row } = write;
      if (scope !== this.scope) continue;
      recount(this.tallies, collection, this.peek(write) ?? null, row);
      const rows = this.rows.get(collection) ?? idMap<Row | null>();
      this.rows.set(collection, rows.set(id, row));
      this.indexes.forEach((entries, name) => {
        if (INDEXES[name].collection !== collection) return;
        const entry = entryOf(name, scope, row);
        if (entry) entries.set(id, entry);
        else entries.delete(id);
      });
    }
  }

  /** Runs commands in order on top. One that no longer applies is skipped: the server judges it. */
  async replay(
    commands: readonly Command[],
    sender: Sender,
    copy: Copy,
    earlier?: Overlay,
  ): Promise<void> {
    // Several commands share one read of what they name. One alone asks for it as it runs.
    const named: Address[] = [];
    await eachInSlices(commands.length > 1 ? commands : [], (command) => {
      if (!earlier?.runs.has(command.id)) named.push(...addressesIn([command]));
    });
    await copy.fetch(named);
    for (const command of commands) {
      const known = earlier?.runs.get(command.id);
      this.take(known && this.holds(known, sender) ? known : await this.run(command, sender, copy));
      await giveWay();
    }
  }

  /** Runs a stretch of the commands that it has not run yet. Gives whether any are left. */
  async replayStretch(commands: readonly Command[], sender: Sender, copy: Copy): Promise<boolean> {
    let written = 0;
    for (const command of commands) {
      if (this.runs.has(command.id)) continue;
      if (written >= WRITES_A_STRETCH) return true;
      const run = await this.run(command, sender, copy);
      this.take(run);
      written += writesOf(run).length;
    }
    return false;
  }

  private holds(run: Run, sender: Sender): boolean {
    return (
      dequal(run.sender, sender) && run.reads.every((read) => dequal(this.peek(read), read.row))
    );
  }

  private async run(command: Command, sender: Sender, copy: Copy): Promise<Run> {
    for (;;) {
      await giveWay();
      const seen = new CodedMap<Read>();
      const result = execute(command, sender, (address) => {
        const { scope, collection, id } = address;
        const row = this.peek(address);
        seen.set(keyOf(address), { scope, collection, id, row });
        return row;
      });
      if (result.status !== 'needs') return { command, sender, reads: seen.values(), result };
      await copy.fetch(result.addresses);
    }
  }
}
