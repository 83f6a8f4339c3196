import type { AccountCalls } from '@emberseal/domain/access/calls';
import type { Access } from '@emberseal/domain/access/model';
import type { Collection } from '@emberseal/domain/commands/collections';
import type { OwnedDocuments, Owner } from '@emberseal/domain/sync/owned';
import type { Cursor, Denial, Head, StoredRow, SyncCalls } from '@emberseal/domain/sync/wire';

import type { Unsubscribe } from '../db/Observable';

export type Calls = SyncCalls & AccountCalls;

export interface RowQuery {
  orgId: string;
  scope: string;
  collection: Collection;
  after: Cursor;
  limit: number;
}

export interface Watcher {
  /** Those that the last check-in gave. One may have gone before the first snapshot. */
  scopes: readonly string[];
  /** Heads that the server has just confirmed as new or moved. Never from a cache. */
  onHeads(heads: Head[]): void;
  /** The user's access differs from the one given, a head has gone, or a listener has failed. */
  onDoubt(): void;
}

type OwnedName = keyof OwnedDocuments;

/** All that the app asks of Firebase. Every method ends in bounded time. */
export interface Server {
  /** Gives the user's id. Throws `SignInRefused` or `Unreachable`. */
  signIn(email: string, password: string): Promise<string>;
  signOut(): Promise<void>;
  /** For a user who has only just signed in. It ends their sessions on other devices. */
  setPassword(password: string): Promise<void>;
  /** Throws `Unreachable`, or `TokenLost` where the call needs a user and Firebase has none. */
  call<N extends keyof Calls>(name: N, request: Calls[N]['request']): Promise<Calls[N]['reply']>;
  /** In `(seq, id)` order. A reply that fails part-way can end early with no error. */
  readRows(query: RowQuery): Promise<StoredRow[]>;
  /** Stop one watch before starting another. */
  watch(access: Access, watcher: Watcher): Unsubscribe;
  /** Null deletes the document. */
  writeOwned<N extends OwnedName>(
    owner: Owner,
    name: N,
    id: string,
    document: OwnedDocuments[N] | null,
  ): Promise<void>;
  readOwned<N extends OwnedName>(
    owner: Owner,
    name: N,
  ): Promise<(OwnedDocuments[N] & { id: string })[]>;
}

/** No network, a timeout, a 5xx, a captive portal: anything that is not the server's own word. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super('There is no connection to the server. Try again when you have signal.', { cause });
  }
}

/** Firebase no longer holds a signed-in user, and has not said why. */
export class TokenLost extends Error {
  constructor() {
    super('Sign in again to carry on.');
  }
}

const SIGN_IN_REFUSALS = {
  noAccount: 'Account not found — ask your administrator',
  wrongPassword: 'That password is not right. Try again, or reset it.',
  unclear: 'Account not found — ask your administrator, or check your password',
  deactivated: 'This account has been deactivated — ask your administrator',
  tooManyTries: 'Too many tries. Wait a few minutes, then try again.',
  updateRequired: 'This version of Emberseal is too old. Update it, then sign in.',
};

export class SignInRefused extends Error {
  constructor(readonly reason: keyof typeof SIGN_IN_REFUSALS) {
    super(SIGN_IN_REFUSALS[reason]);
  }
}

export class Denied extends Error {
  constructor(readonly reason: Denial['denied']) {
    super('The server did not accept this account or this version of the app.');
  }
}

export function granted<R extends object>(reply: R | Denial): R {
  if ('denied' in reply) throw new Denied(reply.denied);
  return reply;
}
