import type { Static, TSchema } from '@sinclair/typebox';

import type { Access } from '../access/model';
import type { Permission, Rights } from '../access/permissions';
import type { Happening } from '../history/model';
import type { Stamp } from '../merge/model';
import type { Collection, Named, Rows } from './collections';

/** The rows of the command's own site and of the organisation. No other site can be reached. */
export interface Documents {
  /** Rows are shared with screens and other commands: copy one to change it. */
  get<C extends Collection>(collection: C, id: string): Rows[C] | null;
  put<C extends Collection>(collection: C, row: Rows[C]): void;
  remove(collection: Collection, id: string): void;
  /** Adds an event to the hash chain of an item, issue, inspection, site or the organisation. */
  log(subject: Named, happening: Happening): void;
}

export type RowReader = Pick<Documents, 'get'>;

export interface Context {
  /** The site's id, or `SHARED`. */
  scope: string;
  actor: Access & Rights;
  /** The command's id, edit time, author and device. */
  stamp: Stamp;
  /** When the server received the command, or null while it runs on a device. */
  arrivedAt: number | null;
}

/** How Sync status lists a command: "K7-0143" and "New record". */
export interface Description {
  thing: string;
  change: string;
}

export interface CommandDefinition<P = unknown> {
  scope: 'shared' | 'site' | 'newSite';
  schema: TSchema;
  /** Also decides whether the control for it shows. */
  allow: Permission;
  /** The thing that it changes. Pending changes count these, and those on one thing stay in order. */
  subject(payload: P, scope: string): Named;
  /** Other rows that the payload names. Rows that only `apply` can find cost a further fetch. */
  reads?(payload: P, scope: string): Named[];
  /** Rows that it may bring into being. If it is refused, commands that name them wait with it. */
  creates?(payload: P, scope: string): Named[];
  /** Called after `apply`, on the device. */
  describe(payload: P, docs: RowReader, scope: string): Description;
  /** Pure, and run unchanged on the device and the server. It must not catch what `docs` throws. */
  apply(docs: Documents, payload: P, context: Context): void;
}

export function defineCommand<S extends TSchema>(
  definition: { schema: S } & NoInfer<Omit<CommandDefinition<Static<S>>, 'schema'>>,
): CommandDefinition<Static<S>> {
  return definition;
}

/** Its message is shown to the user as it stands. */
export class Refusal extends Error {}

export function refuse(reason: string): never {
  throw new Refusal(reason);
}
