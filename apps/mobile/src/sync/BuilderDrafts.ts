import { Mutex } from 'async-mutex';

import { addressKey, SHARED } from '@emberseal/domain/commands/collections';
import { subjectKey } from '@emberseal/domain/commands/ordering';
import type { Payload } from '@emberseal/domain/commands/registry';
import { LIMITS } from '@emberseal/domain/limits';
import { byteLength } from '@emberseal/domain/text/counting';

import { Observable, type Unsubscribe } from '../db/Observable';
import { isDue, type Queued } from '../db/Outbox';
import type { Shelf } from '../db/Shelf';
import { draftId, reconciled, rootsOf, type DraftKind, type Kept } from './keptDrafts';
import { Subscriptions } from './Subscriptions';
import type { Workspace } from './Workspace';

const PAUSE_MS = 2000;

/** The JSON of each draft that can be edited, by the id of its form or workflow. */
export function openDrafts(kept: readonly Kept[], wanted: DraftKind): Map<string, string> {
  return new Map(
    kept.flatMap(({ id, kind, json, publishing }) =>
      kind === wanted && json && !publishing ? [[id.slice(draftId(kind, '').length), json]] : [],
    ),
  );
}

/** The attempts to publish something that were refused, or wait behind one that was. */
export function stoppedPublishes(outbox: readonly Queued[], kind: DraftKind, id: string) {
  const subject = addressKey({ scope: SHARED, collection: `${kind}s`, id });
  return outbox
    .filter((queued) => !isDue(queued))
    .filter(({ command }) => command.type === `${kind}.publish` && subjectKey(command) === subject);
}

/** Unpublished forms and workflows: kept as they are typed, and mirrored to their owner's account. */
export class BuilderDrafts {
  readonly shelf: Shelf<Kept>;
  private readonly storing = new Mutex();
  private readonly mirroring = new Mutex();
  private readonly newest = new Map<string, object | null>();
  private readonly replaced = new Observable<readonly Kept[]>([]);
  private pause: ReturnType<typeof setTimeout> | undefined;
  private readonly subscriptions = new Subscriptions();

  constructor(private readonly workspace: Workspace) {
    this.shelf = workspace.store.work.shelf<Kept>('builder');
  }

  start(): void {
    const { scheduler, store } = this.workspace;
    const follow = () => void this.followPublishing().catch(() => undefined);
    this.subscriptions.add(
      store.outbox.subscribe(follow),
      scheduler.activity.subscribe(() => this.mirrorSoon()),
      this.shelf.subscribe(() => this.mirrorSoon()),
    );
    follow();
  }

  async stop(): Promise<void> {
    this.subscriptions.end();
    clearTimeout(this.pause);
    await this.storing.waitForUnlock();
  }

  /** One that is being published is counted with its command. */
  unsentCount(): number {
    return this.shelf.get().filter((kept) => kept.json && !kept.mirrored && !kept.publishing)
      .length;
  }

  /** Null drops the draft. Keystrokes that come faster than the disk share one write. */
  save(kind: DraftKind, subjectId: string, draft: object | null): Promise<void> {
    const id = draftId(kind, subjectId);
    this.newest.set(id, draft);
    return this.storing.runExclusive(async () => {
      const newest = this.newest.get(id);
      if (newest === undefined) return;
      const before = this.shelf.find(id);
      const updatedAt = Math.max((before?.updatedAt ?? 0) + 1, this.workspace.account.now());
      const json = newest && JSON.stringify(newest);
      await this.shelf.put({
        id,
        kind,
        updatedAt,
        json,
        mirrored: false,
        grewFrom: rootsOf(before),
      });
      if (this.newest.get(id) === newest) this.newest.delete(id);
    });
  }

  /** Tells an open builder that another device's work has taken the place of its own. */
  onReplaced(kind: DraftKind, subjectId: string, listener: () => void): Unsubscribe {
    return this.replaced.subscribe(() => {
      if (this.replaced.get().some(({ id }) => id === draftId(kind, subjectId))) listener();
    });
  }

  async discard(kind: DraftKind, subjectId: string): Promise<void> {
    await this.withdrawRefused(kind, subjectId);
    await this.save(kind, subjectId, null);
  }

  /** The draft stays, out of sight, until the server has accepted it. */
  async publish<K extends DraftKind>(kind: K, subjectId: string, payload: Payload<`${K}.publish`>) {
    await this.withdrawRefused(kind, subjectId);
    await this.storing.runExclusive(async () => {
      const publishing = await this.workspace.run(`${kind}.publish` as const, SHARED, payload);
      const kept = this.shelf.find(draftId(kind, subjectId));
      if (kept) await this.shelf.put({ ...kept, publishing });
    });
  }

  /** Exchanges drafts with the owner's account. What fails is tried again after the next sync. */
  mirror(): Promise<void> {
    return this.mirroring
      .runExclusive(async () => {
        if (await this.fetch()) await this.send();
      })
      .catch(() => undefined);
  }

  private mirrorSoon(): void {
    clearTimeout(this.pause);
    const { scheduler, account } = this.workspace;
    const maySend = scheduler.activity.get() !== 'offline' && account.access.get().role === 'admin';
    if (maySend && this.shelf.get().some(({ mirrored }) => !mirrored)) {
      this.pause = setTimeout(() => void this.mirror(), PAUSE_MS);
    }
  }

  /** Says whether the device now knows all that sending would overwrite. */
  private async fetch(): Promise<boolean> {
    const { services, account } = this.workspace;
    const held = await services.server.readOwned(account.access.get(), 'drafts');
    return this.storing.runExclusive(async () => {
      const news = held.flatMap((draft) => reconciled(this.shelf.find(draft.id), draft));
      // Typing that is not stored yet must be weighed too. Storing it starts another exchange.
      if (news.some(({ id }) => this.newest.has(id))) return false;
      const gone = this.shelf
        .get()
        .filter(({ id, mirrored }) => mirrored && !held.some((one) => one.id === id));
      await this.shelf.put(...news);
      this.replaced.set(news.filter(({ mirrored }) => mirrored));
      await this.shelf.remove(...gone.map(({ id }) => id));
      return true;
    });
  }

  private async send(): Promise<void> {
    const { services, account } = this.workspace;
    for (const { id, kind, updatedAt, json, mirrored } of this.shelf.get()) {
      if (mirrored || byteLength(json ?? '') > LIMITS.rowBytes) continue;
      const document = json === null ? null : { kind, updatedAt, json };
      // Noted first, so that after a lost reply this copy is not taken for another device's.
      await this.storing.runExclusive(async () => {
        const kept = this.shelf.find(id);
        if (!kept || rootsOf(kept).includes(updatedAt)) return;
        await this.shelf.put({ ...kept, grewFrom: [...rootsOf(kept), updatedAt] });
      });
      await services.server.writeOwned(account.access.get(), 'drafts', id, document);
      await this.storing.runExclusive(async () => {
        const kept = this.shelf.find(id);
        if (kept?.updatedAt !== updatedAt) return;
        const sent = { ...kept, mirrored: true, grewFrom: undefined };
        await (document ? this.shelf.put(sent) : this.shelf.remove(id));
      });
    }
  }

  private followPublishing(): Promise<void> {
    return this.storing.runExclusive(async () => {
      for (const { publishing, ...kept } of this.shelf.get()) {
        if (!publishing) continue;
        const queued = this.workspace.store.outbox.get().find(({ id }) => id === publishing);
        const spent = { ...kept, json: null, updatedAt: kept.updatedAt + 1, mirrored: false };
        if (!queued) await this.shelf.put({ ...spent, grewFrom: rootsOf(kept) });
        else if (!isDue(queued)) await this.shelf.put(kept);
      }
    });
  }

  /** The draft has taken their place. Last first, or discarding one would send those behind it. */
  private async withdrawRefused(kind: DraftKind, subjectId: string): Promise<void> {
    const stopped = stoppedPublishes(this.workspace.store.outbox.get(), kind, subjectId);
    for (const { id } of stopped.reverse()) await this.workspace.reconsider(id, 'discard');
  }
}
