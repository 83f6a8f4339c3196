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
import { LAYOUT, rowOf, type RowDocument } from '@emberseal/domain/sync/layout';
import type { OwnedDocuments, Owner } from '@emberseal/domain/sync/owned';
import type { StoredRow } from '@emberseal/domain/sync/wire';

import { nextSlice } from '../../db/slices';
import type { Calls, RowQuery, Server, Watcher } from '../Server';
import { ensureToken, setPassword, signIn } from './authentication';
import { bounded, BRIEF_MS, BULK_MS } from './bounded';
import { Faults } from './Faults';
import { openFirebase, type Firebase } from './openFirebase';
import { watchHeads } from './watchHeads';

const BRIEF_CALLS: readonly (keyof Calls)[] = ['checkIn', 'standing'];

/** Importing this file loads the whole SDK, so entry points reach it through `lazyServer`. */
export class FirebaseServer implements Server {
  readonly firebase: Firebase;
  private readonly faults: Faults;

  constructor(options: FirebaseOptions, reportError: (error: unknown) => void, name = 'emberseal') {
    this.firebase = openFirebase(options, name);
    this.faults = new Faults(reportError);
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
    const path = LAYOUT.rows(orgId, scope, wanted.collection);
    const page = query(
      collection(this.firebase.lite, path),
      orderBy('seq'),
      orderBy(documentId()),
      after.id === null ? startAfter(after.seq) : startAfter(after.seq, after.id),
      limit(wanted.limit),
    );
    const { docs } = await this.asUser(path, () => getDocs(page));
    // The SDK has just read the whole reply in one piece.
    await nextSlice();
    return docs.map((document) => rowOf(document.id, document.data() as RowDocument));
  }

  watch(access: Access, watcher: Watcher) {
    return watchHeads({ firestore: this.firebase.live, access, watcher, faults: this.faults });
  }

  writeOwned<N extends keyof OwnedDocuments>(
    owner: Owner,
    name: N,
    id: string,
    document: OwnedDocuments[N] | null,
  ): Promise<void> {
    const reference = doc(this.firebase.lite, LAYOUT.personal(owner, name), id);
    return this.asUser(reference.path, () =>
      document ? setDoc(reference, { ...document, orgId: owner.orgId }) : deleteDoc(reference),
    );
  }

  async readOwned<N extends keyof OwnedDocuments>(owner: Owner, name: N) {
    const owned = collection(this.firebase.lite, LAYOUT.personal(owner, name));
    const { docs } = await this.asUser(owned.path, () => getDocs(owned));
    return docs.map((document) => {
      const { orgId, ...fields } = document.data();
      return { ...(fields as OwnedDocuments[N]), id: document.id };
    });
  }

  private async asUser<T>(path: string, request: () => Promise<T>): Promise<T> {
    await ensureToken(this.firebase.auth);
    const answer = await bounded(BULK_MS, () =>
      request().catch((error) => {
        this.faults.failed(path, error);
        throw error;
      }),
    );
    this.faults.answered(path);
    return answer;
  }
}
