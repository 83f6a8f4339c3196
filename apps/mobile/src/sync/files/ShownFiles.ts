import { SHARED } from '@emberseal/domain/commands/collections';
import { awaitedMark, awaitedRowId } from '@emberseal/domain/media/awaited';
import type { FileRef } from '@emberseal/domain/media/model';

import { Observable, type Watchable } from '../../db/Observable';
import type { LocalFile } from '../../media/LocalFile';
import { Subscriptions } from '../Subscriptions';
import type { Workspace } from '../Workspace';
import { FileAbsent, type Absence, type Library } from './Library';

export type ShownFile = { state: 'ready'; uri: string } | { state: 'loading' | Absence; uri: null };

export const LOADING: ShownFile = { state: 'loading', uri: null };

/** A row that scrolls back, or a screen that replaces another, finds its picture still open. */
const LINGER_MS = 1000;
const LOOK_AGAIN_MS = 15_000;

interface Entry {
  scope: string;
  file: FileRef;
  shown: Observable<ShownFile>;
  viewers: number;
  opening: boolean;
  local?: LocalFile;
  closing?: ReturnType<typeof setTimeout>;
}

/** Keeps a file open while anything shows it, and goes on looking for one that is absent. */
export class ShownFiles {
  private readonly entries = new Map<string, Entry>();
  private readonly subscriptions = new Subscriptions();

  constructor(
    private readonly workspace: Workspace,
    private readonly library: Library,
  ) {}

  start(): void {
    const { activity } = this.workspace.scheduler;
    const lookAgain = () => {
      if (activity.get() !== 'syncing') this.entries.forEach((entry) => void this.open(entry));
    };
    this.subscriptions.every(LOOK_AGAIN_MS, lookAgain);
    this.subscriptions.add(activity.subscribe(lookAgain));
  }

  stop(): void {
    this.subscriptions.end();
    for (const key of [...this.entries.keys()]) this.close(key);
  }

  watch(scope: string, file: FileRef): Watchable<ShownFile> {
    const key = this.library.keyOf(scope, file);
    // Only a subscriber keeps the file open, so a slow render before that gets no address to outlive it.
    let subscribed = false;
    return {
      get: () => (subscribed && this.entries.get(key)?.shown.get()) || LOADING,
      subscribe: (listener) => {
        const shown = new Observable<ShownFile>(LOADING);
        const entry = this.entries.get(key) ?? { scope, file, shown, viewers: 0, opening: false };
        if (!this.entries.has(key)) void this.open(entry);
        this.entries.set(key, entry);
        clearTimeout(entry.closing);
        entry.viewers += 1;
        subscribed = true;
        const unsubscribe = entry.shown.subscribe(listener);
        return () => {
          unsubscribe();
          entry.viewers -= 1;
          if (entry.viewers > 0 || this.entries.get(key) !== entry) return;
          entry.closing = setTimeout(() => this.close(key), LINGER_MS);
        };
      },
    };
  }

  private async open(entry: Entry): Promise<void> {
    if (entry.local || entry.opening) return;
    const { scope, file, shown } = entry;
    entry.opening = true;
    try {
      const local = await this.library.open(scope, file);
      if (this.entries.get(this.library.keyOf(scope, file)) !== entry) return local.release();
      entry.local = local;
      shown.set({ state: 'ready', uri: local.uri });
    } catch (error) {
      const reason = error instanceof FileAbsent ? error.reason : 'notDownloaded';
      const state = (await this.isAwaited(scope, file).catch(() => false)) ? 'notUploaded' : reason;
      if (shown.get().state !== state) shown.set({ state, uri: null });
    } finally {
      entry.opening = false;
    }
  }

  private async isAwaited(scope: string, { hash }: FileRef): Promise<boolean> {
    if (scope === SHARED) return false;
    const row = await this.workspace.store.view.row(scope, 'awaited', awaitedRowId(hash)).load();
    return row?.marks.includes(awaitedMark(hash)) ?? false;
  }

  private close(key: string): void {
    const entry = this.entries.get(key);
    this.entries.delete(key);
    clearTimeout(entry?.closing);
    entry?.local?.release();
  }
}
