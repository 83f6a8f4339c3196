import { GrpcStatus, type Firestore, type Timestamp } from 'firebase-admin/firestore';

import { inFilterGroups } from '@emberseal/domain/sync/layout';

import {
  Contended,
  type Database,
  type DocumentWrite,
  type Filter,
  type Found,
  type Path,
} from './Database';

const LOST_RACE: unknown[] = [
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** Uses preconditions, not transactions, whose locks starve many writers to one site. */
export class FirestoreDatabase implements Database {
  constructor(private readonly firestore: Firestore) {}

  async read<const P extends readonly Path<object>[]>(paths: P): Promise<Found<P>> {
    const references = paths.map((path) => this.firestore.doc(path));
    const documents = references.length ? await this.firestore.getAll(...references) : [];
    return documents.map((document) =>
      document.exists ? { data: document.data(), version: document.updateTime } : null,
    ) as Found<P>;
  }

  async list<T>(collection: Path<T>, filter?: Filter<T>): Promise<Map<string, T>> {
    const all = this.firestore.collection(collection);
    const queries = filter
      ? inFilterGroups(filter.anyOf).map((ids) =>
          all.where(filter.field, 'array-contains-any', ids),
        )
      : [all];
    const results = await Promise.all(queries.map((query) => query.get()));
    const documents = results.flatMap(({ docs }) => docs);
    return new Map(documents.map((document) => [document.id, document.data() as T]));
  }

  async commit(writes: readonly DocumentWrite[]): Promise<void> {
    const batch = this.firestore.batch();
    for (const { path, data, over } of writes) {
      const reference = this.firestore.doc(path);
      const unchanged = over ? { lastUpdateTime: over.version as Timestamp } : {};
      if (data === null) batch.delete(reference, unchanged);
      else if (over) batch.update(reference, data, unchanged);
      else if (over === null) batch.create(reference, data);
      else batch.set(reference, data);
    }
    await batch.commit().catch((error) => {
      throw LOST_RACE.includes(error.code) ? new Contended(error) : error;
    });
  }
}
