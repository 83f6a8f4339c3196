import { dequal } from 'dequal';

import type { Address, Row } from '@emberseal/domain/commands/collections';
import type { Head } from '@emberseal/domain/sync/wire';

import type { Disk, Entry } from './Disk';
import { migrate, MIGRATIONS } from './migrations';
import { readParts } from './pages';
import { BLANK_COVER, coverKey, ScopeCopy, type Cover } from './ScopeCopy';
import { eachInSlices } from './slices';
import type { Table } from './Table';

const SCOPES_KEY = 'scopes';

/** Everything that one user has downloaded. Losing it loses no work. */
export class Copy {
  readonly scopes = new Map<string, ScopeCopy>();

  private constructor(private readonly disk: Disk) {}

  static async open(disk: Disk): Promise<Copy> {
    const copy = new Copy(disk);
    const [, [listed]] = await Promise.all([
      migrate(disk, MIGRATIONS.copy),
      readParts<string[]>(disk, [SCOPES_KEY]),
    ]);
    const scopes = listed?.value ?? [];
    const covers = await readParts<Cover>(disk, scopes.map(coverKey));
    for (const [index, scope] of scopes.entries()) {
      const held = new ScopeCopy(disk, scope, covers[index]?.value ?? BLANK_COVER);
      copy.scopes.set(scope, held);
      await held.updateIndexes();
    }
    return copy;
  }

  peek({ scope, collection, id }: Address): Row | null | undefined {
    const held = this.scopes.get(scope);
    return held ? held.table(collection).peek(id) : null;
  }

  async fetch(addresses: readonly Address[]): Promise<void> {
    const wanted = new Map<Table, string[]>();
    await eachInSlices(addresses, ({ scope, collection, id }) => {
      const table = this.scopes.get(scope)?.table(collection);
      if (!table || table.peek(id) !== undefined) return;
      const ids = wanted.get(table) ?? [];
      ids.push(id);
      wanted.set(table, ids);
    });
    await Promise.all([...wanted].map(([table, ids]) => table.fetch(ids)));
  }

  /** The scope's copy, started if this device has none yet. */
  async hold(scope: string): Promise<ScopeCopy> {
    const held = this.heldOrBlank(scope);
    if (!this.scopes.has(scope)) await this.disk.write([this.listWith([scope])]);
    this.scopes.set(scope, held);
    return held;
  }

  /** Remembers how far the server has got, so that an offline device knows what it lacks. */
  async expect(heads: readonly Head[]): Promise<string[]> {
    const moved = heads.flatMap(({ scope, collections }) => {
      const held = this.heldOrBlank(scope);
      const same = dequal(held.cover.latest, collections);
      return same ? [] : [{ held, cover: { ...held.cover, latest: collections } }];
    });
    const scopes = moved.map(({ held }) => held.scope);
    if (scopes.length === 0) return scopes;

    await this.disk.write([
      this.listWith(scopes),
      ...moved.map(({ held, cover }): Entry => [coverKey(held.scope), JSON.stringify(cover)]),
    ]);
    for (const { held, cover } of moved) {
      held.cover = cover;
      this.scopes.set(held.scope, held);
    }
    return scopes;
  }

  async drop(scope: string): Promise<void> {
    await this.scopes.get(scope)?.erase();
    this.scopes.delete(scope);
    await this.disk.write([this.listWith([])]);
  }

  close(): void {
    this.disk.close();
  }

  private heldOrBlank(scope: string): ScopeCopy {
    return this.scopes.get(scope) ?? new ScopeCopy(this.disk, scope, BLANK_COVER);
  }

  private listWith(added: string[]): Entry {
    return [SCOPES_KEY, JSON.stringify([...new Set([...this.scopes.keys(), ...added])])];
  }
}
