import { Mutex } from 'async-mutex';

import { addressKey, SHARED } from '@emberseal/domain/commands/collections';
import { subjectKey } from '@emberseal/domain/commands/ordering';
import type { Payload } from '@emberseal/domain/commands/registry';
import { LIMITS } from '@emberseal/domain/limits';
import type { BuilderDraft } from '@emberseal/domain/sync/owned';
import { byteLength } from '@emberseal/domain/text/counting';

import { isDue, type Queued } from '../db/Outbox';
import type { Shelf } from '../db/Shelf';
import { Subscriptions } from './Subscriptions';
import type { Workspace } from './Workspace';

export type DraftKind = BuilderDraft['kind'];

interface Kept {
  id: string;
  kind: DraftKind;
  updatedAt: number;
  /** Null once it is discarded or published, until the server's copy has gone too. */
  json: string | null;
  mirrored: boolean;
  /** The command that is on its way to publish it. */
  publishing?: string;
}

const PAUSE_MS = 2000;

const draftId = (kind: DraftKind, subjectId: string) => `${kind}_${subjectId}`;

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

/**
 * Unpublished forms and workflows: kept on the device as they are typed, and mirrored to their
 * owner's account. Where two devices changed one draft, the later change stands.
 */
export class BuilderDrafts {
  readonly shelf: Shelf<Kept>;
  private readonly storing = new Mutex();
  private readonly mirroring = new Mutex();
  private readonly newest = new Map<string, object | null>();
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
      const after = (this.shelf.find(id)?.updatedAt ?? 0) + 1;
      const updatedAt = Math.max(after, this.workspace.account.now());
      const json = newest && JSON.stringify(newest);
      await this.shelf.put({ id, kind, updatedAt, json, mirrored: false });
      if (this.newest.get(id) === newest) this.newest.delete(id);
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
      .runExclusive(() => this.fetch().then(() => this.send()))
      .catch(() => undefined);
  }

  private mirrorSoon(): void {
    clearTimeout(this.pause);
    const online = this.workspace.scheduler.activity.get() !== 'offline';
    if (online && this.shelf.get().some(({ mirrored }) => !mirrored)) {
      this.pause = setTimeout(() => void this.mirror(), PAUSE_MS);
    }
  }

  private async fetch(): Promise<void> {
    const { services, account } = this.workspace;
    const held = await services.server.readOwned(account.access.get(), 'drafts');
    await this.storing.runExclusive(async () => {
      const later = held.filter(
        ({ id, updatedAt }) => updatedAt > (this.shelf.find(id)?.updatedAt ?? 0),
      );
      const gone = this.shelf
        .get()
        .filter(({ id, mirrored }) => mirrored && !held.some((one) => one.id === id));
      await this.shelf.put(...later.map((draft) => ({ ...draft, mirrored: true })));
      await this.shelf.remove(...gone.map(({ id }) => id));
    });
  }

  private async send(): Promise<void> {
    const { services, account } = this.workspace;
    for (const { id, kind, updatedAt, json, mirrored } of this.shelf.get()) {
      if (mirrored || byteLength(json ?? '') > LIMITS.rowBytes) continue;
      const document = json === null ? null : { kind, updatedAt, json };
      await services.server.writeOwned(account.access.get(), 'drafts', id, document);
      await this.storing.runExclusive(async () => {
        const kept = this.shelf.find(id);
        if (kept?.updatedAt !== updatedAt) return;
        await (document ? this.shelf.put({ ...kept, mirrored: true }) : this.shelf.remove(id));
      });
    }
  }

  private followPublishing(): Promise<void> {
    return this.storing.runExclusive(async () => {
      for (const { publishing, ...kept } of this.shelf.get()) {
        if (!publishing) continue;
        const queued = this.workspace.store.outbox.get().find(({ id }) => id === publishing);
        const spent = { ...kept, json: null, updatedAt: kept.updatedAt + 1, mirrored: false };
        if (!queued) await this.shelf.put(spent);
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
