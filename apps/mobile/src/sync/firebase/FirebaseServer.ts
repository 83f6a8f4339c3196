import type { FirebaseOptions } from 'firebase/app';
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { needsNoUser } from '@emberseal/domain/access/calls';
import type { Access } from '@emberseal/domain/access/model';
import { LAYOUT, type RowDocument } from '@emberseal/domain/sync/layout';
import type { OwnedDocuments, Owner } from '@emberseal/domain/sync/owned';
import type { StoredRow } from '@emberseal/domain/sync/wire';

import type { Calls, RowQuery, Server, Watcher } from '../Server';
import { ensureToken, setPassword, signIn } from './authentication';
import { bounded, BRIEF_MS, BULK_MS } from './bounded';
import { openFirebase, type Firebase } from './openFirebase';
import { watchHeads } from './watchHeads';

const BRIEF_CALLS: readonly (keyof Calls)[] = ['checkIn', 'standing'];

/** Importing this file loads the whole SDK, so entry points reach it through `lazyServer`. */
export class FirebaseServer implements Server {
  readonly firebase: Firebase;

  constructor(options: FirebaseOptions, name = 'emberseal') {
    this.firebase = openFirebase(options, name);
  }

  signIn(email: string, password: string): Promise<string> {
    return signIn(this.firebase.auth, email, password);
  }

  signOut(): Promise<void> {
    return this.firebase.auth.signOut();
  }

  setPassword(password: string): Promise<void> {
    return setPassword(this.firebase.auth, password);
  }

  async call<N extends keyof Calls>(name: N, request: Calls[N]['request']) {
    const { auth, functions } = this.firebase;
    if (!needsNoUser(name)) await ensureToken(auth);
    const timeout = BRIEF_CALLS.includes(name) ? BRIEF_MS : BULK_MS;
    const send = httpsCallable<unknown, Calls[N]['reply']>(functions, name, { timeout });
    return (await bounded(timeout, () => send(request))).data;
  }

  async readRows({ orgId, scope, after, ...wanted }: RowQuery): Promise<StoredRow[]> {
    const page = query(
      collection(this.firebase.lite, LAYOUT.rows(orgId, scope, wanted.collection)),
      orderBy('seq'),
      orderBy(documentId()),
      after.id === null ? startAfter(after.seq) : startAfter(after.seq, after.id),
      limit(wanted.limit),
    );
    const { docs } = await this.asUser(() => getDocs(page));
    return docs.map((document) => {
      const { seq, json } = document.data() as RowDocument;
      return { id: document.id, seq, json };
    });
  }

  watch(access: Access, watcher: Watcher) {
    return watchHeads(this.firebase.live, access, watcher);
  }

  writeOwned<N extends keyof OwnedDocuments>(
    owner: Owner,
    name: N,
    id: string,
    document: OwnedDocuments[N] | null,
  ): Promise<void> {
    const reference = doc(this.firebase.lite, LAYOUT.personal(owner, name), id);
    return this.asUser(() =>
      document ? setDoc(reference, { ...document, orgId: owner.orgId }) : deleteDoc(reference),
    );
  }

  async readOwned<N extends keyof OwnedDocuments>(owner: Owner, name: N) {
    const owned = collection(this.firebase.lite, LAYOUT.personal(owner, name));
    const { docs } = await this.asUser(() => getDocs(owned));
    return docs.map((document) => {
      const { orgId, ...fields } = document.data();
      return { ...(fields as OwnedDocuments[N]), id: document.id };
    });
  }

  private async asUser<T>(request: () => Promise<T>): Promise<T> {
    await ensureToken(this.firebase.auth);
    return bounded(BULK_MS, request);
  }
}
