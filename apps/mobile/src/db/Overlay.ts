import { dequal } from 'dequal';

import type { Address, Collection, Row } from '@emberseal/domain/commands/collections';
import { execute, type Execution, type Sender } from '@emberseal/domain/commands/execute';
import { addressesIn } from '@emberseal/domain/commands/ordering';
import type { Lookup } from '@emberseal/domain/commands/transaction';
import type { Command } from '@emberseal/domain/sync/wire';

import type { Copy } from './Copy';
import { pause } from './pause';
import { recount, type Tallies } from './projections';
import { stretchesOf } from './stretchesOf';

/** One run of a command, with what it read. While that stays the same, so does its result. */
export interface Run {
  command: Command;
  sender: Sender;
  reads: [Address, Row | null | undefined][];
  result: Exclude<Execution, { status: 'needs' }>;
}

/** How many rows are written before the screen is given a turn. */
const WRITES_A_TURN = 80;
/** Reusing a result is cheap, but a large import reuses thousands at once. */
const REUSE_COST = 0.05;

const writesOf = ({ result }: Run) => (result.status === 'applied' ? result.writes.length : 0);

/** The rows of one scope that unsent commands have changed. */
export class Overlay {
  readonly rows = new Map<Collection, Map<string, Row | null>>();
  /** What those changes add to the copy's tallies. */
  readonly tallies: Tallies = {};
  readonly runs = new Map<string, Run>();

  constructor(
    readonly scope: string,
    private readonly beneath: Lookup,
  ) {}

  readonly peek: Lookup = (address) => {
    const changed = address.scope === this.scope ? this.rows.get(address.collection) : undefined;
    const row = changed?.get(address.id);
    return row === undefined ? this.beneath(address) : row;
  };

  /** Its rows, but for those that another overlay holds as the very same object. */
  addresses(except?: Overlay): Address[] {
    const addresses: Address[] = [];
    for (const [collection, rows] of this.rows) {
      const others = except?.rows.get(collection);
      rows.forEach((row, id) => {
        if (others?.get(id) !== row) addresses.push({ scope: this.scope, collection, id });
      });
    }
    return addresses;
  }

  take(run: Run): void {
    this.runs.set(run.command.id, run);
    if (run.result.status !== 'applied') return;
    for (const write of run.result.writes) {
      if (write.scope !== this.scope) continue;
      recount(this.tallies, write.collection, this.peek(write) ?? null, write.row);
      const rows = this.rows.get(write.collection) ?? new Map<string, Row | null>();
      this.rows.set(write.collection, rows.set(write.id, write.row));
    }
  }

  /** Runs commands in order on top. One that no longer applies is skipped: the server judges it. */
  async replay(
    commands: readonly Command[],
    sender: Sender,
    copy: Copy,
    earlier?: Overlay,
  ): Promise<void> {
    await copy.fetch(addressesIn(commands.filter(({ id }) => !earlier?.runs.has(id))));
    const endsStretch = stretchesOf(WRITES_A_TURN);
    for (const command of commands) {
      const known = earlier?.runs.get(command.id);
      const run =
        known && this.holds(known, sender) ? known : await this.run(command, sender, copy);
      this.take(run);
      if (endsStretch(writesOf(run) * (run === known ? REUSE_COST : 1))) await pause();
    }
  }

  /** Runs one turn's worth of the commands that it has not run yet. Gives whether any are left. */
  async replayStretch(commands: readonly Command[], sender: Sender, copy: Copy): Promise<boolean> {
    const endsStretch = stretchesOf(WRITES_A_TURN);
    for (const command of commands.filter(({ id }) => !this.runs.has(id))) {
      await copy.fetch(addressesIn([command]));
      const run = await this.run(command, sender, copy);
      this.take(run);
      if (endsStretch(writesOf(run))) return command !== commands.at(-1);
    }
    return false;
  }

  private holds(run: Run, sender: Sender): boolean {
    return (
      dequal(run.sender, sender) &&
      run.reads.every(([address, row]) => dequal(this.peek(address), row))
    );
  }

  private async run(command: Command, sender: Sender, copy: Copy): Promise<Run> {
    for (;;) {
      const reads: Run['reads'] = [];
      const result = execute(command, sender, (address) => {
        const row = this.peek(address);
        reads.push([address, row]);
        return row;
      });
      if (result.status !== 'needs') return { command, sender, reads, result };
      await copy.fetch(result.addresses);
    }
  }
}
