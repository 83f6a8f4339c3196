import { refuse } from '@emberseal/domain/commands/define';
import { subjectKey } from '@emberseal/domain/commands/ordering';
import type { CommandType, Payload, Request } from '@emberseal/domain/commands/registry';
import { LIMITS } from '@emberseal/domain/limits';
import { WIRE_FORMAT, type Command } from '@emberseal/domain/sync/wire';
import { byteLength } from '@emberseal/domain/text/counting';

import { ATOMIC_KEYS } from '../db/Disk';
import type { Unsubscribe } from '../db/Observable';
import type { Queued, Remedy } from '../db/Outbox';
import { Store } from '../db/Store';
import type { Account } from './Account';
import { BuilderDrafts } from './BuilderDrafts';
import { reportDeviceStatus } from './deviceStatus';
import { Transfers } from './files/Transfers';
import { Scheduler } from './Scheduler';
import type { Denied, TokenLost } from './Server';
import type { Services } from './Services';
import { Syncer } from './Syncer';

/** The shelf of typing that has not been saved as a command yet. */
export const DRAFTS_SHELF = 'drafts';
/** The same for forms that are not records, such as a new issue. */
export const KEPT_FORMS_SHELF = 'keptForms';

export interface Unsent {
  changes: number;
  uploads: number;
  drafts: number;
}

type OnRefused = (error: Denied | TokenLost) => Promise<void>;

/** Telling the server that an upload has ended is counted with the upload. */
export const isChange = ({ command }: Queued) => command.type !== 'files.confirm';

/** Counts things, not commands. */
export function countChanges(outbox: readonly Queued[]): number {
  return new Set(outbox.filter(isChange).map(({ command }) => subjectKey(command))).size;
}

/** A signed-in user's store, kept in step with the server. */
export class Workspace {
  readonly transfers: Transfers;
  readonly builderDrafts: BuilderDrafts;
  readonly syncer: Syncer;
  readonly scheduler: Scheduler;
  private stopReporting: Unsubscribe | undefined;

  private constructor(
    readonly services: Services,
    readonly account: Account,
    readonly store: Store,
    onRefused: OnRefused,
  ) {
    const wipeFilesOf = (scope: string) => this.transfers.wipeScope(scope);
    this.syncer = new Syncer(services.server, store, account, wipeFilesOf);
    this.scheduler = new Scheduler(services, this.syncer, account, onRefused);
    this.transfers = new Transfers(this);
    this.builderDrafts = new BuilderDrafts(this);
  }

  static async open(services: Services, account: Account, onRefused: OnRefused) {
    const store = await Store.open(services.openStorage, account.sender);
    return new Workspace(services, account, store, onRefused);
  }

  start(): void {
    this.stopReporting = reportDeviceStatus(this);
    this.scheduler.start();
    this.transfers.start();
    this.builderDrafts.start();
  }

  async close(): Promise<void> {
    this.stopReporting?.();
    this.scheduler.stop();
    await this.transfers.stop();
    await this.builderDrafts.stop();
    await this.store.close();
  }

  /**
   * Makes one change, and gives its command's id once it is safe on the device. It never waits for
   * the network. What it throws has a message for the user, and means that nothing was saved.
   */
  async run<T extends CommandType>(type: T, scope: string, payload: Payload<T>): Promise<string> {
    const command = this.commandFor({ type, scope, payload });
    await this.enqueue([command]);
    return command.id;
  }

  /** Makes several changes, all or none. */
  async runAll(requests: readonly Request[]): Promise<void> {
    if (requests.length > ATOMIC_KEYS) throw new RangeError('Too many commands for one write.');
    await this.enqueue(requests.map((request) => this.commandFor(request)));
  }

  /** Sends a refused change again, sends what waits behind it, or throws it away with its files. */
  async reconsider(commandId: string, choice: Remedy): Promise<void> {
    await this.store.reconsider(commandId, choice);
    if (choice === 'discard') await this.transfers.discard(commandId);
    void this.scheduler.nudge();
  }

  async retryAll(): Promise<void> {
    await this.store.retryAll();
    void this.scheduler.nudge();
  }

  unsent(): Unsent {
    const typed = [DRAFTS_SHELF, KEPT_FORMS_SHELF].flatMap((name) =>
      this.store.work.shelf(name).get(),
    );
    return {
      changes: countChanges(this.store.outbox.get()),
      uploads: this.transfers.pendingCount.get(),
      drafts: typed.length + this.builderDrafts.unsentCount(),
    };
  }

  private commandFor({
    type,
    scope,
    payload,
  }: Pick<Command, 'type' | 'scope' | 'payload'>): Command {
    const json = JSON.stringify(payload);
    if (byteLength(json) > LIMITS.rowBytes) refuse('This change is over the limit of 1 MB.');
    return {
      id: this.services.newId(),
      format: WIRE_FORMAT,
      type,
      scope,
      at: this.account.now(),
      // The device applies exactly what the server will receive.
      payload: JSON.parse(json),
      files: this.transfers.unsentIn(scope, json),
    };
  }

  private async enqueue(commands: readonly Command[]): Promise<void> {
    const { serverTime, offset } = this.account.session.get().contact;
    const clock = { serverTime, offset, deviceTime: this.services.deviceTime() };
    await this.transfers.claim(commands, () =>
      this.store.enqueue(commands.map((command) => ({ command, clock }))),
    );
    void this.scheduler.nudge();
  }
}
