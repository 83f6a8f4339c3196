declare const holds: unique symbol;

/** Where a document, or a collection of them, is kept. It carries their type. */
export type Path<T> = string & { readonly [holds]?: T };

export interface Stored<T> {
  data: T;
  /** Changes with every write. Only the database that gave it can read it. */
  version: unknown;
}

export type Found<P extends readonly Path<object>[]> = {
  -readonly [K in keyof P]: Stored<NonNullable<P[K][typeof holds]>> | null;
};

export interface DocumentWrite {
  path: string;
  /** Replaces the whole document. Null deletes it. */
  data: object | null;
  /** The document as it was read, or null if there was none. The commit fails if it has changed. */
  over?: Stored<unknown> | null;
}

/** Keeps documents whose array `field` holds one or more of `anyOf`, however many those are. */
export interface Filter<T> {
  field: keyof T & string;
  anyOf: readonly string[];
}

export interface Database {
  read<const P extends readonly Path<object>[]>(paths: P): Promise<Found<P>>;
  /** A collection's documents, by id. */
  list<T>(collection: Path<T>, filter?: Filter<NoInfer<T>>): Promise<Map<string, T>>;
  /** All or none. Throws `Contended`. A write `over` a document must keep all of its fields. */
  commit(writes: readonly DocumentWrite[]): Promise<void>;
}

/** Someone else wrote first. Nothing was stored: read again and redo the work. */
export class Contended extends Error {
  constructor(cause?: unknown) {
    super('Another commit came first.', { cause });
  }
}

export function writing<T extends object>(
  path: Path<T>,
  data: NoInfer<T> | null,
  over?: Stored<NoInfer<T>> | null,
): DocumentWrite {
  return { path, data, over };
}
