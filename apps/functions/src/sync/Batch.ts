import { addressKey, type Address } from '@emberseal/domain/commands/collections';
import { execute, type Sender } from '@emberseal/domain/commands/execute';
import { Holdups } from '@emberseal/domain/commands/ordering';
import { LIMITS } from '@emberseal/domain/limits';
import { sumOf } from '@emberseal/domain/lists/sumOf';
import { WIRE_FORMAT, type Command, type Outcome } from '@emberseal/domain/sync/wire';
import { byteLength } from '@emberseal/domain/text/counting';

import { isDocumentId } from '../database/paths';
import { encode, type Commit, type EncodedWrite } from '../rows/Commit';
import type { Receipts } from './receipts';

type Ruling = { writes: EncodedWrite[] } | { reason: string; fault?: unknown };

const tooLarge = (limit: number) => ({
  reason: `This change is too large to store: the limit is ${limit / 1_000_000} MB.`,
});

function rulingOn(command: Command, sender: Sender, commit: Commit): Ruling {
  if (command.format !== WIRE_FORMAT) {
    return { reason: 'This change was saved by a version of Emberseal that is not supported.' };
  }
  // An earlier command of the batch may have changed its own sender's name or teams.
  const access = commit.newAccessOf(sender.access.id) ?? sender.access;
  const result = execute(command, { ...sender, access }, commit.lookup);
  if (result.status === 'needs') throw new Error('A snapshot answers every lookup.');
  if (result.status === 'refused') return result;

  const writes = result.writes.map(encode);
  if (!writes.every(({ id }) => isDocumentId(id))) {
    return { reason: 'This change has a number or code that cannot be stored.' };
  }
  if (writes.some(({ bytes }) => bytes > LIMITS.rowBytes)) return tooLarge(LIMITS.rowBytes);
  const total = sumOf(writes, ({ bytes }) => bytes);
  return total > LIMITS.batchBytes ? tooLarge(LIMITS.batchBytes) : { writes };
}

/** Judges commands in order, for as long as they fit one commit and one reply. Stores nothing. */
export class Batch {
  readonly outcomes: Outcome[] = [];
  /** Those that take effect in this commit. */
  readonly applied: Receipts = new Map();
  /** Rows that resent commands wrote when they first took effect. */
  readonly resent = new Map<string, Address>();
  readonly faults: { command: Command; fault: unknown }[] = [];
  private readonly holdups = new Holdups();
  private resentBytes = 0;

  constructor(
    readonly commit: Commit,
    private readonly sender: Sender,
    private readonly receipts: Receipts,
  ) {}

  judge(commands: readonly Command[]): this {
    for (const command of commands) {
      const receipt = this.receipts.get(command.id) ?? this.applied.get(command.id);
      const outcome = receipt ? this.repeat(command, receipt) : this.attempt(command);
      if (!outcome) break;
      this.outcomes.push(outcome);
      if (this.resentBytes > LIMITS.batchBytes) break;
    }
    return this;
  }

  private repeat({ id }: Command, written: readonly Address[]): Outcome {
    for (const address of written) {
      const key = addressKey(address);
      if (this.resent.has(key)) continue;
      this.resent.set(key, address);
      this.resentBytes += byteLength(this.commit.snapshot.stored(address)?.json ?? '');
    }
    return { id, status: 'applied' };
  }

  /** Null when the commit is too full for it. */
  private attempt(command: Command): Outcome | null {
    const { id, scope } = command;
    // Run even if it has to wait, so that its rows are fetched in the same round as the others'.
    const ruling = rulingOn(command, this.sender, this.commit);
    const behind = this.holdups.blocking(command);
    if (behind) {
      this.holdups.add(command, behind);
      return { id, status: 'waiting', behind };
    }
    if ('reason' in ruling) {
      this.holdups.add(command);
      if (ruling.fault) this.faults.push({ command, fault: ruling.fault });
      return { id, status: 'refused', reason: ruling.reason };
    }
    if (this.commit.bytesWith(ruling.writes) + this.resentBytes > LIMITS.batchBytes) return null;
    this.commit.add(scope, ruling.writes);
    this.applied.set(id, ruling.writes);
    return { id, status: 'applied' };
  }
}
