import { dequal } from 'dequal';
import {
  collection,
  doc,
  onSnapshot,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { Access } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';
import { headOf, inFilterGroups, LAYOUT, type HeadDocument } from '@emberseal/domain/sync/layout';

import type { Unsubscribe } from '../../db/Observable';
import { headTracker } from '../headTracker';
import type { Watcher } from '../Server';

/** Without this, no event says that the server has confirmed what the cache showed. */
const WITH_METADATA = { includeMetadataChanges: true };

/** Passes on only what the server has confirmed. Falling back to the cache is a lost connection. */
function confirmed<S extends DocumentSnapshot | QuerySnapshot>(
  watcher: Watcher,
  take: (snapshot: S) => void,
) {
  let connected = false;
  return {
    next(snapshot: S) {
      if (!snapshot.metadata.fromCache) take(snapshot);
      else if (connected) watcher.onDoubt();
      connected = !snapshot.metadata.fromCache;
    },
    error: () => watcher.onDoubt(),
  };
}

function watchReachable(firestore: Firestore, access: Access, watcher: Watcher): Unsubscribe[] {
  const heads = collection(firestore, LAYOUT.heads(access.orgId));
  const ofTeams = (ids: string[]) => query(heads, where('teamIds', 'array-contains-any', ids));
  const queries = access.role === 'admin' ? [heads] : inFilterGroups(access.teamIds).map(ofTeams);
  const track = headTracker(watcher, queries.length + 1);
  const headIn = (document: DocumentSnapshot) => headOf(document.data() as HeadDocument);
  const shared = confirmed(watcher, (head: DocumentSnapshot) =>
    track(queries.length, [headIn(head)]),
  );
  return [
    onSnapshot(doc(heads, SHARED), WITH_METADATA, shared),
    ...queries.map((sites, index) => {
      const observer = confirmed(watcher, ({ docs }: QuerySnapshot) =>
        track(index, docs.map(headIn)),
      );
      return onSnapshot(sites, WITH_METADATA, observer);
    }),
  ];
}

/** Listens to the heads that a user reaches, and to the access that decides which those are. */
export function watchHeads(firestore: Firestore, access: Access, watcher: Watcher): Unsubscribe {
  const observer = confirmed(watcher, (current: DocumentSnapshot) => {
    if (!dequal(current.data(), access)) watcher.onDoubt();
  });
  const stops = [
    onSnapshot(doc(firestore, LAYOUT.access, access.id), WITH_METADATA, observer),
    ...watchReachable(firestore, access, watcher),
  ];
  return () => stops.forEach((stop) => stop());
}
