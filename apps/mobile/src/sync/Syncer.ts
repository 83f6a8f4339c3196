import { SHARED } from '@emberseal/domain/commands/collections';
import type { Head } from '@emberseal/domain/sync/wire';

import { isDue } from '../db/Outbox';
import type { Store } from '../db/Store';
import type { Account } from './Account';
import { PageSizes } from './PageSizes';
import { needsOf, pullSome } from './pull';
import { push } from './push';
import { granted, type Server } from './Server';

/** One round of sync. It has no timers, so the simulation runs exactly what the app does. */
export class Syncer {
  /** Set whenever the device cannot be sure of its access or of the server's heads. */
  inDoubt = true;
  private readonly heard = new Map<string, Head>();
  private readonly pageSizes = new PageSizes();
  private readonly shortfalls = new Map<string, number>();

  constructor(
    private readonly server: Server,
    private readonly store: Store,
    private readonly account: Account,
    private readonly wipeFilesOf: (scope: string) => Promise<void>,
  ) {}

  scopes(): string[] {
    return this.store.scopes();
  }

  hear(heads: readonly Head[]): void {
    const held = new Set(this.store.scopes());
    for (const head of heads) {
      if (held.has(head.scope)) this.heard.set(head.scope, head);
      else this.inDoubt = true;
    }
  }

  /** Whether a round would have anything to ask of the server. */
  async hasWork(): Promise<boolean> {
    const held = new Set(this.store.scopes());
    const heads = [...this.heard.values()].filter(
      ({ scope, seq }) => held.has(scope) && seq > this.store.known(scope).latest,
    );
    this.heard.clear();
    if (heads.length) await this.store.expect(heads);
    return this.inDoubt || this.store.outbox.get().some(isDue) || needsOf(this.store).length > 0;
  }

  /** Sends everything, then downloads. Work saved during a long download is sent between pages. */
  async round(onCheckedIn?: () => void): Promise<void> {
    try {
      while (await this.hasWork()) {
        if (this.inDoubt) await this.checkIn().then(onCheckedIn);
        await push(this.server, this.store, this.account);
        const { orgId } = this.account.access.get();
        const { server, pageSizes, shortfalls } = this;
        await pullSome({ server, orgId, pageSizes, shortfalls }, this.store);
      }
    } catch (error) {
      this.inDoubt = true;
      throw error;
    }
  }

  private async checkIn(): Promise<void> {
    this.inDoubt = false;
    const { role } = this.account.access.get();
    const request = this.account.envelope();
    const { now, access, device, heads } = granted(await this.server.call('checkIn', request));
    await this.account.heardFrom(now);

    // Which of the organisation's documents someone may hold depends on their role.
    if (access.role !== role) await this.store.drop(SHARED);
    const reachable = new Set(heads.map(({ scope }) => scope));
    for (const scope of this.store.scopes().filter((held) => !reachable.has(held))) {
      await this.wipeFilesOf(scope);
      await this.store.drop(scope);
    }
    // A copy that is ahead of the server means that the server was restored from a backup.
    for (const { scope, seq } of heads) {
      if (this.store.known(scope).downloaded > seq) await this.store.drop(scope);
    }
    await this.account.checkedIn(access, device);
    await this.store.expect(heads);
  }
}
