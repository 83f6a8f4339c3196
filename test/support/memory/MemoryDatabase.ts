import {
  Contended,
  type Database,
  type DocumentWrite,
  type Filter,
  type Found,
  type Path,
  type Stored,
} from '@emberseal/functions/database/Database';

function split(path: string): [collection: string, id: string] {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, slash), path.slice(slash + 1)];
}

export class MemoryDatabase implements Database {
  /** Called after each commit. */
  readonly listeners = new Set<() => void>();
  private readonly collections = new Map<string, Map<string, { json: string; version: number }>>();
  private commits = 0;

  peek<T>(path: Path<T>): Stored<T> | null {
    const [collection, id] = split(path);
    const kept = this.collections.get(collection)?.get(id);
    return kept ? { data: JSON.parse(kept.json), version: kept.version } : null;
  }

  peekAll<T>(collection: Path<T>): [id: string, document: T][] {
    const kept = this.collections.get(collection) ?? [];
    return [...kept].map(([id, { json }]) => [id, JSON.parse(json)]);
  }

  everything(): [path: string, document: object][] {
    return [...this.collections.keys()].flatMap((collection) =>
      this.peekAll<object>(collection).map(([id, data]): [string, object] => [
        `${collection}/${id}`,
        data,
      ]),
    );
  }

  async read<const P extends readonly Path<object>[]>(paths: P): Promise<Found<P>> {
    return paths.map((path) => this.peek(path)) as Found<P>;
  }

  async list<T>(collection: Path<T>, filter?: Filter<T>): Promise<Map<string, T>> {
    const matches = (document: T) =>
      !filter || (document[filter.field] as string[]).some((id) => filter.anyOf.includes(id));
    return new Map(this.peekAll(collection).filter(([, document]) => matches(document)));
  }

  async commit(writes: readonly DocumentWrite[]): Promise<void> {
    for (const { path, over } of writes) {
      if (over !== undefined && over?.version !== this.peek(path)?.version) throw new Contended();
    }
    const version = ++this.commits;
    for (const { path, data } of writes) {
      const [collection, id] = split(path);
      const documents = this.collections.get(collection) ?? new Map();
      this.collections.set(collection, documents);
      if (data) documents.set(id, { json: JSON.stringify(data), version });
      else documents.delete(id);
    }
    for (const listener of [...this.listeners]) listener();
  }
}
