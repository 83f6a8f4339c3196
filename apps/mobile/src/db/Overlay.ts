import { dequal } from 'dequal';

import type { Address, Collection, Row } from '@emberseal/domain/commands/collections';
import { execute, type Execution, type Sender } from '@emberseal/domain/commands/execute';
import { addressesIn } from '@emberseal/domain/commands/ordering';
import type { Lookup } from '@emberseal/domain/commands/transaction';
import type { Command } from '@emberseal/domain/sync/wire';

import type { Copy } from './Copy';
import { pause } from './pause';
import { recount, type Tallies } from './projections';

/** One run of a command, with what it read. While that stays the same, so does its result. */
export interface Run {
  command: Command;
  sender: Sender;
  reads: [Address, Row | null | undefined][];
  result: Exclude<Execution, { status: 'needs' }>;
}

/** How many rows are written before the screen is given a turn. */
const WRITES_A_TURN = 400;
/** Reusing a result is cheap, but a large import reuses thousands at once. */
const REUSE_COST = 0.05;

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

  addresses(): Address[] {
    return [...this.rows].flatMap(([collection, rows]) =>
      [...rows.keys()].map((id) => ({ scope: this.scope, collection, id })),
    );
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
    let written = 0;
    for (const command of commands) {
      const known = earlier?.runs.get(command.id);
      const run =
        known && this.holds(known, sender) ? known : await this.run(command, sender, copy);
      this.take(run);
      const writes = run.result.status === 'applied' ? run.result.writes.length : 0;
      written += run === known ? writes * REUSE_COST : writes;
      if (written < WRITES_A_TURN) continue;
      written = 0;
      await pause();
    }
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
