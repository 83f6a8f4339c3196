import { MINUTE } from '@emberseal/domain/calendar/dates';

import { NotSaved, StoreClosed } from '../db/errors';
import { Observable, type Unsubscribe } from '../db/Observable';
import type { Account } from './Account';
import { Denied, TokenLost, Unreachable } from './Server';
import type { Services } from './Services';
import { Subscriptions } from './Subscriptions';
import type { Syncer } from './Syncer';

export type Activity = 'idle' | 'syncing' | 'offline' | 'storageFull' | 'updateRequired' | 'faulty';

const RETRY_SECONDS = [1, 2, 4, 8, 15, 30];
/** Listeners can die without a word, so the device asks for itself this often. */
const CHECK_IN_MS = 15 * MINUTE;

/** Decides when to sync: after a save, on reconnecting, in the foreground, and after a failure. */
export class Scheduler {
  readonly activity = new Observable<Activity>('syncing');
  private running: Promise<void> | null = null;
  private wanted = false;
  private failures = 0;
  private listenerFailures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stopWatching: Unsubscribe | undefined;
  private readonly subscriptions = new Subscriptions();

  constructor(
    private readonly services: Services,
    private readonly syncer: Syncer,
    private readonly account: Account,
    private readonly onRefused: (error: Denied | TokenLost) => Promise<void>,
  ) {}

  start(): void {
    const { connection } = this.services;
    const doubt = () => void this.syncNow();
    this.subscriptions.every(CHECK_IN_MS, doubt);
    this.subscriptions.add(
      connection.subscribe(() => {
        if (connection.get() === 'none') this.unwatch();
        doubt();
      }),
      this.services.onForeground(doubt),
    );
    doubt();
  }

  stop(): void {
    this.subscriptions.end();
    clearTimeout(this.retry);
    this.unwatch();
  }

  /** Checks with the server even if nothing seems to have changed. */
  syncNow(): Promise<void> {
    this.syncer.inDoubt = true;
    this.failures = 0;
    return this.nudge();
  }

  /** Resolves when the attempt is over. `activity` says how it went. */
  nudge(): Promise<void> {
    this.wanted = true;
    this.running ??= Promise.resolve().then(async () => {
      while (this.wanted && this.subscriptions.active) await this.attempt();
      this.running = null;
    });
    return this.running;
  }

  private async attempt(): Promise<void> {
    this.wanted = false;
    clearTimeout(this.retry);
    try {
      if (this.services.connection.get() === 'none') throw new Unreachable();
      if (!(await this.syncer.hasWork())) return;
      // Tries on a dead network stay out of sight: offline is a calm state.
      if (this.activity.get() === 'idle') this.activity.set('syncing');
      await this.syncer.round(() => this.checkedIn());
      await this.account.synced();
      this.failures = 0;
      this.activity.set('idle');
    } catch (error) {
      await this.failed(error);
    }
  }

  private checkedIn(): void {
    this.activity.set('syncing');
    if (!this.subscriptions.active) return;
    this.stopWatching ??= this.services.server.watch(this.account.access.get(), {
      scopes: this.syncer.scopes(),
      onHeads: (heads) => {
        this.listenerFailures = 0;
        this.syncer.hear(heads);
        void this.nudge();
      },
      onDoubt: () => {
        this.unwatch();
        this.syncer.inDoubt = true;
        this.retryAfter(this.listenerFailures++);
      },
    });
  }

  private unwatch(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
  }

  private async failed(error: unknown): Promise<void> {
    this.syncer.inDoubt = true;
    this.unwatch();
    this.activity.set(this.activityAfter(error));
    if (this.subscriptions.active && (error instanceof Denied || error instanceof TokenLost)) {
      await this.onRefused(error).catch((next) => this.activity.set(this.activityAfter(next)));
    }
    // What was asked for meanwhile waits for the timer too, or a lasting fault would spin.
    this.wanted = false;
    this.retryAfter(this.failures++);
  }

  private retryAfter(failures: number): void {
    clearTimeout(this.retry);
    if (!this.subscriptions.active) return;
    const seconds = RETRY_SECONDS[failures] ?? Math.max(...RETRY_SECONDS);
    this.retry = setTimeout(() => void this.nudge(), seconds * 1000);
  }

  private activityAfter(error: unknown): Activity {
    if (error instanceof NotSaved) return 'storageFull';
    if (error instanceof Denied && error.reason === 'updateRequired') return 'updateRequired';
    const expected = [Unreachable, Denied, TokenLost, StoreClosed];
    if (expected.some((kind) => error instanceof kind)) return 'offline';
    this.services.reportError(error);
    return 'faulty';
  }
}
