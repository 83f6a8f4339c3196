import { Mutex } from 'async-mutex';

import {
  SHARED,
  type Address,
  type Collection,
  type Row,
} from '@emberseal/domain/commands/collections';
import { Refusal } from '@emberseal/domain/commands/define';
import type { Sender } from '@emberseal/domain/commands/execute';
import { subjectKey } from '@emberseal/domain/commands/ordering';
import type { Command, Cursor, Head, SyncReply } from '@emberseal/domain/sync/wire';

import { arrivalsOf } from './arrivalsOf';
import { Copy } from './Copy';
import { Disk, PAGES_A_READ } from './Disk';
import type { OpenStorage } from './KeyValues';
import { Observable, type Watchable } from './Observable';
import { isDue, Outbox, type Queued, type Remedy } from './Outbox';
import { Overlay } from './Overlay';
import { pageKey, readParts, rowsIn, type Slot } from './pages';
import { BLANK_COVER, type Arrival, type ScopeCopy } from './ScopeCopy';
import { eachInSlices, giveWay, nextSlice } from './slices';
import { gapsIn, type Gap } from './summaries';
import { Damaged } from './Table';
import { View } from './View';
import { Work } from './Work';

export const storageName = (userId: string, part: 'work' | 'copy') => `emberseal-${userId}-${part}`;

/** What the user is waiting for goes ahead of downloads. */
const URGENT = 1;
const BACKGROUND = 0;

/** One user's data on this device. Every change to it goes through here, one at a time. */
export class Store {
  readonly view: View;
  readonly outbox: Watchable<readonly Queued[]>;
  /** Rows from the server, for as long as its listeners are being told that they are stored. */
  readonly arrived = new Observable<{ scope: string; arrivals: readonly Arrival[] } | null>(null);
  private readonly queue: Outbox;
  private readonly turn = new Mutex();

  private constructor(
    readonly work: Work,
    private readonly copy: Copy,
    /** What is written here under a scope's prefix is wiped with that scope. */
    readonly copyDisk: Disk,
    private readonly sender: () => Sender,
  ) {
    this.queue = new Outbox(work);
    this.outbox = this.queue.shelf;
    this.view = new View(
      copy,
      (task) => this.inTurn(URGENT, task),
      () => sender().access.role,
    );
  }

  static async open(openStorage: OpenStorage, sender: () => Sender): Promise<Store> {
    const disk = (part: 'work' | 'copy') =>
      new Disk(openStorage(storageName(sender().access.id, part)));
    const copyDisk = disk('copy');
    const [work, copy] = await Promise.all([Work.open(disk('work')), Copy.open(copyDisk)]);
    const store = new Store(work, copy, copyDisk, sender);
    // Each is remembered, or the first screen would work them all out at once to count them.
    await eachInSlices(store.outbox.get(), ({ command }) => subjectKey(command));
    for (const scope of store.queue.scopes()) await store.resume(scope);
    return store;
  }

  /** Applies commands and stores them, all or none. They are saved once this resolves. */
  enqueue(entries: readonly Pick<Queued, 'command' | 'clock'>[]): Promise<void> {
    const scopes = [...new Set(entries.map(({ command }) => command.scope))];
    return this.onceReplayed(scopes, URGENT, async () => {
      // The tap that asked for this has a screen to redraw.
      await nextSlice();
      const trials = new Map<string, Overlay>();
      for (const scope of scopes) {
        const commands = entries.flatMap(({ command }) => (command.scope === scope ? command : []));
        const trial = new Overlay(scope, this.view.peek);
        await trial.replay(commands, this.sender(), this.copy);
        trials.set(scope, trial);
      }

      await this.queue.add(
        entries.map((entry) => {
          const { id, scope } = entry.command;
          const result = trials.get(scope)?.runs.get(id)?.result;
          if (result?.status === 'refused') throw result.fault ?? new Refusal(result.reason);
          const site = this.view.summary(scope).get()?.site.name ?? '';
          return { ...entry, description: { thing: '', change: '', ...result?.description, site } };
        }),
      );

      for (const [scope, trial] of trials) {
        for (const run of trial.runs.values()) this.overlayOf(scope).take(run);
        this.view.announce(scope, trial.addresses());
      }
    });
  }

  /** Takes the server's answer: each result is stored before its command leaves the outbox. */
  settle({ outcomes, deliveries }: SyncReply): Promise<void> {
    const scopeOf = (id: string) => this.queue.shelf.find(id)?.command.scope;
    return this.onceReplayed(undefined, BACKGROUND, async () => {
      const changed = new Map<string, Address[]>();
      for (const { scope } of deliveries) changed.set(scope, []);
      for (const { id } of outcomes) changed.set(scopeOf(id) ?? SHARED, []);
      const applied = outcomes.flatMap(({ id, status }) => (status === 'applied' ? id : []));
      try {
        for (const scope of new Set(deliveries.map((delivery) => delivery.scope))) {
          const held = await this.copy.hold(scope);
          const settled = [...new Set([...held.cover.settled, ...applied])].filter(
            (id) => scopeOf(id) === scope,
          );
          changed.set(scope, await this.take(held, arrivalsOf(held, deliveries), settled));
        }
        await this.queue.settle(outcomes);
      } finally {
        for (const [scope, addresses] of changed) await this.replay(scope, addresses);
      }
    });
  }

  /** Stores a downloaded page of rows, unless its cursor was moved while it was on its way. */
  receive(scope: string, gap: Gap, arrival: Arrival): Promise<void> {
    return this.onceReplayed([scope], BACKGROUND, async () => {
      const held = this.copy.scopes.get(scope);
      if (held?.contents(gap.collection).cursor !== gap.cursor) return;
      await this.replay(scope, await this.take(held, [arrival]));
      const isLast = arrival.cursor.id === null;
      if (isLast && !this.view.isInUse(scope)) held.table(gap.collection).forget();
    });
  }

  expect(heads: readonly Head[]): Promise<void> {
    return this.inTurn(BACKGROUND, async () => {
      const moved = await this.copy.expect(heads);
      if (moved.length) this.view.announceSummaries(moved);
    });
  }

  scopes(): string[] {
    return [...this.copy.scopes.keys()];
  }

  /** The last commit of a scope that the device has heard of, and the last that it holds. */
  known(scope: string): { latest: number; downloaded: number } {
    const { latest, tables } = this.copy.scopes.get(scope)?.cover ?? BLANK_COVER;
    return {
      latest: Math.max(0, ...Object.values(latest)),
      downloaded: Math.max(0, ...Object.values(tables).map(({ cursor }) => cursor.seq)),
    };
  }

  /** Whether it holds rows of a commit that it has not heard of, and so cannot know what it lacks. */
  hasGlimpsedAhead(scope: string): boolean {
    return (this.copy.scopes.get(scope)?.cover.glimpsed ?? 0) > this.known(scope).latest;
  }

  gaps(scope: string): Gap[] {
    const held = this.copy.scopes.get(scope);
    return held ? gapsIn(held.cover, this.sender().access.role) : [];
  }

  cursor(scope: string, collection: Collection): Cursor | undefined {
    return this.copy.scopes.get(scope)?.contents(collection).cursor;
  }

  /**
   * The rows of each page that one read holds, and no pages past the last read. For background work:
   * it neither waits its turn nor stays in memory.
   */
  async storedPages(scope: string, collection: Collection, read: number): Promise<Row[][]> {
    const pages = this.copy.scopes.get(scope)?.contents(collection).pages ?? 0;
    const first = read * PAGES_A_READ;
    const keys = Array.from({ length: Math.min(PAGES_A_READ, pages - first) }, (_, place) =>
      pageKey(scope, collection, 'rows', first + place),
    );
    const parts = await readParts<Slot[]>(this.copyDisk, keys);
    return parts.map((part) => rowsIn(part?.value ?? []));
  }

  /** Wipes what was downloaded for a scope. Its unsent commands stay. */
  drop(scope: string): Promise<void> {
    return this.inTurn(BACKGROUND, async () => {
      try {
        await this.copy.drop(scope);
      } finally {
        await this.replay(scope);
        this.view.announceAll(scope);
      }
    });
  }

  /** Puts a refused command back in the queue, lets others pass it, or throws it away on purpose. */
  reconsider(id: string, choice: Remedy): Promise<void> {
    return this.inTurn(URGENT, async () => {
      const queued = this.queue.shelf.find(id);
      if (!queued || isDue(queued)) return;
      try {
        await this.queue[choice](id);
      } finally {
        await this.replay(queued.command.scope);
      }
    });
  }

  /** In one step, so that a finish is never sent ahead of the results that it needs. */
  retryAll(): Promise<void> {
    return this.inTurn(URGENT, () => this.queue.retryAll().finally(() => this.replayAll()));
  }

  /** Lets work that has begun finish, and then refuses every write. */
  close(): Promise<void> {
    return this.turn.runExclusive(async () => {
      this.view.backlog.close();
      this.copy.close();
      await this.work.close();
    }, URGENT);
  }

  private async take(held: ScopeCopy, arrivals: Arrival[], settled?: string[]): Promise<Address[]> {
    const changed = await held.receive(arrivals, settled);
    this.arrived.set({ scope: held.scope, arrivals });
    this.arrived.set(null);
    return changed;
  }

  private blankOverlay(scope: string): Overlay {
    return new Overlay(scope, (address) => this.copy.peek(address));
  }

  private overlayOf(scope: string): Overlay {
    const overlay = this.view.overlays.get(scope) ?? this.blankOverlay(scope);
    this.view.overlays.set(scope, overlay);
    return overlay;
  }

  /** At launch. Every screen needs the organisation's rows, so only a site is left for later. */
  private async resume(scope: string): Promise<void> {
    if (scope === SHARED) return this.inTurn(URGENT, () => this.replay(scope));
    const stretch = () =>
      this.inTurn(BACKGROUND, () =>
        this.overlayOf(scope).replayStretch(this.unapplied(scope), this.sender(), this.copy),
      );
    await this.view.backlog.begin(scope, stretch);
  }

  private async replayAll(): Promise<void> {
    for (const scope of this.queue.scopes()) await this.replay(scope);
  }

  private unapplied(scope: string): Command[] {
    const settled = new Set(this.copy.scopes.get(scope)?.cover.settled);
    return this.queue.dueOn(scope).filter(({ id }) => !settled.has(id));
  }

  private async replay(scope: string, changed: readonly Address[] = []): Promise<void> {
    const commands = this.unapplied(scope);
    const earlier = this.view.overlays.get(scope);
    const overlay = this.blankOverlay(scope);
    await this.mending(async () => {
      const left = commands.filter(({ id }) => !overlay.runs.has(id));
      await overlay.replay(left, this.sender(), this.copy, earlier);
    });
    await giveWay();
    if (commands.length) this.view.overlays.set(scope, overlay);
    else this.view.overlays.delete(scope);
    this.view.announce(scope, [
      ...changed,
      ...(earlier?.addresses(overlay) ?? []),
      ...overlay.addresses(earlier),
    ]);
  }

  private inTurn<T>(priority: number, task: () => Promise<T>): Promise<T> {
    return this.turn.runExclusive(() => this.mending(task), priority);
  }

  private onceReplayed(scopes: string[] | undefined, priority: number, task: () => Promise<void>) {
    return this.view.backlog.after(scopes, () => this.inTurn(priority, task));
  }

  /** Work that meets a damaged page has written nothing yet, so it can run again once mended. */
  private async mending<T>(task: () => Promise<T>): Promise<T> {
    const mended = new Set<unknown>();
    for (;;) {
      try {
        return await task();
      } catch (error) {
        if (!(error instanceof Damaged) || mended.has(error.table)) throw error;
        mended.add(error.table);
        await this.copy.scopes.get(error.table.scope)?.rebuild(error.table.collection);
        this.view.announceAll(error.table.scope);
      }
    }
  }
}
